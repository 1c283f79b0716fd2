// "Remind me to leave": local notifications shortly before a route departs.
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import {
  buildDepartureNotification,
  getReminderTime,
  getTripId,
  type RemindedTrip,
} from '../../helpers/departureReminders';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { toEpochMs } from '../../helpers/time';
import { convertToDeviceTime } from '../../services/serverClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reminderRemoved, reminderSaved } from '../../store/planSlice';
import { useNow } from '../common/useNow';

/** `inexact`: the reminder is set, but the system may deliver it late. */
export type ReminderResult = 'scheduled' | 'inexact' | 'denied';

/** They stay until arrival, so that the trip is one tap away after its notification. */
export function useRemindedTrips(): RemindedTrip[] {
  const now = useNow();
  return useAppSelector(state => state.plan.remindedTrips).filter(
    ({ route }) => toEpochMs(route.arriveAt) > now
  );
}

export function useReminderActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceAdapters();

  const scheduleReminder = (trip: PlannedTrip): Promise<void> =>
    notifications.schedule(
      buildDepartureNotification(t, { ...trip, isBroken: false }),
      convertToDeviceTime(getReminderTime(trip))
    );

  const addReminder = async (trip: PlannedTrip): Promise<ReminderResult> => {
    if (!(await notifications.requestPermission())) {
      return 'denied';
    }
    await scheduleReminder(trip);
    dispatch(reminderSaved({ ...trip, isBroken: false }));
    return (await notifications.canScheduleExactly()) ? 'scheduled' : 'inexact';
  };

  const removeReminder = async (trip: PlannedTrip): Promise<void> => {
    await notifications.cancel(getTripId(trip));
    dispatch(reminderRemoved(trip));
  };

  return { scheduleReminder, addReminder, removeReminder };
}
