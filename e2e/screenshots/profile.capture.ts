// Profile, saved places and Support.
import { setClock, signIn, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressButton,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('profile', async ({ openApp }) => {
  const page = await openApp(await signIn('anna@stahl.example'));
  await pressButton(page, 'Profile');
  await waitForText(page, 'Saved places');
  await captureState(page, 'profile');
  await captureOffline(page, 'profile');
  await captureState(page, 'profile-preferences', page.getByText('Language'));
  await captureState(page, 'profile-account', page.getByText('Sign out'));

  for (const [name, label] of [
    ['name', 'Edit name'],
    ['modes', /^Default modes/],
    ['appearance', /^Appearance/],
    ['credits', 'Data credits'],
    ['deletion', 'Delete account'],
  ] as const) {
    await pressButton(page, label);
    await captureState(page, `profile-${name}`);
    await pressButton(page, 'Close');
  }
});

test('saved place', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await pressButton(page, 'Profile');
  await pressButton(page, 'Add a place');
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
  await pressButton(page, /JKU/);
  await captureState(page, 'saved-place');

  await pressButton(page, 'Back');
  await captureState(page, 'saved-place-discard');
});

test('support', async ({ createUser, openApp }) => {
  await setClock('saturday', '11:00');
  const page = await openApp(await createUser());
  await pressButton(page, 'Profile');
  await pressButton(page, 'Support');
  await waitForText(page, 'Support hours');
  await captureState(page, 'support');
  await captureOffline(page, 'support');

  await captureLoadingAndError(page, 'support-tickets', '/support', () =>
    pressTab(page, 'My requests')
  );
  await waitForText(page, 'No requests yet');
  await captureState(page, 'support-tickets-empty');

  await pressButton(page, 'Write to us');
  await pressButton(page, 'Send message');
  await waitForText(page, 'Write at least');
  await captureState(page, 'support-invalid');

  await page
    .getByLabel('Your message')
    .fill('Line 2 leaves from platform B at Hauptplatz, not from A.');
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a screenshot');
  await (
    await fileChooser
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await captureState(page, 'support-filled', page.getByText('Support hours'));

  await pressButton(page, 'Send message');
  await waitForText(page, 'With screenshot');
  await captureState(page, 'support-tickets');
});
