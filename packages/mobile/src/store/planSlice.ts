// What the Plan tab keeps across restarts: the last results, the arrive-by time and the reminders.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlannedTrip, RouteSearch } from '../helpers/routeSearch';
import type { ReceivedRoutePlan } from '../services/routesApi';

interface LastResults {
  search: RouteSearch;
  plan: ReceivedRoutePlan;
}

interface PlanState {
  lastResults: LastResults | null;
  /** When the user has to be at work, as `HH:mm`. */
  workArrivalTime: string | null;
  /** The trips that have a departure reminder. */
  remindedTrips: PlannedTrip[];
}

const MAX_REMINDED_TRIP_COUNT = 20;

const initialState: PlanState = {
  lastResults: null,
  workArrivalTime: null,
  remindedTrips: [],
};

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    resultsReceived(state, action: PayloadAction<LastResults>) {
      state.lastResults = action.payload;
    },
    workArrivalTimeChanged(state, action: PayloadAction<string | null>) {
      state.workArrivalTime = action.payload;
    },
    reminderAdded(state, action: PayloadAction<PlannedTrip>) {
      state.remindedTrips = [...state.remindedTrips, action.payload].slice(
        -MAX_REMINDED_TRIP_COUNT
      );
    },
    reminderRemoved(state, { payload: routeId }: PayloadAction<string>) {
      state.remindedTrips = state.remindedTrips.filter(
        ({ route }) => route.id !== routeId
      );
    },
  },
});

export const {
  resultsReceived,
  workArrivalTimeChanged,
  reminderAdded,
  reminderRemoved,
} = planSlice.actions;
