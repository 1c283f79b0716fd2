// Station lists: search results, favourites, and stations near a point.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { LatLon } from '../../adapters';
import { formatPoint, getDistanceMeters } from '../../helpers/geo';
import { stopsApi } from '../../services/stopsApi';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useSearchProximity } from '../common/useSearchProximity';

// Less than a minute's walk, and more than GPS jitter.
const RELOAD_DISTANCE_METERS = 50;

export function useStationSearch(text: string) {
  const query = useDebouncedValue(text);
  const proximity = useSearchProximity();
  const { data, currentData, error, isFetching, refetch } =
    stopsApi.useSearchStopsQuery({
      query,
      proximity,
    });
  return {
    /** The previous query's results stay while the next ones load. */
    stops: (error ? currentData : data)?.stops ?? [],
    isSearching: isFetching || query !== text,
    error,
    refetch,
  };
}

export function useFavoriteStations() {
  const { data, refetch } = stopsApi.useListFavoriteStopsQuery();
  return { favorites: data ?? [], refetch };
}

/** Returns the stations within 800 m of `point`. `stops` is undefined until they have loaded. */
export function useNearbyStations(point: LatLon | null) {
  const [queriedPoint, setQueriedPoint] = useState(point);
  if (
    point &&
    (!queriedPoint ||
      getDistanceMeters(point, queriedPoint) > RELOAD_DISTANCE_METERS)
  ) {
    setQueriedPoint(point);
  }
  const { data, currentData, error, refetch } =
    stopsApi.useListNearbyStopsQuery(
      point && queriedPoint ? { point: formatPoint(queriedPoint) } : skipToken
    );
  return {
    /** The previous point's stations stay while the next ones load. */
    stops: (error ? currentData : data)?.stops,
    error,
    refetch,
  };
}
