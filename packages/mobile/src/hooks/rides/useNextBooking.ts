// The user's next confirmed ride, as passenger or driver.
import { MINUTE_MS } from '../../helpers/time';
import type { BookingDetail } from '../../services/generated';
import { rideSummaryApi } from '../../services/rideSummaryApi';
import { usePollingInterval } from '../common/useConnection';

export function useNextBooking(): BookingDetail | undefined {
  const { data } = rideSummaryApi.useGetRideSummaryQuery(undefined, {
    pollingInterval: usePollingInterval(MINUTE_MS),
  });
  return data?.nextBooking ?? undefined;
}
