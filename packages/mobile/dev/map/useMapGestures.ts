// Recognises pan, pinch, wheel, tap and long-press on the fake map.
import {
  useRef,
  type DOMAttributes,
  type MouseEvent,
  type PointerEvent,
} from 'react';

import type { Point } from '../../src/adapters/mapCamera';

const LONG_PRESS_DURATION_MS = 450;
const TAP_TOLERANCE = 6;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

interface MapGestureHandlers {
  onPan(offset: Point): void;
  onZoom(zoomChange: number, anchor: Point): void;
  onPress(point: Point): void;
  onLongPress(point: Point): void;
}

function getEventPoint({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function useMapGestures(
  handlers: MapGestureHandlers
): DOMAttributes<Element> {
  const pointers = useRef(new Map<number, Point>()).current;
  const pendingPress = useRef<{ point: Point; timeout: number } | null>(null);

  function cancelPress(): void {
    window.clearTimeout(pendingPress.current?.timeout);
    pendingPress.current = null;
  }

  function releasePointer({ pointerId }: PointerEvent): void {
    pointers.delete(pointerId);
    cancelPress();
  }

  return {
    onPointerDown(event) {
      const point = getEventPoint(event);
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.set(event.pointerId, point);
      cancelPress();
      if (pointers.size === 1) {
        const timeout = window.setTimeout(() => {
          pendingPress.current = null;
          handlers.onLongPress(point);
        }, LONG_PRESS_DURATION_MS);
        pendingPress.current = { point, timeout };
      }
    },
    onPointerMove(event) {
      const point = getEventPoint(event);
      const previous = pointers.get(event.pointerId);
      if (
        !previous ||
        (pendingPress.current &&
          measureDistance(previous, point) < TAP_TOLERANCE)
      ) {
        return;
      }
      cancelPress();
      pointers.set(event.pointerId, point);
      const other = [...pointers.values()].find(pointer => pointer !== point);
      if (other) {
        handlers.onZoom(
          Math.log2(
            measureDistance(point, other) / measureDistance(previous, other)
          ),
          other
        );
      } else {
        handlers.onPan({ x: point.x - previous.x, y: point.y - previous.y });
      }
    },
    onPointerUp(event) {
      if (pendingPress.current) {
        handlers.onPress(pendingPress.current.point);
      }
      releasePointer(event);
    },
    onPointerCancel: releasePointer,
    onWheel: event =>
      handlers.onZoom(
        -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL,
        getEventPoint(event)
      ),
    onDoubleClick: event => handlers.onZoom(1, getEventPoint(event)),
    onContextMenu: event => event.preventDefault(),
  };
}
