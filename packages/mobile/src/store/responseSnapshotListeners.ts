// Copies selected responses out of the API cache, and puts them back after a restart.
import { api } from '../services/api';
import { profileApi } from '../services/profileApi';
import { stopsApi } from '../services/stopsApi';
import type { RootState, StartAppListening } from '.';
import {
  responseSnapshotTaken,
  type SnapshotEndpointName,
} from './responseSnapshotsSlice';
import { sessionRestored } from './sessionSlice';

// These endpoints take no argument, and a snapshot has the type of the response it was taken from.
type SnapshotEndpoint = typeof profileApi.endpoints.getProfile;

const SNAPSHOT_ENDPOINTS = [
  profileApi.endpoints.getProfile,
  profileApi.endpoints.listPlaces,
  stopsApi.endpoints.listFavoriteStops,
] as SnapshotEndpoint[];

function addEndpointListeners(
  startListening: StartAppListening,
  endpoint: SnapshotEndpoint
): void {
  const endpointName = endpoint.name as SnapshotEndpointName;
  const selectQuery = endpoint.select();
  const selectData = (state: RootState): unknown =>
    selectQuery(state as never).data;

  // Watches the cache instead of responses, so that optimistic updates are included.
  startListening({
    predicate: (_action, state, previousState) =>
      state.session.token !== null &&
      selectData(state) !== undefined &&
      selectData(state) !== selectData(previousState),
    effect: (_action, { dispatch, getState }) => {
      dispatch(
        responseSnapshotTaken({ endpointName, data: selectData(getState()) })
      );
    },
  });

  startListening({
    actionCreator: sessionRestored,
    effect: ({ payload: token }, { dispatch, getState }) => {
      const value = getState().responseSnapshots[endpointName];
      if (token !== null && value !== undefined) {
        dispatch(
          api.util.upsertQueryEntries([
            { endpointName, arg: undefined, value } as never,
          ])
        );
        // The subscription is never released, which keeps the entry for screens that open later.
        void dispatch(
          endpoint.initiate(undefined, {
            forceRefetch: true,
            subscriptionOptions: { refetchOnReconnect: true },
          })
        );
      }
    },
  });
}

export function addResponseSnapshotListeners(
  startListening: StartAppListening
): void {
  SNAPSHOT_ENDPOINTS.forEach(endpoint =>
    addEndpointListeners(startListening, endpoint)
  );
}
