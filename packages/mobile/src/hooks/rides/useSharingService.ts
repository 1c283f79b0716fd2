// Sends the driver's position under an ongoing notification, whichever screen or app is in front.
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sharingStopped } from '../../store/liveTripSlice';
import { useOngoingNotification } from './useOngoingNotification';
import { usePositionUpdates } from './usePositionUpdates';
import { useServerFrames } from './useRideSocket';

const FINAL_ERROR_CODES = ['offer_ended', 'not_found'];

export function useSharingService(): void {
  const dispatch = useAppDispatch();
  const trip = useAppSelector(state => state.liveTrip.sharedTrip);
  usePositionUpdates(trip);
  useOngoingNotification(trip);

  useServerFrames(({ channel, event, data }) => {
    const hasEnded =
      (event === 'offer.state' &&
        (data.state === 'completed' || data.state === 'cancelled')) ||
      (event === 'error' && FINAL_ERROR_CODES.includes(data.code));
    if (hasEnded && trip && channel === `offer:${trip.offerId}`) {
      dispatch(sharingStopped(trip.offerId));
    }
  });
}
