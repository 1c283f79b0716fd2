// Creates the Redux store.
import {
  configureStore,
  createListenerMiddleware,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import type { DeviceAdapters } from '../adapters';
import { api } from '../services/api';
import { createPersistedReducer } from './persistence';
import { addResponseSnapshotListeners } from './responseSnapshotListeners';
import type { RootState } from './rootReducer';
import { addSessionListeners } from './sessionListeners';

/** The `extra` argument of thunks, listeners and `queryFn` contexts. */
export interface StoreDependencies {
  apiUrl: string;
  deviceAdapters: DeviceAdapters;
  i18n: I18n;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;

export function createStore(dependencies: StoreDependencies) {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({
    extra: dependencies,
  });
  addSessionListeners(listeners.startListening);
  addResponseSnapshotListeners(listeners.startListening);
  return configureStore({
    reducer: createPersistedReducer(dependencies.deviceAdapters.cacheStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every cached route on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default, requestAnimationFrame, does not fire while the app is in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
