// Display rules for offers and bookings.
import type { LatLon } from '../adapters';
import type {
  Booking,
  BookingDetail,
  NamedPoint,
  RideOffer,
  RideUser,
  Route,
} from '../services/generated';
import { getDistanceMeters } from './geo';
import { splitStationName } from './stationName';
import { toEpochMs } from './time';
import { isSamePoint } from './waypoint';

/** What Ride detail knows about the passenger's trip before there is a booking. */
export interface RideTarget {
  offerId: string;
  /** The passenger's own start and end, which the driver never sees. */
  from?: LatLon;
  to?: LatLon;
  arriveBy?: string;
  /** Default to the offer's own ends. */
  pickup?: NamedPoint;
  dropoff?: NamedPoint;
}

export type StopKind = 'pickup' | 'dropoff';

export type BookingStatus = Booking['state'] | 'unanswered';

export interface ItineraryStop {
  point: NamedPoint;
  at: string;
  /** The passenger for whom the driver stops here. Undefined at the offer's own ends. */
  detour?: { kind: StopKind; passenger: RideUser };
}

// The server counts a pickup as reached within the same radius.
const ARRIVAL_RADIUS_METERS = 200;

export function getOrigin(
  offer: Pick<RideOffer, 'originLat' | 'originLon' | 'meetingPointName'>
): NamedPoint {
  const { originLat: lat, originLon: lon, meetingPointName: name } = offer;
  return { lat, lon, name };
}

export function getDestination(
  offer: Pick<RideOffer, 'destLat' | 'destLon' | 'destinationName'>
): NamedPoint {
  const { destLat: lat, destLon: lon, destinationName: name } = offer;
  return { lat, lon, name };
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Drops the city from a station name, and the postcode and town from an address in Linz. */
export function getShortName(placeName: string): string {
  return splitStationName(placeName).name.replace(/, \d{4} Linz$/, '');
}

export function getCounterpart(booking: BookingDetail): RideUser {
  return booking.role === 'driver' ? booking.passenger : booking.offer.driver;
}

/** The server keeps a booking confirmed for three hours, but the passenger's ride ends earlier. */
export function getBookingStatus(
  booking: Booking,
  offer: RideOffer
): BookingStatus {
  if (booking.endReason === 'unanswered') {
    return 'unanswered';
  }
  const hasEnded = booking.isDroppedOff || offer.state === 'completed';
  return booking.state === 'confirmed' && hasEnded
    ? 'completed'
    : booking.state;
}

export function isSeated({ state }: Booking): boolean {
  return state === 'confirmed' || state === 'completed';
}

/** Returns the driver's stops in driving order, with the detours of `bookings`. */
export function buildItinerary(
  offer: RideOffer,
  bookings: Booking[]
): ItineraryStop[] {
  const origin = getOrigin(offer);
  const destination = getDestination(offer);
  const detourStops = bookings
    .flatMap(({ passenger, ...booking }) =>
      (['pickup', 'dropoff'] as const).map(kind => ({
        point: booking[kind],
        at: booking[`${kind}At`],
        detour: { kind, passenger },
      }))
    )
    .filter(
      ({ point }) =>
        !isSamePoint(point, origin) && !isSamePoint(point, destination)
    )
    .sort((first, second) => toEpochMs(first.at) - toEpochMs(second.at));
  return [
    { point: origin, at: offer.departAt },
    ...detourStops,
    { point: destination, at: offer.arriveAt },
  ];
}

/** Returns the first stop of `itinerary` that `drivenPath` has not reached in order, or the last stop. */
export function findNextStop(
  itinerary: ItineraryStop[],
  drivenPath: LatLon[]
): ItineraryStop {
  let stopIndex = 0;
  for (const position of drivenPath) {
    while (
      stopIndex < itinerary.length - 1 &&
      getDistanceMeters(position, itinerary[stopIndex]!.point) <=
        ARRIVAL_RADIUS_METERS
    ) {
      stopIndex += 1;
    }
  }
  return itinerary[stopIndex]!;
}

/** Returns the point of `path` that is nearest to `point`. */
export function findNearestPoint(path: LatLon[], point: LatLon): LatLon {
  return path.reduce(
    (nearest, candidate) =>
      getDistanceMeters(candidate, point) < getDistanceMeters(nearest, point)
        ? candidate
        : nearest,
    path[0] ?? point
  );
}

/** Returns the route that leaves last, unless even that one left before `now`. */
export function findLatestDeparture(
  routes: Route[],
  now: number
): Route | undefined {
  return routes
    .filter(({ departAt }) => toEpochMs(departAt) >= now)
    .sort(
      (first, second) => toEpochMs(second.departAt) - toEpochMs(first.departAt)
    )[0];
}

export function findEarliestArrival(routes: Route[]): Route | undefined {
  return [...routes].sort(
    (first, second) => toEpochMs(first.arriveAt) - toEpochMs(second.arriveAt)
  )[0];
}
