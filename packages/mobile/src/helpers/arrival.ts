// What the arrival sheet says about the car at one moment.
import type { Booking, DriverLocation } from '../services/generated';
import { getMinutesBetween, MINUTE_MS, toEpochMs } from './time';

export const STALE_POSITION_AGE_MS = MINUTE_MS;
const MIN_REPORTED_DELAY_MIN = 2;

export type Arrival =
  | { kind: 'notSharing'; minutesToPickup: number }
  | { kind: 'stale'; ageMin: number }
  | { kind: 'atPickup' }
  | {
      kind: 'approaching' | 'onBoard';
      /** Null when the street router found no route from the car's position. */
      eta: { at: string; minutesLeft: number; delayMin: number } | null;
    };

export function getArrival(
  booking: Booking,
  car: DriverLocation | undefined,
  now: number
): Arrival {
  if (!car) {
    const minutesToPickup = getMinutesBetween(now, booking.pickupAt);
    return { kind: 'notSharing', minutesToPickup };
  }
  const ageMs = now - toEpochMs(car.at);
  if (ageMs > STALE_POSITION_AGE_MS) {
    return { kind: 'stale', ageMin: Math.floor(ageMs / MINUTE_MS) };
  }
  if (car.phase === 'atPickup') {
    return { kind: 'atPickup' };
  }
  if (!car.etaAt) {
    return { kind: car.phase, eta: null };
  }
  const plannedAt =
    car.phase === 'approaching' ? booking.pickupAt : booking.dropoffAt;
  const delayMin = getMinutesBetween(plannedAt, car.etaAt);
  return {
    kind: car.phase,
    eta: {
      at: car.etaAt,
      minutesLeft: Math.max(1, getMinutesBetween(now, car.etaAt)),
      delayMin: delayMin >= MIN_REPORTED_DELAY_MIN ? delayMin : 0,
    },
  };
}
