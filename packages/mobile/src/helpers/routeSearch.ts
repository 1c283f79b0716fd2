// What the user asks the planner, and the rules for starting a search.
import type { TFunction } from 'i18next';
import type { LatLon } from '../adapters';
import type { ListRoutesData, Mode, Route } from '../services/generated';
import { formatPoint } from './geo';
import { createCurrentLocation, isSamePoint, type Waypoint } from './waypoint';

export type RouteQuery = ListRoutesData['query'];
export type RouteSort = NonNullable<RouteQuery['sort']>;

export interface SearchTime {
  kind: NonNullable<RouteQuery['timeKind']>;
  at: string;
}

export interface RouteSearch {
  from: Waypoint | null;
  to: Waypoint | null;
  /** Null means "leave now". */
  time: SearchTime | null;
  /** Null means the user's default modes. */
  modes: Mode[] | null;
}

/** A route with the endpoints it was planned for. */
export interface PlannedTrip {
  route: Route;
  from: Waypoint;
  to: Waypoint;
  /** When the route's predictions were received, in epoch milliseconds. */
  receivedAt: number;
}

export const ALL_MODES: Mode[] = ['walk', 'transit', 'bike', 'car', 'ride'];

/** Returns the parameters of GET /routes, or null while `search` lacks an endpoint or a mode. */
export function toRouteQuery({
  from,
  to,
  time,
  modes,
}: RouteSearch): RouteQuery | null {
  if (!from || !to || modes?.length === 0) {
    return null;
  }
  return {
    from: formatPoint(from),
    to: formatPoint(to),
    time: time?.at,
    timeKind: time?.kind,
    modes: modes?.join(','),
  };
}

/** Returns the device's position, otherwise home or work, whichever is not `destination`. */
export function getDefaultStart(
  destination: Waypoint,
  known: { position: LatLon | null; home?: Waypoint; work?: Waypoint },
  t: TFunction
): Waypoint | undefined {
  if (known.position) {
    return createCurrentLocation(known.position, t);
  }
  return known.home && isSamePoint(known.home, destination)
    ? known.work
    : known.home;
}

export function toggleMode(modes: Mode[], toggledMode: Mode): Mode[] {
  return ALL_MODES.filter(
    mode => modes.includes(mode) !== (mode === toggledMode)
  );
}
