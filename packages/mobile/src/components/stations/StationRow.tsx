// A station in a list: its vehicle kind, name and, where known, the walk to it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitStationName } from '../../helpers/stationName';
import { useFormatters } from '../../hooks/useFormatters';
import type { NearbyStop, Stop } from '../../services/generated';
import { radii, useTheme } from '../../theme';
import { Icon, ListRow, modeIcons, Row, Text, Touchable } from '../common';

interface StationRowProps {
  stop: Stop | NearbyStop;
  /** Appended to the secondary line. */
  detail?: string;
  onPress: (stop: Stop) => void;
}

export function StationRow({ stop, detail, onPress }: StationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatDuration } = useFormatters();
  const { name, city } = splitStationName(stop.name);
  const walk = 'walkMin' in stop ? stop : undefined;
  const kindName = t(`common.modes.${stop.kind}`);
  const details = walk
    ? [kindName, formatDistance(walk.walkMeters)]
    : [city, detail ?? kindName];
  const walkTime =
    walk && `${walk.isEstimated ? '≈ ' : ''}${formatDuration(walk.walkMin)}`;
  return (
    <ListRow
      testID="station"
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      aria-label={[
        name,
        ...details,
        walkTime && t('departures.walkTime', { duration: walkTime }),
      ]
        .filter(Boolean)
        .join(', ')}
      leading={
        <View
          style={[styles.icon, { backgroundColor: `${colors[stop.kind]}1F` }]}
        >
          <Icon icon={modeIcons[stop.kind]} size={18} color={stop.kind} />
        </View>
      }
      trailing={
        walkTime && (
          <Touchable
            role="none"
            aria-hidden
            tabIndex={-1}
            onPress={() => onPress(stop)}
            style={styles.walk}
          >
            <Row gap="xs">
              <Icon icon={modeIcons.walk} size={16} color="secondaryText" />
              <Text variant="bodyStrong" tabular>
                {walkTime}
              </Text>
            </Row>
          </Touchable>
        )
      }
      chevron={!walk}
      onPress={() => onPress(stop)}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  walk: { alignSelf: 'stretch', justifyContent: 'center' },
});
