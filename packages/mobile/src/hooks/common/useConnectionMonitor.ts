// Tracks network and foreground changes, and refetches the open queries when either returns.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceAdapters } from '../../adapters';
import { SECOND_MS } from '../../helpers/time';
import { api } from '../../services/api';
import { foregroundChanged, networkChanged } from '../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useDeviceAdapters();
  const { hasNetwork, isInForeground, failureCount } = useAppSelector(
    state => state.connection
  );

  useEffect(
    () =>
      connectivity.subscribe(isConnected =>
        dispatch(networkChanged(isConnected))
      ),
    [connectivity, dispatch]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      dispatch(foregroundChanged(status !== 'background'))
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const { onOnline, onOffline } = api.internalActions;
    dispatch(hasNetwork ? onOnline() : onOffline());
  }, [hasNetwork, dispatch]);

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    dispatch(isInForeground ? onFocus() : onFocusLost());
  }, [isInForeground, dispatch]);

  // No event tells when an unreachable API is back, so each failure schedules another attempt.
  useEffect(() => {
    if (failureCount === 0 || !hasNetwork || !isInForeground) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(api.internalActions.onOnline()),
      RETRY_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [failureCount, hasNetwork, isInForeground, dispatch]);
}
