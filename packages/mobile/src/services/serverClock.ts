// The current time, corrected by the Date header of API responses.
import { SECOND_MS } from '../helpers/time';

// The header has a resolution of 1 s and arrives with network latency, so smaller differences are noise.
const TOLERANCE_MS = 3 * SECOND_MS;

let offsetMs = 0;

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now()`. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export function synchronizeClock(dateHeader: string): void {
  const differenceMs = Date.parse(dateHeader) - getServerTime();
  if (Math.abs(differenceMs) > TOLERANCE_MS) {
    offsetMs += differenceMs;
  }
}
