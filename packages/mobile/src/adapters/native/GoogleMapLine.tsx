// A Google Maps polyline. Memoised: a moving marker must not convert every point of a route again.
import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '../map';
import { convertToLatLng, getDotPattern } from './googleMapGeometry';

export const GoogleMapLine = memo(function GoogleMapLine({
  zIndex,
  zoom,
  ...line
}: MapLine & { zIndex: number; zoom: number }): ReactElement {
  return (
    <Polyline
      coordinates={line.points.map(convertToLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={line.isDotted ? getDotPattern(line, zoom) : undefined}
      zIndex={zIndex}
    />
  );
});
