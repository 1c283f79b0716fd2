// A station's departure board: polled while visible, and served from the cache when a refresh fails.
import {
  formatFilterQuery,
  isFilterEmpty,
  matchesFilter,
  type DepartureFilter,
} from '../../helpers/departureFilter';
import { buildDepartureRows, isUpcoming } from '../../helpers/departureRows';
import { departuresApi } from '../../services/departuresApi';
import { findSavedBoard } from '../../store/departuresSlice';
import { useAppSelector } from '../../store/hooks';
import {
  useIsOffline,
  useIsScreenVisible,
  usePollingInterval,
} from '../common/useConnection';
import { useNow } from '../common/useNow';

/** `time` is the start of the board, or undefined for now. */
export function useDepartureBoard(
  stopId: string,
  filter: DepartureFilter,
  time?: string
) {
  const now = useNow();
  const isOffline = useIsOffline();
  const isVisible = useIsScreenVisible();
  // The server filters too: a busy station's full board covers too few minutes for a rare line.
  const query = { stopId, time, ...formatFilterQuery(filter) };
  const { currentData, error, refetch } = departuresApi.useListDeparturesQuery(
    query,
    {
      skip: !isVisible,
      pollingInterval: usePollingInterval(),
      refetchOnMountOrArgChange: true,
    }
  );
  const savedBoards = useAppSelector(state => state.departures.savedBoards);
  const savedBoard = findSavedBoard(savedBoards, query);

  const isCached = isOffline || error !== undefined;
  // A saved board bridges a request only if it has departures to show.
  const showsSavedBoard =
    isCached ||
    savedBoard?.departures.some(
      departure =>
        isUpcoming(departure, now) && matchesFilter(departure, filter)
    );
  const board = currentData ?? (showsSavedBoard ? savedBoard : undefined);
  const departures = (board?.departures ?? []).filter(departure =>
    matchesFilter(departure, filter)
  );
  // Keeps the title and the chips in place while another time or filter loads.
  const stationBoard =
    board ?? savedBoards.find(saved => saved.query.stopId === stopId)?.board;

  return {
    board,
    rows: buildDepartureRows(departures, { now, isCached }),
    stop: stationBoard?.stop,
    availableLines: stationBoard?.availableLines ?? [],
    isFiltered: !isFilterEmpty(filter),
    error,
    isOffline,
    refetch,
  };
}
