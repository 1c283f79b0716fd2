// The controls that float over the map: layer chips, locate and profile.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Poi } from '../../services/generated';
import { Chip, IconButton, ProfileButton, Row } from '../common';
import { poiIcons } from './MapMarkers';

const LAYERS: Poi['kind'][] = ['parking', 'taxi'];

interface MapControlsProps {
  layers: Poi['kind'][];
  onLayersChange: (layers: Poi['kind'][]) => void;
  hasPosition: boolean;
  onLocate: () => void;
}

export function MapControls({
  layers,
  onLayersChange,
  hasPosition,
  onLocate,
}: MapControlsProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.passThrough}>
      <Row fill style={styles.passThrough}>
        {LAYERS.map(layer => {
          const isSelected = layers.includes(layer);
          return (
            <Chip
              key={layer}
              floating
              icon={poiIcons[layer]}
              label={t(`map.layers.${layer}`)}
              selected={isSelected}
              onPress={() =>
                onLayersChange(
                  isSelected
                    ? layers.filter(other => other !== layer)
                    : [...layers, layer]
                )
              }
              style={styles.chip}
            />
          );
        })}
      </Row>
      <IconButton
        variant="floating"
        icon={hasPosition ? LocateFixed : LocateOff}
        color={hasPosition ? 'primary' : 'secondaryText'}
        label={t('map.locate')}
        onPress={onLocate}
      />
      <ProfileButton floating />
    </Row>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  chip: { flexShrink: 1 },
});
