// The stations and POIs in the map's visible region.
import { skipToken } from '@reduxjs/toolkit/query';
import type { MapRegion } from '../../adapters';
import { formatBoundingBox } from '../../helpers/mapLayout';
import type { Poi } from '../../services/generated';
import { mapApi } from '../../services/mapApi';

const MIN_STATION_ZOOM = 11;

function usePoiLayer(kind: Poi['kind'], bbox: string | null) {
  const { data, isError } = mapApi.useListPoisQuery(
    bbox ? { bbox, kind } : skipToken
  );
  return { pois: bbox && data ? data.pois : [], isError };
}

/** The previous region's features stay while the next ones load. */
export function useMapFeatures(
  region: MapRegion | null,
  layers: Poi['kind'][]
) {
  const bbox = region && formatBoundingBox(region.bounds);
  const showsStations =
    bbox !== null && (region?.zoom ?? 0) >= MIN_STATION_ZOOM;
  const { data } = mapApi.useListVisibleStopsQuery(
    showsStations ? { bbox } : skipToken
  );
  // One request per layer: the server caps each list, and car parks would crowd out taxi stands.
  const taxi = usePoiLayer('taxi', layers.includes('taxi') ? bbox : null);
  const parking = usePoiLayer(
    'parking',
    layers.includes('parking') ? bbox : null
  );
  return {
    stops: showsStations && data ? data.stops : [],
    pois: [...taxi.pois, ...parking.pois],
    hasLayerFailed: taxi.isError || parking.isError,
  };
}
