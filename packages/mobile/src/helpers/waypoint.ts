// A named point that can start or end a trip.
import type { TFunction } from 'i18next';
import type { LatLon } from '../adapters';

export type WaypointKind =
  'currentLocation' | 'home' | 'work' | 'saved' | 'station' | 'address';

export interface Waypoint extends LatLon {
  name: string;
  /** The secondary line. May be empty. */
  address: string;
  kind: WaypointKind;
}

export function isSamePoint(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function createCurrentLocation(
  { lat, lon }: LatLon,
  t: TFunction
): Waypoint {
  return {
    kind: 'currentLocation',
    name: t('placeSearch.currentLocation'),
    address: '',
    lat,
    lon,
  };
}

/** Translates by `kind`, because a stored `name` may predate a change of language. */
export function getWaypointName(
  { kind, name }: Waypoint,
  t: TFunction
): string {
  if (kind === 'currentLocation') {
    return t('placeSearch.currentLocation');
  }
  return kind === 'home' || kind === 'work' ? t(`common.${kind}`) : name;
}
