// Support tickets against the real server's clock and image checks.
import type { Page } from '@playwright/test';

import { expect, setClock, test } from './support/index.ts';

const NEXT_BUSINESS_DAY_NOTICE = 'Reply by e-mail by next business day';

async function fillSupportForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Support' }).click();
  await page.getByLabel('Your message').fill('The platform is wrong.');
}

async function attachFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a screenshot' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('screenshot.png')).toBeVisible();
}

test('a ticket submitted on a Saturday is open and shows the next-business-day notice', async ({
  createUser,
  openApp,
}) => {
  await setClock('saturday', '11:00');
  const page = await openApp(await createUser());
  await fillSupportForm(page);

  await page.getByRole('button', { name: 'Send message' }).click();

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

  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('ticket')).toHaveCount(1);
});

test('a screenshot is uploaded with the ticket', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await fillSupportForm(page);
  await attachFile(page, await page.screenshot());

  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByTestId('ticket')).toContainText('With screenshot');
});

test('a file that is no image is refused with the reason', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await fillSupportForm(page);
  await attachFile(page, Buffer.from('plain text'));

  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByRole('alert')).toContainText('isn’t an image');
});
