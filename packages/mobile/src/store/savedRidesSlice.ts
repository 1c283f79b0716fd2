// The user's upcoming bookings and offers as last loaded, which are shown while offline.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { bookingsApi } from '../services/bookingsApi';
import type {
  BookingDetail,
  OfferDetail,
  RideRole,
} from '../services/generated';
import { offersApi } from '../services/offersApi';

interface SavedRidesState {
  bookingsByRole: Partial<Record<RideRole, BookingDetail[]>>;
  offers?: OfferDetail[];
}

const initialState: SavedRidesState = { bookingsByRole: {} };

/** Returns the offer of a passenger's active booking, as Ride detail would load it. */
function findBookedOffer(
  bookings: BookingDetail[] = [],
  offerId: string
): OfferDetail | undefined {
  for (const { offer, ...booking } of bookings) {
    const { state } = booking;
    if (
      offer.id === offerId &&
      (state === 'requested' || state === 'confirmed')
    ) {
      return { ...offer, availability: state, bookings: [booking] };
    }
  }
  return undefined;
}

export const savedRidesSlice = createSlice({
  name: 'savedRides',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addMatcher(
        bookingsApi.endpoints.listBookings.matchFulfilled,
        (state, { payload, meta }) => {
          const { role, scope } = meta.arg.originalArgs;
          if (scope === 'upcoming') {
            state.bookingsByRole[role] = payload.pages.flatMap(
              page => page.results
            );
          }
        }
      )
      .addMatcher(
        offersApi.endpoints.listOffers.matchFulfilled,
        (state, { payload, meta }) => {
          if (meta.arg.originalArgs === 'upcoming') {
            state.offers = payload.pages.flatMap(page => page.results);
          }
        }
      );
  },
  selectors: {
    selectSavedOffer: createSelector(
      [
        (state: SavedRidesState) => state,
        (_state: SavedRidesState, offerId: string) => offerId,
      ],
      ({ offers, bookingsByRole }, offerId) =>
        offers?.find(({ id }) => id === offerId) ??
        findBookedOffer(bookingsByRole.passenger, offerId)
    ),
  },
});

export const { selectSavedOffer } = savedRidesSlice.selectors;
