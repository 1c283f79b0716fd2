// A small map that confirms that the chosen search results are the intended places.
import { useMemo } from 'react';
import { View } from 'react-native';
import type { PlaceLocation } from '../../helpers/savedPlace';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { Icon, ThemedMap } from '../common';
import { waypointIcons } from '../placeSearch/waypointIcons';

const PLACE_KINDS = ['home', 'work', 'saved'] as const;

type PlacePreviewProps = Partial<
  Record<(typeof PLACE_KINDS)[number], PlaceLocation | null>
>;

export function PlacePreview(places: PlacePreviewProps) {
  const styles = useStyles();
  const { home, work, saved } = places;
  const points = useMemo(
    () => [home, work, saved].filter(place => !!place),
    [home, work, saved]
  );
  const markers = PLACE_KINDS.flatMap(kind => {
    const place = places[kind];
    const content = (
      <View style={styles.marker}>
        <Icon icon={waypointIcons[kind]} size={18} color="onPrimary" />
      </View>
    );
    return place
      ? [
          {
            id: kind,
            position: place,
            accessibilityLabel: place.address,
            content,
          },
        ]
      : [];
  });
  return (
    <View style={styles.frame}>
      <ThemedMap fitPoints={points} markers={markers} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: 220,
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
