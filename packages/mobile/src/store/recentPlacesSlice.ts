// The places that the user chose most recently in a search.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSamePoint, type Waypoint } from '../helpers/waypoint';

const MAX_RECENT_PLACE_COUNT = 8;

const initialState: Waypoint[] = [];

export const recentPlacesSlice = createSlice({
  name: 'recentPlaces',
  initialState,
  reducers: {
    recentPlaceAdded: (state, { payload }: PayloadAction<Waypoint>) =>
      [payload, ...state.filter(place => !isSamePoint(place, payload))].slice(
        0,
        MAX_RECENT_PLACE_COUNT
      ),
    recentPlacesCleared: () => initialState,
  },
});

export const { recentPlaceAdded, recentPlacesCleared } =
  recentPlacesSlice.actions;
