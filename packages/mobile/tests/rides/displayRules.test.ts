// The pure rules behind the ride screens.
import { getArrival } from '../../src/helpers/arrival';
import { clampDeparture, convertOffer } from '../../src/helpers/offerForm';
import { buildItinerary, findNextStop } from '../../src/helpers/rides';
import { formatClockTime } from '../../src/helpers/time';
import { formatWeekdays } from '../../src/helpers/weekdays';
import {
  buildBookedOffer,
  buildLocation,
  buildOffer,
  buildOwnOffer,
  DESTINATION,
  MEETING_POINT,
  OWN_PICKUP,
} from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';

const NOW_MS = Date.parse(toTimestamp('07:00'));
const BOOKING = buildBookedOffer({}, { departAt: toTimestamp('07:10') })
  .bookings[0]!;

it.each([
  [60_000, 'approaching'],
  [60_001, 'stale'],
])('treats a position of age %i ms as %s', (ageMs, expectedKind) => {
  expect(getArrival(BOOKING, buildLocation(), NOW_MS + ageMs).kind).toBe(
    expectedKind
  );
});

it('measures the delay on board against the drop-off', () => {
  const car = buildLocation({ phase: 'onBoard', etaAt: toTimestamp('07:34') });

  expect(getArrival(BOOKING, car, NOW_MS)).toMatchObject({
    eta: { minutesLeft: 34, delayMin: 4 },
  });
});

it.each([
  ['07:05', '08:10'],
  ['09:03', '09:03'],
])('at 07:00, prefills a departure of %s as %s', (requested, expected) => {
  expect(Date.parse(clampDeparture(toTimestamp(requested), NOW_MS))).toBe(
    Date.parse(toTimestamp(expected))
  );
});

it.each([
  ['07:30', '16:30'],
  ['16:30', '07:30'],
  ['21:00', '06:00'],
])(
  'suggests for a departure at %s the way back at %s',
  (departure, expected) => {
    const { returnAt } = convertOffer(
      buildOffer({ departAt: toTimestamp(departure) })
    );

    expect(formatClockTime(returnAt)).toBe(expected);
  }
);

it('lists a passenger’s own stop between the offer’s ends, and a shared one once', () => {
  const offer = buildOwnOffer({ pickup: OWN_PICKUP });

  expect(
    buildItinerary(offer, offer.bookings).map(({ point }) => point.name)
  ).toEqual(['Parkplatz Dornach', OWN_PICKUP.name, 'Werkstor A']);
});

it.each([
  ['no position', [], MEETING_POINT],
  ['a later stop only', [OWN_PICKUP], MEETING_POINT],
  ['the meeting point', [MEETING_POINT], OWN_PICKUP],
  ['every stop', [MEETING_POINT, OWN_PICKUP, DESTINATION], DESTINATION],
])('finds the next stop after %s', (_name, drivenPath, expected) => {
  const offer = buildOwnOffer({ pickup: OWN_PICKUP });
  const itinerary = buildItinerary(offer, offer.bookings);

  expect(findNextStop(itinerary, drivenPath).point).toEqual(expected);
});

it.each([
  [[1, 2, 3, 4, 5], 'en-GB', 'Mon–Fri'],
  [[5, 1, 3], 'de-AT', 'Mo, Mi, Fr'],
  [[6, 7], 'en-GB', 'Sat, Sun'],
])('formats weekdays %j in %s as %s', (weekdays, locale, expected) => {
  expect(formatWeekdays(weekdays, locale)).toBe(expected);
});
