// Whether the device has a network, the API answers, and the app is in the foreground.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isApiReachable: true,
    isInForeground: true,
    /** Counts the requests that got no answer. Each one schedules a retry. */
    failureCount: 0,
  },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    apiReached(state) {
      state.isApiReachable = true;
    },
    apiUnreachable(state) {
      state.isApiReachable = false;
      state.failureCount += 1;
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || !state.isApiReachable,
  },
});

export const { networkChanged, foregroundChanged, apiReached, apiUnreachable } =
  connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
