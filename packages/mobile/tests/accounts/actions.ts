// User actions that the account tests share.
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fakeApi } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';

export const GYM = {
  address: 'Landstraße 12, 4020 Linz',
  lat: 48.3035,
  lon: 14.2885,
};

export async function confirmDialog() {
  fireEvent.press(await screen.findByTestId('confirm-button'));
  await advanceTime(0);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function chooseGymAddress() {
  const result = {
    ...GYM,
    name: 'Landstraße 12',
    address: '4020 Linz',
    kind: 'address',
    stopId: null,
  };
  fakeApi.onGet('/geocode').reply(200, { results: [result] });
  fireEvent.changeText(
    await screen.findByPlaceholderText('Address, station or place'),
    'landstr'
  );
  await pressButton(/^Landstraße 12/);
}

export function getJsonBodies(method: 'post' | 'patch', path: string) {
  return fakeApi.history[method]
    .filter(({ url }) => url === path)
    .map(({ data }) => JSON.parse(data));
}
