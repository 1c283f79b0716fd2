// Company sign-in through the local identity provider, onboarding, and the end of a session.
import type { Page } from '@playwright/test';

import { expect, test } from './support/index.ts';
import { pressButton } from './support/steps.ts';

async function openCompanyLogin(page: Page, email: string): Promise<void> {
  const emailField = page.getByLabel('Work e-mail');
  // The preview suggests a test login as soon as it has started.
  await expect(emailField).not.toBeEmpty();
  await emailField.fill(email);
  await pressButton(page, 'Continue with company login');
}

async function chooseAddress(page: Page, address: string): Promise<void> {
  await page.getByPlaceholder('Address, station or place').fill(address);
  await page.getByRole('button', { name: address }).first().click();
}

test('a new user gets from Sign-in to a planned commute', async ({
  createUser,
  openApp,
}) => {
  const { email } = await createUser({
    isOnboarded: false,
    home: null,
    work: null,
  });
  const page = await openApp(undefined, { location: 'requestable' });

  await openCompanyLogin(page, ` ${email.toUpperCase()} `);
  await pressButton(page, email);
  await page.getByLabel('Display name').fill('Clara Neu');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Home/);
  await chooseAddress(page, 'Dornacher Straße 9');
  await pressButton(page, /^Work/);
  await chooseAddress(page, 'Landstraße 12');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');

  await expect(page.getByTestId('commute-card')).toContainText('To work');
  await expect(page.getByTestId('commute-route')).toContainText(/10:\d\d/);
});

test('a test login takes two taps and survives a restart', async ({
  openApp,
}) => {
  const page = await openApp();

  await pressButton(page, 'Continue with company login');
  await pressButton(page, 'Anna Gruber');
  await expect(page.getByTestId('commute-card')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('commute-card')).toBeVisible();
});

test('a cancelled company login says so and keeps the address', async ({
  openApp,
}) => {
  const page = await openApp();

  await openCompanyLogin(page, 'sophie@chemie.example');
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('alert')).toHaveText(
    'The company login was cancelled.'
  );
  await expect(page.getByLabel('Work e-mail')).toHaveValue(
    'sophie@chemie.example'
  );
});

test('signing out invalidates the token and clears the cached user data', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  const readStorage = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(readStorage).toContain('Leonding');

  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page.getByTestId('confirm-button').click();

  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await expect
    .poll(readStorage)
    .not.toMatch(/Leonding|stahl\.example|sessionToken/);
  await expect(user.api.get('/me')).rejects.toThrow('401');
});
