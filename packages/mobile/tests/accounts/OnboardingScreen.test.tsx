// Onboarding: its validation, going back, the location choice and saving.
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi, renderApp } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';
import { HOME_PLACE, TEST_USER } from '../support/userFixtures';
import { chooseGymAddress, enterText, getJsonBodies, GYM } from './actions';

beforeEach(() => {
  fakeApi.onGet('/me').reply(200, { ...TEST_USER, isOnboarded: false });
  fakeApi.onPost('/places').reply(201, HOME_PLACE);
  fakeApi.onPatch('/me').reply(() => {
    fakeApi.onGet('/me').reply(200, TEST_USER);
    return [200, TEST_USER];
  });
});

async function skipToLocationStep() {
  await pressButton('Continue');
  await pressButton('Skip for now');
  await pressButton('Continue');
}

test('saves the name, home and modes, then opens Plan', async () => {
  await renderApp();
  await enterText('Display name', ' Anni ');
  await pressButton('Continue');
  await pressButton(/^Home/);
  await chooseGymAddress();
  await pressButton('Continue');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bike' }));
  await pressButton('Continue');

  await pressButton('Not now');

  expect(await screen.findByTestId('tab-Plan')).toBeOnTheScreen();
  expect(getJsonBodies('post', '/places')).toEqual([
    { ...GYM, label: 'Home', role: 'home' },
  ]);
  expect(getJsonBodies('patch', '/me')).toEqual([
    {
      displayName: 'Anni',
      defaultModes: ['walk', 'transit', 'bike'],
      isOnboarded: true,
    },
  ]);
});

test('requires a name', async () => {
  await renderApp();
  await enterText('Display name', ' ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('requires at least one mode', async () => {
  await renderApp();
  await pressButton('Continue');
  await pressButton('Skip for now');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Walk' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Public transport' }));

  expect(
    await screen.findByRole('button', { name: 'Choose at least one' })
  ).toBeDisabled();
});

test('going back keeps the input', async () => {
  await renderApp();
  await enterText('Display name', 'Anni');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Anni');
});

test.each([
  ['Use my location', 'granted'],
  ['Not now', 'requestable'],
])('"%s" leaves the location permission %s', async (label, expected) => {
  const { location } = await renderApp({ locationPermission: 'requestable' });
  await skipToLocationStep();

  await pressButton(label);

  expect(await location.getPermission()).toBe(expected);
});

test('a denied location permission still leads to Plan', async () => {
  await renderApp({ locationPermission: 'denied' });
  await skipToLocationStep();

  await pressButton('Use my location');

  expect(await screen.findByTestId('tab-Plan')).toBeOnTheScreen();
});

test('a failed save is shown on the last step', async () => {
  fakeApi.onPatch('/me').networkError();
  await renderApp();
  await skipToLocationStep();

  await pressButton('Not now');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Not now' })).toBeEnabled();
});
