// Places the fake map's town, river and street names without overlaps.
import type { Point } from '../../src/adapters/mapCamera';
import type { MapPalette } from '../../src/theme/mapPalette';
import type { FeatureKind } from './basemap';
import type { Viewport } from './viewport';

export interface ScreenFeature {
  kind: FeatureKind;
  name: string;
  path: Point[];
}

interface Placement extends Point {
  angle: number;
}

/** In order of priority. */
const LABEL_STYLES = [
  { kind: 'town', font: '600 13px', minZoom: 0, maxZoom: 14.5 },
  { kind: 'river', font: 'italic 500 12px', minZoom: 12, maxZoom: Infinity },
  { kind: 'primary', font: '500 11px', minZoom: 13.5, maxZoom: Infinity },
  { kind: 'street', font: '500 11px', minZoom: 14.2, maxZoom: Infinity },
] as const;

const LABEL_CLEARANCE = 48;
const MAX_BEND_RADIANS = 0.12;

/** Returns the middles of the stretches of `path` that are straight and at least `textWidth` long. */
function listPlacements(path: Point[], textWidth: number): Placement[] {
  const [first, ...rest] = path;
  if (!first || rest.length === 0) {
    return first ? [{ ...first, angle: 0 }] : [];
  }
  const placements: Placement[] = [];
  let [start, previous] = [first, first];
  for (const end of rest) {
    const getDirection = (from: Point): number =>
      Math.atan2(end.y - from.y, end.x - from.x);
    if (
      Math.abs(getDirection(start) - getDirection(previous)) > MAX_BEND_RADIANS
    ) {
      start = previous;
    }
    if (Math.hypot(end.x - start.x, end.y - start.y) >= textWidth) {
      // atan keeps the text upright.
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      placements.push({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        angle,
      });
      start = end;
    }
    previous = end;
  }
  return placements;
}

/** Returns points along the text's baseline, for collision tests. */
function sampleLabel({ x, y, angle }: Placement, textWidth: number): Point[] {
  return [-0.5, -0.25, 0, 0.25, 0.5].map(fraction => ({
    x: x + Math.cos(angle) * textWidth * fraction,
    y: y + Math.sin(angle) * textWidth * fraction,
  }));
}

export function drawLabels(
  context: CanvasRenderingContext2D,
  features: ScreenFeature[],
  { width, height, zoom }: Viewport,
  palette: MapPalette
): void {
  const occupiedPoints: Point[] = [];
  const drawnNames = new Set<string>();
  const isFree = ({ x, y }: Point): boolean =>
    x > 0 &&
    x < width &&
    y > 0 &&
    y < height &&
    occupiedPoints.every(
      point => Math.hypot(point.x - x, point.y - y) > LABEL_CLEARANCE
    );

  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    lineWidth: 3,
  });
  for (const { kind, font, minZoom, maxZoom } of LABEL_STYLES) {
    if (zoom < minZoom || zoom > maxZoom) {
      continue;
    }
    context.font = `${font} "Inter Variable", sans-serif`;
    context.fillStyle = kind === 'river' ? palette.waterLabel : palette.label;
    context.strokeStyle =
      kind === 'river' ? palette.water : palette.builtUpArea;
    for (const { name, path } of features.filter(
      feature => feature.kind === kind && feature.name
    )) {
      const textWidth = context.measureText(name).width;
      const placement = listPlacements(path, textWidth).find(candidate =>
        sampleLabel(candidate, textWidth).every(isFree)
      );
      if (!placement || drawnNames.has(name)) {
        continue;
      }
      drawnNames.add(name);
      occupiedPoints.push(...sampleLabel(placement, textWidth));
      context.save();
      context.translate(placement.x, placement.y);
      context.rotate(placement.angle);
      context.strokeText(name, 0, 0);
      context.fillText(name, 0, 0);
      context.restore();
    }
  }
}
