// The driver's car as a confirmed passenger sees it.
import { skipToken } from '@reduxjs/toolkit/query';
import { bookingsApi } from '../../services/bookingsApi';
import type { Booking } from '../../services/generated';
import { useAppSelector } from '../../store/hooks';
import type { LiveCar } from '../../store/liveTripSlice';

/** Loads the last position once; socket events move it from then on. */
export function useLiveCar(booking: Booking | undefined): LiveCar | undefined {
  bookingsApi.useGetDriverLocationQuery(booking?.id ?? skipToken, {
    refetchOnMountOrArgChange: true,
    selectFromResult: () => ({}),
  });
  return useAppSelector(
    state => booking && state.liveTrip.carsByOfferId[booking.offerId]
  );
}
