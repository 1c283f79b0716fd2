// "Find a ride": the commute's direction and time, its matches, and the user's subscriptions.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDeviceAdapters } from '../../adapters';
import { formatPoint } from '../../helpers/geo';
import type { SearchTime } from '../../helpers/routeSearch';
import { MINUTE_MS, toEpochMs } from '../../helpers/time';
import { isSamePoint, type Waypoint } from '../../helpers/waypoint';
import type { CommuteDirection } from '../../services/generated';
import { matchesApi } from '../../services/matchesApi';
import { rideSummaryApi } from '../../services/rideSummaryApi';
import { useSavedPlaces } from '../account/useSavedPlaces';
import { usePollingInterval } from '../common/useConnection';

export interface RideSearch {
  from: Waypoint;
  to: Waypoint;
  time: SearchTime;
}

/** Lives in the Rides screen, so that the choices outlast a change of section. */
export function useRideSearch() {
  const { home, work, isLoading: arePlacesLoading } = useSavedPlaces();
  const summary = rideSummaryApi.useGetRideSummaryQuery();
  const [chosenDirection, setDirection] = useState<CommuteDirection>();
  const [chosenTimes, setChosenTimes] = useState<
    Partial<Record<CommuteDirection, SearchTime>>
  >({});

  const nextCommute = summary.data?.nextCommute;
  const direction = chosenDirection ?? nextCommute?.direction ?? 'toWork';
  const time: SearchTime | undefined =
    chosenTimes[direction] ??
    (nextCommute && { kind: 'depart', at: nextCommute[`${direction}At`] });
  const [from, to] = direction === 'toWork' ? [home, work] : [work, home];

  return {
    direction,
    time,
    search: from && to && time && { from, to, time },
    missingPlace: arePlacesLoading
      ? undefined
      : (['home', 'work'] as const).find(role => !{ home, work }[role]),
    error: summary.error,
    refetch: summary.refetch,
    setDirection,
    setTime: (nextTime: SearchTime) => {
      setDirection(direction);
      setChosenTimes({ ...chosenTimes, [direction]: nextTime });
    },
  };
}

export type RideSearchState = ReturnType<typeof useRideSearch>;

export function useMatches(search: RideSearch | undefined) {
  const { currentData, error, refetch } = matchesApi.useListMatchesQuery(
    search
      ? {
          from: formatPoint(search.from),
          to: formatPoint(search.to),
          time: search.time.at,
          timeKind: search.time.kind,
        }
      : skipToken,
    {
      pollingInterval: usePollingInterval(MINUTE_MS),
      refetchOnMountOrArgChange: true,
    }
  );
  return {
    items: currentData?.matches,
    error,
    refetch,
  };
}

export function useSubscriptions() {
  return (
    matchesApi.useListOfferSubscriptionsQuery(undefined, {
      refetchOnMountOrArgChange: true,
    }).data ?? []
  );
}

export function useSearchSubscription({ from, to, time }: RideSearch) {
  const { notifications } = useDeviceAdapters();
  const [createSubscription, { isLoading, error }] =
    matchesApi.useCreateOfferSubscriptionMutation();
  const isSubscribed = useSubscriptions().some(
    subscription =>
      isSamePoint(subscription.start, from) &&
      isSamePoint(subscription.end, to) &&
      subscription.timeKind === time.kind &&
      toEpochMs(subscription.time) === toEpochMs(time.at)
  );
  const subscribeToSearch = (): void => {
    void notifications.requestPermission();
    void createSubscription({
      start: { lat: from.lat, lon: from.lon, name: from.name },
      end: { lat: to.lat, lon: to.lon, name: to.name },
      time: time.at,
      timeKind: time.kind,
    });
  };
  return { isSubscribed, subscribeToSearch, isLoading, error };
}

export const useDeleteSubscription =
  matchesApi.useDeleteOfferSubscriptionMutation;
