// Assembles the preview's stand-ins and applies the `token` and `location` query parameters.
import type {
  ConnectivityAdapter,
  DeviceAdapters,
  DevicePosition,
  KeyValueStorage,
  LinkingAdapter,
} from '../../src/adapters';
import { openWebSocket } from '../../src/adapters/socket';
import { setFontScale } from '../fontScale';
import { createFakeMap } from '../map/FakeMap';
import {
  createFakeLocation,
  LINZ_POSITION,
  type FakeLocation,
} from './fakeLocation';
import { fileInputImagePicker } from './fileInputImagePicker';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createToastNotifications } from './toastNotifications';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console move the device and set its text size. */
    pendloPreview: {
      setPosition(position: DevicePosition): void;
      setFontScale(fontScale: number): void;
    };
  }
}

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

const browserConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, {
      signal: subscription.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: subscription.signal,
    });
    reportState();
    return () => subscription.abort();
  },
};

/** Web URLs replace the page, so a deep link back arrives as a cold start. */
function createBrowserLinking(launchUrl: URL): LinkingAdapter {
  return {
    urlPrefix: `${launchUrl.origin}/`,
    openUrl: async url => window.location.assign(url),
    // A plain start acts as an invitation link, which fills in the main test login.
    getInitialUrl: async () =>
      launchUrl.pathname === '/'
        ? `${launchUrl.origin}/sign-in?email=anna@stahl.example`
        : launchUrl.href,
    subscribeToUrls: () => () => undefined,
    openNavigationApp: async ({ lat, lon }) =>
      window.alert(`A phone opens its navigation app for ${lat}, ${lon}.`),
    openAppSettings: async () =>
      window.alert("A phone opens the app's system settings."),
  };
}

/** `setting` is `denied`, `requestable`, `LAT,LON`, or null for the default position. */
function createLocationFromSetting(setting: string | null): FakeLocation {
  if (setting === 'denied' || setting === 'requestable') {
    return createFakeLocation({ permission: setting });
  }
  const [lat = LINZ_POSITION.lat, lon = LINZ_POSITION.lon] =
    setting?.split(',').map(Number) ?? [];
  return createFakeLocation({ position: { lat, lon, heading: null } });
}

export function createPreviewAdapters(apiUrl: string): DeviceAdapters {
  const launchUrl = new URL(window.location.href);
  // A reload must not replay a sign-in code or restore a signed-out token.
  window.history.replaceState(null, '', '/');

  const tokenStorage = createBrowserStorage('keychain');
  const token = launchUrl.searchParams.get('token');
  if (token) {
    void tokenStorage.setItem('sessionToken', token);
  }

  // Session storage carries the setting through reloads and the sign-in redirect.
  const locationSetting = launchUrl.searchParams.get('location');
  if (locationSetting) {
    sessionStorage.setItem('location', locationSetting);
  }
  const location = createLocationFromSetting(
    sessionStorage.getItem('location')
  );
  window.pendloPreview = { setPosition: location.setPosition, setFontScale };

  return {
    MapView: createFakeMap(`${apiUrl}/dev/basemap`),
    DateTimePicker: PreviewDateTimePicker,
    location,
    tokenStorage,
    cacheStorage: createBrowserStorage('cache'),
    notifications: createToastNotifications(),
    imagePicker: fileInputImagePicker,
    connectivity: browserConnectivity,
    linking: createBrowserLinking(launchUrl),
    openSocket: openWebSocket,
    getLanguageTag: () => navigator.language,
    setColorScheme: () => undefined,
    safeAreaMetrics: null,
  };
}
