// Support.
import { setClock, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  failRequests,
  pressButton,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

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

  await failRequests(page, '/support');
  await pressButton(page, 'Send message');
  await waitForText(page, 'Retry');
  await captureState(page, 'support-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForText(page, 'With screenshot');
  await captureState(page, 'support-tickets');
});
