// Support tickets against the real server's clock and image checks.
import type { Page } from '@playwright/test';

import { expect, setClock, test } from './support/index.ts';
import { pressButton } from './support/steps.ts';

const NEXT_BUSINESS_DAY_NOTICE = 'Reply by e-mail by next business day';

async function fillSupportForm(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Support');
  await page.getByLabel('Your message').fill('The platform is wrong.');
}

async function attachFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a screenshot');
  await (
    await fileChooser
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('screenshot.png')).toBeVisible();
}

test('a ticket submitted on a Saturday is open and shows the next-business-day notice @acceptance', async ({
  createUser,
  openApp,
}) => {
  await setClock('saturday', '11:00');
  const page = await openApp(await createUser());
  await fillSupportForm(page);

  await pressButton(page, 'Send message');

  const ticket = page.getByTestId('ticket');
  await expect(ticket.getByText('Open', { exact: true })).toBeVisible();
  await expect(ticket).toContainText(NEXT_BUSINESS_DAY_NOTICE);
});

test('a retry after a lost response creates no second ticket', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await fillSupportForm(page);
  await page.route(
    '**/support',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );

  await pressButton(page, 'Send message');
  await pressButton(page, 'Retry');

  await expect(page.getByTestId('ticket')).toHaveCount(1);
});

test('a screenshot is uploaded with the ticket', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await fillSupportForm(page);
  await attachFile(page, await page.screenshot());

  await pressButton(page, 'Send message');

  await expect(page.getByTestId('ticket')).toContainText('With screenshot');
});

test('a file that is no image is refused with the reason', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await fillSupportForm(page);
  await attachFile(page, Buffer.from('plain text'));

  await pressButton(page, 'Send message');

  await expect(page.getByRole('alert')).toContainText('isn’t an image');
});
