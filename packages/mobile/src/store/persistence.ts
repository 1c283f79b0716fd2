// Selects the state that survives a restart.
import { persistReducer, type PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '../adapters';
import { rootReducer, type RootState } from './rootReducer';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'settings',
  'recentPlaces',
  'plan',
  'departures',
  'rides',
  'savedRides',
  'responseSnapshots',
];

/** Increment when a persisted slice, or an API type inside one, changes incompatibly. */
const SCHEMA_VERSION = 1;

/** Keeps only the settings of another schema version. The rest can be loaded again. */
async function migrateState(state: PersistedState): Promise<PersistedState> {
  if (!state || state._persist.version === SCHEMA_VERSION) {
    return state;
  }
  const { _persist, settings } = state as PersistedState & RootState;
  return { _persist, settings } as PersistedState;
}

export function createPersistedReducer(storage: KeyValueStorage) {
  return persistReducer(
    {
      key: 'pendlo',
      storage,
      whitelist: PERSISTED_SLICES,
      version: SCHEMA_VERSION,
      migrate: migrateState,
      // Waits for slow storage instead of starting empty and overwriting it.
      timeout: 0,
    },
    rootReducer
  );
}
