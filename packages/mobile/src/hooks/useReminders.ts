// "Remind me to leave": local notifications shortly before a route departs.
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../adapters';
import { isScheduledLeg } from '../helpers/routeLegs';
import type { PlannedTrip } from '../helpers/routeSearch';
import {
  formatClockTime,
  MINUTE_MS,
  SECOND_MS,
  toEpochMs,
} from '../helpers/time';
import { getServerTime } from '../services/serverClock';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reminderAdded, reminderRemoved } from '../store/planSlice';
import { useNow } from './useNow';

const REMINDER_LEAD_MIN = 5;

/** Ignores the first vehicle's delay, which may be gone by the time the reminder fires. */
function getLeavingTime({ route }: PlannedTrip): number {
  const delaySec = route.legs.find(isScheduledLeg)?.delaySec ?? 0;
  return toEpochMs(route.departAt) - Math.max(0, delaySec) * SECOND_MS;
}

export function getReminderTime(trip: PlannedTrip): number {
  return getLeavingTime(trip) - REMINDER_LEAD_MIN * MINUTE_MS;
}

function getNotificationId(routeId: string): string {
  return `departure:${routeId}`;
}

export function useReminders() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { notifications } = useDeviceAdapters();
  const remindedTrips = useAppSelector(state => state.plan.remindedTrips);

  /** Resolves to false when notifications are not permitted. */
  const addReminder = async (trip: PlannedTrip): Promise<boolean> => {
    if (!(await notifications.requestPermission())) {
      return false;
    }
    // The system fires the notification by the device's clock, which may differ from the server's.
    const displayAt = new Date(
      getReminderTime(trip) - getServerTime() + Date.now()
    );
    await notifications.schedule(
      {
        id: getNotificationId(trip.route.id),
        title: t('routeDetail.reminder.title', { minutes: REMINDER_LEAD_MIN }),
        body: t('routeDetail.reminder.body', {
          departure: formatClockTime(getLeavingTime(trip)),
          arrival: formatClockTime(trip.route.arriveAt),
          destination: trip.to.name,
        }),
        channel: { id: 'departures', name: t('routeDetail.reminder.channel') },
        data: { remindedRouteId: trip.route.id },
      },
      displayAt
    );
    dispatch(reminderAdded(trip));
    return true;
  };

  const removeReminder = async (routeId: string): Promise<void> => {
    await notifications.cancel(getNotificationId(routeId));
    dispatch(reminderRemoved(routeId));
  };

  return {
    /** They stay until arrival, so that the trip is one tap away after its notification. */
    remindedTrips: remindedTrips.filter(
      ({ route }) => toEpochMs(route.arriveAt) > now
    ),
    addReminder,
    removeReminder,
  };
}
