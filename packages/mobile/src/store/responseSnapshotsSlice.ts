// Persistent copies of the API responses that the app needs to start without a connection.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SnapshotEndpointName =
  'getProfile' | 'listPlaces' | 'listFavoriteStops';

const initialState: Partial<Record<SnapshotEndpointName, unknown>> = {};

export const responseSnapshotsSlice = createSlice({
  name: 'responseSnapshots',
  initialState,
  reducers: {
    responseSnapshotTaken(
      state,
      {
        payload,
      }: PayloadAction<{ endpointName: SnapshotEndpointName; data: unknown }>
    ) {
      state[payload.endpointName] = payload.data;
    },
  },
});

export const { responseSnapshotTaken } = responseSnapshotsSlice.actions;
