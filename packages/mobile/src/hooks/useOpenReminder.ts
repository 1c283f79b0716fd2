// Opens the route of a pressed departure reminder.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store';

/** Returns a handler for a notification's `data`. It ignores other kinds of notification. */
export function useOpenReminder(): (data: Record<string, string>) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return useCallback(
    ({ remindedRouteId }) => {
      const trip = store
        .getState()
        .plan.remindedTrips.find(({ route }) => route.id === remindedRouteId);
      if (trip) {
        navigation.navigate('RouteDetail', trip);
      }
    },
    [navigation, store]
  );
}
