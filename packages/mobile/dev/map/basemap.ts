// Loads the sample region's river, streets and towns from the dev server.
import type { LatLon } from '../../src/adapters';

export type FeatureKind =
  'river' | 'motorway' | 'primary' | 'street' | 'lane' | 'rail' | 'town';

export interface BasemapFeature {
  kind: FeatureKind;
  name: string;
  points: LatLon[];
}

type Coordinates = [lon: number, lat: number];

interface GeoJsonFeature {
  properties: { kind: FeatureKind; name: string };
  geometry:
    | { type: 'Point'; coordinates: Coordinates }
    | { type: 'LineString'; coordinates: Coordinates[] };
}

export async function loadBasemap(url: string): Promise<BasemapFeature[]> {
  const response = await fetch(url);
  const { features } = (await response.json()) as {
    features: GeoJsonFeature[];
  };
  return features.map(({ properties, geometry }) => ({
    ...properties,
    points: (geometry.type === 'Point'
      ? [geometry.coordinates]
      : geometry.coordinates
    ).map(([lon, lat]) => ({ lat, lon })),
  }));
}
