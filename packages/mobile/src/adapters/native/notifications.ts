// Local notifications and Android's foreground service, through Notifee.
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import type {
  NotificationPress,
  NotificationsAdapter,
  OngoingNotification,
} from '../notifications';
import { createEmitter } from '../subscription';
import {
  buildNotification,
  buildOngoingNotification,
  convertPress,
} from './notifeePayloads';

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Android kills an app that starts a location service from the background. */
function waitUntilServiceMayStart(): Promise<void> {
  return new Promise(resolve => {
    if (Platform.OS !== 'android' || AppState.currentState !== 'background') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function createNotificationsAdapter(): NotificationsAdapter {
  const presses = createEmitter<NotificationPress>();
  let listenerCount = 0;
  let undeliveredPress: NotificationPress | null = null;
  let hasReceivedPress = false;
  let ongoing: OngoingNotification | null = null;

  function handlePress(detail: EventDetail): void {
    hasReceivedPress = true;
    if (listenerCount > 0) {
      presses.emit(convertPress(detail));
    } else {
      undeliveredPress = convertPress(detail);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
      // iOS removes a notification when it is pressed, and its actions with it.
      if (Platform.OS === 'ios' && detail.notification?.id === ongoing?.id) {
        await displayOngoing();
      }
    }
  }

  async function displayOngoing(): Promise<void> {
    const notification = ongoing;
    const built =
      notification && (await buildOngoingNotification(notification));
    await waitUntilServiceMayStart();
    // stopOngoing may have run in the meantime.
    if (built && ongoing === notification) {
      await notifee.displayNotification(built);
    }
  }

  /** iOS reports the press that launched the app as an event; Android may drop that event. */
  async function recoverLaunchPress(): Promise<void> {
    const launchPress =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (launchPress && !hasReceivedPress) {
      handlePress(launchPress);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // The pending task keeps JavaScript timers running until stopForegroundService.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  async function stopOngoing(): Promise<void> {
    const notificationId = ongoing?.id;
    if (notificationId) {
      ongoing = null;
      await notifee.stopForegroundService();
      await notifee.cancelNotification(notificationId);
    }
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async schedule(notification, displayAt) {
      const built = await buildNotification(notification);
      // Both fire in Doze mode. An exact alarm without its permission would never fire.
      const alarmType = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      // Notifee rejects a trigger in the past.
      if (displayAt.getTime() <= Date.now()) {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(built);
        return;
      }
      await notifee.createTriggerNotification(built, {
        type: TriggerType.TIMESTAMP,
        timestamp: displayAt.getTime(),
        alarmManager: { type: alarmType },
      });
    },
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    cancel: notificationId => notifee.cancelNotification(notificationId),
    async cancelAll() {
      await stopOngoing();
      await notifee.cancelAllNotifications();
    },
    startOngoing(notification) {
      ongoing = notification;
      return displayOngoing();
    },
    stopOngoing,
    subscribeToPresses(listener) {
      const unsubscribe = presses.subscribe(listener);
      listenerCount += 1;
      if (undeliveredPress) {
        listener(undeliveredPress);
        undeliveredPress = null;
      }
      void recoverLaunchPress();
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
