// The commute card on the Plan tab.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCommuteDirection,
  selectCommuteRoute,
} from '../../src/helpers/commute';
import {
  advanceTime,
  fakeApi,
  NOW,
  renderApp,
} from '../support/renderWithProviders';
import {
  buildRoute,
  buildRoutePlan,
  buildTransitLeg,
  RIDE_LEG,
  toTimestamp,
} from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { HOME_PLACE, TEST_USER, WORK_PLACE } from '../support/userFixtures';
import {
  DIRECT_ROUTE,
  getLastRouteQuery,
  replyWithRoutes,
  TRANSFER_ROUTE,
} from './planActions';

async function setWorkArrivalTime(clockTime: string) {
  await pressButton('Arrive by');
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(toTimestamp(clockTime))
  );
  await pressButton('Save');
}

beforeEach(() => replyWithRoutes(DIRECT_ROUTE, TRANSFER_ROUTE));

it('shows the first arrival at work with a countdown and live status', async () => {
  await renderApp();

  expect(await screen.findByText('07:10 – 07:40')).toBeOnTheScreen();
  expect(screen.getByText('Leave in 10 min')).toBeOnTheScreen();
  expect(screen.getByText('on time')).toBeOnTheScreen();
});

it('lists a trip with a reminder until it has arrived', async () => {
  await renderApp();
  fireEvent.press(await screen.findByTestId('commute-route'));
  await pressButton('Remind me to leave');
  await pressButton('Back');
  expect(screen.getByText('Leave 07:10')).toBeOnTheScreen();

  jest.setSystemTime(new Date(toTimestamp('07:41')));
  await advanceTime(10_000);

  expect(screen.queryByText('Leave 07:10')).not.toBeOnTheScreen();
});

it('switches to the way home', async () => {
  await renderApp();

  await pressButton('Switch direction');

  expect(screen.getByText('To home')).toBeOnTheScreen();
  expect(getLastRouteQuery()).toMatchObject({ to: '48.331200,14.312100' });
});

it('remembers the arrive-by time across a restart, and shows the last departure for it', async () => {
  const { cacheStorage } = await renderApp();
  await setWorkArrivalTime('08:00');
  await advanceTime(1000);
  screen.unmount();

  await renderApp({ cacheStorage });

  expect(await screen.findByText('07:20 – 08:00')).toBeOnTheScreen();
  expect(getLastRouteQuery()).toMatchObject({
    timeKind: 'arrive',
    time: '2026-10-13T06:00:00.000Z',
  });
});

it('falls back to the next connection when the arrive-by time cannot be met', async () => {
  const departedRoute = buildRoute([buildTransitLeg('2', '06:35', '07:15')]);
  fakeApi
    .onGet('/routes')
    .reply(({ params }) => [
      200,
      buildRoutePlan([
        params.timeKind === 'arrive' ? departedRoute : DIRECT_ROUTE,
      ]),
    ]);
  await renderApp();

  await setWorkArrivalTime('07:15');

  expect(await screen.findByText('07:20 – 08:00')).toBeOnTheScreen();
  expect(screen.getByText(/Nothing arrives by 07:15/)).toBeOnTheScreen();
});

it.each([
  ['near work', { lat: 48.28, lon: 14.32 }, 'toHome'],
  ['elsewhere', { lat: 48.3, lon: 14.29 }, 'toWork'],
  ['without a position', null, 'toWork'],
])('chooses the direction %s', (_description, position, expectedDirection) => {
  expect(getCommuteDirection(position, HOME_PLACE, WORK_PLACE)).toBe(
    expectedDirection
  );
});

describe('choice of route', () => {
  const bookedRide = buildRoute([
    { ...RIDE_LEG, ride: { ...RIDE_LEG.ride!, isConfirmed: true } },
  ]);

  it('prefers a booked ride', () => {
    expect(
      selectCommuteRoute([DIRECT_ROUTE, bookedRide], Date.parse(NOW))
    ).toBe(bookedRide);
  });

  it('skips a ride that is not booked', () => {
    expect(
      selectCommuteRoute(
        [DIRECT_ROUTE, buildRoute([RIDE_LEG])],
        Date.parse(NOW)
      )
    ).toBe(DIRECT_ROUTE);
  });

  it('skips a ride that arrives after the arrive-by time', () => {
    expect(
      selectCommuteRoute(
        [DIRECT_ROUTE, bookedRide],
        Date.parse(NOW),
        toTimestamp('08:30')
      )
    ).toBe(DIRECT_ROUTE);
  });
});

it('asks for the workplace while only home is saved', async () => {
  fakeApi.onGet('/me').reply(200, { ...TEST_USER, workPlaceId: null });
  await renderApp();

  await pressButton('Add workplace');

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
});
