// Chooses the direction and the route of the commute card.
import type { LatLon } from '../adapters';
import type { Route } from '../services/generated';
import { getDistanceMeters } from './geo';
import { isScheduled } from './routeList';
import type { SearchTime } from './routeSearch';
import { getMinutesBetween, toEpochMs } from './time';

export type CommuteDirection = 'toWork' | 'toHome';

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

/**
 * Returns the route that arrives first, or for `timeKind` arrive the one that leaves last.
 * Scheduled routes come first, since theirs are the times that a commuter has to look up.
 */
export function selectCommuteRoute(
  routes: Route[],
  timeKind: SearchTime['kind'],
  now: number
): Route | undefined {
  const getRank = (route: Route): number =>
    timeKind === 'arrive'
      ? -toEpochMs(route.departAt)
      : toEpochMs(route.arriveAt);
  const canBeReached = (route: Route): boolean =>
    getMinutesBetween(now, route.departAt) >= 0 ||
    (timeKind === 'depart' && !isScheduled(route));
  return routes
    .filter(canBeReached)
    .sort(
      (first, second) =>
        Number(isScheduled(second)) - Number(isScheduled(first)) ||
        getRank(first) - getRank(second)
    )[0];
}
