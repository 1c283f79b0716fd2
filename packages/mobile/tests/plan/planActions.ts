// Steps and sample routes that the Plan tests share.
import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Route } from '../../src/services/generated';
import {
  advanceTime,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import {
  buildLeg,
  buildRoute,
  buildRoutePlan,
  buildTransitLeg,
} from '../support/routeFixtures';

/** 30 min, one transfer. */
export const TRANSFER_ROUTE = buildRoute([
  buildLeg('walk', '07:10', '07:14'),
  buildTransitLeg('1', '07:14', '07:28', { delaySec: 0 }),
  buildTransitLeg('25', '07:30', '07:40', {
    delaySec: 0,
    transit: { vehicleKind: 'bus' },
  }),
]);

/** 40 min, no transfer, the least CO₂. */
export const DIRECT_ROUTE = buildRoute(
  [buildTransitLeg('2', '07:20', '08:00')],
  { co2Grams: 300 }
);

export function replyWithRoutes(...routes: Route[]) {
  fakeApi.onGet('/routes').reply(200, buildRoutePlan(routes));
}

export async function searchRouteToWork(
  options?: Parameters<typeof renderApp>[0]
) {
  const deviceAdapters = await renderApp(options);
  await screen.findByText('Stahlstraße 21');
  fireEvent.press(screen.getByTestId('shortcut-work'));
  await advanceTime(0);
  return deviceAdapters;
}

export async function openRouteDetail(route: Route) {
  replyWithRoutes(route);
  const deviceAdapters = await searchRouteToWork();
  fireEvent.press(await screen.findByTestId('route-card'));
  await screen.findByTestId('route-timeline');
  return deviceAdapters;
}

export function getLastRouteQuery() {
  return getRequests('/routes').at(-1)?.params;
}

/** Returns the "07:10 – 07:40" text of each result card, from the top. */
export function getListedTimes() {
  return screen
    .getAllByTestId('route-card')
    .map(card => within(card).getByText(/ – /).children.join(''));
}
