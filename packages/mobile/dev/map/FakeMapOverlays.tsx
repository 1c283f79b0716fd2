// The fake map's markers and lines.
import type { ReactElement } from 'react';

import type { MapLine, MapMarker } from '../../src/adapters';
import { useMarkerTransition } from '../../src/adapters/useMarkerTransition';
import { projectToScreen, type Viewport } from './viewport';

export function FakeMapLine({
  line,
  viewport,
}: {
  line: MapLine;
  viewport: Viewport;
}): ReactElement {
  const points = line.points.map(point => projectToScreen(viewport, point));
  return (
    <polyline
      data-testid={`map-line-${line.id}`}
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={line.color}
      strokeWidth={line.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={line.isDotted ? `0 ${line.width * 2}` : undefined}
    />
  );
}

export function FakeMapMarker({
  marker,
  viewport,
}: {
  marker: MapMarker;
  viewport: Viewport;
}): ReactElement {
  const pose = useMarkerTransition(marker);
  const { x, y } = projectToScreen(viewport, pose);
  const anchorOffset = marker.anchor === 'bottom' ? '-100%' : '-50%';
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      data-testid={`map-marker-${marker.id}`}
      data-position={`${marker.position.lat},${marker.position.lon}`}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        zIndex: marker.zIndex,
        transform: `translate(-50%, ${anchorOffset}) rotate(${pose.rotationDegrees}deg)`,
        cursor: 'pointer',
        pointerEvents: marker.onPress ? 'auto' : 'none',
      }}
    >
      {marker.content}
    </div>
  );
}
