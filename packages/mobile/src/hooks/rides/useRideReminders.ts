// Keeps one reminder scheduled per confirmed ride, for the moment at which sharing can start.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { buildReminder, getReminderId } from '../../helpers/rideNotifications';
import { toEpochMs } from '../../helpers/time';
import type { BookingDetail } from '../../services/generated';
import { convertToDeviceTime, getServerTime } from '../../services/serverClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { remindersScheduled } from '../../store/ridesSlice';
import { useCurrentUser } from '../account/useCurrentUser';
import { useBookingList } from './useRideLists';

export function useRideReminders(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceAdapters();
  const isEnabled = useCurrentUser()?.rideNotificationsEnabled;
  const remindedOfferIds = useAppSelector(
    state => state.rides.remindedOfferIds
  );
  const passengerBookings = useBookingList('passenger', 'upcoming').items;
  const driverBookings = useBookingList('driver', 'upcoming').items;

  const scheduleReminders = useEffectEvent((bookings: BookingDetail[]) => {
    const bookingsByOfferId = new Map(
      bookings
        .filter(({ state }) => state === 'confirmed')
        .map(booking => [booking.offerId, booking])
    );
    remindedOfferIds
      .filter(offerId => !bookingsByOfferId.has(offerId))
      .forEach(offerId => void notifications.cancel(getReminderId(offerId)));
    bookingsByOfferId.forEach(booking => {
      const reminderTime = toEpochMs(booking.offer.sharingStartsAt);
      if (reminderTime > getServerTime()) {
        void notifications.schedule(
          buildReminder(t, booking),
          convertToDeviceTime(reminderTime)
        );
      }
    });
    dispatch(remindersScheduled([...bookingsByOfferId.keys()]));
  });

  useEffect(() => {
    if (isEnabled === false) {
      scheduleReminders([]);
    } else if (isEnabled && passengerBookings && driverBookings) {
      scheduleReminders([...passengerBookings, ...driverBookings]);
    }
  }, [isEnabled, passengerBookings, driverBookings, t]);
}
