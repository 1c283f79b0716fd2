// Web Mercator camera arithmetic, shared by every implementation of the map view.
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { LatLon } from './location';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: LatLon;
  zoom: number;
}

export const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 17;
const FIT_MARGIN = 32;
const MIN_FIT_EXTENT = 48;

/** Returns `position` in pixels of the whole world at `zoom`. */
export function projectToWorld({ lat, lon }: LatLon, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y:
      (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) *
      worldSize,
  };
}

export function unprojectFromWorld({ x, y }: Point, zoom: number): LatLon {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat:
      (Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) /
      Math.PI,
    lon: (x / worldSize - 0.5) * 360,
  };
}

export function completePadding({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
}: Partial<EdgeInsets> = {}): EdgeInsets {
  return { top, right, bottom, left };
}

/** Returns the camera that shows all `points`, which must not be empty, in `size` minus `padding`. */
export function fitCamera(
  points: LatLon[],
  size: Size,
  padding: EdgeInsets
): Camera {
  const worldPoints = points.map(point => projectToWorld(point, 0));
  const xValues = worldPoints.map(({ x }) => x);
  const yValues = worldPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const getScale = (available: number, extent: number): number =>
    Math.max(available - 2 * FIT_MARGIN, MIN_FIT_EXTENT) / extent;
  const scale = Math.min(
    getScale(size.width - padding.left - padding.right, right - left),
    getScale(size.height - padding.top - padding.bottom, bottom - top)
  );
  return {
    center: unprojectFromWorld(
      { x: (left + right) / 2, y: (top + bottom) / 2 },
      0
    ),
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}
