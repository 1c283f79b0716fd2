// The Rides tab's three sections.
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildErrorBody,
  fakeApi,
  getRequests,
} from '../support/renderWithProviders';
import {
  BOOKING_ID,
  buildBookedOffer,
  buildId,
  buildOffer,
  buildOwnOffer,
  DESTINATION,
  OWN_PICKUP,
} from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { HOME_PLACE, WORK_PLACE } from '../support/userFixtures';
import {
  getSentBodies,
  openRidesTab,
  serveRides,
  setConnected,
} from './rideActions';

const DETOUR_MATCH = {
  offer: buildOffer(),
  plan: {
    pickup: OWN_PICKUP,
    pickupAt: toTimestamp('09:06'),
    dropoff: DESTINATION,
    dropoffAt: toTimestamp('09:23'),
    isDetour: true,
    detourMin: 3,
  },
  walkToPickupMin: 4,
  walkFromDropoffMin: 0,
};

describe('Find a ride', () => {
  it('shows a match with the passenger’s own pickup and walk', async () => {
    serveRides({ matches: [DETOUR_MATCH] });

    await openRidesTab('Find a ride');

    expect(screen.getByTestId('match-card')).toHaveTextContent(
      /Markus Huber.*Colleague09:06Gründberg4 min walk09:23Werkstor A3 seats leftAlong your wayBook by 08:00$/
    );
  });

  it('searches from work at the homeward time for "To home"', async () => {
    serveRides();
    await openRidesTab('Find a ride');

    await pressButton('To home', 'radio');

    expect(getRequests('/offers/matches').at(-1)?.params).toMatchObject({
      from: '48.278100,14.323400',
      time: toTimestamp('16:30'),
    });
  });

  it('asks for a missing home', async () => {
    serveRides();
    fakeApi.onGet('/places').reply(200, [WORK_PLACE]);

    await openRidesTab('Find a ride');

    expect(screen.getByRole('button', { name: 'Add home' })).toBeOnTheScreen();
  });

  it('loads the matches on Retry after a failure', async () => {
    serveRides();
    fakeApi
      .onGet('/offers/matches')
      .reply(503, buildErrorBody('region_unavailable'));
    await openRidesTab('Find a ride');
    serveRides({ matches: [DETOUR_MATCH] });

    await pressButton('Retry');

    expect(screen.getByTestId('match-card')).toBeOnTheScreen();
  });

  it('subscribes to an empty search', async () => {
    serveRides();
    await openRidesTab('Find a ride');
    const subscription = {
      start: { lat: HOME_PLACE.lat, lon: HOME_PLACE.lon, name: 'Home' },
      end: { lat: WORK_PLACE.lat, lon: WORK_PLACE.lon, name: 'Work' },
      time: toTimestamp('09:00'),
      timeKind: 'depart',
    };
    const stored = { ...subscription, id: buildId(9) };
    fakeApi.onPost('/offer-subscriptions').reply(201, stored);
    fakeApi.onGet('/offer-subscriptions').reply(200, [stored]);

    await pressButton('Tell me when a ride appears');

    expect(getSentBodies('/offer-subscriptions')).toEqual([subscription]);
    expect(screen.getByText(/We’ll tell you as soon/)).toBeOnTheScreen();
  });
});

it('opens the chat from a booking’s unread count', async () => {
  const offer = buildBookedOffer();
  offer.bookings[0]!.chatThread.unreadCount = 2;
  serveRides({ offer });
  await openRidesTab('My bookings');

  await pressButton('2 new messages');

  expect(screen.getByLabelText('Write a message')).toBeOnTheScreen();
});

describe('My offers', () => {
  const REQUESTED_OFFER = buildOwnOffer({
    state: 'requested',
    pickup: OWN_PICKUP,
    isDetour: true,
    detourMin: 3,
  });

  it('shows a request’s pickup and extra minutes', async () => {
    serveRides({ offer: REQUESTED_OFFER });

    await openRidesTab('My offers');

    expect(screen.getByTestId('request-card')).toHaveTextContent(
      /Gründberg.*\+3 min detour/
    );
  });

  it('tells why a confirmation was refused', async () => {
    serveRides({ offer: REQUESTED_OFFER });
    fakeApi
      .onPost(`/bookings/${BOOKING_ID}/confirm`)
      .reply(409, buildErrorBody('offer_full'));
    await openRidesTab('My offers');

    await pressButton('Accept');

    expect(screen.getByText('All seats are taken.')).toBeOnTheScreen();
  });

  it('disables offering while offline and gives the reason', async () => {
    serveRides();
    const device = await openRidesTab('My offers');

    await setConnected(device, false);

    expect(screen.getByRole('button', { name: 'Offer a ride' })).toBeDisabled();
    expect(
      screen.getByText(/offering and chat need a connection/)
    ).toBeOnTheScreen();
  });
});

describe('the lists', () => {
  it('load past rides only on request', async () => {
    serveRides();
    await openRidesTab('My bookings');
    const listScopes = () =>
      getRequests('/bookings').map(({ params }) => params.scope);
    expect(listScopes()).not.toContain('past');

    await pressButton('Show past rides');

    expect(listScopes()).toContain('past');
    expect(await screen.findByText('No past rides yet.')).toBeVisible();
  });

  it('show a new match when pulled', async () => {
    const server = serveRides();
    await openRidesTab('Find a ride');
    await screen.findByText('No rides yet');
    server.matches = [DETOUR_MATCH];

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByTestId('match-card')).toBeVisible();
  });
});
