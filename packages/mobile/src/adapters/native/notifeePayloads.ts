// Converts between the app's notification types and Notifee's, and registers the channel that each needs.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPress,
  OngoingNotification,
} from '../notifications';

const DEFAULT_ACTION_ID = 'default';
const ONGOING_CATEGORY_ID = 'ongoing';

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export async function buildNotification(
  { id, title, body, channel, data }: LocalNotification,
  importance = AndroidImportance.HIGH
): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: data ?? {},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: DEFAULT_ACTION_ID },
    },
    ios: { sound: 'default' },
  };
}

export async function buildOngoingNotification(
  ongoing: OngoingNotification
): Promise<Notification> {
  const notification = await buildNotification(ongoing, AndroidImportance.LOW);
  await notifee.setNotificationCategories([
    { id: ONGOING_CATEGORY_ID, actions: ongoing.actions },
  ]);
  return {
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      actions: ongoing.actions.map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
    },
    ios: { categoryId: ONGOING_CATEGORY_ID },
  };
}

export function convertPress({
  notification,
  pressAction,
}: EventDetail): NotificationPress {
  const actionId = pressAction?.id ?? DEFAULT_ACTION_ID;
  return {
    notificationId: notification?.id ?? '',
    actionId: actionId === DEFAULT_ACTION_ID ? null : actionId,
    data: (notification?.data ?? {}) as Record<string, string>,
  };
}
