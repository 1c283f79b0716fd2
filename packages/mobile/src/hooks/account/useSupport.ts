// The support hours and the user's tickets.
import { supportApi } from '../../services/supportApi';
import { usePagedList } from '../common/usePagedList';

export function useSupportHours() {
  return supportApi.useGetSupportHoursQuery(undefined, {
    refetchOnMountOrArgChange: true,
  }).data;
}

export function useSupportTickets() {
  const query = supportApi.useListSupportTicketsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return { ...usePagedList(query), isFetching: query.isFetching };
}
