// Profile: name, saved places, preferences, sign-out and account deletion.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';
import { HOME_PLACE, TEST_USER, WORK_PLACE } from '../support/userFixtures';
import {
  chooseGymAddress,
  confirmDialog,
  enterText,
  getJsonBodies,
  GYM,
} from './actions';

const GYM_PLACE = {
  ...HOME_PLACE,
  ...GYM,
  id: '66666666-6666-4666-8666-666666666666',
  label: 'Gym',
};
const GYM_PATH = `/places/${GYM_PLACE.id}`;

beforeEach(() => {
  fakeApi
    .onPatch('/me')
    .reply(({ data }) => [200, { ...TEST_USER, ...JSON.parse(data) }]);
});

function serveOtherPlaces(...places: (typeof GYM_PLACE)[]) {
  fakeApi.onGet('/places').reply(200, [HOME_PLACE, WORK_PLACE, ...places]);
}

async function openProfile() {
  const adapters = await renderApp();
  await pressButton('Profile');
  return adapters;
}

async function toggleSwitch(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}

test('shows a changed name', async () => {
  await openProfile();
  await pressButton('Edit name');
  await enterText('Display name', 'Anni');

  await pressButton('Save');

  expect(await screen.findByText('Anni')).toBeOnTheScreen();
});

test('adds a place and lists it', async () => {
  fakeApi.onPost('/places').reply(201, GYM_PLACE);
  await openProfile();
  await pressButton('Add a place');
  await chooseGymAddress();
  await enterText('Name', 'Gym');
  serveOtherPlaces(GYM_PLACE);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Gym/ })).toBeOnTheScreen();
  expect(getJsonBodies('post', '/places')).toEqual([{ ...GYM, label: 'Gym' }]);
});

test('renames a place', async () => {
  serveOtherPlaces(GYM_PLACE);
  fakeApi.onPatch(GYM_PATH).reply(200, GYM_PLACE);
  await openProfile();
  await pressButton(/^Gym/);
  await enterText('Name', 'Pool');

  await pressButton('Save');

  expect(getJsonBodies('patch', GYM_PATH)).toEqual([{ ...GYM, label: 'Pool' }]);
});

test('removes a place after a confirmation', async () => {
  serveOtherPlaces(GYM_PLACE);
  fakeApi.onDelete(GYM_PATH).reply(204);
  await openProfile();
  await pressButton(/^Gym/);
  await pressButton('Remove place');
  serveOtherPlaces();

  await confirmDialog();

  expect(await screen.findByText('Add a place')).toBeOnTheScreen();
  expect(screen.queryByText('Gym')).toBeNull();
  expect(getRequests(GYM_PATH)).toHaveLength(1);
});

test('saves the default modes', async () => {
  await openProfile();
  await pressButton(/^Default modes/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Walk' }));

  await pressButton('Save');

  expect(getJsonBodies('patch', '/me')).toEqual([
    { defaultModes: ['transit'] },
  ]);
});

test('moves a switch back and says so when saving fails', async () => {
  fakeApi.onPatch('/me').networkError();
  await openProfile();

  await toggleSwitch('Ride updates by e-mail', false);

  expect(await screen.findByText('Your change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ride updates by e-mail')).toHaveProp(
    'value',
    true
  );
});

test('points to the system settings when notifications are blocked', async () => {
  const { notifications, linking } = await openProfile();
  notifications.requestPermission.mockResolvedValue(false);
  await toggleSwitch('Chat messages', true);

  await pressButton('Open settings');

  expect(linking.openAppSettings).toHaveBeenCalled();
});

describe('choosing a language', () => {
  beforeEach(async () => {
    await openProfile();
    await pressButton(/^Language/);
    await pressButton('Deutsch', 'radio');
  });

  test('translates the app', () => {
    expect(screen.getByText('Abmelden')).toBeOnTheScreen();
  });

  test('saves the language for e-mails', () => {
    expect(getJsonBodies('patch', '/me')).toEqual([{ language: 'de' }]);
  });
});

test('signs out without a connection, and clears the keychain and the cache', async () => {
  fakeApi.onPost('/auth/sign-out').networkError();
  const { tokenStorage, cacheStorage } = await openProfile();
  const readCache = () => [...cacheStorage.values.values()].join();
  await advanceTime(100);
  expect(readCache()).toContain(HOME_PLACE.address);
  await pressButton('Sign out');

  await confirmDialog();
  await advanceTime(100);

  expect(screen.getByLabelText('Work e-mail')).toBeOnTheScreen();
  expect(tokenStorage.values.size).toBe(0);
  expect(readCache()).not.toContain(HOME_PLACE.address);
});

test('deletes the account after a confirmation', async () => {
  fakeApi.onDelete('/me').reply(204);
  await openProfile();
  await pressButton('Delete account');
  expect(fakeApi.history.delete).toEqual([]);

  await confirmDialog();

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

test('stays signed in when the deletion fails', async () => {
  fakeApi.onDelete('/me').networkError();
  const { tokenStorage } = await openProfile();
  await pressButton('Delete account');

  await confirmDialog();

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(tokenStorage.values.has('sessionToken')).toBe(true);
});
