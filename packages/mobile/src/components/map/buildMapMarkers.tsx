// Turns the Map tab's data into markers that do not overlap.
import type { TFunction } from 'i18next';
import type { LatLon, MapMarker } from '../../adapters';
import {
  removeOverlappingMarkers,
  type MarkerBox,
} from '../../helpers/mapLayout';
import { splitStationName } from '../../helpers/stationName';
import type { NearbyStop, Poi, Stop } from '../../services/generated';
import { PositionDot } from '../common';
import { PinMarker, PoiMarker, StationMarker } from './MapMarkers';

interface MapContent {
  zoom: number;
  position: LatLon | null;
  pin: LatLon | null;
  nearbyStops: NearbyStop[];
  visibleStops: Stop[];
  pois: Poi[];
  onStopPress: (stop: Stop) => void;
  onPoiPress: (poi: Poi) => void;
}

type SizedMarker = MapMarker & MarkerBox;

const SYMBOL_WIDTH = 30;
const LABELED_WIDTH = 68;
const POI_POST_HEIGHTS = [0, 18, 44];
const MIN_WALK_TIME_ZOOM = 14;

export function buildMapMarkers(
  {
    zoom,
    position,
    pin,
    nearbyStops,
    visibleStops,
    pois,
    onStopPress,
    onPoiPress,
  }: MapContent,
  t: TFunction
): MapMarker[] {
  const buildStopMarker = (stop: Stop, walkTime?: string): SizedMarker => ({
    id: `stop-${stop.id}`,
    position: stop,
    width: walkTime ? LABELED_WIDTH : SYMBOL_WIDTH,
    content: <StationMarker kind={stop.kind} walkTime={walkTime} />,
    contentKey: walkTime,
    accessibilityLabel: [
      splitStationName(stop.name).name,
      walkTime && t('departures.walkTime', { duration: walkTime }),
    ]
      .filter(Boolean)
      .join(', '),
    zIndex: 0,
    onPress: () => onStopPress(stop),
  });
  const buildPoiMarker = (poi: Poi, postHeight: number): SizedMarker => ({
    id: `${poi.kind}-${poi.id}`,
    position: poi,
    anchor: postHeight > 0 ? 'bottom' : 'center',
    width: SYMBOL_WIDTH,
    elevation: postHeight > 0 ? postHeight + SYMBOL_WIDTH / 2 : 0,
    content: <PoiMarker poi={poi} postHeight={postHeight} />,
    contentKey: String(postHeight),
    accessibilityLabel: `${t(`map.poiKinds.${poi.kind}`)} ${poi.name}`,
    zIndex: 1,
    onPress: () => onPoiPress(poi),
  });

  // In order of priority. A station whose walking time does not fit falls back to its symbol, and
  // a POI that would cover a station takes the shortest post that clears it.
  const markers: MapMarker[] = removeOverlappingMarkers(
    [
      ...(zoom >= MIN_WALK_TIME_ZOOM ? nearbyStops : []).flatMap(stop => [
        buildStopMarker(stop, `${stop.walkMin} min`),
        buildStopMarker(stop),
      ]),
      ...pois.flatMap(poi =>
        POI_POST_HEIGHTS.map(postHeight => buildPoiMarker(poi, postHeight))
      ),
      ...visibleStops.map(stop => buildStopMarker(stop)),
    ],
    zoom
  );
  if (position) {
    markers.push({
      id: 'position',
      position,
      content: <PositionDot />,
      accessibilityLabel: t('common.yourPosition'),
      zIndex: 2,
    });
  }
  if (pin) {
    markers.push({
      id: 'pin',
      position: pin,
      anchor: 'bottom',
      content: <PinMarker />,
      accessibilityLabel: t('map.selectedPoint'),
      zIndex: 3,
    });
  }
  return markers;
}
