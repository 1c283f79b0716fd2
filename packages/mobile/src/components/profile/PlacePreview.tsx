// A small map with one place, to confirm that a search result is the intended one.
import { useMemo } from 'react';
import { View } from 'react-native';
import type { PlaceLocation } from '../../helpers/savedPlace';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { Icon, ThemedMap, type IconComponent } from '../common';

export function PlacePreview({
  location,
  icon,
}: {
  location: PlaceLocation;
  icon: IconComponent;
}) {
  const styles = useStyles();
  const { lat, lon, address } = location;
  const points = useMemo(() => [{ lat, lon }], [lat, lon]);
  const content = (
    <View style={styles.marker}>
      <Icon icon={icon} size={18} color="onPrimary" />
    </View>
  );
  return (
    <View style={styles.frame}>
      <ThemedMap
        fitPoints={points}
        markers={[
          {
            id: 'place',
            position: { lat, lon },
            accessibilityLabel: address,
            content,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  marker: {
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    ...floatingShadow,
  },
}));
