// A deadline on the server's clock, which re-renders its component only when it passes.
import { useSyncExternalStore } from 'react';
import { SECOND_MS, toEpochMs, type Instant } from '../../helpers/time';
import { getServerTime } from '../../services/serverClock';

// Polls, because a timeout would miss a correction of the clock.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

export function useHasPassed(deadline: Instant): boolean {
  const deadlineMs = toEpochMs(deadline);
  return useSyncExternalStore(
    subscribeToClock,
    () => getServerTime() >= deadlineMs
  );
}
