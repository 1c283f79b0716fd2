// Chooses the direction and the route of the commute card.
import type { LatLon } from '../adapters';
import type { CommuteDirection, Route } from '../services/generated';
import { getDistanceMeters } from './geo';
import { isScheduled } from './routeList';
import { getMinutesBetween, toEpochMs } from './time';

// Large enough for an industrial site whose address is its gate.
const WORK_RADIUS_METERS = 1500;

/** Decides by position, not by time of day, because many users work shifts. */
export function getCommuteDirection(
  position: LatLon | null,
  home: LatLon,
  work: LatLon
): CommuteDirection {
  const isNearWork =
    position !== null &&
    getDistanceMeters(position, work) <
      Math.min(WORK_RADIUS_METERS, getDistanceMeters(position, home));
  return isNearWork ? 'toHome' : 'toWork';
}

/** A booked ride comes first, then transit, whose times a commuter has to look up. */
function getPriority(route: Route): number {
  if (route.legs.some(leg => leg.mode === 'ride')) {
    return 0;
  }
  return isScheduled(route) ? 1 : 2;
}

/** Returns the usable route that arrives first, or with `arriveBy` the one that leaves last. */
export function selectCommuteRoute(
  routes: Route[],
  now: number,
  arriveBy?: string
): Route | undefined {
  const isUsable = (route: Route): boolean => {
    const needsBooking = route.legs.some(
      leg => leg.ride && !leg.ride.isConfirmed
    );
    const hasDeparted = getMinutesBetween(now, route.departAt) < 0;
    if (arriveBy) {
      return (
        !needsBooking &&
        !hasDeparted &&
        getMinutesBetween(route.arriveAt, arriveBy) >= 0
      );
    }
    return !needsBooking && !(hasDeparted && isScheduled(route));
  };
  const getRank = (route: Route): number =>
    arriveBy ? -toEpochMs(route.departAt) : toEpochMs(route.arriveAt);
  return routes
    .filter(isUsable)
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) ||
        getRank(first) - getRank(second)
    )[0];
}
