// The identity, time and texts of a departure reminder, and whether its ride still takes place.
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../adapters';
import type { OfferDetail, RideDetails } from '../services/generated';
import { formatPoint } from './geo';
import { isScheduledLeg } from './routeLegs';
import { isScheduled } from './routeList';
import type { PlannedTrip } from './routeSearch';
import {
  formatClockTime,
  getMinutesBetween,
  MINUTE_MS,
  SECOND_MS,
  toEpochMs,
} from './time';

export interface RemindedTrip extends PlannedTrip {
  /** The connection no longer works, so the reminder is not scheduled. */
  isBroken?: boolean;
}

const REMINDER_LEAD_MIN = 5;

/** A route's id covers neither the destination nor, without a timetable, the time. */
export function getTripId({ route, to }: PlannedTrip): string {
  const time = isScheduled(route) ? '' : route.departAt;
  return `departure:${route.id}:${formatPoint(to)}:${time}`;
}

/** Ignores the first vehicle's delay, which may be gone by the time the reminder fires. */
export function getLeavingTime({ route }: PlannedTrip): number {
  const delaySec = route.legs.find(isScheduledLeg)?.delaySec ?? 0;
  return toEpochMs(route.departAt) - Math.max(0, delaySec) * SECOND_MS;
}

export function getReminderTime(trip: PlannedTrip): number {
  return getLeavingTime(trip) - REMINDER_LEAD_MIN * MINUTE_MS;
}

export function buildDepartureNotification(
  t: TFunction,
  trip: RemindedTrip
): LocalNotification {
  const values = {
    minutes: REMINDER_LEAD_MIN,
    departure: formatClockTime(getLeavingTime(trip)),
    arrival: formatClockTime(trip.route.arriveAt),
    destination: trip.to.name,
    delayMin: getMinutesBetween(getLeavingTime(trip), trip.route.departAt),
    checkedAt: formatClockTime(trip.receivedAt),
  };
  const bodyKey = values.delayMin > 0 ? 'delayedBody' : 'body';
  return {
    id: getTripId(trip),
    title: t(
      `routeDetail.${trip.isBroken ? 'broken' : 'reminder'}.title`,
      values
    ),
    body: t(
      `routeDetail.reminder.${trip.isBroken ? 'brokenBody' : bodyKey}`,
      values
    ),
    channel: { id: 'departures', name: t('routeDetail.reminder.channel') },
    data: { remindedTripId: getTripId(trip) },
  };
}

/** Returns whether the user can still take `offer` at the time that `plannedRide` had. */
export function isRideAvailable(
  plannedRide: RideDetails,
  { availability, bookings, bookingClosesAt }: OfferDetail
): boolean {
  return (
    ['bookable', 'requested', 'confirmed'].includes(availability) &&
    !bookings[0]?.endReason &&
    toEpochMs(bookingClosesAt) === toEpochMs(plannedRide.bookingClosesAt)
  );
}
