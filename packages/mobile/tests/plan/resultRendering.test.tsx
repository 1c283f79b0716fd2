// Which result cards re-render.
import { screen } from '@testing-library/react-native';
import { LegChain } from '../../src/components/plan/LegChain';
import { advanceTime } from '../support/renderWithProviders';
import { buildRoute, buildTransitLeg } from '../support/routeFixtures';
import {
  DIRECT_ROUTE,
  replyWithRoutes,
  searchRouteToWork,
  TRANSFER_ROUTE,
} from './planActions';

// Each render of a card renders its chain of legs once.
jest.mock('../../src/components/plan/LegChain', () => ({
  LegChain: jest.fn(() => null),
  LegBadge: () => null,
}));

function listRenderedRouteIds() {
  return jest.mocked(LegChain).mock.calls.map(([{ route }]) => route.id);
}

beforeEach(async () => {
  replyWithRoutes(DIRECT_ROUTE, TRANSFER_ROUTE);
  await searchRouteToWork();
  await screen.findAllByTestId('route-card');
  jest.mocked(LegChain).mockClear();
});

test('a refresh re-renders only the card whose prediction changed', async () => {
  const delayedRoute = buildRoute(
    [buildTransitLeg('2', '07:24', '08:04', { delaySec: 240 })],
    {
      id: DIRECT_ROUTE.id,
      co2Grams: DIRECT_ROUTE.co2Grams,
    }
  );
  replyWithRoutes({ ...TRANSFER_ROUTE, refreshToken: 'renewed' }, delayedRoute);

  await advanceTime(31_000);

  expect(listRenderedRouteIds()).toEqual([DIRECT_ROUTE.id]);
});

test('the passing of time re-renders no card', async () => {
  await advanceTime(20_000);

  expect(listRenderedRouteIds()).toEqual([]);
});
