// The stations that match a search text.
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useStationSearch } from '../../hooks/stations/useStations';
import type { Stop } from '../../services/generated';
import { Column, EmptyState, ErrorState, SkeletonRows } from '../common';
import { StationRow } from './StationRow';

interface StationSearchResultsProps {
  query: string;
  onSelect: (stop: Stop) => void;
}

export function StationSearchResults({
  query,
  onSelect,
}: StationSearchResultsProps) {
  const { t } = useTranslation();
  const { stops, isSearching, error, refetch } = useStationSearch(query);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (stops.length === 0) {
    return isSearching ? (
      <SkeletonRows />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('departures.noStations', { query })}
        message={t('departures.noStationsHint')}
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
