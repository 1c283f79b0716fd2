// Interpolates a marker's position and rotation, which Google Maps animates only on Android.
import { useEffect, useRef, useState } from 'react';

import type { MapMarker } from './map';

export interface MarkerPose {
  lat: number;
  lon: number;
  rotationDegrees: number;
}

/** Interpolates linearly, turning through the smaller angle. `progress` is from 0 to 1. */
export function interpolatePose(
  start: MarkerPose,
  end: MarkerPose,
  progress: number
): MarkerPose {
  const difference = end.rotationDegrees - start.rotationDegrees;
  const turnDegrees = difference - 360 * Math.round(difference / 360);
  return {
    lat: start.lat + (end.lat - start.lat) * progress,
    lon: start.lon + (end.lon - start.lon) * progress,
    rotationDegrees: start.rotationDegrees + turnDegrees * progress,
  };
}

export function useMarkerTransition({
  position: { lat, lon },
  rotationDegrees = 0,
  transitionDurationMs,
}: MapMarker): MarkerPose {
  const [pose, setPose] = useState({ lat, lon, rotationDegrees });
  const latestPose = useRef(pose);

  useEffect(() => {
    const start = latestPose.current;
    const end = { lat, lon, rotationDegrees };
    if (!transitionDurationMs) {
      latestPose.current = end;
      return undefined;
    }
    // Counted in frame timestamps, which are unaffected by changes of the clock.
    let startedAtMs: number | undefined;
    let frame = requestAnimationFrame(function renderFrame(timestampMs) {
      startedAtMs ??= timestampMs;
      const progress = Math.min(
        (timestampMs - startedAtMs) / transitionDurationMs,
        1
      );
      latestPose.current = interpolatePose(start, end, progress);
      setPose(latestPose.current);
      if (progress < 1) {
        frame = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lon, rotationDegrees, transitionDurationMs]);

  return transitionDurationMs ? pose : { lat, lon, rotationDegrees };
}
