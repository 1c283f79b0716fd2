// The interface to the device's position and its permission.
import type { Unsubscribe } from './subscription';

export interface LatLon {
  lat: number;
  lon: number;
}

export interface DevicePosition extends LatLon {
  /** Degrees clockwise from north, or null while the device is not moving. */
  heading: number | null;
}

/**
 * `requestable`: the system can still show its prompt.
 * `denied`: only the system settings can grant the permission.
 */
export type LocationPermission = 'granted' | 'requestable' | 'denied';

export interface WatchPositionOptions {
  onPosition: (position: DevicePosition) => void;
  /**
   * Keeps reporting with the screen locked or another app in front, even while
   * the device stands still. Android also needs an ongoing notification.
   */
  continuesInBackground?: boolean;
}

export interface LocationAdapter {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects without permission, or when no position arrives in time. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Reports nothing without permission. */
  watchPosition(options: WatchPositionOptions): Unsubscribe;
}
