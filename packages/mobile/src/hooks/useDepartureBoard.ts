// A station's departure board: polled while visible, and served from the cache when a refresh fails.
import { useState } from 'react';
import { buildDepartureRows, isUpcoming } from '../helpers/departureRows';
import { departuresApi } from '../services/departuresApi';
import { useAppSelector } from '../store/hooks';
import {
  useIsOffline,
  useIsScreenVisible,
  usePollingInterval,
} from './useConnection';
import { useNow } from './useNow';

/** `time` is the start of the board, or undefined for now. */
export function useDepartureBoard(stopId: string, time?: string) {
  const now = useNow();
  const isOffline = useIsOffline();
  const isVisible = useIsScreenVisible();
  const { currentData, error, refetch } = departuresApi.useListDeparturesQuery(
    { stopId, time },
    {
      skip: !isVisible,
      pollingInterval: usePollingInterval(),
      refetchOnMountOrArgChange: true,
    }
  );
  const savedBoard = useAppSelector(state =>
    time === undefined
      ? state.departures.boards.find(({ stop }) => stop.id === stopId)
      : undefined
  );
  const isCached = isOffline || error !== undefined;
  // A saved board bridges the first request only while some of its departures lie ahead.
  const showsSavedBoard =
    isCached ||
    savedBoard?.departures.some(departure => isUpcoming(departure, now));
  const board = currentData ?? (showsSavedBoard ? savedBoard : undefined);
  const rows = buildDepartureRows(board?.departures ?? [], { now, isCached });

  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  return { board, rows, error, isOffline, isRefreshing, refresh };
}
