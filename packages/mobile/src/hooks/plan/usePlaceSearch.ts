// Searches addresses, stations and places while the user types.
import { skipToken } from '@reduxjs/toolkit/query';
import { splitStationName } from '../../helpers/stationName';
import type { Waypoint } from '../../helpers/waypoint';
import type { SearchPlacesResponse } from '../../services/generated';
import { geocodeApi } from '../../services/geocodeApi';
import { useSearchProximity } from '../common/useSearchProximity';

export const MIN_QUERY_LENGTH = 2;

function toWaypoint({
  name,
  address,
  kind,
  lat,
  lon,
}: SearchPlacesResponse['results'][number]): Waypoint {
  if (kind !== 'station') {
    return { kind: 'address', name, address, lat, lon };
  }
  const station = splitStationName(name);
  return {
    kind,
    name: station.name,
    address: station.city ?? address,
    lat,
    lon,
  };
}

export function usePlaceSearch(query: string) {
  const proximity = useSearchProximity();
  const { data, error, isFetching, refetch } = geocodeApi.useSearchPlacesQuery(
    query.length >= MIN_QUERY_LENGTH ? { query, proximity } : skipToken
  );
  return {
    /** The previous query's results stay while the next ones load. */
    results: data?.results.map(toWaypoint) ?? [],
    isFetching,
    error,
    refetch,
  };
}
