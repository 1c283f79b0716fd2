// Opens the trip of a pressed departure reminder.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { getTripId } from '../../helpers/departureReminders';
import type { RootState } from '../../store';

/** Returns a handler for a notification's `data`. It ignores other kinds of notification. */
export function useOpenReminder(): (data: Record<string, string>) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return useCallback(
    ({ remindedTripId }) => {
      const { remindedTrips } = store.getState().plan;
      const trip = remindedTrips.find(
        candidate => getTripId(candidate) === remindedTripId
      );
      if (!trip) {
        return;
      }
      const { legs, refreshToken } = trip.route;
      const offerId = legs.find(({ ride }) => ride)?.rideOfferId;
      // Route detail can refresh only a transit route. Ride detail tells what became of a ride.
      if (trip.isBroken && offerId && !refreshToken) {
        navigation.navigate('RideDetail', { offerId });
      } else {
        navigation.navigate('RouteDetail', trip);
      }
    },
    [navigation, store]
  );
}
