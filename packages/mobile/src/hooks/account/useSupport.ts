// The support hours and the user's tickets.
import { supportApi } from '../../services/supportApi';

export function useSupportHours() {
  return supportApi.useGetSupportHoursQuery(undefined, {
    refetchOnMountOrArgChange: true,
  }).data;
}

export function useSupportTickets() {
  const {
    data,
    error,
    refetch,
    isFetching,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = supportApi.useListSupportTicketsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return {
    tickets: data?.pages.flatMap(page => page.results),
    error,
    refetch,
    isFetching,
    loadOlderTickets: hasNextPage ? () => void fetchNextPage() : undefined,
    isLoadingOlderTickets: isFetchingNextPage,
  };
}
