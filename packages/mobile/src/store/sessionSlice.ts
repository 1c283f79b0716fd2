// The session token in memory. The keychain holds the persistent copy.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  token: string | null;
  /** False until the keychain has been read. */
  isRestored: boolean;
  /** Set when the server, not the user, ended the session. */
  signOutReason?: 'sessionEnded';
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
    signedOut: (
      _state,
      action: PayloadAction<SessionState['signOutReason']>
    ) => ({
      token: null,
      isRestored: true,
      signOutReason: action.payload,
    }),
  },
});

export const { sessionRestored, signedIn, signedOut } = sessionSlice.actions;
