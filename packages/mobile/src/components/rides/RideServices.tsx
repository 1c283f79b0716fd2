// Runs what must go on whichever screen is open. It renders nothing, so it re-renders no screen.
import { useSavedRideUpdates } from '../../hooks/rides/useRideLists';
import { useRideNotifications } from '../../hooks/rides/useRideNotifications';
import { useRideReminders } from '../../hooks/rides/useRideReminders';
import { useSharingService } from '../../hooks/rides/useSharingService';

export function RideServices() {
  useRideNotifications();
  useRideReminders();
  useSavedRideUpdates();
  useSharingService();
  return null;
}
