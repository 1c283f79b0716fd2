// Sets or removes the departure reminder of a trip.
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { getReminderTime, getTripId } from '../../helpers/departureReminders';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import {
  useRemindedTrips,
  useReminderActions,
  type ReminderResult,
} from '../../hooks/plan/useReminders';
import { Banner, Button } from '../common';

/** Renders nothing once the reminder's time has passed. */
export function ReminderButton({ trip }: { trip: PlannedTrip }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { linking, notifications } = useDeviceAdapters();
  const now = useNow();
  const { addReminder, removeReminder } = useReminderActions();
  const [result, setResult] = useState<ReminderResult | 'failed' | null>(null);
  const remindedTrip = useRemindedTrips().find(
    candidate => !candidate.isBroken && getTripId(candidate) === getTripId(trip)
  );
  const reminderTime = getReminderTime(remindedTrip ?? trip);

  const toggleReminder = async (): Promise<void> => {
    try {
      if (remindedTrip) {
        await removeReminder(trip);
        setResult(null);
      } else {
        setResult(await addReminder(trip));
      }
    } catch {
      setResult('failed');
    }
  };

  const openSettings = (): void => {
    setResult(null);
    void (result === 'inexact'
      ? notifications.openExactAlarmSettings()
      : linking.openAppSettings());
  };

  if (reminderTime <= now) {
    return null;
  }
  return (
    <>
      <Button
        compact
        variant={remindedTrip ? 'primary' : 'secondary'}
        icon={remindedTrip ? BellRing : Bell}
        label={
          remindedTrip
            ? t('routeDetail.reminder.added', {
                time: formatTime(reminderTime),
              })
            : t('routeDetail.reminder.add')
        }
        onPress={() => void toggleReminder()}
      />
      {result && result !== 'scheduled' && (
        <Banner
          tone="warning"
          message={t(`routeDetail.reminder.${result}`)}
          action={
            result === 'failed'
              ? undefined
              : { label: t('common.openSettings'), onPress: openSettings }
          }
        />
      )}
    </>
  );
}
