// The session token in memory. The keychain holds the persistent copy.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  token: string | null;
  /** False until the keychain has been read. */
  isRestored: boolean;
}

const initialState: SessionState = { token: null, isRestored: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<string | null>) => ({
      token: action.payload,
      isRestored: true,
    }),
    signedIn: (_state, action: PayloadAction<string>) => ({
      token: action.payload,
      isRestored: true,
    }),
    /** Also resets every slice that holds user data; see rootReducer.ts. */
    signedOut: () => ({ token: null, isRestored: true }),
  },
});

export const { sessionRestored, signedIn, signedOut } = sessionSlice.actions;
