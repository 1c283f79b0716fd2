// Stations and departure boards for the Departures, Map and offline tests.
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fakeApi, NOW } from './renderWithProviders';

export const TAUBENMARKT = {
  id: 'at:44:41171',
  name: 'Linz/Donau Taubenmarkt',
  lat: 48.3038,
  lon: 14.2884,
  kind: 'tram',
};
export const NEARBY_TAUBENMARKT = {
  ...TAUBENMARKT,
  walkMeters: 430,
  walkMin: 5,
  isEstimated: false,
};

/** Returns `clockTime` (`HH:mm`) on the date of NOW. */
export const getTimestamp = (clockTime: string) =>
  `2026-10-13T${clockTime}:00+02:00`;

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
    scheduled: getTimestamp(clockTime),
    expected: getTimestamp(clockTime),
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

export async function press(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export const openTab = (name: string) =>
  press(screen.getByTestId(`tab-${name}`));

export async function openBoard() {
  await openTab('Departures');
  await press((await screen.findAllByText('Taubenmarkt'))[0]);
}
