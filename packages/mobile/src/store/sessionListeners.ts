// Keeps the keychain, the API cache and the notifications in step with the session.
import { api } from '../services/api';
import type { StartAppListening } from '.';
import { signedIn, signedOut } from './sessionSlice';

export function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: signedIn,
    effect: ({ payload: token }, { extra }) =>
      extra.deviceAdapters.tokenStorage.setItem('sessionToken', token),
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
