// The interface to local notifications.
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The Android channel, which users mute by its translated `name`. */
  channel: { id: string; name: string };
  /** Returned unchanged in `NotificationPress.data`. */
  data?: Record<string, string>;
}

export interface OngoingNotification extends LocalNotification {
  actions: { id: string; title: string }[];
}

export interface NotificationPress {
  notificationId: string;
  /** Null when the notification itself was pressed. */
  actionId: string | null;
  data: Record<string, string>;
}

export interface NotificationsAdapter {
  /** Resolves to whether notifications may be shown. Prompts if it still can. */
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, displayAt: Date): Promise<void>;
  /** Without the permission for exact alarms, Android delivers a scheduled notification up to 1 h late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Removes a displayed or scheduled notification. */
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Starts Android's location foreground service as soon as the app is visible.
   * Call it after the location permission was granted.
   */
  startOngoing(notification: OngoingNotification): Promise<void>;
  stopOngoing(): Promise<void>;
  /** The first listener also receives the press that launched the app. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
}
