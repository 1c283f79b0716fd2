// Watches the trips that have a departure reminder, whichever screen is open. It renders nothing.
import { getTripId, type RemindedTrip } from '../../helpers/departureReminders';
import { useRemindedTrips } from '../../hooks/plan/useReminders';
import { useReminderUpdates } from '../../hooks/plan/useReminderUpdates';

function ReminderService({ trip }: { trip: RemindedTrip }) {
  useReminderUpdates(trip);
  return null;
}

export function ReminderServices() {
  return useRemindedTrips().map(trip => (
    <ReminderService key={getTripId(trip)} trip={trip} />
  ));
}
