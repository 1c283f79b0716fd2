// Serves all position requests from one native watch. The library applies only
// the first watch's options, and on iOS its getCurrentPosition ends a running watch.
import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';

import type {
  DevicePosition,
  LocationAdapter,
  WatchPositionOptions,
} from '../location';
import type { Unsubscribe } from '../subscription';
import { createPermissionMethods } from './locationPermission';

const POSITION_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 10_000;
const MIN_HEADING_SPEED_METERS_PER_SECOND = 1;

type WatchMode = 'foreground' | 'background';

const WATCH_OPTIONS: Record<WatchMode, GeolocationOptions> = {
  foreground: {
    enableHighAccuracy: true,
    distanceFilter: 10,
    interval: 5000,
    maximumAge: 30_000,
  },
  // Without a distance filter, a waiting car still reports its position.
  background: {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 2000,
    maximumAge: 5000,
  },
};

function convertPosition({ coords }: GeolocationResponse): DevicePosition {
  const { latitude, longitude, heading, speed } = coords;
  // An unknown heading is -1 on iOS and 0 on Android.
  const hasHeading =
    heading !== null &&
    heading >= 0 &&
    (speed ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  return {
    lat: latitude,
    lon: longitude,
    heading: hasHeading ? heading : null,
  };
}

function configureGeolocation(mode: WatchMode): void {
  // iOS enables background updates only as part of an "always" authorization request.
  const requestsAlways = mode === 'background' && Platform.OS === 'ios';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !requestsAlways,
    authorizationLevel: requestsAlways ? 'always' : 'whenInUse',
    locationProvider: 'playServices',
  });
}

export function createLocationAdapter(): LocationAdapter {
  const permissionMethods = createPermissionMethods();
  const watchers = new Set<WatchPositionOptions>();
  let nativeWatch: { id: number; mode: WatchMode } | null = null;
  let latestPosition: DevicePosition | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function getRequiredMode(): WatchMode | null {
    if ([...watchers].some(watcher => watcher.continuesInBackground)) {
      return 'background';
    }
    return watchers.size > 0 && AppState.currentState !== 'background'
      ? 'foreground'
      : null;
  }

  function stopNativeWatch(): void {
    clearTimeout(restartTimer);
    if (nativeWatch) {
      Geolocation.clearWatch(nativeWatch.id);
    }
    nativeWatch = null;
    latestPosition = null;
  }

  function handlePosition(response: GeolocationResponse): void {
    const position = convertPosition(response);
    clearTimeout(restartTimer);
    latestPosition = position;
    watchers.forEach(watcher => watcher.onPosition(position));
  }

  /** On Android, a watch that starts while the system's location is off reports one error and ends. */
  function handleError(): void {
    if (Platform.OS === 'android' && !latestPosition) {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        stopNativeWatch();
        updateNativeWatch();
      }, RESTART_DELAY_MS);
    }
  }

  function updateNativeWatch(): void {
    const mode = getRequiredMode();
    if (nativeWatch?.mode !== mode) {
      stopNativeWatch();
    }
    if (mode && !nativeWatch) {
      configureGeolocation(mode);
      const id = Geolocation.watchPosition(
        handlePosition,
        handleError,
        WATCH_OPTIONS[mode]
      );
      nativeWatch = { id, mode };
    }
  }

  /** Android crashes when a watch starts without the permission. */
  async function assertPermission(): Promise<void> {
    const permission = await permissionMethods.getPermission();
    if (permission !== 'granted') {
      throw new Error(`Location permission is ${permission}.`);
    }
  }

  function watchPosition(watcher: WatchPositionOptions): Unsubscribe {
    let isCancelled = false;
    assertPermission().then(
      () => {
        if (isCancelled) {
          return;
        }
        watchers.add(watcher);
        updateNativeWatch();
        if (latestPosition) {
          watcher.onPosition(latestPosition);
        }
      },
      () => undefined
    );
    return () => {
      isCancelled = true;
      watchers.delete(watcher);
      updateNativeWatch();
    };
  }

  async function getCurrentPosition(): Promise<DevicePosition> {
    await assertPermission();
    // Errors are ignored: both platforms report one while the first fix is pending.
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => {
        stopWatching();
        reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`));
      }, POSITION_TIMEOUT_MS);
      const stopWatching = watchPosition({
        onPosition(position) {
          clearTimeout(timeout);
          stopWatching();
          resolve(position);
        },
      });
    });
  }

  AppState.addEventListener('change', updateNativeWatch);

  return { ...permissionMethods, getCurrentPosition, watchPosition };
}
