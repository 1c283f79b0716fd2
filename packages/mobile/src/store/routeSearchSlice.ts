// The search that the Plan tab shows. A restart begins without one.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  RouteSearch,
  RouteSort,
  SearchTime,
} from '../helpers/routeSearch';

interface RouteSearchState {
  search: RouteSearch;
  sort: RouteSort;
  /** The Earlier and Later pages added to `search`. */
  pageTimes: SearchTime[];
}

const initialState: RouteSearchState = {
  search: { from: null, to: null, time: null, modes: null },
  sort: 'duration',
  pageTimes: [],
};

export const routeSearchSlice = createSlice({
  name: 'routeSearch',
  initialState,
  reducers: {
    searchChanged(state, action: PayloadAction<Partial<RouteSearch>>) {
      Object.assign(state.search, action.payload);
      state.pageTimes = [];
    },
    searchClosed: ({ sort }) => ({ ...initialState, sort }),
    sortChanged(state, action: PayloadAction<RouteSort>) {
      state.sort = action.payload;
    },
    pageAdded(state, action: PayloadAction<SearchTime>) {
      state.pageTimes.push(action.payload);
    },
  },
});

export const { searchChanged, searchClosed, sortChanged, pageAdded } =
  routeSearchSlice.actions;
