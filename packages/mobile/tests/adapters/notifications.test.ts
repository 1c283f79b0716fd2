// The native notifications adapter, against Notifee's own mock.
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { createNotificationsAdapter } from '../../src/adapters/native/notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

const NOTIFICATION = {
  id: 'chat',
  title: 'Markus',
  body: 'On my way',
  channel: { id: 'rides', name: 'Rides' },
  data: { bookingId: '1' },
};
const PRESS_DETAIL = {
  notification: NOTIFICATION,
  pressAction: { id: 'default' },
};
const EXPECTED_PRESS = {
  notificationId: 'chat',
  actionId: null,
  data: { bookingId: '1' },
};

const flushPromises = () => new Promise(setImmediate);
const emitBackgroundEvent = event =>
  jest.mocked(notifee.onBackgroundEvent).mock.lastCall[0](event);
const getDisplayedNotification = () =>
  jest.mocked(notifee.displayNotification).mock.lastCall[0];

async function subscribeToPresses(notifications) {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await flushPromises();
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test("Android shows a user's text without interpreting markup", async () => {
  await createNotificationsAdapter().display({
    ...NOTIFICATION,
    body: '<b>Tom & Eva',
  });

  expect(getDisplayedNotification().body).toBe('&lt;b>Tom &amp; Eva');
});

test('a notification scheduled for the past is displayed at once', async () => {
  await createNotificationsAdapter().schedule(
    NOTIFICATION,
    new Date(Date.now() - 1)
  );

  expect(getDisplayedNotification().id).toBe('chat');
});

test('a notification rescheduled into the past loses its earlier trigger', async () => {
  await createNotificationsAdapter().schedule(
    NOTIFICATION,
    new Date(Date.now() - 1)
  );

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('chat');
});

test('a notification scheduled for the future gets a trigger', async () => {
  const timestamp = Date.now() + 60_000;

  await createNotificationsAdapter().schedule(
    NOTIFICATION,
    new Date(timestamp)
  );

  expect(
    jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]
  ).toMatchObject({ timestamp });
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'with exact alarms %s, a trigger uses %s',
  async (setting, expectedAlarmType) => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[setting] },
    });

    await createNotificationsAdapter().schedule(
      NOTIFICATION,
      new Date(Date.now() + 60_000)
    );

    expect(
      jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]
    ).toMatchObject({ alarmManager: { type: AlarmType[expectedAlarmType] } });
  }
);

test('the press that launched the app is delivered', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);

  const listener = await subscribeToPresses(createNotificationsAdapter());

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('a launch press that also arrived as an event is delivered once', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);
  const notifications = createNotificationsAdapter();
  await emitBackgroundEvent({ type: EventType.PRESS, detail: PRESS_DETAIL });

  const listener = await subscribeToPresses(notifications);

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('an action pressed in the background reports its id', async () => {
  const listener = await subscribeToPresses(createNotificationsAdapter());

  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { ...PRESS_DETAIL, pressAction: { id: 'endTrip' } },
  });

  expect(listener).toHaveBeenCalledWith({
    ...EXPECTED_PRESS,
    actionId: 'endTrip',
  });
});

test('an ongoing notification runs as a foreground service with its actions', async () => {
  await createNotificationsAdapter().startOngoing({
    ...NOTIFICATION,
    actions: [{ id: 'endTrip', title: 'End trip' }],
  });

  expect(getDisplayedNotification().android).toMatchObject({
    asForegroundService: true,
    actions: [{ title: 'End trip', pressAction: { id: 'endTrip' } }],
  });
});

test('stopping during the start leaves no foreground service', async () => {
  const notifications = createNotificationsAdapter();

  await Promise.all([
    notifications.startOngoing({ ...NOTIFICATION, actions: [] }),
    notifications.stopOngoing(),
  ]);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the foreground service waits until the app is visible', async () => {
  AppState.currentState = 'background';
  void createNotificationsAdapter().startOngoing({
    ...NOTIFICATION,
    actions: [],
  });
  await flushPromises();
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await flushPromises();

  expect(getDisplayedNotification().android.asForegroundService).toBe(true);
});

test('iOS shows the ongoing notification again after one of its actions', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createNotificationsAdapter().startOngoing({
    ...NOTIFICATION,
    actions: [],
  });

  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { ...PRESS_DETAIL, pressAction: { id: 'late' } },
  });

  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
});
