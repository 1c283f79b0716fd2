// Choosing a station in the Departures tab.
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import {
  openBoard,
  replyWithStations,
  TAUBENMARKT,
} from '../support/stationFixtures';
import { openTab, pressElement } from '../support/userActions';

beforeEach(replyWithStations);

async function searchStations(text) {
  await renderApp();
  await openTab('Departures');
  fireEvent.changeText(screen.getByPlaceholderText('Search stations'), text);
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);
}

test('a search result opens its board', async () => {
  fakeApi.onGet('/stops').reply(200, {
    stops: [{ ...TAUBENMARKT, id: 'at:44:1', name: 'Wels Hauptbahnhof' }],
  });
  await searchStations('wels hbf');

  await pressElement(await screen.findByText('Wels Hauptbahnhof'));

  expect(getRequests('/departures')[0].params.stopId).toBe('at:44:1');
});

test('a search without results repeats the query', async () => {
  fakeApi.onGet('/stops').reply(200, { stops: [] });

  await searchStations('xyz');

  expect(await screen.findByText('No station matches “xyz”')).toBeOnTheScreen();
});

test('a viewed station is listed as recent', async () => {
  await renderApp();
  await openBoard();

  await pressElement(screen.getByLabelText('Back'));

  expect(screen.getByText('Recent')).toBeVisible();
});

test('the same station opens again after going back', async () => {
  await renderApp();
  await openBoard();
  await pressElement(screen.getByLabelText('Back'));

  await pressElement(screen.getAllByText('Taubenmarkt')[0]);

  expect(screen.getByTestId('departure')).toBeVisible();
});

test.each(['/favorite-stops', '/stops/nearby'])(
  'pull to refresh requests %s again',
  async path => {
    await renderApp();
    await openTab('Departures');
    await screen.findByText('Taubenmarkt');
    const initialRequestCount = getRequests(path).length;

    await pullToRefresh();

    expect(getRequests(path)).toHaveLength(initialRequestCount + 1);
  }
);

test('a failed refresh keeps the search results', async () => {
  fakeApi.onGet('/stops').reply(200, { stops: [TAUBENMARKT] });
  await searchStations('tauben');
  await screen.findByText('Taubenmarkt');
  fakeApi.onGet('/stops').reply(500);

  await pullToRefresh();

  expect(getRequests('/stops').length).toBeGreaterThan(1);
  expect(screen.getByText('Taubenmarkt')).toBeOnTheScreen();
});
