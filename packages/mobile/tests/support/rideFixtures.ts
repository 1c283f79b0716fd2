// Builders for ride payloads. Clock times are on the morning of the tests' NOW, 07:00.
import type {
  Booking,
  BookingStateEvent,
  ChatMessage,
  DriverLocation,
  OfferDetail,
  RideUser,
} from '../../src/services/generated';
import { toTimestamp } from './routeFixtures';
import { HOME_PLACE, TEST_USER, WORK_PLACE } from './userFixtures';

export function buildId(index: number): string {
  return `aaaaaaaa-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const OFFER_ID = buildId(1);
export const BOOKING_ID = buildId(2);
export const MARKUS: RideUser = {
  id: buildId(3),
  displayName: 'Markus Huber',
  companyName: 'Stahl AG',
  isColleague: true,
};
const ANNA: RideUser = {
  ...MARKUS,
  id: TEST_USER.id,
  displayName: TEST_USER.displayName,
};

export const MEETING_POINT = {
  lat: 48.33,
  lon: 14.31,
  name: 'Parkplatz Dornach',
};
export const DESTINATION = { lat: 48.28, lon: 14.32, name: 'Werkstor A' };
export const OWN_PICKUP = {
  lat: 48.32,
  lon: 14.3,
  name: 'Linz/Donau Gründberg',
};

function addMinutes(timestamp: string, minutes: number): string {
  return new Date(Date.parse(timestamp) + minutes * 60_000).toISOString();
}

/** Markus's offer, by default at 09:00 and bookable. */
export function buildOffer(overrides: Partial<OfferDetail> = {}): OfferDetail {
  const departAt = overrides.departAt ?? toTimestamp('09:00');
  return {
    id: OFFER_ID,
    originLat: MEETING_POINT.lat,
    originLon: MEETING_POINT.lon,
    destLat: DESTINATION.lat,
    destLon: DESTINATION.lon,
    meetingPointName: MEETING_POINT.name,
    destinationName: DESTINATION.name,
    seatsTotal: 3,
    seatsLeft: 3,
    flexMin: 0,
    maxDetourMin: 5,
    detourMinLeft: 5,
    carText: 'Blue Octavia',
    note: '',
    companyOnly: false,
    driverId: MARKUS.id,
    driver: MARKUS,
    state: 'open',
    departAt,
    arriveAt: addMinutes(departAt, 20),
    bookingClosesAt: addMinutes(departAt, -60),
    sharingStartsAt: addMinutes(departAt, -15),
    completesAt: addMinutes(departAt, 180),
    distanceMeters: 8000,
    polyline: 'omneHo|ivAnwHo}@',
    seriesId: null,
    isReturn: false,
    availability: 'bookable',
    bookings: [],
    ...overrides,
  };
}

function buildBooking(
  offer: OfferDetail,
  overrides: Partial<Booking>
): Booking {
  return {
    id: BOOKING_ID,
    offerId: offer.id,
    passengerId: ANNA.id,
    passenger: ANNA,
    role: 'passenger',
    state: 'confirmed',
    endReason: null,
    createdAt: toTimestamp('05:00'),
    pickup: MEETING_POINT,
    pickupAt: offer.departAt,
    dropoff: DESTINATION,
    dropoffAt: offer.arriveAt,
    isDetour: false,
    detourMin: 0,
    isDroppedOff: false,
    chatThread: {
      id: BOOKING_ID,
      bookingId: BOOKING_ID,
      externalConversationId: `booking:${BOOKING_ID}`,
      unreadCount: 0,
      canSendMessages: !overrides.endReason,
    },
    trip: {
      start: { lat: HOME_PLACE.lat, lon: HOME_PLACE.lon },
      end: { lat: WORK_PLACE.lat, lon: WORK_PLACE.lon },
      arriveBy: addMinutes(offer.arriveAt, 5),
    },
    ...overrides,
  };
}

/** Markus's offer with the test user's booking, by default confirmed. */
export function buildBookedOffer(
  booking: Partial<Booking> = {},
  overrides: Partial<OfferDetail> = {}
): OfferDetail {
  const { state = 'confirmed' } = booking;
  const offer = buildOffer({
    availability:
      state === 'confirmed' || state === 'requested' ? state : 'closed',
    ...overrides,
  });
  return { ...offer, bookings: [buildBooking(offer, booking)] };
}

/** The test user's offer with Markus's booking, by default confirmed. */
export function buildOwnOffer(
  booking: Partial<Booking> = {},
  overrides: Partial<OfferDetail> = {}
): OfferDetail {
  return buildBookedOffer(
    {
      role: 'driver',
      passengerId: MARKUS.id,
      passenger: MARKUS,
      trip: null,
      ...booking,
    },
    { availability: 'own', driverId: ANNA.id, driver: ANNA, ...overrides }
  );
}

export function buildMessage(
  index: number,
  text: string,
  overrides: Partial<ChatMessage> = {}
): ChatMessage {
  return {
    id: buildId(100 + index),
    clientMessageId: buildId(200 + index),
    bookingId: BOOKING_ID,
    senderId: MARKUS.id,
    senderName: MARKUS.displayName,
    text,
    createdAt: toTimestamp('06:50'),
    ...overrides,
  };
}

export function buildMessageFrame(message: ChatMessage) {
  return {
    channel: `booking:${BOOKING_ID}`,
    event: 'chat.message',
    data: message,
  };
}

export function buildLocation(
  overrides: Partial<DriverLocation> = {}
): DriverLocation {
  return {
    offerId: OFFER_ID,
    lat: 48.34,
    lon: 14.33,
    heading: 90,
    at: toTimestamp('07:00'),
    phase: 'approaching',
    etaAt: toTimestamp('07:10'),
    ...overrides,
  };
}

export function buildLocationFrame(overrides: Partial<DriverLocation> = {}) {
  return {
    channel: `offer:${OFFER_ID}`,
    event: 'loc.update',
    data: buildLocation(overrides),
  };
}

export function buildBookingFrame(overrides: Partial<BookingStateEvent> = {}) {
  const data: BookingStateEvent = {
    bookingId: BOOKING_ID,
    offerId: OFFER_ID,
    state: 'confirmed',
    endReason: null,
    change: 'confirmed',
    role: 'passenger',
    isOwnAction: false,
    counterpartName: MARKUS.displayName,
    pickupAt: toTimestamp('09:00'),
    ...overrides,
  };
  return { channel: `booking:${BOOKING_ID}`, event: 'booking.state', data };
}
