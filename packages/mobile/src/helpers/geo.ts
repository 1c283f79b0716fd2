// Coordinates: distance, query format and polyline decoding.
import polyline from '@mapbox/polyline';
import type { LatLon } from '../adapters';

/** Linz Hauptplatz. */
export const CITY_CENTER: LatLon = { lat: 48.3059, lon: 14.2864 };

const METERS_PER_DEGREE = 111_195;

/** Returns the straight distance on an equirectangular projection, which suffices within a region. */
export function getDistanceMeters(first: LatLon, second: LatLon): number {
  const longitudeScale = Math.cos(
    (((first.lat + second.lat) / 2) * Math.PI) / 180
  );
  return (
    Math.hypot(
      first.lat - second.lat,
      (first.lon - second.lon) * longitudeScale
    ) * METERS_PER_DEGREE
  );
}

/** Returns `lat,lon` for a query parameter. */
export function formatPoint({ lat, lon }: LatLon, fractionDigits = 6): string {
  return `${lat.toFixed(fractionDigits)},${lon.toFixed(fractionDigits)}`;
}

export function decodePolyline(encodedPolyline: string): LatLon[] {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

/** Returns the point halfway along `points`, or undefined for fewer than two. */
export function getMidpoint(points: LatLon[]): LatLon | undefined {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index] ?? end;
    return { start, end, meters: getDistanceMeters(start, end) };
  });
  let remainingMeters =
    segments.reduce((sum, { meters }) => sum + meters, 0) / 2;
  for (const { start, end, meters } of segments) {
    if (remainingMeters < meters) {
      const ratio = remainingMeters / meters;
      return {
        lat: start.lat + (end.lat - start.lat) * ratio,
        lon: start.lon + (end.lon - start.lon) * ratio,
      };
    }
    remainingMeters -= meters;
  }
  return undefined;
}
