// The four states that a displayed public transport time can be in.
import { SECOND_MS } from './time';

export type LiveState = 'onTime' | 'delayed' | 'cancelled' | 'noLiveData';

const MAX_PREDICTION_AGE_MS = 90 * SECOND_MS;

/** Returns whether predictions received at `receivedAt` may still be shown as live. */
export function isPredictionFresh(receivedAt: number, now: number): boolean {
  // After a restart, `now` is the device's own clock, which may be far behind.
  return Math.abs(now - receivedAt) <= MAX_PREDICTION_AGE_MS;
}
