// Selects the state that survives a restart.
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../adapters';
import { rootReducer, type RootState } from './rootReducer';

const PERSISTED_SLICES: (keyof RootState)[] = ['settings', 'recentPlaces'];

export function createPersistedReducer(storage: KeyValueStorage) {
  // `timeout: 0` waits for slow storage instead of starting empty and overwriting it.
  return persistReducer(
    { key: 'pendlo', storage, whitelist: PERSISTED_SLICES, timeout: 0 },
    rootReducer
  );
}
