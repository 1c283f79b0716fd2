// Chooses a public place for a stop: a suggestion, a station or car park nearby, or a search result.
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../adapters';
import { getDistanceMeters } from '../../helpers/geo';
import { getShortName } from '../../helpers/rides';
import { isSamePoint } from '../../helpers/waypoint';
import { toNamedPoint, useMeetingPoints } from '../../hooks/useBookingDraft';
import { useFormatters } from '../../hooks/useFormatters';
import type { NamedPoint } from '../../services/generated';
import {
  Column,
  ErrorState,
  ListRow,
  ModalSheet,
  SkeletonRows,
  Text,
  type IconComponent,
} from '../common';
import { PlaceSearchModal } from '../placeSearch/PlaceSearchModal';

interface StopPickerProps {
  title: string;
  hint: string;
  /** Without it, the picker opens on the search. */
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
  const { points, error, reload } = useMeetingPoints(near);
  if (!points) {
    return error ? (
      <ErrorState error={error} onRetry={reload} />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }
  return points
    .filter(point => !suggestion || !isSamePoint(point, suggestion.point))
    .map(point => (
      <ListRow
        key={`${point.lat},${point.lon}`}
        testID="meeting-point"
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
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const selectPoint = (point: NamedPoint): void => {
    onSelect(toNamedPoint(point));
    onClose();
  };
  const search = (
    <PlaceSearchModal
      visible={isSearching || !near}
      title={title}
      showsSavedPlaces={false}
      showsCurrentLocation={false}
      onSelect={selectPoint}
      onClose={near ? () => setIsSearching(false) : onClose}
    />
  );
  if (!near) {
    return search;
  }
  // iOS presents a second modal only from inside the first.
  return (
    <ModalSheet visible title={title} onClose={onClose}>
      <Text color="secondaryText">{hint}</Text>
      <Column gap="none">
        {suggestion && (
          <ListRow
            icon={suggestion.icon}
            title={getShortName(suggestion.point.name)}
            subtitle={suggestion.note}
            onPress={() => selectPoint(suggestion.point)}
          />
        )}
        <NearbyPoints
          near={near}
          suggestion={suggestion}
          onSelect={selectPoint}
        />
        <ListRow
          icon={Search}
          iconTone="primary"
          title={t('rideDetail.stops.search')}
          divider={false}
          onPress={() => setIsSearching(true)}
        />
      </Column>
      {search}
    </ModalSheet>
  );
}
