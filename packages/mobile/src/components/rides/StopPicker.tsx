// Chooses a public place for a stop: a suggestion, a station or car park nearby, or a search result.
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LatLon } from '../../adapters';
import { getDistanceMeters } from '../../helpers/geo';
import { getShortName } from '../../helpers/rides';
import { isSamePoint } from '../../helpers/waypoint';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  toNamedPoint,
  useMeetingPoints,
} from '../../hooks/rides/useBookingDraft';
import type { NamedPoint } from '../../services/generated';
import { spacing } from '../../theme';
import {
  Column,
  ErrorState,
  ListRow,
  SkeletonRows,
  Text,
  type IconComponent,
} from '../common';
import { PlaceSearchModal } from '../placeSearch/PlaceSearchModal';

interface StopPickerProps {
  title: string;
  hint: string;
  /** The point around which stations and car parks are listed. */
  near?: LatLon;
  suggestion?: { point: NamedPoint; note: string; icon: IconComponent };
  onSelect: (point: NamedPoint) => void;
  onClose: () => void;
}

function NearbyPoints({
  near,
  suggestion,
  onSelect,
}: Pick<StopPickerProps, 'suggestion' | 'onSelect'> & { near: LatLon }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { points, error, refetch } = useMeetingPoints(near);
  if (!points) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }
  const isSuggested = (point: NamedPoint): boolean =>
    !!suggestion &&
    (isSamePoint(point, suggestion.point) ||
      getShortName(point.name) === getShortName(suggestion.point.name));
  return points
    .filter(point => !isSuggested(point))
    .map(point => (
      <ListRow
        key={`${point.lat},${point.lon}`}
        icon={MapPin}
        title={getShortName(point.name)}
        subtitle={t('rideDetail.stops.distance', {
          distance: formatDistance(getDistanceMeters(point, near)),
        })}
        onPress={() => onSelect(point)}
      />
    ));
}

export function StopPicker({
  title,
  hint,
  near,
  suggestion,
  onSelect,
  onClose,
}: StopPickerProps) {
  const selectPoint = (point: NamedPoint): void => {
    onSelect(toNamedPoint(point));
    onClose();
  };
  return (
    <PlaceSearchModal
      visible
      title={title}
      showsSavedPlaces={false}
      onSelect={selectPoint}
      onClose={onClose}
      suggestions={
        <Column gap="none">
          <Text variant="secondary" style={styles.hint}>
            {hint}
          </Text>
          {suggestion && (
            <ListRow
              icon={suggestion.icon}
              iconTone="primary"
              title={getShortName(suggestion.point.name)}
              subtitle={suggestion.note}
              onPress={() => selectPoint(suggestion.point)}
            />
          )}
          {near && (
            <NearbyPoints
              near={near}
              suggestion={suggestion}
              onSelect={selectPoint}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.sm } });
