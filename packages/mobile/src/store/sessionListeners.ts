// Keeps the keychain, the API cache and the notifications in step with the session.
import { api } from '../services/api';
import type { StartAppListening } from '.';
import { signedIn, signedOut } from './sessionSlice';

export function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: signedIn,
    effect: async ({ payload: token }, { extra }) => {
      const { tokenStorage, notifications } = extra.deviceAdapters;
      // The keychain can lose a token without a sign-out, which leaves that user's reminders.
      await Promise.all([
        tokenStorage.setItem('sessionToken', token),
        notifications.cancelAll(),
      ]);
    },
  });
  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      const { tokenStorage, notifications } = extra.deviceAdapters;
      dispatch(api.util.resetApiState());
      await Promise.all([
        tokenStorage.removeItem('sessionToken'),
        notifications.cancelAll(),
      ]);
    },
  });
}
