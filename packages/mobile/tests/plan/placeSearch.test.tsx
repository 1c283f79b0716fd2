// The place search that Plan, onboarding, profile and the offer form share.
import { fireEvent, screen } from '@testing-library/react-native';
import { PlaceSearch } from '../../src/components/placeSearch/PlaceSearch';
import {
  advanceTime,
  fakeApi,
  getRequests,
  renderWithProviders,
} from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';

const STATION = {
  name: 'Linz/Donau Hauptbahnhof',
  address: 'Linz',
  kind: 'station',
  lat: 48.29,
  lon: 14.29,
  stopId: null,
};
const onSelect = jest.fn();

async function typeQuery(...texts: string[]) {
  for (const text of texts) {
    fireEvent.changeText(
      screen.getByLabelText('Address, station or place'),
      text
    );
  }
  await advanceTime(300);
  await advanceTime(0);
}

beforeEach(() => {
  onSelect.mockClear();
  fakeApi.onGet('/geocode').reply(200, { results: [STATION] });
});

it('selects a station under its short name', async () => {
  await renderWithProviders(<PlaceSearch onSelect={onSelect} />);

  await typeQuery('hbf');
  await pressButton(/Hauptbahnhof/);

  expect(onSelect).toHaveBeenCalledWith({
    kind: 'station',
    name: 'Hauptbahnhof',
    address: 'Linz/Donau',
    lat: 48.29,
    lon: 14.29,
  });
});

it('sends one trimmed query for fast typing', async () => {
  await renderWithProviders(<PlaceSearch onSelect={onSelect} />);

  await typeQuery('ha', 'hau', ' haupt ');

  expect(getRequests('/geocode').map(request => request.params.query)).toEqual([
    'haupt',
  ]);
});

it('lists a selected result among the recent places', async () => {
  await renderWithProviders(<PlaceSearch onSelect={onSelect} />);
  await typeQuery('hbf');
  await pressButton(/Hauptbahnhof/);

  await pressButton('Clear');

  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Hauptbahnhof')).toBeOnTheScreen();
});

it('says when nothing is found', async () => {
  fakeApi.onGet('/geocode').reply(200, { results: [] });
  await renderWithProviders(<PlaceSearch onSelect={onSelect} />);

  await typeQuery('xyz');

  expect(screen.getByText('Nothing found for “xyz”')).toBeOnTheScreen();
});

it('leads to the settings when location is denied', async () => {
  const { linking } = await renderWithProviders(
    <PlaceSearch onSelect={onSelect} />,
    { locationPermission: 'denied' }
  );

  await pressButton('Current location');
  await pressButton('Open settings');

  expect(linking.openAppSettings).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
