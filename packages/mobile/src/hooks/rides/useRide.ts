// One offer with the bookings that the user may see, and the actions on them.
import { MINUTE_MS } from '../../helpers/time';
import { bookingsApi } from '../../services/bookingsApi';
import type { Availability, OfferDetail } from '../../services/generated';
import { offersApi } from '../../services/offersApi';
import { useAppSelector } from '../../store/hooks';
import { selectSavedOffer } from '../../store/savedRidesSlice';
import { useIsOffline, usePollingInterval } from '../common/useConnection';
import { useHasPassed } from '../common/useHasPassed';

export function useOffer(offerId: string) {
  // Events report the changes of a booked ride. Polling covers an offer that the user only views.
  const { currentData, error, refetch } = offersApi.useGetOfferQuery(offerId, {
    pollingInterval: usePollingInterval(MINUTE_MS),
    refetchOnMountOrArgChange: true,
    selectFromResult: result => ({
      currentData: result.currentData,
      error: result.error,
    }),
  });
  const needsSavedOffer = useIsOffline() && !currentData;
  const savedOffer = useAppSelector(state =>
    needsSavedOffer ? selectSavedOffer(state, offerId) : undefined
  );
  return { offer: currentData ?? savedOffer, error, refetch };
}

/** Returns the server's `availability`, closed from the moment the booking deadline passes. */
export function useAvailability(offer: OfferDetail): Availability {
  const isClosed = useHasPassed(offer.bookingClosesAt);
  const { availability } = offer;
  const isUnbooked = availability === 'bookable' || availability === 'full';
  return isClosed && isUnbooked ? 'closed' : availability;
}

export function useFollowUps(bookingId: string) {
  return bookingsApi.useListFollowUpsQuery(bookingId).data ?? [];
}

export const useConfirmBooking = bookingsApi.useConfirmBookingMutation;
export const useDeclineBooking = bookingsApi.useDeclineBookingMutation;
export const useCancelBooking = bookingsApi.useCancelBookingMutation;
export const useRequestFollowUp = bookingsApi.useRequestFollowUpMutation;
export const useCancelOffer = offersApi.useCancelOfferMutation;
export const useCancelSeries = offersApi.useCancelOfferSeriesMutation;
