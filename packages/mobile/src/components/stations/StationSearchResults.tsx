// The stations that match a search text.
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useStationSearch } from '../../hooks/stations/useStations';
import type { Stop } from '../../services/generated';
import { Column, EmptyState, ErrorState, SkeletonRows } from '../common';
import { StationRow } from './StationRow';
import { StationScrollView } from './StationScrollView';

interface StationSearchResultsProps {
  query: string;
  onSelect: (stop: Stop) => void;
}

function NoStations({
  query,
  search: { isSearching, error, refetch },
}: {
  query: string;
  search: ReturnType<typeof useStationSearch>;
}) {
  const { t } = useTranslation();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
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

export function StationSearchResults({
  query,
  onSelect,
}: StationSearchResultsProps) {
  const search = useStationSearch(query);
  return (
    <StationScrollView onRefresh={search.refetch}>
      {search.stops.length === 0 ? (
        <NoStations query={query} search={search} />
      ) : (
        <Column gap="none">
          {search.stops.map(stop => (
            <StationRow key={stop.id} stop={stop} onPress={onSelect} />
          ))}
        </Column>
      )}
    </StationScrollView>
  );
}
