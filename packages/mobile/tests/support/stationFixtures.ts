// Stations and departure boards for the Departures, Map and offline tests.
import { screen } from '@testing-library/react-native';
import { fakeApi, NOW } from './renderWithProviders';
import { toTimestamp } from './routeFixtures';
import { openTab, pressElement } from './userActions';

export const TAUBENMARKT = {
  id: 'at:44:41171',
  name: 'Linz/Donau Taubenmarkt',
  lat: 48.3038,
  lon: 14.2884,
  kind: 'tram',
};
const NEARBY_TAUBENMARKT = {
  ...TAUBENMARKT,
  walkMeters: 430,
  walkMin: 5,
  isEstimated: false,
};

/** Builds an on-time departure, observed at NOW. */
export function buildDeparture(clockTime = '07:15', overrides = {}) {
  return {
    id: `${clockTime}:${JSON.stringify(overrides)}`,
    stopId: TAUBENMARKT.id,
    tripId: 'trip-1',
    line: '1',
    vehicleKind: 'tram',
    color: null,
    textColor: null,
    headsign: 'Linz/Donau Auwiesen',
    scheduled: toTimestamp(clockTime),
    expected: toTimestamp(clockTime),
    delaySec: 0,
    observedAt: NOW,
    platform: 'A',
    status: 'onTime',
    isByArrangement: false,
    alertText: null,
    ...overrides,
  };
}

export function replyWithBoard(
  departures = [buildDeparture()],
  overrides = {}
) {
  fakeApi.onGet('/departures').reply(() => [
    200,
    {
      stop: TAUBENMARKT,
      departures,
      availableLines: departures.map(({ line, vehicleKind }) => ({
        line,
        vehicleKind,
      })),
      alerts: [],
      notices: [],
      generatedAt: new Date().toISOString(),
      ...overrides,
    },
  ]);
}

export function replyWithStations() {
  fakeApi.onGet('/stops/nearby').reply(200, { stops: [NEARBY_TAUBENMARKT] });
  fakeApi.onGet('/stops/visible').reply(200, { stops: [] });
  fakeApi.onGet('/favorite-stops').reply(200, []);
  replyWithBoard();
}

export async function openBoard() {
  await openTab('Departures');
  await pressElement((await screen.findAllByText('Taubenmarkt'))[0]);
}
