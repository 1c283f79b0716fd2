// In-memory device adapters for Jest, with controls that simulate the device.
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { createFakeLocation } from '../../dev/adapters/fakeLocation';
import type {
  DateTimePickerProps,
  DeviceAdapters,
  LocationPermission,
  MapHandle,
  MapProps,
  NotificationPress,
} from '../../src/adapters';
import { createEmitter } from '../../src/adapters/subscription';
import { createFakeSocketServer } from './fakeSocketServer';

export function createMemoryStorage(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** Drive it with `fireEvent(screen.getByTestId('map'), 'longPress', point)`. */
function createTestMap(mapCamera: MapHandle) {
  return function TestMap({
    ref,
    markers = [],
    testID = 'map',
    ...props
  }: MapProps) {
    useImperativeHandle(ref, () => mapCamera);
    return (
      <View testID={testID} {...props}>
        {markers.map(({ id, content, ...marker }) => (
          <Pressable
            key={id}
            testID={`map-marker-${id}`}
            accessibilityRole={marker.onPress ? 'button' : 'image'}
            {...marker}
          >
            {content}
          </Pressable>
        ))}
      </View>
    );
  };
}

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

interface TestAdapterOptions {
  sessionToken?: string;
  locationPermission?: LocationPermission;
  isConnected?: boolean;
  languageTag?: string;
  initialUrl?: string;
  /** Pass an earlier instance's storage to simulate a restart. */
  cacheStorage?: ReturnType<typeof createMemoryStorage>;
}

export function createTestAdapters({
  sessionToken,
  locationPermission,
  isConnected = true,
  languageTag = 'en-GB',
  initialUrl,
  cacheStorage = createMemoryStorage(),
}: TestAdapterOptions = {}) {
  const connectivityChanges = createEmitter<boolean>();
  const urls = createEmitter<string>();
  const presses = createEmitter<NotificationPress>();
  const socketServer = createFakeSocketServer();
  const mapCamera = { fitToPoints: jest.fn(), centerOnPoint: jest.fn() };
  const createAsyncMock = (result?: unknown) =>
    jest.fn().mockResolvedValue(result);

  const deviceAdapters = {
    MapView: createTestMap(mapCamera),
    DateTimePicker: TestDateTimePicker,
    location: createFakeLocation({ permission: locationPermission }),
    tokenStorage: createMemoryStorage(sessionToken ? { sessionToken } : {}),
    cacheStorage,
    notifications: {
      requestPermission: createAsyncMock(true),
      display: createAsyncMock(),
      schedule: createAsyncMock(),
      canScheduleExactly: createAsyncMock(true),
      openExactAlarmSettings: createAsyncMock(),
      cancel: createAsyncMock(),
      cancelAll: createAsyncMock(),
      startOngoing: createAsyncMock(),
      stopOngoing: createAsyncMock(),
      subscribeToPresses: presses.subscribe,
    },
    imagePicker: { pickImage: createAsyncMock(null) },
    connectivity: {
      subscribe(listener: (isConnected: boolean) => void) {
        listener(isConnected);
        return connectivityChanges.subscribe(listener);
      },
    },
    linking: {
      urlPrefix: 'pendlo://',
      openUrl: createAsyncMock(),
      getInitialUrl: createAsyncMock(initialUrl ?? null),
      subscribeToUrls: urls.subscribe,
      openNavigationApp: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    openSocket: socketServer.openSocket,
    getLanguageTag: () => languageTag,
    setColorScheme: jest.fn(),
    safeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
  } satisfies DeviceAdapters;

  return {
    ...deviceAdapters,
    mapCamera,
    socketServer,
    openDeepLink: urls.emit,
    pressNotification: presses.emit,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectivityChanges.emit(isConnected);
    },
  };
}
