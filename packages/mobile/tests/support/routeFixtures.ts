// Builders for route payloads. Clock times are on the morning of the tests' NOW.
import type {
  Leg,
  Mode,
  Route,
  RoutePlan,
  TransitDetails,
} from '../../src/services/generated';

export function toTimestamp(clockTime: string): string {
  return `2026-10-13T${clockTime}:00+02:00`;
}

export function buildLeg(
  mode: Mode,
  start: string,
  end: string,
  overrides: Partial<Leg> = {}
): Leg {
  return {
    mode,
    fromName: 'Start',
    toName: 'Destination',
    fromPoint: { lat: 48.33, lon: 14.31 },
    toPoint: { lat: 48.28, lon: 14.32 },
    start: toTimestamp(start),
    end: toTimestamp(end),
    distanceMeters: 400,
    polyline: 'omneHo|ivAnwHo}@',
    isEstimated: false,
    parkingMin: 0,
    lineName: null,
    tripId: null,
    delaySec: null,
    alerts: [],
    transit: null,
    rideOfferId: null,
    ride: null,
    ...overrides,
  };
}

export function buildTransitLeg(
  lineName: string,
  start: string,
  end: string,
  {
    transit,
    ...overrides
  }: Partial<Omit<Leg, 'transit'>> & { transit?: Partial<TransitDetails> } = {}
): Leg {
  return buildLeg('transit', start, end, {
    fromName: 'Linz/Donau Dornach',
    toName: 'Linz/Donau Hauptbahnhof',
    lineName,
    tripId: `${lineName}-${start}`,
    transit: {
      vehicleKind: 'tram',
      color: null,
      textColor: null,
      headsign: 'Linz/Donau Auwiesen',
      operatorName: 'LINZ AG LINIEN',
      fromStopId: 'at:44:41001',
      toStopId: 'at:44:41164',
      fromPlatform: null,
      toPlatform: null,
      scheduledStart: toTimestamp(start),
      scheduledEnd: toTimestamp(end),
      intermediateStops: [],
      staysOnBoard: false,
      isByArrangement: false,
      isCancelled: false,
      ...transit,
    },
    ...overrides,
  });
}

export const RIDE_LEG = buildLeg('ride', '08:30', '08:50', {
  fromName: 'Parkplatz Dornach',
  toName: 'Werkstor A',
  rideOfferId: '55555555-5555-4555-8555-555555555555',
  ride: {
    driverName: 'Markus Huber',
    companyName: 'Stahl AG',
    isColleague: true,
    isDetour: false,
    isConfirmed: false,
    seatsLeft: 2,
    bookingClosesAt: toTimestamp('07:30'),
  },
});

export function buildRoute(legs: Leg[], overrides: Partial<Route> = {}): Route {
  const departAt = legs[0]!.start;
  const arriveAt = legs.at(-1)!.end;
  const id = legs.map(leg => leg.tripId ?? leg.mode).join('|');
  return {
    id,
    legs,
    departAt,
    arriveAt,
    durationMin: (Date.parse(arriveAt) - Date.parse(departAt)) / 60_000,
    transfers: Math.max(
      0,
      legs.filter(leg => leg.mode === 'transit').length - 1
    ),
    co2Grams: 400,
    refreshToken: legs.some(leg => leg.transit) ? `token:${id}` : null,
    ...overrides,
  };
}

export function buildRoutePlan(
  routes: Route[],
  overrides: Partial<RoutePlan> = {}
): RoutePlan {
  return {
    routes,
    bestDurations: { walk: 95, transit: 30, bike: 28, car: 17, ride: null },
    notices: [],
    ...overrides,
  };
}
