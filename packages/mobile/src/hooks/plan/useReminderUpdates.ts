// Keeps a departure reminder in step with its trip: a broken connection replaces it with a warning.
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { getErrorCode } from '../../helpers/apiError';
import {
  buildDepartureNotification,
  getLeavingTime,
  getReminderTime,
  getTripId,
  isRideAvailable,
  type RemindedTrip,
} from '../../helpers/departureReminders';
import { MINUTE_MS } from '../../helpers/time';
import { offersApi } from '../../services/offersApi';
import { routesApi } from '../../services/routesApi';
import { getServerTime } from '../../services/serverClock';
import { useAppDispatch } from '../../store/hooks';
import { reminderSaved } from '../../store/planSlice';
import { useIsInForeground } from '../common/useConnection';
import { useHasPassed } from '../common/useHasPassed';
import { useReminderActions } from './useReminders';

/** Returns undefined until the server has answered, and once the user has had to leave. */
function useIsTripBroken(trip: RemindedTrip): boolean | undefined {
  const { refreshToken, legs } = trip.route;
  const options = {
    skip: useHasPassed(getLeavingTime(trip)),
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  };
  // The refresh of a transit route also checks its ride.
  const rideLeg = refreshToken ? undefined : legs.find(({ ride }) => ride);
  const refresh = routesApi.useRefreshRouteQuery(
    refreshToken ?? skipToken,
    options
  ).currentData;
  const { currentData: offer, error } = offersApi.useGetOfferQuery(
    rideLeg?.rideOfferId ?? skipToken,
    options
  );

  if (!rideLeg?.ride) {
    return refresh && refresh.connectionStatus !== 'feasible';
  }
  return getErrorCode(error) === 'not_found'
    ? true
    : offer && !isRideAvailable(rideLeg.ride, offer);
}

export function useReminderUpdates(trip: RemindedTrip): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceAdapters();
  const { scheduleReminder } = useReminderActions();
  const isInForeground = useIsInForeground();
  const isBroken = useIsTripBroken(trip) ?? trip.isBroken;

  const updateReminder = useEffectEvent(async () => {
    const updatedTrip = { ...trip, isBroken };
    if (isBroken !== trip.isBroken) {
      dispatch(reminderSaved(updatedTrip));
      await notifications.cancel(getTripId(trip));
      if (isBroken) {
        await notifications.display(buildDepartureNotification(t, updatedTrip));
      }
    }
    if (!isBroken && getReminderTime(trip) > getServerTime()) {
      await scheduleReminder(trip);
    }
  });

  // The device's clock and its permission for exact alarms can change while the app is away.
  useEffect(() => {
    void updateReminder();
  }, [isBroken, isInForeground]);
}
