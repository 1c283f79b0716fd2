// The stations within walking distance, with the list's loading, empty and error states.
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { useNearbyStations } from '../../hooks/stations/useStations';
import type { Stop } from '../../services/generated';
import { Column, EmptyState, ErrorState, SkeletonRows } from '../common';
import { StationRow } from './StationRow';

interface NearbyStationListProps {
  nearby: ReturnType<typeof useNearbyStations>;
  emptyMessage?: string;
  emptyAction?: { label: string; onPress: () => void };
  onSelect: (stop: Stop) => void;
}

export function NearbyStationList({
  nearby: { stops, error, refetch },
  emptyMessage,
  emptyAction,
  onSelect,
}: NearbyStationListProps) {
  const { t } = useTranslation();
  if (!stops) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  if (stops.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('map.noStations')}
        message={emptyMessage}
        action={emptyAction}
      />
    );
  }
  return (
    <Column gap="none">
      {stops.map(stop => (
        <StationRow key={stop.id} stop={stop} onPress={onSelect} />
      ))}
    </Column>
  );
}
