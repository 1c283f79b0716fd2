// The user's own bookings, offers and series, and the counts that need their attention.
import { useMemo } from 'react';
import { bookingsApi } from '../../services/bookingsApi';
import type { BookingDetail, RideRole } from '../../services/generated';
import { offersApi, type RideScope } from '../../services/offersApi';
import { rideSummaryApi } from '../../services/rideSummaryApi';

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** Undefined on the last page. */
  loadMore: (() => void) | undefined;
  isLoadingMore: boolean;
}

interface InfiniteQueryResult<Item> {
  currentData?: { pages: { results: Item[] }[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<unknown>;
}

export function usePagedList<Item>(
  query: InfiniteQueryResult<Item>
): PagedList<Item> {
  const pages = query.currentData?.pages;
  return {
    items: useMemo(() => pages?.flatMap(({ results }) => results), [pages]),
    error: query.error,
    refetch: query.refetch,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}

export function useBookingList(
  role: RideRole,
  scope: RideScope,
  isEnabled = true
) {
  return usePagedList(
    bookingsApi.useListBookingsInfiniteQuery(
      { role, scope },
      { refetchOnMountOrArgChange: true, skip: !isEnabled }
    )
  );
}

export function useOfferList(scope: RideScope, isEnabled = true) {
  return usePagedList(
    offersApi.useListOffersInfiniteQuery(scope, {
      refetchOnMountOrArgChange: true,
      skip: !isEnabled,
    })
  );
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
