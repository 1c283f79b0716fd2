// The user's own bookings, offers and series, and the counts that need their attention.
import { bookingsApi } from '../../services/bookingsApi';
import type { BookingDetail, RideRole } from '../../services/generated';
import { offersApi, type RideScope } from '../../services/offersApi';
import { rideSummaryApi } from '../../services/rideSummaryApi';
import { useAppSelector } from '../../store/hooks';
import { useIsOffline } from '../common/useConnection';
import { usePagedList, type PagedList } from '../common/usePagedList';

function useOfflineFallback<Item>(
  list: PagedList<Item>,
  savedItems: Item[] | undefined
): PagedList<Item> {
  const isOffline = useIsOffline();
  return isOffline && !list.items ? { ...list, items: savedItems } : list;
}

export function useBookingList(
  role: RideRole,
  scope: RideScope,
  isEnabled = true
) {
  const list = usePagedList(
    bookingsApi.useListBookingsInfiniteQuery(
      { role, scope },
      { refetchOnMountOrArgChange: true, skip: !isEnabled }
    )
  );
  const savedBookings = useAppSelector(({ savedRides }) =>
    scope === 'upcoming' ? savedRides.bookingsByRole[role] : undefined
  );
  return useOfflineFallback(list, savedBookings);
}

export function useOfferList(scope: RideScope, isEnabled = true) {
  const list = usePagedList(
    offersApi.useListOffersInfiniteQuery(scope, {
      refetchOnMountOrArgChange: true,
      skip: !isEnabled,
    })
  );
  const savedOffers = useAppSelector(({ savedRides }) =>
    scope === 'upcoming' ? savedRides.offers : undefined
  );
  return useOfflineFallback(list, savedOffers);
}

/** Keeps the saved rides current, whichever screen is open. */
export function useSavedRideUpdates(): void {
  useBookingList('passenger', 'upcoming');
  const hasPassengers = !!useBookingList('driver', 'upcoming').items?.length;
  const hasSavedOffers = useAppSelector(
    ({ savedRides }) => !!savedRides.offers?.length
  );
  useOfferList('upcoming', hasPassengers || hasSavedOffers);
}

export function useSeriesList() {
  return offersApi.useListOfferSeriesQuery().data ?? [];
}

/** Returns the number of open requests and unread messages, for the tab's badge. */
export function useAttentionCount(): number {
  return rideSummaryApi.useGetRideSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({
      count: data ? data.unreadCount + data.openRequestCount : 0,
    }),
  }).count;
}

/** Splits the open requests and unread messages of upcoming rides by the user's role. */
export function useSectionCounts(): { bookings: number; offers: number } {
  const countItems = (bookings: BookingDetail[] = []): number =>
    bookings.reduce(
      (sum, { role, state, chatThread }) =>
        sum +
        chatThread.unreadCount +
        Number(role === 'driver' && state === 'requested'),
      0
    );
  return {
    bookings: countItems(useBookingList('passenger', 'upcoming').items),
    offers: countItems(useBookingList('driver', 'upcoming').items),
  };
}
