// Sets or removes the departure reminder of a trip.
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getReminderTime, useReminders } from '../../hooks/useReminders';
import { Banner, Button } from '../common';

/** Renders nothing once the reminder's time has passed. */
export function ReminderButton({ trip }: { trip: PlannedTrip }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { linking } = useDeviceAdapters();
  const now = useNow();
  const { remindedTrips, addReminder, removeReminder } = useReminders();
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);
  const remindedTrip = remindedTrips.find(
    ({ route }) => route.id === trip.route.id
  );
  const reminderTime = getReminderTime(remindedTrip ?? trip);

  const toggleReminder = async (): Promise<void> => {
    try {
      if (remindedTrip) {
        await removeReminder(trip.route.id);
      } else {
        setFailure((await addReminder(trip)) ? null : 'denied');
      }
    } catch {
      setFailure('failed');
    }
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
      {failure && (
        <Banner tone="warning" message={t(`routeDetail.reminder.${failure}`)}>
          {failure === 'denied' && (
            <Button
              compact
              variant="plain"
              label={t('common.openSettings')}
              onPress={() => void linking.openAppSettings()}
            />
          )}
        </Banner>
      )}
    </>
  );
}
