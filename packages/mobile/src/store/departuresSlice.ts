// The open station and the latest boards, which are shown while offline.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { departuresApi } from '../services/departuresApi';
import type { DepartureBoard, ListDeparturesData } from '../services/generated';

type BoardQuery = ListDeparturesData['query'];

export interface StationReference {
  stopId: string;
  stopName?: string;
}

interface SavedBoard {
  query: BoardQuery;
  board: DepartureBoard;
}

interface DeparturesState {
  openStation: StationReference | null;
  /** The most recently loaded board first, one per query. */
  savedBoards: SavedBoard[];
}

const MAX_BOARD_COUNT = 8;
const QUERY_KEYS = ['stopId', 'time', 'vehicleKinds', 'lines'] as const;

const initialState: DeparturesState = { openStation: null, savedBoards: [] };

function isSameQuery(first: BoardQuery, second: BoardQuery): boolean {
  return QUERY_KEYS.every(key => first[key] === second[key]);
}

/** Returns the latest board that answers `query`: its own, or the station's unfiltered one. */
export function findSavedBoard(
  savedBoards: SavedBoard[],
  query: BoardQuery
): DepartureBoard | undefined {
  const unfilteredQuery = { stopId: query.stopId, time: query.time };
  return savedBoards.find(
    saved =>
      isSameQuery(saved.query, query) ||
      isSameQuery(saved.query, unfilteredQuery)
  )?.board;
}

export const departuresSlice = createSlice({
  name: 'departures',
  initialState,
  reducers: {
    openStationChanged(state, action: PayloadAction<StationReference | null>) {
      state.openStation = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      departuresApi.endpoints.listDepartures.matchFulfilled,
      (state, { payload: board, meta }) => {
        const query = meta.arg.originalArgs;
        if (query.time === undefined) {
          const otherBoards = state.savedBoards.filter(
            saved => !isSameQuery(saved.query, query)
          );
          state.savedBoards = [{ query, board }, ...otherBoards].slice(
            0,
            MAX_BOARD_COUNT
          );
        }
      }
    );
  },
});

export const { openStationChanged } = departuresSlice.actions;
