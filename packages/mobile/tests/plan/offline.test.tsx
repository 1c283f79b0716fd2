// Results without a connection, and how old predictions are shown.
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fakeApi,
  renderApp,
} from '../support/renderWithProviders';
import { buildRoute, RIDE_LEG } from '../support/routeFixtures';
import {
  getListedTimes,
  openRouteDetail,
  replyWithRoutes,
  searchRouteToWork,
  TRANSFER_ROUTE,
} from './planActions';

async function searchAndQuit() {
  const { cacheStorage } = await searchRouteToWork();
  await advanceTime(1000);
  screen.unmount();
  await advanceTime(5 * 60_000);
  return cacheStorage;
}

beforeEach(() => replyWithRoutes(TRANSFER_ROUTE));

it('shows the last results after a restart without a network, not as live', async () => {
  const cacheStorage = await searchAndQuit();
  fakeApi.reset();
  fakeApi.onAny().networkError();

  await renderApp({ cacheStorage, isConnected: false });

  expect(await screen.findByText('Offline, updated 07:00')).toBeOnTheScreen();
  expect(getListedTimes()).toEqual(['07:10 – 07:40']);
  expect(screen.getByText('no live data')).toBeOnTheScreen();
});

it('opens on the overview after a restart with a network', async () => {
  const cacheStorage = await searchAndQuit();

  await renderApp({ cacheStorage });

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});

it('recovers by itself once an unreachable API answers again', async () => {
  await searchRouteToWork();
  fakeApi.onGet('/routes').networkError();
  await advanceTime(31_000);
  expect(screen.getByText('Offline, updated 07:00')).toBeOnTheScreen();

  replyWithRoutes(TRANSFER_ROUTE);
  await advanceTime(6000);

  expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  expect(screen.getByText('on time')).toBeOnTheScreen();
});

it('stops showing a prediction as live after 90 s of failed refreshes', async () => {
  await searchRouteToWork();
  fakeApi.onGet('/routes').reply(500);

  await advanceTime(80_000);
  expect(screen.getByText('on time')).toBeOnTheScreen();
  await advanceTime(25_000);

  expect(screen.getByText('no live data')).toBeOnTheScreen();
});

it('disables "Book seat" in airplane mode', async () => {
  const { setConnected } = await openRouteDetail(buildRoute([RIDE_LEG]));
  expect(screen.getByRole('button', { name: 'Book seat' })).toBeEnabled();

  act(() => setConnected(false));

  expect(screen.getByRole('button', { name: 'Book seat' })).toBeDisabled();
});
