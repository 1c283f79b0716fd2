// The driver's controls for one trip: start sharing and end the trip.
import { useState } from 'react';
import { useDeviceAdapters } from '../../adapters';
import { findNextStop, type ItineraryStop } from '../../helpers/rides';
import type { RideOffer } from '../../services/generated';
import { offersApi } from '../../services/offersApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sharingStarted, sharingStopped } from '../../store/liveTripSlice';

export function useSharingControls({ id: offerId, completesAt }: RideOffer) {
  const dispatch = useAppDispatch();
  const { location, notifications } = useDeviceAdapters();
  const [startOffer, start] = offersApi.useStartOfferMutation();
  const [completeOffer, completion] = offersApi.useCompleteOfferMutation();
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const isSharing = useAppSelector(
    state => state.liveTrip.sharedTrip?.offerId === offerId
  );

  const startSharing = async (): Promise<void> => {
    const isGranted = (await location.requestPermission()) === 'granted';
    setIsLocationDenied(!isGranted);
    if (isGranted) {
      await notifications.requestPermission();
      if (!(await startOffer(offerId)).error) {
        dispatch(sharingStarted({ offerId, completesAt }));
      }
    }
  };

  return {
    isSharing,
    isLocationDenied,
    start,
    completion,
    startSharing: () => void startSharing(),
    /** Sharing stops at once, even if the server cannot be reached. */
    endTrip: () => {
      dispatch(sharingStopped(offerId));
      void completeOffer(offerId);
    },
  };
}

/** Returns the last position that this device sent for `offerId`. */
export function useSharedPosition(offerId: string) {
  return useAppSelector(({ liveTrip }) =>
    liveTrip.sharedTrip?.offerId === offerId ? liveTrip.sharedPosition : null
  );
}

/** Returns the stop of `itinerary` to drive to, judged by the positions sent for `offerId`. */
export function useNextStop(
  offerId: string,
  itinerary: ItineraryStop[]
): ItineraryStop {
  return useAppSelector(({ liveTrip }) =>
    findNextStop(
      itinerary,
      liveTrip.sharedTrip?.offerId === offerId ? liveTrip.drivenPath : []
    )
  );
}
