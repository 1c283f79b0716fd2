// Converts a search result into the location of a saved place.
import type { Place } from '../services/generated';
import type { Waypoint } from './waypoint';

export type PlaceLocation = Pick<Place, 'address' | 'lat' | 'lon'>;

export function toPlaceLocation({
  name,
  address,
  lat,
  lon,
}: Waypoint): PlaceLocation {
  return { address: address ? `${name}, ${address}` : name, lat, lon };
}
