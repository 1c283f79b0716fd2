// Combines the slices, and drops all user data on sign-out.
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { connectionSlice } from './connectionSlice';
import { locationSlice } from './locationSlice';
import { recentPlacesSlice } from './recentPlacesSlice';
import { sessionSlice, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  locationSlice,
  recentPlacesSlice,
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
