// Searching, filtering, sorting and paging on the Plan tab.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildErrorBody, fakeApi } from '../support/renderWithProviders';
import {
  buildLeg,
  buildRoute,
  buildRoutePlan,
  buildTransitLeg,
  RIDE_LEG,
  toTimestamp,
} from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { TEST_USER } from '../support/userFixtures';
import {
  DIRECT_ROUTE,
  getLastRouteQuery,
  getListedTimes,
  openRouteDetail,
  replyWithRoutes,
  searchRouteToWork,
  TRANSFER_ROUTE,
} from './planActions';

const HOME_POINT = '48.331200,14.312100';
const WORK_POINT = '48.278100,14.323400';

beforeEach(() => replyWithRoutes(TRANSFER_ROUTE, DIRECT_ROUTE));

it('renders only the first cards of a long result list', async () => {
  replyWithRoutes(
    ...Array.from({ length: 40 }, (_, index) => ({
      ...DIRECT_ROUTE,
      id: `route-${index}`,
    }))
  );

  await searchRouteToWork();

  expect(await screen.findAllByTestId('route-card')).toHaveLength(10);
});

describe('start', () => {
  it('is the current location, with the default modes', async () => {
    await searchRouteToWork();

    expect(getLastRouteQuery()).toEqual({
      from: '48.300300,14.290900',
      to: WORK_POINT,
      modes: 'walk,transit',
    });
  });

  it('follows the user who moved while a route was open', async () => {
    const { location } = await openRouteDetail(DIRECT_ROUTE);
    location.setPosition({ lat: 48.29, lon: 14.29, heading: null });

    await pressButton('Back');

    expect(getLastRouteQuery()).toMatchObject({ from: '48.290000,14.290000' });
  });

  it('is home when location is denied', async () => {
    await searchRouteToWork({ locationPermission: 'denied' });

    expect(
      screen.getByRole('button', { name: 'Start: Home' })
    ).toBeOnTheScreen();
    expect(getLastRouteQuery()).toMatchObject({ from: HOME_POINT });
  });

  it('is asked for without location and home', async () => {
    fakeApi.onGet('/me').reply(200, { ...TEST_USER, homePlaceId: null });

    await searchRouteToWork({ locationPermission: 'denied' });

    expect(
      screen.getByRole('button', { name: 'Search address' })
    ).toBeOnTheScreen();
    expect(getLastRouteQuery()).toBeUndefined();
  });

  it('can be swapped with the destination', async () => {
    await searchRouteToWork({ locationPermission: 'denied' });

    await pressButton('Swap start and destination');

    expect(getLastRouteQuery()).toMatchObject({
      from: WORK_POINT,
      to: HOME_POINT,
    });
  });
});

it('shows times, duration, lines, transfers, CO₂ and live status on a card', async () => {
  await searchRouteToWork();

  const card = within(screen.getAllByTestId('route-card')[0]!);
  for (const text of [
    '07:10 – 07:40',
    '30 min',
    '1 transfer · 400 g CO₂',
    'on time',
    'Fastest',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
  expect(card.getByLabelText('Bus 25')).toBeOnTheScreen();
});

it('sorts by transfers', async () => {
  await searchRouteToWork();

  await pressButton('Sort by: Duration');
  await pressButton(/Transfers/, 'radio');

  expect(getListedTimes()).toEqual(['07:20 – 08:00', '07:10 – 07:40']);
});

it('searches by arrival time', async () => {
  await searchRouteToWork();

  await pressButton('Leave now');
  await pressButton('Arrive by', 'tab');
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date('2026-10-14T08:00:00+02:00')
  );
  await pressButton('Done');

  expect(getLastRouteQuery()).toMatchObject({
    timeKind: 'arrive',
    time: '2026-10-14T06:00:00.000Z',
  });
  expect(screen.getByText('Arrive by Wed 08:00')).toBeOnTheScreen();
});

it.each([
  ['Depart at', 'Leaves 10 min earlier'],
  ['Arrive by', 'Arrives 10 min late'],
])('points out a ride that misses "%s"', async (timeKind, expectedText) => {
  replyWithRoutes(buildRoute([RIDE_LEG]));
  await searchRouteToWork();

  await pressButton('Leave now');
  await pressButton(timeKind, 'tab');
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(toTimestamp('08:40'))
  );
  await pressButton('Done');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('mode filter', () => {
  it('shows the best time of a mode that is not selected', async () => {
    await searchRouteToWork();

    expect(
      screen.getByRole('checkbox', { name: 'Car, 17 min' })
    ).not.toBeChecked();
  });

  it('adds a tapped mode', async () => {
    await searchRouteToWork();

    await pressButton(/^Bike/, 'checkbox');

    expect(getLastRouteQuery().modes).toBe('walk,transit,bike');
  });

  it('offers all modes when nothing is found', async () => {
    replyWithRoutes();
    await searchRouteToWork();
    expect(screen.getByText('No routes for this filter')).toBeOnTheScreen();

    await pressButton('Show all modes');

    expect(getLastRouteQuery().modes).toBe('walk,transit,bike,car,ride');
  });

  it('lists nothing, and keeps the best times, when no mode is selected', async () => {
    await searchRouteToWork();

    await pressButton(/^Walk,/, 'checkbox');
    await pressButton(/^Public transport/, 'checkbox');

    expect(screen.getByText('No routes for this filter')).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: 'Bike, 28 min' })
    ).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('asks for arrivals before the first listed one', async () => {
    await searchRouteToWork();

    await pressButton('Earlier');

    expect(getLastRouteQuery()).toMatchObject({
      timeKind: 'arrive',
      time: '2026-10-13T05:39:00.000Z',
    });
  });

  it('merges later departures into the sorted list, without repeats or street routes', async () => {
    const laterRoutes = [
      DIRECT_ROUTE,
      buildRoute([buildTransitLeg('2', '08:20', '08:55')]),
      buildRoute([buildLeg('walk', '07:21', '08:56')]),
    ];
    fakeApi
      .onGet('/routes')
      .reply(({ params }) => [
        200,
        buildRoutePlan(
          params.time === '2026-10-13T05:21:00.000Z'
            ? laterRoutes
            : [TRANSFER_ROUTE, DIRECT_ROUTE]
        ),
      ]);
    await searchRouteToWork();

    await pressButton('Later');

    expect(getListedTimes()).toEqual([
      '07:10 – 07:40',
      '08:20 – 08:55',
      '07:20 – 08:00',
    ]);
  });
});

it('names an operator whose timetable does not cover the date', async () => {
  fakeApi
    .onGet('/routes')
    .reply(
      200,
      buildRoutePlan([DIRECT_ROUTE], { notices: [{ operatorName: 'OÖVV' }] })
    );

  await searchRouteToWork();

  expect(screen.getByText(/The timetable of OÖVV/)).toBeOnTheScreen();
});

it('offers to change the endpoint that is outside the service area', async () => {
  fakeApi
    .onGet('/routes')
    .reply(400, buildErrorBody('outside_service_area', 'from'));

  await searchRouteToWork();

  expect(screen.getByText('Outside service area')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Change start' })
  ).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  fakeApi.onGet('/routes').reply(500);
  await searchRouteToWork();
  replyWithRoutes(DIRECT_ROUTE);

  await pressButton('Retry');

  expect(getListedTimes()).toEqual(['07:20 – 08:00']);
});
