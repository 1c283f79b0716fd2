// The public transport connection for a passenger whose ride is uncertain or has failed.
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../adapters';
import { formatPoint } from '../../helpers/geo';
import { findEarliestArrival, findLatestDeparture } from '../../helpers/rides';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { toEpochMs } from '../../helpers/time';
import { isSamePoint, type Waypoint } from '../../helpers/waypoint';
import type { PassengerTrip } from '../../services/generated';
import { routesApi } from '../../services/routesApi';
import { useSavedPlaces } from '../account/useSavedPlaces';
import { usePollingInterval } from '../common/useConnection';
import { useNow } from '../common/useNow';

/** Returns the last connection that arrives by `arriveBy`, or else the one that arrives first. */
export function useTransitFallback({ start, end, arriveBy }: PassengerTrip) {
  const { t } = useTranslation();
  const now = useNow();
  const { all: savedPlaces } = useSavedPlaces();
  const options = { pollingInterval: usePollingInterval() };
  const query = {
    from: formatPoint(start),
    to: formatPoint(end),
    modes: 'transit',
  };

  const inTime = routesApi.useListRoutesQuery(
    { query: { ...query, time: arriveBy, timeKind: 'arrive' } },
    options
  );
  const inTimeRoute = findLatestDeparture(
    inTime.currentData?.routes ?? [],
    now
  );
  const isTooLate = !!inTime.currentData && !inTimeRoute;
  const next = routesApi.useListRoutesQuery(
    isTooLate ? { query } : skipToken,
    options
  );
  const { currentData: plan, error, refetch } = isTooLate ? next : inTime;
  const route = inTimeRoute ?? findEarliestArrival(plan?.routes ?? []);

  const toWaypoint = (point: LatLon, name: string): Waypoint =>
    savedPlaces.find(place => isSamePoint(place, point)) ?? {
      ...point,
      name,
      address: '',
      kind: 'address',
    };
  const trip: PlannedTrip | undefined = route &&
    plan && {
      route,
      receivedAt: plan.receivedAt,
      from: toWaypoint(start, t('rideDetail.fallback.start')),
      to: toWaypoint(end, t('rideDetail.fallback.end')),
    };

  return {
    trip,
    arrivesLate: !!route && toEpochMs(route.arriveAt) > toEpochMs(arriveBy),
    isLoading: !plan && !error,
    error: plan ? undefined : error,
    refetch,
  };
}
