// Checks and requests the while-in-use location permission.
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { LocationAdapter, LocationPermission } from '../location';

function listPermissions(): Permission[] {
  // Android 12 lets the user grant only the approximate location.
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

function summarizeStatuses(
  statusByPermission: Record<string, PermissionStatus>
): LocationPermission {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'denied';
}

export function createPermissionMethods(): Pick<
  LocationAdapter,
  'getPermission' | 'requestPermission'
> {
  // Android reports a permanent denial only in reply to a request.
  let wasRequestDenied = false;

  return {
    async getPermission() {
      const permission = summarizeStatuses(
        await checkMultiple(listPermissions())
      );
      return permission === 'requestable' && wasRequestDenied
        ? 'denied'
        : permission;
    },
    async requestPermission() {
      const permission = summarizeStatuses(
        await requestMultiple(listPermissions())
      );
      wasRequestDenied = permission === 'denied';
      return permission;
    },
  };
}
