// The stations offered before a search: favourites, recent ones and those nearby.
import { useTranslation } from 'react-i18next';
import { describeFilter } from '../../helpers/departureFilter';
import { CITY_CENTER } from '../../helpers/geo';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useDeviceLocation } from '../../hooks/common/useDeviceLocation';
import { useRecentStations } from '../../hooks/stations/useOpenStation';
import {
  useFavoriteStations,
  useNearbyStations,
} from '../../hooks/stations/useStations';
import type { Stop } from '../../services/generated';
import { OfflineBanner, Section } from '../common';
import { LocationPrompt } from './LocationPrompt';
import { NearbyStationList } from './NearbyStationList';
import { StationRow } from './StationRow';
import { StationScrollView } from './StationScrollView';

const MAX_RECENT_COUNT = 3;

export function StationSuggestions({
  onSelect,
}: {
  onSelect: (stop: Stop) => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const location = useDeviceLocation();
  const hasLocated = location.permission !== null;
  const nearby = useNearbyStations(
    hasLocated ? (location.position ?? CITY_CENTER) : null
  );
  const { favorites, refetch: refetchFavorites } = useFavoriteStations();
  const recentStops = useRecentStations()
    .filter(({ id }) => !favorites.some(({ stop }) => stop.id === id))
    .slice(0, MAX_RECENT_COUNT);
  // The nearby query starts only once the location is known, and cannot be refetched before.
  const refetchStations = () =>
    Promise.all([refetchFavorites(), hasLocated && nearby.refetch()]);

  return (
    <StationScrollView onRefresh={refetchStations}>
      {isOffline && <OfflineBanner />}
      {favorites.length > 0 && (
        <Section title={t('departures.favorites')}>
          {favorites.map(favorite => (
            <StationRow
              key={favorite.stop.id}
              stop={favorite.stop}
              detail={describeFilter(favorite, t)}
              onPress={onSelect}
            />
          ))}
        </Section>
      )}
      {recentStops.length > 0 && (
        <Section title={t('departures.recent')}>
          {recentStops.map(stop => (
            <StationRow key={stop.id} stop={stop} onPress={onSelect} />
          ))}
        </Section>
      )}
      <Section
        gap="xs"
        title={t(
          hasLocated && !location.position
            ? 'departures.nearCityCenter'
            : 'departures.nearby'
        )}
      >
        <LocationPrompt {...location} />
        <NearbyStationList
          nearby={nearby}
          emptyMessage={t('departures.noNearbyHint')}
          onSelect={onSelect}
        />
      </Section>
    </StationScrollView>
  );
}
