// A location stand-in with a settable position, for the preview and for Jest.
import type {
  DevicePosition,
  LocationAdapter,
  LocationPermission,
} from '../../src/adapters';
import { createEmitter } from '../../src/adapters/subscription';

/** Landstraße, between Mozartkreuzung and Bürgerstraße. */
export const LINZ_POSITION: DevicePosition = {
  lat: 48.3003,
  lon: 14.2909,
  heading: null,
};

const BACKGROUND_REPORT_INTERVAL_MS = 1000;

export interface FakeLocation extends LocationAdapter {
  setPosition(position: DevicePosition): void;
  setPermission(permission: LocationPermission): void;
}

interface FakeLocationOptions {
  permission?: LocationPermission;
  position?: DevicePosition;
}

export function createFakeLocation({
  permission = 'granted',
  position = LINZ_POSITION,
}: FakeLocationOptions = {}): FakeLocation {
  const positionChanges = createEmitter<DevicePosition>();

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') {
        permission = 'granted';
      }
      return permission;
    },
    async getCurrentPosition() {
      if (permission !== 'granted') {
        throw new Error(`Location permission is ${permission}.`);
      }
      return position;
    },
    watchPosition({ onPosition, continuesInBackground }) {
      if (permission !== 'granted') {
        return () => undefined;
      }
      onPosition(position);
      const unsubscribe = positionChanges.subscribe(onPosition);
      // A phone's background watch also reports while the device stands still.
      const interval = continuesInBackground
        ? setInterval(
            () => onPosition({ ...position }),
            BACKGROUND_REPORT_INTERVAL_MS
          )
        : undefined;
      return () => {
        unsubscribe();
        clearInterval(interval);
      };
    },
    setPosition(nextPosition) {
      position = nextPosition;
      positionChanges.emit(position);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
