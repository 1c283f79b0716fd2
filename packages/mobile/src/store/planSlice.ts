// What the Plan tab keeps across restarts: the last results, the arrive-by time and the reminders.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getTripId, type RemindedTrip } from '../helpers/departureReminders';
import type { PlannedTrip, RouteSearch } from '../helpers/routeSearch';
import { toEpochMs } from '../helpers/time';
import type { ReceivedRoutePlan } from '../services/routesApi';

interface LastResults {
  search: RouteSearch;
  plan: ReceivedRoutePlan;
}

interface PlanState {
  lastResults: LastResults | null;
  /** When the user has to be at work, as `HH:mm`. */
  workArrivalTime: string | null;
  /** The trips that have a departure reminder, earliest first. */
  remindedTrips: RemindedTrip[];
}

const MAX_REMINDED_TRIP_COUNT = 20;

const initialState: PlanState = {
  lastResults: null,
  workArrivalTime: null,
  remindedTrips: [],
};

function omitTrip(trips: RemindedTrip[], omitted: PlannedTrip): RemindedTrip[] {
  return trips.filter(trip => getTripId(trip) !== getTripId(omitted));
}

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
    reminderSaved(state, { payload: trip }: PayloadAction<RemindedTrip>) {
      state.remindedTrips = [...omitTrip(state.remindedTrips, trip), trip]
        .sort(
          (first, second) =>
            toEpochMs(first.route.departAt) - toEpochMs(second.route.departAt)
        )
        .slice(-MAX_REMINDED_TRIP_COUNT);
    },
    reminderRemoved(state, { payload: trip }: PayloadAction<PlannedTrip>) {
      state.remindedTrips = omitTrip(state.remindedTrips, trip);
    },
  },
});

export const {
  resultsReceived,
  workArrivalTimeChanged,
  reminderSaved,
  reminderRemoved,
} = planSlice.actions;
