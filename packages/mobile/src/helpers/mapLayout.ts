// Decides which area the map requests, and which markers fit on it without overlapping.
import type { LatLon, MapBounds } from '../adapters';
import { projectToWorld, type Point } from '../adapters/mapCamera';

const GRID_CELLS_PER_DEGREE = 100;
const MARKER_HEIGHT = 28;

/** Returns `south,west,north,east`, grown to a grid so that a small pan repeats the request. */
export function formatBoundingBox({
  south,
  west,
  north,
  east,
}: MapBounds): string {
  const snapToGrid = (
    degrees: number,
    round: (value: number) => number,
    limit: number
  ): number =>
    Math.max(
      -limit,
      Math.min(
        limit,
        round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE
      )
    );
  return [
    snapToGrid(south, Math.floor, 90),
    snapToGrid(west, Math.floor, 180),
    snapToGrid(north, Math.ceil, 90),
    snapToGrid(east, Math.ceil, 180),
  ].join(',');
}

export interface MarkerBox {
  id: string;
  position: LatLon;
  width: number;
  /** The distance from `position` up to the centre of the symbol. */
  elevation?: number;
}

/** Drops every marker that repeats the id of an earlier one, or would overlap it at `zoom`. */
export function removeOverlappingMarkers<Marker extends MarkerBox>(
  markers: Marker[],
  zoom: number
): Marker[] {
  const keptMarkers: (Point & { marker: Marker })[] = [];
  for (const marker of markers) {
    const { x, y: positionY } = projectToWorld(marker.position, zoom);
    const y = positionY - (marker.elevation ?? 0);
    const isBlocked = keptMarkers.some(
      other =>
        other.marker.id === marker.id ||
        (Math.abs(other.x - x) < (other.marker.width + marker.width) / 2 &&
          Math.abs(other.y - y) < MARKER_HEIGHT)
    );
    if (!isBlocked) {
      keptMarkers.push({ x, y, marker });
    }
  }
  return keptMarkers.map(({ marker }) => marker);
}
