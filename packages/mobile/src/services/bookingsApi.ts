// Endpoints for bookings in both roles, their follow-ups and the driver's last position.
import { callApi } from './callApi';
import {
  cancelBooking,
  confirmBooking,
  declineBooking,
  getBooking,
  getDriverLocation,
  listBookings,
  listFollowUps,
  requestBooking,
  requestFollowUp,
  type BookingDetail,
  type DriverLocationResult,
  type FollowUp,
  type FollowUpKind,
  type NewBookingRequest,
  type PaginatedBookingDetailList,
  type RideRole,
} from './generated';
import type { RideScope } from './offersApi';
import { CURSOR_PAGINATION } from './pagination';
import { RIDE_CHANGE_TAGS, ridesApi } from './ridesApi';

export const bookingsApi = ridesApi.injectEndpoints({
  endpoints: build => {
    const buildBookingTransition = (operation: typeof cancelBooking) =>
      build.mutation<BookingDetail, string>({
        queryFn: (bookingId, context) =>
          callApi(context, options =>
            operation({ ...options, path: { booking_id: bookingId } })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      });

    return {
      listBookings: build.infiniteQuery<
        PaginatedBookingDetailList,
        { role: RideRole; scope: RideScope },
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: ({ queryArg, pageParam }, context) =>
          callApi(context, options =>
            listBookings({
              ...options,
              query: { ...queryArg, cursor: pageParam || undefined },
            })
          ),
        providesTags: ['Rides'],
      }),
      getBooking: build.query<BookingDetail, string>({
        queryFn: (bookingId, context) =>
          callApi(context, options =>
            getBooking({ ...options, path: { booking_id: bookingId } })
          ),
        providesTags: ['Rides'],
      }),
      requestBooking: build.mutation<
        BookingDetail,
        { offerId: string; body: NewBookingRequest }
      >({
        queryFn: ({ offerId, body }, context) =>
          callApi(context, options =>
            requestBooking({ ...options, path: { offer_id: offerId }, body })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
      confirmBooking: buildBookingTransition(confirmBooking),
      declineBooking: buildBookingTransition(declineBooking),
      cancelBooking: buildBookingTransition(cancelBooking),

      listFollowUps: build.query<FollowUp[], string>({
        queryFn: (bookingId, context) =>
          callApi(context, options =>
            listFollowUps({ ...options, path: { booking_id: bookingId } })
          ),
        providesTags: ['Matches'],
      }),
      requestFollowUp: build.mutation<
        BookingDetail,
        { bookingId: string; kind: FollowUpKind }
      >({
        queryFn: ({ bookingId, kind }, context) =>
          callApi(context, options =>
            requestFollowUp({
              ...options,
              path: { booking_id: bookingId },
              body: { kind },
            })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),

      getDriverLocation: build.query<DriverLocationResult, string>({
        queryFn: (bookingId, context) =>
          callApi(context, options =>
            getDriverLocation({ ...options, path: { booking_id: bookingId } })
          ),
        providesTags: ['LiveCar'],
      }),
    };
  },
});
