// Combines the slices, and drops all user data on sign-out.
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { connectionSlice } from './connectionSlice';
import { locationSlice } from './locationSlice';
import { planSlice } from './planSlice';
import { recentPlacesSlice } from './recentPlacesSlice';
import { routeSearchSlice } from './routeSearchSlice';
import { sessionSlice, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  locationSlice,
  planSlice,
  recentPlacesSlice,
  routeSearchSlice,
  sessionSlice,
  settingsSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction
): RootState {
  if (state && signedOut.match(action)) {
    const { connection, settings } = state;
    return combinedReducer({ connection, settings }, action);
  }
  return combinedReducer(state, action);
}
