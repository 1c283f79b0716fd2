// Restores the session token from the keychain at start.
import { useEffect } from 'react';
import { useDeviceAdapters } from '../../adapters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sessionRestored } from '../../store/sessionSlice';

export function useSession(): { isRestored: boolean; isSignedIn: boolean } {
  const dispatch = useAppDispatch();
  const { tokenStorage } = useDeviceAdapters();
  const { token, isRestored } = useAppSelector(state => state.session);

  useEffect(() => {
    if (!isRestored) {
      void tokenStorage
        .getItem('sessionToken')
        .catch(() => null)
        .then(storedToken => dispatch(sessionRestored(storedToken)));
    }
  }, [isRestored, tokenStorage, dispatch]);

  return { isRestored, isSignedIn: token !== null };
}
