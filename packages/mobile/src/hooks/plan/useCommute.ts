// The next way to work or home, for the commute card.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { getCommuteDirection, selectCommuteRoute } from '../../helpers/commute';
import {
  toRouteQuery,
  type PlannedTrip,
  type RouteSearch,
  type SearchTime,
} from '../../helpers/routeSearch';
import { getNextClockTime } from '../../helpers/time';
import type { CommuteDirection } from '../../services/generated';
import { routesApi } from '../../services/routesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { workArrivalTimeChanged } from '../../store/planSlice';
import { useCurrentUser } from '../account/useCurrentUser';
import { useSavedPlaces } from '../account/useSavedPlaces';
import { usePollingInterval } from '../common/useConnection';
import { useNow } from '../common/useNow';

export type Commute = NonNullable<ReturnType<typeof useCommute>>;

function useNextRoute(search: RouteSearch | null, now: number) {
  const query = search && toRouteQuery(search);
  const { currentData, error, refetch } = routesApi.useListRoutesQuery(
    query ? { query } : skipToken,
    {
      pollingInterval: usePollingInterval(),
      refetchOnMountOrArgChange: true,
    }
  );
  return {
    route: selectCommuteRoute(currentData?.routes ?? [], now, search?.time?.at),
    receivedAt: currentData?.receivedAt,
    error,
    refetch,
  };
}

/** Returns undefined without both home and work. Loads nothing unless `isEnabled`. */
export function useCommute(isEnabled: boolean) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { home, work } = useSavedPlaces();
  const modes = useCurrentUser()?.defaultModes ?? null;
  const position = useAppSelector(state => state.location.position);
  const workArrivalTime = useAppSelector(state => state.plan.workArrivalTime);
  const [swappedFrom, setSwappedFrom] = useState<CommuteDirection | null>(null);

  // A swap lasts until the user's position changes the suggested direction.
  const suggestedDirection =
    home && work ? getCommuteDirection(position, home, work) : 'toWork';
  const isSwapped = swappedFrom === suggestedDirection;
  const isToWork = (suggestedDirection === 'toWork') !== isSwapped;
  const [from = null, to = null] = isToWork ? [home, work] : [work, home];

  const arrivalTime: SearchTime | null =
    isToWork && workArrivalTime
      ? {
          kind: 'arrive',
          at: new Date(getNextClockTime(now, workArrivalTime)).toISOString(),
        }
      : null;
  const arriving = useNextRoute(
    isEnabled && arrivalTime ? { from, to, modes, time: arrivalTime } : null,
    now
  );
  const isArrivalMissed =
    arrivalTime !== null &&
    arriving.receivedAt !== undefined &&
    !arriving.route;
  const search: RouteSearch = {
    from,
    to,
    modes,
    time: isArrivalMissed ? null : arrivalTime,
  };
  const leaving = useNextRoute(isEnabled && !search.time ? search : null, now);

  if (!from || !to) {
    return undefined;
  }
  const { route, receivedAt, error, refetch } = search.time
    ? arriving
    : leaving;
  const trip: PlannedTrip | undefined =
    route && receivedAt ? { route, from, to, receivedAt } : undefined;
  return {
    isToWork,
    search,
    trip,
    isLoading: receivedAt === undefined && !error,
    error,
    refetch,
    workArrivalTime,
    /** No route arrives by `workArrivalTime` any more, so `trip` is the next one. */
    isArrivalMissed,
    swapDirection: () => setSwappedFrom(isSwapped ? null : suggestedDirection),
    setWorkArrivalTime: (clockTime: string | null) =>
      void dispatch(workArrivalTimeChanged(clockTime)),
  };
}
