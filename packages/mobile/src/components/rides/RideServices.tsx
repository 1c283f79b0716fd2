// Runs what must go on whichever screen is open. It renders nothing, so it re-renders no screen.
import { useRideNotifications } from '../../hooks/useRideNotifications';
import { useRideReminders } from '../../hooks/useRideReminders';
import { useSharingService } from '../../hooks/useSharingService';

export function RideServices() {
  useRideNotifications();
  useRideReminders();
  useSharingService();
  return null;
}
