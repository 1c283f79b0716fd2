// Turns a route into the alternating stops and segments of its timeline.
import type { Leg } from '../services/generated';
import { getLegMinutes, getVisibleLegs, isScheduledLeg } from './routeLegs';
import type { PlannedTrip } from './routeSearch';
import { splitStationName } from './stationName';
import { getMinutesBetween } from './time';

export interface TimelineStop {
  name: string;
  detail?: string;
  time: string;
  /** The vehicle that is boarded or left here. */
  leg?: Leg;
  scheduledTime?: string;
  platform?: string | null;
}

export interface VehicleSegment {
  type: 'vehicle';
  leg: Leg;
}

/** Everything between two vehicles, or between a vehicle and an end of the trip. */
export interface FootSegment {
  type: 'foot';
  walks: Leg[];
  walkMin: number;
  waitMin: number;
  /** The time between two scheduled vehicles; null elsewhere. Negative once it is missed. */
  transferMin: number | null;
  staysOnBoard: boolean;
}

export type TimelineSegment = VehicleSegment | FootSegment;

/** `segments[i]` leads from `stops[i]` to `stops[i + 1]`. */
export interface Timeline {
  stops: TimelineStop[];
  segments: TimelineSegment[];
}

export const MAX_TIGHT_TRANSFER_MIN = 3;

function createVehicleStop(
  leg: Leg,
  side: 'boarding' | 'alighting'
): TimelineStop {
  const isBoarding = side === 'boarding';
  const fullName = isBoarding ? leg.fromName : leg.toName;
  const { name, city } = leg.transit
    ? splitStationName(fullName)
    : { name: fullName };
  return {
    name,
    detail: city,
    leg,
    time: isBoarding ? leg.start : leg.end,
    scheduledTime: isBoarding
      ? leg.transit?.scheduledStart
      : leg.transit?.scheduledEnd,
    platform: isBoarding ? leg.transit?.fromPlatform : leg.transit?.toPlatform,
  };
}

function createFootSegment(
  walks: Leg[],
  previousLeg?: Leg,
  nextLeg?: Leg
): FootSegment {
  const walkMin = walks.reduce((sum, walk) => sum + getLegMinutes(walk), 0);
  const isBetweenVehicles = previousLeg && nextLeg;
  const gapMin = isBetweenVehicles
    ? getMinutesBetween(previousLeg.end, nextLeg.start)
    : walkMin;
  const staysOnBoard = nextLeg?.transit?.staysOnBoard ?? false;
  const isTransfer =
    isBetweenVehicles &&
    isScheduledLeg(previousLeg) &&
    isScheduledLeg(nextLeg) &&
    !staysOnBoard;
  return {
    type: 'foot',
    walks,
    walkMin,
    waitMin: Math.max(0, gapMin - walkMin),
    transferMin: isTransfer ? gapMin : null,
    staysOnBoard,
  };
}

export function buildTimeline({
  route,
  from,
  to,
}: Omit<PlannedTrip, 'receivedAt'>): Timeline {
  const origin = {
    name: from.name,
    detail: from.address,
    time: route.departAt,
  };
  const destination = {
    name: to.name,
    detail: to.address,
    time: route.arriveAt,
  };
  const stops: TimelineStop[] = [];
  const segments: TimelineSegment[] = [];
  let walks: Leg[] = [];
  let previousLeg: Leg | undefined;

  for (const leg of getVisibleLegs(route)) {
    if (leg.mode === 'walk') {
      walks.push(leg);
      continue;
    }
    // The user's own bike or car starts and ends at the door, which the server does not name.
    const isOwnVehicle = !isScheduledLeg(leg);
    if (previousLeg || walks.length > 0) {
      stops.push(
        ...(previousLeg ? [] : [origin]),
        createVehicleStop(leg, 'boarding')
      );
      segments.push(createFootSegment(walks, previousLeg, leg));
    } else {
      stops.push(
        isOwnVehicle ? { ...origin, leg } : createVehicleStop(leg, 'boarding')
      );
    }
    segments.push({ type: 'vehicle', leg });
    stops.push(createVehicleStop(leg, 'alighting'));
    walks = [];
    previousLeg = leg;
  }

  if (walks.length > 0) {
    stops.push(...(previousLeg ? [] : [origin]), destination);
    segments.push(createFootSegment(walks));
  } else if (previousLeg && !isScheduledLeg(previousLeg)) {
    stops[stops.length - 1] = { ...destination, leg: previousLeg };
  }
  return { stops, segments };
}
