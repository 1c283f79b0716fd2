// The device's last known position and its permission. Never persisted.
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import type { LatLon, LocationPermission } from '../adapters';
import type { StoreDependencies } from '.';

export interface DeviceLocation {
  /** Null until the first lookup has finished. */
  permission: LocationPermission | null;
  position: LatLon | null;
}

const initialState: DeviceLocation = { permission: null, position: null };

export const locateDevice = createAsyncThunk<
  DeviceLocation,
  { mayPrompt: boolean },
  { extra: StoreDependencies }
>('location/locateDevice', async ({ mayPrompt }, { extra }) => {
  const { location } = extra.deviceAdapters;
  const permission = await (mayPrompt
    ? location.requestPermission()
    : location.getPermission());
  const position =
    permission === 'granted'
      ? await location.getCurrentPosition().catch(() => null)
      : null;
  return {
    permission,
    position: position && { lat: position.lat, lon: position.lon },
  };
});

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(locateDevice.fulfilled, (_state, action) => action.payload);
  },
});
