// Keeps a departure reminder in step with its trip's live times, and replaces it with a warning when the connection breaks.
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

/** Returns `trip` with the server's latest answer. Asks no more once the user has had to leave. */
function useRefreshedTrip(trip: RemindedTrip): RemindedTrip {
  const { id, refreshToken, legs } = trip.route;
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

  if (getErrorCode(error) === 'not_found') {
    return { ...trip, isBroken: true };
  }
  if (offer && rideLeg?.ride) {
    return { ...trip, isBroken: !isRideAvailable(rideLeg.ride, offer) };
  }
  if (!refresh) {
    return trip;
  }
  if (refresh.connectionStatus !== 'feasible') {
    return { ...trip, isBroken: true };
  }
  return {
    ...trip,
    // Every response has a new token, which would start another query.
    route: { ...refresh.route, id, refreshToken },
    receivedAt: refresh.receivedAt,
    isBroken: false,
  };
}

export function useReminderUpdates(trip: RemindedTrip): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceAdapters();
  const { scheduleReminder } = useReminderActions();
  const isInForeground = useIsInForeground();
  const refreshedTrip = useRefreshedTrip(trip);
  const { isBroken, receivedAt } = refreshedTrip;

  const updateReminder = useEffectEvent(async () => {
    dispatch(reminderSaved(refreshedTrip));
    if (isBroken !== trip.isBroken) {
      await notifications.cancel(getTripId(trip));
      if (isBroken) {
        await notifications.display(
          buildDepartureNotification(t, refreshedTrip)
        );
      }
    }
    const hasFired = getReminderTime(trip) <= getServerTime();
    if (!isBroken && !hasFired) {
      await scheduleReminder(refreshedTrip);
    }
  });
  // The device's clock and its permission for exact alarms can change while the app is away.
  useEffect(() => {
    void updateReminder();
  }, [isBroken, receivedAt, isInForeground]);
}
