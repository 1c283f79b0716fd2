// Profile and saved places.
import { signIn, test } from '../support/index.ts';
import {
  captureDialog,
  captureLoadingAndError,
  captureOffline,
  failRequests,
  pressLastButton,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('profile', async ({ openApp }) => {
  const page = await openApp(await signIn('anna@stahl.example'));
  await pressLastButton(page, 'Profile');
  await waitForText(page, 'Saved places');
  await captureState(page, 'profile');
  await captureOffline(page, 'profile');
  await captureState(page, 'profile-preferences', page.getByText('Language'));
  await captureState(page, 'profile-account', page.getByText('Sign out'));

  for (const [name, label] of [
    ['name', 'Edit name'],
    ['modes', /^Default modes/],
    ['appearance', /^Appearance/],
    ['language', /^Language/],
    ['credits', 'Data credits'],
    ['sign-out', 'Sign out'],
    ['deletion', 'Delete account'],
  ] as const) {
    await pressLastButton(page, label);
    await captureState(page, `profile-${name}`);
    await pressLastButton(page, 'Close');
  }
});

test('profile without cached responses', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await page.addInitScript("localStorage.removeItem('cache:persist:pendlo')");

  for (const [name, path] of [
    ['profile', '/me'],
    ['profile-places', '/places'],
  ] as const) {
    await captureLoadingAndError(page, name, path, async () => {
      await page.reload();
      await pressLastButton(page, 'Profile');
    });
    await waitForText(page, 'Add a place');
  }
});

test('failed change', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await pressLastButton(page, 'Profile');
  await waitForText(page, 'Saved places');
  await failRequests(page, '/me');
  await page.getByRole('switch', { name: 'Chat messages' }).click();
  await waitForText(page, 'wasn’t saved');
  await captureState(page, 'profile-not-saved');
});

test('editing a saved place', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await pressLastButton(page, 'Profile');
  await pressLastButton(page, /^Home/);
  await waitForText(page, 'Change address');
  await captureState(page, 'saved-place-edit');
  await captureDialog(page, 'saved-place-remove-dialog', 'Remove place');
});

test('new saved place', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await pressLastButton(page, 'Profile');
  await pressLastButton(page, 'Add a place');
  await captureState(page, 'place-search-hint');

  const searchField = page.getByPlaceholder('Address, station or place');
  await captureLoadingAndError(page, 'place-search', '/geocode', () =>
    searchField.fill('haupt')
  );
  await waitForText(page, 'Hauptbahnhof');
  await captureState(page, 'place-search');

  await searchField.fill('xyzzy');
  await waitForText(page, 'Nothing found');
  await captureState(page, 'place-search-empty');

  await searchField.fill('jku');
  await pressLastButton(page, /JKU/);
  await captureState(page, 'saved-place');

  await pressLastButton(page, 'Back');
  await captureState(page, 'saved-place-discard');
});
