// A notifications stand-in that shows each notification as a toast over the preview.
import type {
  LocalNotification,
  NotificationPress,
  NotificationsAdapter,
  OngoingNotification,
} from '../../src/adapters';
import { createEmitter } from '../../src/adapters/subscription';

const TOAST_DURATION_MS = 5000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function createToast(
  { title, body }: LocalNotification,
  actions: OngoingNotification['actions'],
  onPress: (actionId: string | null) => void
): HTMLElement {
  const toast = document.createElement('aside');
  toast.className = 'notification';
  toast.dataset.testid = 'notification';
  toast.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('div'), { textContent: body }),
    ...actions.map(action =>
      Object.assign(document.createElement('button'), {
        textContent: action.title,
        value: action.id,
      })
    )
  );
  toast.onclick = ({ target }) =>
    onPress(target instanceof HTMLButtonElement ? target.value : null);
  return toast;
}

export function createToastNotifications(): NotificationsAdapter {
  const presses = createEmitter<NotificationPress>();
  const cleanupById = new Map<string, () => void>();
  let ongoingId = '';

  async function cancel(notificationId: string): Promise<void> {
    cleanupById.get(notificationId)?.();
    cleanupById.delete(notificationId);
  }

  function showToast(
    notification: LocalNotification,
    actions: OngoingNotification['actions'] = []
  ): void {
    const { id, data = {} } = notification;
    void cancel(id);
    const toast = createToast(notification, actions, actionId => {
      void cancel(id);
      presses.emit({ notificationId: id, actionId, data });
    });
    document.body.append(toast);
    cleanupById.set(id, () => toast.remove());
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  }

  return {
    requestPermission: async () => true,
    display: async notification => showToast(notification),
    async schedule(notification, displayAt) {
      void cancel(notification.id);
      const delayMs = Math.min(
        displayAt.getTime() - Date.now(),
        MAX_TIMEOUT_MS
      );
      const timeout = setTimeout(() => showToast(notification), delayMs);
      cleanupById.set(notification.id, () => clearTimeout(timeout));
    },
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => undefined,
    cancel,
    cancelAll: async () => [...cleanupById.keys()].forEach(cancel),
    async startOngoing(notification) {
      ongoingId = notification.id;
      showToast(notification, notification.actions);
    },
    stopOngoing: () => cancel(ongoingId),
    subscribeToPresses: presses.subscribe,
  };
}
