// Converts between coordinates and the fake map's screen pixels.
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { LatLon, MapRegion } from '../../src/adapters';
import {
  projectToWorld,
  unprojectFromWorld,
  type Camera,
  type Point,
  type Size,
} from '../../src/adapters/mapCamera';

const MIN_ZOOM = 7;
const MAX_ZOOM = 19;

export interface Viewport extends Size {
  zoom: number;
  /** The view's top left corner in world pixels at `zoom`. */
  origin: Point;
}

export function projectToScreen(
  { origin, zoom }: Viewport,
  position: LatLon
): Point {
  const { x, y } = projectToWorld(position, zoom);
  return { x: x - origin.x, y: y - origin.y };
}

export function unprojectFromScreen(
  { origin, zoom }: Viewport,
  { x, y }: Point
): LatLon {
  return unprojectFromWorld({ x: origin.x + x, y: origin.y + y }, zoom);
}

export function getPaddedCenter(
  { width, height }: Size,
  padding: EdgeInsets
): Point {
  return {
    x: (width + padding.left - padding.right) / 2,
    y: (height + padding.top - padding.bottom) / 2,
  };
}

/** Returns the viewport that shows `camera.center` at the screen point `anchor`. */
export function createViewport(
  { width, height }: Size,
  camera: Camera,
  anchor: Point
): Viewport {
  const zoom = Math.min(Math.max(camera.zoom, MIN_ZOOM), MAX_ZOOM);
  const { x, y } = projectToWorld(camera.center, zoom);
  return { width, height, zoom, origin: { x: x - anchor.x, y: y - anchor.y } };
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return {
    ...viewport,
    origin: {
      x: viewport.origin.x - offset.x,
      y: viewport.origin.y - offset.y,
    },
  };
}

export function zoomViewport(
  viewport: Viewport,
  zoomChange: number,
  anchor: Point
): Viewport {
  const center = unprojectFromScreen(viewport, anchor);
  return createViewport(
    viewport,
    { center, zoom: viewport.zoom + zoomChange },
    anchor
  );
}

export function getRegion(viewport: Viewport, padding: EdgeInsets): MapRegion {
  const northWest = unprojectFromScreen(viewport, { x: 0, y: 0 });
  const southEast = unprojectFromScreen(viewport, {
    x: viewport.width,
    y: viewport.height,
  });
  return {
    center: unprojectFromScreen(viewport, getPaddedCenter(viewport, padding)),
    zoom: viewport.zoom,
    bounds: {
      north: northWest.lat,
      west: northWest.lon,
      south: southEast.lat,
      east: southEast.lon,
    },
  };
}
