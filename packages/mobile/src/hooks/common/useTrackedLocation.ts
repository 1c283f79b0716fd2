// The device's location, following its movement while the calling screen is visible.
import { useEffect, useState } from 'react';
import { useDeviceAdapters, type LatLon } from '../../adapters';
import { useIsScreenVisible } from './useConnection';
import { useDeviceLocation } from './useDeviceLocation';

export function useTrackedLocation(): ReturnType<typeof useDeviceLocation> {
  const { location } = useDeviceAdapters();
  const deviceLocation = useDeviceLocation();
  const isTracking =
    useIsScreenVisible() && deviceLocation.permission === 'granted';
  const [trackedPosition, setTrackedPosition] = useState<LatLon | null>(null);

  useEffect(() => {
    if (!isTracking) {
      return;
    }
    const stopWatching = location.watchPosition({
      onPosition: setTrackedPosition,
    });
    return () => {
      stopWatching();
      setTrackedPosition(null);
    };
  }, [isTracking, location]);

  const position =
    deviceLocation.permission === 'granted'
      ? (trackedPosition ?? deviceLocation.position)
      : null;
  return { ...deviceLocation, position };
}
