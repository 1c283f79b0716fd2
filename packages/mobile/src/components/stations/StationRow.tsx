// A station in a list: its vehicle kind, name and, where known, the walk to it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitStationName } from '../../helpers/stationName';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { NearbyStop, Stop } from '../../services/generated';
import { radii, useTheme } from '../../theme';
import { Icon, InlineIcon, ListRow, modeIcons, Row, Text } from '../common';

const MIN_SHOWN_DISTANCE_METERS = 10;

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
    ? [
        kindName,
        walk.walkMeters >= MIN_SHOWN_DISTANCE_METERS &&
          formatDistance(walk.walkMeters),
      ]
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
      value={
        walkTime && (
          <Row gap="xs">
            <InlineIcon icon={modeIcons.walk} size={16} color="secondaryText" />
            <Text variant="bodyStrong" tabular>
              {walkTime}
            </Text>
          </Row>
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
});
