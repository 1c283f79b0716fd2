// Choosing a station in the Departures tab.
import { fireEvent, screen } from '@testing-library/react-native';
import {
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
