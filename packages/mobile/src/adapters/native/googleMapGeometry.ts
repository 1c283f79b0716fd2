// Converts between the app's map types and those of react-native-maps.
import { PixelRatio, Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

import type { LatLon } from '../location';
import type { MapLine, MapRegion } from '../map';
import { TILE_SIZE } from '../mapCamera';

const EQUATOR_LENGTH_METERS = 40_075_017;

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** `region` covers the view minus its padding, which is `paddedWidth` points wide. */
export function convertRegion(region: Region, paddedWidth: number): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    center: convertToLatLon(region),
    zoom: Math.log2((360 * paddedWidth) / (TILE_SIZE * longitudeDelta)),
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
  };
}

/** Google Maps measures dashes in physical pixels on Android and in metres on iOS. */
export function getDotPattern(
  { width, points }: MapLine,
  zoom: number
): number[] {
  const latitudeRadians = ((points[0]?.lat ?? 0) * Math.PI) / 180;
  const metersPerPoint =
    (EQUATOR_LENGTH_METERS * Math.cos(latitudeRadians)) /
    (TILE_SIZE * 2 ** zoom);
  const length =
    width * (Platform.OS === 'android' ? PixelRatio.get() : metersPerPoint);
  return [length, length];
}
