// The departure board inside the whole app.
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import { toTimestamp } from '../support/routeFixtures';
import {
  buildDeparture,
  openBoard,
  replyWithBoard,
  replyWithStations,
  TAUBENMARKT,
} from '../support/stationFixtures';
import { openTab, pressElement } from '../support/userActions';

const FAVORITE_PATH = `/favorite-stops/${encodeURIComponent(TAUBENMARKT.id)}`;
const TRAM_AND_BUS = [
  buildDeparture(),
  buildDeparture('07:20', {
    line: '46',
    vehicleKind: 'bus',
    headsign: 'Hafen',
  }),
];

async function renderBoard(...boardArguments) {
  replyWithBoard(...boardArguments);
  await renderApp();
  await openBoard();
}

async function changeAppState(state) {
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener(state)
      )
  );
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  replyWithStations();
});

test('a delayed row shows direction, status, platform, countdown and both times', async () => {
  await renderBoard([
    buildDeparture('07:02', {
      status: 'delayed',
      expected: toTimestamp('07:05'),
    }),
  ]);

  expect(screen.getByTestId('departure')).toHaveTextContent(
    '1Auwiesen5 minPlatform Adelayed +3 min07:0207:05'
  );
});

test('a cancelled row has the badge and a struck-through time', async () => {
  await renderBoard([
    buildDeparture('07:02', { status: 'cancelled', expected: null }),
  ]);

  expect(screen.getByText('cancelled')).toBeOnTheScreen();
  expect(screen.getByText('07:02')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a departure on another day shows its weekday', async () => {
  await renderBoard([
    buildDeparture('05:10', {
      scheduled: '2026-10-14T05:10:00+02:00',
      expected: null,
    }),
  ]);

  expect(screen.getByTestId('departure')).toHaveTextContent(/05:10.*Wed/);
});

test('the disruption banner opens every alert', async () => {
  await renderBoard(undefined, {
    alerts: [
      { title: 'Track works', text: 'Use bus 27.' },
      { title: 'Lift closed', text: 'Use the ramp.' },
    ],
  });

  await pressElement(screen.getByText('and 1 more notice'));

  expect(screen.getByText('Use the ramp.')).toBeOnTheScreen();
});

test('the board refreshes every 30 s', async () => {
  await renderBoard();

  await advanceTime(29_000);
  expect(getRequests('/departures')).toHaveLength(1);

  await advanceTime(1000);
  expect(getRequests('/departures')).toHaveLength(2);
});

test('the board stops polling in another tab and refreshes at once on return', async () => {
  await renderBoard();

  await openTab('Map');
  await advanceTime(45_000);
  expect(getRequests('/departures')).toHaveLength(1);

  await openTab('Departures');
  expect(getRequests('/departures')).toHaveLength(2);
});

test('the board stops polling in the background and refreshes at once on resume', async () => {
  await renderBoard();

  await changeAppState('background');
  await advanceTime(120_000);
  expect(getRequests('/departures')).toHaveLength(1);

  await changeAppState('active');
  expect(getRequests('/departures')).toHaveLength(2);
});

test('a failed refresh keeps the rows, without their live state', async () => {
  await renderBoard();
  fakeApi.onGet('/departures').reply(503, buildErrorBody('region_unavailable'));

  await advanceTime(30_000);

  expect(screen.getByText('Couldn’t refresh, updated 07:00')).toBeOnTheScreen();
  expect(screen.getByTestId('departure')).toHaveTextContent(/no live data/);
});

test('a station that no longer exists leads back to the list', async () => {
  fakeApi.onGet('/departures').reply(404, buildErrorBody('not_found'));
  await renderApp();
  await openBoard();

  await pressElement(screen.getByText('Choose another station'));

  expect(screen.getByPlaceholderText('Search stations')).toBeVisible();
});

test('Later departures continues from the last row', async () => {
  await renderBoard(TRAM_AND_BUS);

  await pressElement(screen.getByText('Later departures'));

  expect(Date.parse(getRequests('/departures').at(-1).params.time)).toBe(
    Date.parse(toTimestamp('07:20'))
  );
  expect(screen.getByText('From 07:20')).toBeOnTheScreen();
});

test('a vehicle chip filters the rows', async () => {
  await renderBoard(TRAM_AND_BUS);

  await pressElement(screen.getByRole('checkbox', { name: 'Bus' }));

  expect(screen.getByTestId('departure')).toHaveTextContent(/Hafen/);
});

test('a line chip asks the server for that line', async () => {
  await renderBoard(TRAM_AND_BUS);

  await pressElement(screen.getByRole('checkbox', { name: 'Line 46' }));

  expect(getRequests('/departures').at(-1).params).toEqual({
    stopId: TAUBENMARKT.id,
    lines: '46',
  });
});

test('offline, a chip filters the saved board', async () => {
  await renderBoard(TRAM_AND_BUS);
  fakeApi.onGet('/departures').networkError();

  await pressElement(screen.getByRole('checkbox', { name: 'Bus' }));

  expect(screen.getByTestId('departure')).toHaveTextContent(
    /Hafen.*no live data/
  );
});

test('a new favourite is saved with the current filter', async () => {
  fakeApi
    .onPut(FAVORITE_PATH)
    .reply(200, { stop: TAUBENMARKT, vehicleKinds: [], lines: ['46'] });
  await renderBoard(TRAM_AND_BUS);
  await pressElement(screen.getByRole('checkbox', { name: 'Line 46' }));

  await pressElement(screen.getByLabelText('Add to favourites'));

  expect(JSON.parse(getRequests(FAVORITE_PATH)[0].data)).toEqual({
    vehicleKinds: [],
    lines: ['46'],
  });
  expect(screen.getByLabelText('Remove from favourites')).toBeOnTheScreen();
});

test('a favourite opens with its remembered filter', async () => {
  fakeApi
    .onGet('/favorite-stops')
    .reply(200, [{ stop: TAUBENMARKT, vehicleKinds: [], lines: ['46'] }]);

  await renderBoard(TRAM_AND_BUS);

  expect(screen.getByTestId('departure')).toHaveTextContent(/Hafen/);
});

test('a favourite that could not be saved is reported and undone', async () => {
  fakeApi.onPut(FAVORITE_PATH).reply(429, buildErrorBody('throttled'));
  await renderBoard();

  await pressElement(screen.getByLabelText('Add to favourites'));

  expect(screen.getByText('Your favourite wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
});

test('a full list of favourites is named as the reason', async () => {
  fakeApi
    .onPut(FAVORITE_PATH)
    .reply(409, buildErrorBody('too_many_favorite_stops'));
  await renderBoard();

  await pressElement(screen.getByLabelText('Add to favourites'));

  expect(screen.getByText(/no room for more favourites/)).toBeOnTheScreen();
});
