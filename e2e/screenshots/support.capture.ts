// Support.
import { setClock, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  failRequests,
  pressLastButton,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('support', async ({ createUser, openApp }) => {
  await setClock('saturday', '11:00');
  const page = await openApp(await createUser());
  await pressLastButton(page, 'Profile');
  await pressLastButton(page, 'Support');
  await waitForText(page, 'Support hours');
  await captureState(page, 'support');
  await captureOffline(page, 'support');

  await captureLoadingAndError(page, 'support-tickets', '/support', () =>
    pressTab(page, 'My requests')
  );
  await waitForText(page, 'No requests yet');
  await captureState(page, 'support-tickets-empty');

  await pressLastButton(page, 'Write to us');
  await pressLastButton(page, 'Send message');
  await waitForText(page, 'Write at least');
  await captureState(page, 'support-invalid');

  await page
    .getByLabel('Your message')
    .fill('Line 2 leaves from platform B at Hauptplatz, not from A.');
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await pressLastButton(page, 'Add a screenshot');
  await (
    await fileChooser
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await captureState(page, 'support-filled', page.getByText('Support hours'));

  await failRequests(page, '/support');
  await pressLastButton(page, 'Send message');
  await waitForText(page, 'Retry');
  await captureState(page, 'support-error');

  await page.unrouteAll();
  await pressLastButton(page, 'Retry');
  await waitForText(page, 'With screenshot');
  await captureState(page, 'support-tickets');
});
