// The device features that an entry point hands to <App>.
import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

import type { LatLon, LocationAdapter } from './location';
import type { MapComponent } from './map';
import type { NotificationsAdapter } from './notifications';
import type { OpenSocket } from './socket';
import type { Unsubscribe } from './subscription';

/** Compatible with redux-persist's `storage` option. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SecretName = 'sessionToken' | 'signInVerifier';

export interface TokenStorage {
  getItem(name: SecretName): Promise<string | null>;
  setItem(name: SecretName, value: string): Promise<void>;
  removeItem(name: SecretName): Promise<void>;
}

export interface PickedImage {
  /** A source for <Image>. */
  uri: string;
  fileName: string;
  sizeBytes: number;
  /** The value to pass to `FormData.append`, unchanged, to upload the image. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export interface ImagePickerAdapter {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then after every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  /** `time` hides the date. Defaults to `dateTime`. */
  mode?: 'dateTime' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  /** The IANA time zone in which the user reads and enters `value`. */
  timeZone: string;
  /** A BCP 47 tag. */
  locale: string;
  minimumDate?: Date;
  colorScheme: 'light' | 'dark';
  colors: { accent: string; text: string; fieldBackground: string };
  /** Accessibility labels of the date field and the time field. */
  labels: { date: string; time: string };
}

export interface LinkingAdapter {
  /** Opens a web, `mailto:` or `tel:` URL outside the app. */
  openUrl(url: string): Promise<void>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links that arrive while the app runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Starts driving directions in the user's navigation app. */
  openNavigationApp(destination: LatLon): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The start of every deep link into this app: `pendlo://` on a phone. */
  urlPrefix: string;
}

export interface DeviceAdapters {
  MapView: MapComponent;
  /** Inline, controlled date and time input, for a sheet or a form. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationAdapter;
  tokenStorage: TokenStorage;
  cacheStorage: KeyValueStorage;
  notifications: NotificationsAdapter;
  imagePicker: ImagePickerAdapter;
  connectivity: ConnectivityAdapter;
  linking: LinkingAdapter;
  openSocket: OpenSocket;
  /** The device's BCP 47 language tag, such as `de-AT`. */
  getLanguageTag(): string;
  /** Applies the chosen theme to the system's own dialogs, menus and spinners. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  /** For SafeAreaProvider's `initialMetrics`. */
  safeAreaMetrics: Metrics | null;
}
