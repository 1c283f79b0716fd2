// The positions of a trip under way, sent or received. Never persisted.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DevicePosition, LatLon } from '../adapters';
import { toEpochMs } from '../helpers/time';
import { bookingsApi } from '../services/bookingsApi';
import type { DriverLocation } from '../services/generated';

export interface SharedTrip {
  offerId: string;
  completesAt: string;
}

export interface LiveCar extends DriverLocation {
  /** Where the car was first seen in its current phase. The camera is fitted to it once. */
  phaseStart: LatLon;
}

interface LiveTripState {
  /** The offer for which this device shares its position. */
  sharedTrip: SharedTrip | null;
  sharedPosition: (DevicePosition & { sentAt: number }) | null;
  /** Every position sent for `sharedTrip`, oldest first. */
  drivenPath: LatLon[];
  carsByOfferId: Record<string, LiveCar>;
}

const initialState: LiveTripState = {
  sharedTrip: null,
  sharedPosition: null,
  drivenPath: [],
  carsByOfferId: {},
};

function storeLocation(state: LiveTripState, location: DriverLocation): void {
  const { offerId, lat, lon, heading, phase, at } = location;
  const previous = state.carsByOfferId[offerId];
  // An HTTP response can arrive after a newer socket event.
  if (previous && toEpochMs(previous.at) > toEpochMs(at)) {
    return;
  }
  state.carsByOfferId[offerId] = {
    ...location,
    heading: heading ?? previous?.heading ?? null,
    phaseStart: previous?.phase === phase ? previous.phaseStart : { lat, lon },
  };
}

export const liveTripSlice = createSlice({
  name: 'liveTrip',
  initialState,
  reducers: {
    sharingStarted(state, action: PayloadAction<SharedTrip>) {
      state.sharedTrip = action.payload;
      state.sharedPosition = null;
      state.drivenPath = [];
    },
    sharingStopped(state, { payload: offerId }: PayloadAction<string>) {
      if (state.sharedTrip?.offerId === offerId) {
        state.sharedTrip = null;
        state.sharedPosition = null;
        state.drivenPath = [];
      }
    },
    positionSent(
      state,
      { payload }: PayloadAction<DevicePosition & { sentAt: number }>
    ) {
      const heading = payload.heading ?? state.sharedPosition?.heading ?? null;
      state.sharedPosition = { ...payload, heading };
      state.drivenPath.push({ lat: payload.lat, lon: payload.lon });
    },
    carMoved: (state, action: PayloadAction<DriverLocation>) =>
      storeLocation(state, action.payload),
  },
  extraReducers: builder => {
    builder.addMatcher(
      bookingsApi.endpoints.getDriverLocation.matchFulfilled,
      (state, { payload: { location } }) => {
        if (location) {
          storeLocation(state, location);
        }
      }
    );
  },
});

export const { sharingStarted, sharingStopped, positionSent, carMoved } =
  liveTripSlice.actions;
