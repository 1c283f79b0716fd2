// The offline state, and polling that runs only while its screen can be seen.
import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '../../helpers/time';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';

const LIVE_POLLING_INTERVAL_MS = 30 * SECOND_MS;

/** Returns true without a network, and also when only the API is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

export function useIsInForeground(): boolean {
  return useAppSelector(state => state.connection.isInForeground);
}

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}

/** Returns RTK Query's `pollingInterval`: `intervalMs` while the screen is visible, otherwise 0. */
export function usePollingInterval(
  intervalMs = LIVE_POLLING_INTERVAL_MS
): number {
  return useIsScreenVisible() ? intervalMs : 0;
}
