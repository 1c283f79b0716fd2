// The current time, corrected by the Date header of API responses.
import { SECOND_MS } from '../helpers/time';

// The header has a resolution of 1 s, so smaller differences are noise.
const TOLERANCE_MS = 3 * SECOND_MS;

let offsetMs = 0;

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now()`. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Returns the device's time at which the server's clock shows `serverTimeMs`, for system alarms. */
export function convertToDeviceTime(serverTimeMs: number): Date {
  return new Date(serverTimeMs - offsetMs);
}

/** The header may be up to `roundTripMs` old, for example after the system suspended the app. */
export function synchronizeClock(
  dateHeader: string,
  roundTripMs: number
): void {
  const differenceMs = Date.parse(dateHeader) - getServerTime();
  if (
    differenceMs > TOLERANCE_MS ||
    -differenceMs > TOLERANCE_MS + roundTripMs
  ) {
    offsetMs += differenceMs;
  }
}
