// Which rows of the board re-render.
import { screen } from '@testing-library/react-native';
import { LineBadge } from '../../src/components/common/LineBadge';
import { advanceTime, renderApp } from '../support/renderWithProviders';
import { toTimestamp } from '../support/routeFixtures';
import {
  buildDeparture,
  openBoard,
  replyWithBoard,
  replyWithStations,
} from '../support/stationFixtures';

// Each render of a row renders its badge once.
jest.mock('../../src/components/common/LineBadge', () => ({
  LineBadge: jest.fn(() => null),
}));

const TRAM = buildDeparture('07:15');
const BUS = buildDeparture('07:20', { line: '46', vehicleKind: 'bus' });
const NEXT_OBSERVATION = { observedAt: '2026-10-13T07:00:30+02:00' };

function listRenderedLines() {
  return jest.mocked(LineBadge).mock.calls.map(([{ name }]) => name);
}

beforeEach(async () => {
  replyWithStations();
  replyWithBoard([TRAM, BUS]);
  await renderApp();
  await openBoard();
  jest.mocked(LineBadge).mockClear();
});

test('a refresh re-renders only the row whose prediction changed', async () => {
  const delay = { status: 'delayed', expected: toTimestamp('07:24') };
  replyWithBoard([
    { ...TRAM, ...NEXT_OBSERVATION },
    { ...BUS, ...NEXT_OBSERVATION, ...delay },
  ]);

  await advanceTime(31_000);

  expect(screen.getByText('delayed +4 min')).toBeVisible();
  expect(listRenderedLines()).toEqual(['46']);
});

test('the passing of time re-renders no row whose text stays the same', async () => {
  await advanceTime(20_000);

  expect(listRenderedLines()).toEqual([]);
});
