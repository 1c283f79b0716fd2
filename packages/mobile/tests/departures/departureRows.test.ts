// The display rules of a board's rows and filter chips.
import {
  EMPTY_FILTER,
  listFilterOptions,
  toggleKind,
} from '../../src/helpers/departureFilter';
import {
  buildDepartureRows,
  getNextPageTime,
} from '../../src/helpers/departureRows';
import { NOW } from '../support/renderWithProviders';
import { toTimestamp } from '../support/routeFixtures';
import { buildDeparture } from '../support/stationFixtures';

const now = Date.parse(NOW);
const LATE_TRAM = buildDeparture('06:58', {
  status: 'delayed',
  expected: toTimestamp('07:04'),
});

const buildRows = (departures, context = {}) =>
  buildDepartureRows(departures, { now, isCached: false, ...context });

test.each([
  ['07:00', 0],
  ['07:09', 9],
  ['07:10', null],
])('a departure at %s has the countdown %p', (clockTime, countdownMin) => {
  expect(buildRows([buildDeparture(clockTime)])[0].countdownMin).toBe(
    countdownMin
  );
});

test('a late vehicle stays listed after its scheduled time', () => {
  expect(buildRows([LATE_TRAM, buildDeparture('07:02')])[1]).toMatchObject({
    state: 'delayed',
    delayMin: 6,
    countdownMin: 4,
  });
});

test('a departure that has left is dropped', () => {
  expect(
    buildRows([buildDeparture('06:59'), buildDeparture('07:02')])
  ).toHaveLength(1);
});

test('a departure without an expected time is never on time', () => {
  expect(
    buildRows([buildDeparture('07:02', { expected: null })])[0].state
  ).toBe('noLiveData');
});

test.each([
  [90_000, 'delayed'],
  [90_001, 'noLiveData'],
])('a prediction aged %d ms is %s', (ageMs, state) => {
  expect(buildRows([LATE_TRAM], { now: now + ageMs })[0].state).toBe(state);
});

test('a cached row falls back to its scheduled time', () => {
  expect(buildRows([LATE_TRAM], { isCached: true })[0]).toMatchObject({
    state: 'noLiveData',
    time: toTimestamp('06:58'),
    delayMin: 0,
    countdownMin: null,
  });
});

test('a cached cancellation is not shown as a running trip', () => {
  const cancelled = buildDeparture('07:02', {
    status: 'cancelled',
    expected: null,
  });

  expect(buildRows([cancelled], { isCached: true })[0].state).toBe('cancelled');
});

test('a cached board from the past keeps its rows', () => {
  expect(
    buildRows([buildDeparture('06:10'), buildDeparture('06:20')], {
      isCached: true,
    })
  ).toHaveLength(2);
});

test('the next page advances even when all departures share one minute', () => {
  expect(Date.parse(getNextPageTime([buildDeparture('07:15')]))).toBe(
    Date.parse(toTimestamp('07:16'))
  );
});

test('a small station offers no chips', () => {
  expect(
    listFilterOptions(
      [buildDeparture(), buildDeparture('07:20', { line: '2' })],
      EMPTY_FILTER
    )
  ).toEqual(EMPTY_FILTER);
});

test('line chips are in numeric order', () => {
  const departures = ['S1', '12', '2', '101'].map(line =>
    buildDeparture('07:15', { line })
  );

  expect(listFilterOptions(departures, EMPTY_FILTER).lines).toEqual([
    '2',
    '12',
    '101',
    'S1',
  ]);
});

test('a selected line keeps its chip while it has no departure', () => {
  expect(
    listFilterOptions([buildDeparture()], { vehicleKinds: [], lines: ['50'] })
      .lines
  ).toEqual(['1', '50']);
});

test('selecting a vehicle kind clears the selected lines', () => {
  expect(toggleKind({ vehicleKinds: [], lines: ['1'] }, 'bus')).toEqual({
    vehicleKinds: ['bus'],
    lines: [],
  });
});
