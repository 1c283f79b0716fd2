// Combines the slices, and drops all user data when the user changes.
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { connectionSlice } from './connectionSlice';
import { departuresSlice } from './departuresSlice';
import { liveTripSlice } from './liveTripSlice';
import { locationSlice } from './locationSlice';
import { planSlice } from './planSlice';
import { recentPlacesSlice } from './recentPlacesSlice';
import { ridesSlice } from './ridesSlice';
import { routeSearchSlice } from './routeSearchSlice';
import { responseSnapshotsSlice } from './responseSnapshotsSlice';
import { savedRidesSlice } from './savedRidesSlice';
import { sessionSlice, signedIn, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  departuresSlice,
  liveTripSlice,
  locationSlice,
  planSlice,
  recentPlacesSlice,
  ridesSlice,
  routeSearchSlice,
  responseSnapshotsSlice,
  savedRidesSlice,
  sessionSlice,
  settingsSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction
): RootState {
  // Also on sign-in: the keychain can lose a token without a sign-out.
  if (state && (signedOut.match(action) || signedIn.match(action))) {
    const { connection, settings } = state;
    return combinedReducer({ connection, settings }, action);
  }
  return combinedReducer(state, action);
}
