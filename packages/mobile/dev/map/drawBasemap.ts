// Paints the fake map's land, water, streets and labels on a canvas.
import type { Point } from '../../src/adapters/mapCamera';
import type { MapPalette } from '../../src/theme/mapPalette';
import type { BasemapFeature, FeatureKind } from './basemap';
import { drawLabels, type ScreenFeature } from './drawLabels';
import { projectToScreen, type Viewport } from './viewport';

const METERS_PER_PIXEL_AT_ZOOM_0 = 104_100; // At the latitude of Linz.
const GRID_SPACING = 64;

interface Stroke {
  color: string;
  width: number;
  dash?: number[];
}

function strokePaths(
  context: CanvasRenderingContext2D,
  paths: Point[][],
  { color, width, dash = [] }: Stroke
): void {
  context.beginPath();
  for (const path of paths) {
    path.forEach(({ x, y }, index) =>
      index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)
    );
  }
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineJoin: 'round',
    lineCap: dash.length ? 'butt' : 'round',
  });
  context.setLineDash(dash);
  context.stroke();
  context.setLineDash([]);
}

/** Google Maps shows a blank grid while its tiles are unavailable. */
function drawGrid(
  context: CanvasRenderingContext2D,
  { width, height, origin }: Viewport,
  palette: MapPalette
): void {
  context.fillStyle = palette.builtUpArea;
  context.fillRect(0, 0, width, height);
  context.fillStyle = palette.streetOutline;
  for (let x = -origin.x % GRID_SPACING; x < width; x += GRID_SPACING) {
    context.fillRect(x, 0, 1, height);
  }
  for (let y = -origin.y % GRID_SPACING; y < height; y += GRID_SPACING) {
    context.fillRect(0, y, width, 1);
  }
}

/** Rounds the corners of `path` with `passCount` passes of Chaikin's algorithm. */
function smoothPath(path: Point[], passCount: number): Point[] {
  if (passCount === 0) {
    return path;
  }
  const smoothed = path.flatMap((point, index) =>
    [path[index - 1] ?? point, path[index + 1] ?? point].map(({ x, y }) => ({
      x: 0.75 * point.x + 0.25 * x,
      y: 0.75 * point.y + 0.25 * y,
    }))
  );
  return smoothPath(smoothed, passCount - 1);
}

export function drawBasemap(
  context: CanvasRenderingContext2D,
  features: BasemapFeature[],
  viewport: Viewport,
  palette: MapPalette
): void {
  if (features.length === 0) {
    drawGrid(context, viewport, palette);
    return;
  }
  const screenFeatures = features.map(
    ({ kind, name, points }): ScreenFeature => {
      const path = points.map(point => projectToScreen(viewport, point));
      return { kind, name, path: smoothPath(path, kind === 'river' ? 3 : 0) };
    }
  );
  const getPaths = (
    kind: FeatureKind,
    isIncluded = (_name: string) => true
  ): Point[][] =>
    screenFeatures
      .filter(feature => feature.kind === kind && isIncluded(feature.name))
      .map(({ path }) => path);
  const pixelsPerMeter = 2 ** viewport.zoom / METERS_PER_PIXEL_AT_ZOOM_0;
  const roadScale = 1.5 ** (viewport.zoom - 15);

  context.fillStyle = palette.land;
  context.fillRect(0, 0, viewport.width, viewport.height);
  const townPaths = getPaths('town').map(path => [
    ...path,
    ...path.map(({ x, y }) => ({ x: x + 1, y })),
  ]);
  strokePaths(context, [...getPaths('street'), ...townPaths], {
    color: palette.builtUpArea,
    width: 1100 * pixelsPerMeter,
  });

  for (const [isDanube, widthMeters] of [
    [false, 55],
    [true, 210],
  ] as const) {
    const paths = getPaths('river', name => (name === 'Donau') === isDanube);
    strokePaths(context, paths, {
      color: palette.park,
      width: (widthMeters + 110) * pixelsPerMeter,
    });
    strokePaths(context, paths, {
      color: palette.water,
      width: Math.max(widthMeters * pixelsPerMeter, 1.5),
    });
  }

  strokePaths(context, getPaths('rail'), {
    color: palette.rail,
    width: Math.max(3 * roadScale, 1),
  });
  strokePaths(context, getPaths('rail'), {
    color: palette.builtUpArea,
    width: 1.5 * roadScale,
    dash: [8, 8],
  });

  strokePaths(context, getPaths('lane'), {
    color: palette.street,
    width: Math.max(4 * roadScale, 0.75),
  });
  strokePaths(context, getPaths('street'), {
    color: palette.streetOutline,
    width: 6 * roadScale + 1.5,
  });
  strokePaths(context, getPaths('primary'), {
    color: palette.streetOutline,
    width: 10 * roadScale + 1.5,
  });
  strokePaths(context, getPaths('street'), {
    color: palette.street,
    width: 6 * roadScale,
  });
  strokePaths(context, getPaths('primary'), {
    color: palette.street,
    width: 10 * roadScale,
  });
  strokePaths(context, getPaths('motorway'), {
    color: palette.motorwayOutline,
    width: 11 * roadScale + 1.5,
  });
  strokePaths(context, getPaths('motorway'), {
    color: palette.motorway,
    width: 11 * roadScale,
  });

  drawLabels(context, screenFeatures, viewport, palette);
}
