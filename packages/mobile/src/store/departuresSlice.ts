// The open station and the latest boards, which are shown while offline.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { departuresApi } from '../services/departuresApi';
import type { DepartureBoard } from '../services/generated';

export interface StationReference {
  stopId: string;
  stopName?: string;
}

interface DeparturesState {
  openStation: StationReference | null;
  /** The most recently loaded board first, one per station. */
  boards: DepartureBoard[];
}

const MAX_BOARD_COUNT = 5;

const initialState: DeparturesState = { openStation: null, boards: [] };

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
        if (meta.arg.originalArgs.time === undefined) {
          const otherBoards = state.boards.filter(
            ({ stop }) => stop.id !== board.stop.id
          );
          state.boards = [board, ...otherBoards].slice(0, MAX_BOARD_COUNT);
        }
      }
    );
  },
});

export const { openStationChanged } = departuresSlice.actions;
