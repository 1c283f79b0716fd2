// What survives a restart without a connection, and how the app recovers.
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  renderApp,
} from '../support/renderWithProviders';
import {
  openBoard,
  replyWithStations,
  TAUBENMARKT,
} from '../support/stationFixtures';
import { openTab, pressElement } from '../support/userActions';
import { HOME_PLACE, TEST_USER } from '../support/userFixtures';

beforeEach(replyWithStations);

/** Views a board, closes the app and returns its storage. */
async function fillCache() {
  const { cacheStorage } = await renderApp();
  await openBoard();
  await advanceTime(100);
  screen.unmount();
  return cacheStorage;
}

async function restartOffline(options) {
  fakeApi.reset();
  fakeApi.onAny().networkError();
  const deviceAdapters = await renderApp(options);
  await openTab('Departures');
  return deviceAdapters;
}

function restoreApi() {
  fakeApi.reset();
  fakeApi.onGet('/me').reply(200, TEST_USER);
  replyWithStations();
}

test.each([
  ['without a network', false],
  ['with only the API unreachable', true],
])(
  'the last board survives a restart %s, and is not live',
  async (_description, isConnected) => {
    await restartOffline({ cacheStorage: await fillCache(), isConnected });

    expect(screen.getByText('Offline, updated 07:00')).toBeVisible();
    expect(screen.getByTestId('departure')).toHaveTextContent(
      /Auwiesen.*no live data/
    );
  }
);

test('the board is live again when the network returns', async () => {
  const { setConnected } = await restartOffline({
    cacheStorage: await fillCache(),
    isConnected: false,
  });
  restoreApi();

  await act(async () => setConnected(true));
  await advanceTime(0);

  expect(screen.getByText('on time')).toBeVisible();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the board is live again within 5 s after the API returns', async () => {
  await restartOffline({ cacheStorage: await fillCache() });
  restoreApi();

  await advanceTime(5000);

  expect(screen.getByText('on time')).toBeVisible();
});

test('favourites survive an offline restart', async () => {
  fakeApi
    .onGet('/favorite-stops')
    .reply(200, [{ stop: TAUBENMARKT, vehicleKinds: [], lines: ['1'] }]);
  await restartOffline({ cacheStorage: await fillCache() });

  await pressElement(screen.getByLabelText('Back'));

  expect(screen.getByText('Linz/Donau · Line 1')).toBeVisible();
});

test('saved places survive an offline restart', async () => {
  await restartOffline({ cacheStorage: await fillCache() });

  await openTab('Plan');

  expect(screen.getByText('Home')).toBeVisible();
});

test('the end of the session removes the user’s data from storage', async () => {
  const cacheStorage = await fillCache();
  const readStorage = () => [...cacheStorage.values.values()].join();
  expect(readStorage()).toContain(HOME_PLACE.address);
  fakeApi.onGet('/me').reply(401, buildErrorBody('not_authenticated'));

  await renderApp({ cacheStorage });
  await advanceTime(100);

  for (const userData of [
    HOME_PLACE.address,
    TEST_USER.email,
    TAUBENMARKT.name,
  ]) {
    expect(readStorage()).not.toContain(userData);
  }
});

test('data of another schema version is discarded', async () => {
  const cacheStorage = await fillCache();
  const persisted = JSON.parse(cacheStorage.values.get('persist:pendlo'));
  cacheStorage.values.set(
    'persist:pendlo',
    JSON.stringify({
      ...persisted,
      departures: '{"savedBoards":1}',
      _persist: '{"version":0}',
    })
  );

  await renderApp({ cacheStorage });
  await openTab('Departures');

  expect(screen.getByPlaceholderText('Search stations')).toBeVisible();
});

test('a stored board is not live on a device whose clock is behind', async () => {
  const cacheStorage = await fillCache();
  jest.setSystemTime(Date.now() - 600_000);
  fakeApi.reset();
  fakeApi.onAny().reply(() => new Promise(() => undefined));

  await renderApp({ cacheStorage });
  await openTab('Departures');

  expect(screen.getByTestId('departure')).toHaveTextContent(/no live data/);
});
