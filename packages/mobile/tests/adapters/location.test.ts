// The native location adapter, against mocks of the geolocation and permission libraries.
import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { createLocationAdapter } from '../../src/adapters/native/location';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function reportPosition(coords = {}) {
  const [onPosition] = jest.mocked(Geolocation.watchPosition).mock.lastCall;
  onPosition({
    coords: {
      latitude: 48.3,
      longitude: 14.29,
      heading: 90,
      speed: 10,
      ...coords,
    },
  });
}

function reportError() {
  const [, onError] = jest.mocked(Geolocation.watchPosition).mock.lastCall;
  onError({ code: 2, message: 'Location not available' });
}

function changeAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

async function startWatch(location, options = {}) {
  const onPosition = jest.fn();
  const stopWatching = location.watchPosition({ onPosition, ...options });
  await flushPromises();
  return { onPosition, stopWatching };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'granted' });
});

test('an approximate location counts as granted', async () => {
  jest
    .mocked(checkMultiple)
    .mockResolvedValue({ fine: 'denied', coarse: 'granted' });

  expect(await createLocationAdapter().getPermission()).toBe('granted');
});

test('a permanent denial on Android is remembered after the request', async () => {
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'denied' });
  jest.mocked(requestMultiple).mockResolvedValue({ fine: 'blocked' });
  const location = createLocationAdapter();
  expect(await location.getPermission()).toBe('requestable');

  await location.requestPermission();

  expect(await location.getPermission()).toBe('denied');
});

test('no native watch starts without permission', async () => {
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'blocked' });

  await startWatch(createLocationAdapter());

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('a watch that is stopped during the permission check never starts', async () => {
  createLocationAdapter().watchPosition({ onPosition: jest.fn() })();
  await flushPromises();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('getCurrentPosition leaves a running watch intact', async () => {
  const location = createLocationAdapter();
  await startWatch(location);
  reportPosition();

  expect(await location.getCurrentPosition()).toEqual({
    lat: 48.3,
    lon: 14.29,
    heading: 90,
  });
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('getCurrentPosition times out and releases the native watch', async () => {
  const rejection = expect(
    createLocationAdapter().getCurrentPosition()
  ).rejects.toThrow('No position within 10000 ms.');

  await jest.advanceTimersByTimeAsync(10_000);

  await rejection;
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('a background watcher removes the distance filter of a running watch', async () => {
  const location = createLocationAdapter();
  await startWatch(location);

  await startWatch(location, { continuesInBackground: true });

  expect(jest.mocked(Geolocation.watchPosition).mock.lastCall[2]).toMatchObject(
    { distanceFilter: 0 }
  );
});

test.each([
  [false, 'whenInUse'],
  [true, 'always'],
])(
  'continuesInBackground=%s sets the iOS authorization level %s',
  async (continuesInBackground, authorizationLevel) => {
    await startWatch(createLocationAdapter(), { continuesInBackground });

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({
        authorizationLevel,
        skipPermissionRequests: !continuesInBackground,
      })
    );
  }
);

test('a foreground watch pauses while the app is in the background', async () => {
  await startWatch(createLocationAdapter());

  changeAppState('background');
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);

  changeAppState('active');
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a background watch continues while the app is in the background', async () => {
  await startWatch(createLocationAdapter(), { continuesInBackground: true });

  changeAppState('background');

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test.each([{ heading: -1 }, { heading: 0, speed: 0 }, { heading: null }])(
  'the heading is unknown for %j',
  async coords => {
    const { onPosition } = await startWatch(createLocationAdapter());

    reportPosition(coords);

    expect(onPosition).toHaveBeenCalledWith(
      expect.objectContaining({ heading: null })
    );
  }
);

describe('on Android, after an error before the first position', () => {
  let watch;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    watch = await startWatch(createLocationAdapter());
    reportError();
  });

  test('the native watch restarts within 10 s', async () => {
    await jest.advanceTimersByTimeAsync(10_000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('a position cancels the restart', async () => {
    reportPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('a stopped watch does not restart', async () => {
    watch.stopWatching();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
