// Re-renders a component periodically, for countdowns and deadlines.
import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../../helpers/time';
import { getServerTime } from '../../services/serverClock';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 10 * SECOND_MS): number {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0
  );
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
