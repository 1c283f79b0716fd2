// Ride detail for a passenger before the trip: booking, its states and the transit fallback.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  getRequests,
} from '../support/renderWithProviders';
import {
  BOOKING_ID,
  buildBookedOffer,
  buildBookingFrame,
  buildId,
  buildOffer,
  DESTINATION,
  OFFER_ID,
  OWN_PICKUP,
} from '../support/rideFixtures';
import {
  buildRoute,
  buildRoutePlan,
  buildTransitLeg,
  toTimestamp,
} from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { HOME_PLACE, WORK_PLACE } from '../support/userFixtures';
import {
  getSentBodies,
  openRide,
  receiveFrame,
  serveRides,
  setConnected,
} from './rideActions';

const BOOKINGS_PATH = `/offers/${OFFER_ID}/bookings`;
const getBookButton = () => screen.getByRole('button', { name: 'Book seat' });

function buildTramPlan(...times: [string, string][]) {
  return buildRoutePlan(
    times.map(([start, end]) => buildRoute([buildTransitLeg('1', start, end)]))
  );
}

describe('before booking', () => {
  it('sends the own stops and only the coordinates of the trip', async () => {
    serveRides({ offer: buildOffer() });
    fakeApi.onGet(`/offers/${OFFER_ID}/times`).reply(200, {
      pickupAt: toTimestamp('09:06'),
      dropoffAt: toTimestamp('09:23'),
      isDetour: true,
      detourMin: 3,
    });
    await openRide({ from: HOME_PLACE, to: WORK_PLACE, pickup: OWN_PICKUP });

    await pressButton('Book seat');

    expect(getSentBodies(BOOKINGS_PATH)).toEqual([
      {
        pickup: OWN_PICKUP,
        dropoff: DESTINATION,
        trip: {
          start: { lat: HOME_PLACE.lat, lon: HOME_PLACE.lon },
          end: { lat: WORK_PLACE.lat, lon: WORK_PLACE.lon },
        },
        requestId: expect.any(String),
      },
    ]);
  });

  it('refuses a moved pickup whose detour is too long', async () => {
    serveRides({ offer: buildOffer() });
    fakeApi.onGet('/meeting-points').reply(200, [OWN_PICKUP]);
    fakeApi
      .onGet(`/offers/${OFFER_ID}/times`)
      .reply(409, buildErrorBody('detour_too_long'));
    await openRide();

    await pressButton('Change pickup');
    await pressButton(/^Gründberg/);

    expect(screen.getByText(/detour is longer than/)).toBeOnTheScreen();
    expect(getBookButton()).toBeDisabled();
  });

  it('omits a nearby stop with the name of the meeting point', async () => {
    const offer = buildOffer();
    serveRides({ offer });
    fakeApi
      .onGet('/meeting-points')
      .reply(200, [
        OWN_PICKUP,
        { ...OWN_PICKUP, lat: 48.3, name: offer.meetingPointName },
      ]);
    await openRide();

    await pressButton('Change pickup');

    expect(await screen.findAllByText(/ away$/)).toHaveLength(1);
  });

  it('leads from a ride that no longer exists to the search', async () => {
    serveRides();
    fakeApi
      .onGet(`/offers/${OFFER_ID}`)
      .reply(404, buildErrorBody('not_found'));
    await openRide();

    await pressButton('Find a ride');

    expect(screen.getByRole('tab', { name: 'Find a ride' })).toBeSelected();
  });

  it('closes booking at the deadline without a reload', async () => {
    serveRides({
      offer: buildOffer({ departAt: '2026-10-13T08:00:05+02:00' }),
    });
    await openRide();
    expect(getBookButton()).toBeEnabled();

    await advanceTime(5000);

    expect(getBookButton()).toBeDisabled();
    expect(screen.getByTestId('booking-hint')).toHaveTextContent(
      'Booking closed'
    );
  });

  it('disables booking while offline and gives the reason', async () => {
    serveRides({ offer: buildOffer() });
    const device = await openRide();

    await setConnected(device, false);

    expect(getBookButton()).toBeDisabled();
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });
});

describe('with a booking', () => {
  it('shows the confirmation when its event arrives', async () => {
    const server = serveRides({
      offer: buildBookedOffer({ state: 'requested' }),
    });
    const device = await openRide();

    server.offer = buildBookedOffer();
    await receiveFrame(device, buildBookingFrame());

    expect(screen.getByText(/Your seat is booked/)).toBeOnTheScreen();
  });

  it('shows a confirmation that it missed while disconnected', async () => {
    const server = serveRides({
      offer: buildBookedOffer({ state: 'requested' }),
    });
    const device = await openRide();

    server.offer = buildBookedOffer();
    device.socketServer.closeConnections();
    await advanceTime(1000);

    expect(screen.getByText(/Your seat is booked/)).toBeOnTheScreen();
  });

  it('withdraws a request only after a confirmation', async () => {
    serveRides({ offer: buildBookedOffer({ state: 'requested' }) });
    await openRide();
    await pressButton('Withdraw request');
    expect(getRequests(`/bookings/${BOOKING_ID}/cancel`)).toHaveLength(0);

    fireEvent.press(screen.getByTestId('confirm-button'));
    await advanceTime(0);

    expect(getRequests(`/bookings/${BOOKING_ID}/cancel`)).toHaveLength(1);
  });

  it('offers to ask again after a decline', async () => {
    serveRides({
      offer: buildBookedOffer(
        { state: 'declined', endReason: 'declinedByDriver' },
        { availability: 'bookable' }
      ),
    });
    await openRide();

    await pressButton('Ask again');

    expect(getSentBodies(`/offers/${OFFER_ID}/bookings`)).toHaveLength(1);
  });

  it('requests the return trip in one tap', async () => {
    const path = `/bookings/${BOOKING_ID}/follow-ups`;
    serveRides({ offer: buildBookedOffer() });
    fakeApi.onGet(path).reply(200, [
      {
        kind: 'returnTrip',
        offerId: buildId(7),
        pickupAt: toTimestamp('17:00'),
        availability: 'bookable',
      },
    ]);
    await openRide();

    await pressButton('Request');

    expect(getSentBodies(path)).toEqual([{ kind: 'returnTrip' }]);
  });
});

describe('the transit fallback', () => {
  it.each([
    ['requested', null],
    ['declined', 'unanswered'],
    ['declined', 'declinedByDriver'],
    ['cancelled', 'offerCancelled'],
  ] as const)(
    'is the last connection in time for state %s, reason %s',
    async (state, endReason) => {
      serveRides({ offer: buildBookedOffer({ state, endReason }) });
      fakeApi
        .onGet('/routes')
        .reply(200, buildTramPlan(['08:20', '08:50'], ['08:50', '09:20']));

      await openRide();

      expect(screen.getByTestId('transit-fallback')).toHaveTextContent(
        /08:50 – 09:20.*Gets you there by 09:25/
      );
    }
  );

  it('is offered for a full ride', async () => {
    serveRides({ offer: buildOffer({ availability: 'full', seatsLeft: 0 }) });
    fakeApi.onGet('/routes').reply(200, buildTramPlan(['08:50', '09:20']));

    await openRide();

    expect(screen.getByTestId('transit-fallback')).toHaveTextContent(
      /Gets you there by 09:20/
    );
  });

  it('is the next connection once the last one in time has left', async () => {
    serveRides({
      offer: buildBookedOffer(
        { state: 'cancelled', endReason: 'cancelledByDriver' },
        { departAt: toTimestamp('07:05') }
      ),
    });
    fakeApi
      .onGet('/routes')
      .reply(({ params }) => [
        200,
        params.timeKind === 'arrive'
          ? buildTramPlan(['06:55', '07:25'])
          : buildTramPlan(['07:10', '07:40']),
      ]);

    await openRide();

    expect(screen.getByTestId('transit-fallback')).toHaveTextContent(
      /07:10 – 07:40.*Nothing arrives by 07:30/
    );
  });

  it('appears when the driver has not started by the pickup time', async () => {
    serveRides({
      offer: buildBookedOffer({}, { departAt: toTimestamp('06:58') }),
    });
    fakeApi.onGet('/routes').reply(200, buildTramPlan(['07:02', '07:20']));

    await openRide();

    expect(screen.getByTestId('transit-fallback')).toBeOnTheScreen();
  });
});
