// Assembles the adapters that use the phone's own features.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { openWebSocket } from '../socket';
import type { DeviceAdapters } from '../types';
import { GoogleMapView } from './GoogleMapView';
import { imagePicker } from './imagePicker';
import { linking } from './linking';
import { createLocationAdapter } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNotificationsAdapter } from './notifications';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(): DeviceAdapters {
  // By default NetInfo probes a Google address on iOS. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    MapView: GoogleMapView,
    DateTimePicker: NativeDateTimePicker,
    location: createLocationAdapter(),
    tokenStorage,
    cacheStorage: createAsyncStorage('cache'),
    notifications: createNotificationsAdapter(),
    imagePicker,
    connectivity: {
      // `isConnected` is null while unknown, which must not disable the app.
      subscribe: listener =>
        NetInfo.addEventListener(({ isConnected }) =>
          listener(isConnected !== false)
        ),
    },
    linking,
    openSocket: openWebSocket,
    getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme
      ),
    safeAreaMetrics: initialWindowMetrics,
  };
}
