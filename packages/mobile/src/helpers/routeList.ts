// Merging, sorting, tagging and paging of route results.
import type { Route } from '../services/generated';
import { isScheduledLeg } from './routeLegs';
import type { RouteSort, SearchTime } from './routeSearch';
import { getMinutesBetween, MINUTE_MS, toEpochMs } from './time';

export type RouteTag = 'fastest' | 'greenest';
export type PageDirection = 'earlier' | 'later';

const SORT_FIELDS = {
  duration: 'durationMin',
  sustainability: 'co2Grams',
  transfers: 'transfers',
} as const;

export function hasTransitLeg(route: Route): boolean {
  return route.legs.some(leg => leg.mode === 'transit');
}

export function isScheduled(route: Route): boolean {
  return route.legs.some(isScheduledLeg);
}

/** Adds the scheduled routes of `extraRoutes`; the others would only repeat at a different time. */
export function mergeRoutes(routes: Route[], extraRoutes: Route[]): Route[] {
  const allRoutes = [...routes, ...extraRoutes.filter(isScheduled)];
  return [...new Map(allRoutes.map(route => [route.id, route])).values()];
}

/** Sorts as the server does: ties fall to duration, then to the route nearest to `time`. */
export function sortRoutes(
  routes: Route[],
  sort: RouteSort,
  time: SearchTime
): Route[] {
  const field = SORT_FIELDS[sort];
  const getTimeDistance = (route: Route): number =>
    Math.abs(
      toEpochMs(time.kind === 'arrive' ? route.arriveAt : route.departAt) -
        toEpochMs(time.at)
    );
  return [...routes].sort(
    (first, second) =>
      first[field] - second[field] ||
      first.durationMin - second.durationMin ||
      getTimeDistance(first) - getTimeDistance(second)
  );
}

/** Returns the tags by route id. A tag needs at least one route that is worse in its respect. */
export function getRouteTags(
  routes: Route[],
  time: SearchTime
): Map<string, RouteTag[]> {
  const tagsByRouteId = new Map<string, RouteTag[]>();
  for (const [tag, sort] of [
    ['fastest', 'duration'],
    ['greenest', 'sustainability'],
  ] as const) {
    const [best] = sortRoutes(routes, sort, time);
    const field = SORT_FIELDS[sort];
    if (best && routes.some(route => route[field] > best[field])) {
      tagsByRouteId.set(best.id, [...(tagsByRouteId.get(best.id) ?? []), tag]);
    }
  }
  return tagsByRouteId;
}

/** Returns the search time that continues the transit routes of `routes` in `direction`. */
export function getPageTime(
  routes: Route[],
  direction: PageDirection
): SearchTime {
  const transitRoutes = routes.filter(hasTransitLeg);
  if (direction === 'earlier') {
    const firstArrival = Math.min(
      ...transitRoutes.map(route => toEpochMs(route.arriveAt))
    );
    return {
      kind: 'arrive',
      at: new Date(firstArrival - MINUTE_MS).toISOString(),
    };
  }
  const lastDeparture = Math.max(
    ...transitRoutes.map(route => toEpochMs(route.departAt))
  );
  return {
    kind: 'depart',
    at: new Date(lastDeparture + MINUTE_MS).toISOString(),
  };
}

/** Returns by how many minutes a route misses `time`, else 0. Rides match within 30 min of it. */
export function getTimeDeviationMin(
  route: Route,
  { kind, at }: SearchTime
): number {
  const minutes =
    kind === 'arrive'
      ? getMinutesBetween(at, route.arriveAt)
      : getMinutesBetween(route.departAt, at);
  return route.legs.some(leg => leg.mode === 'ride') ? Math.max(0, minutes) : 0;
}
