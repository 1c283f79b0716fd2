// Sign-in and onboarding.
import { expect, test } from '../support/index.ts';
import { pressLastButton, waitForText } from './actions.ts';
import { captureState } from './capture.ts';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  const emailField = page.getByLabel('Work e-mail');
  await expect(emailField).not.toBeEmpty();
  await captureState(page, 'sign-in');

  await emailField.fill('anna@unknown.example');
  await pressLastButton(page, 'Continue with company login');
  await waitForText(page, 'doesn’t use Pendlo yet');
  await captureState(page, 'sign-in-error', page.getByRole('alert'));

  await page.context().setOffline(true);
  await pressLastButton(page, 'Continue with company login');
  await waitForText(page, 'Retry');
  await captureState(page, 'sign-in-offline', page.getByRole('alert'));
});

test('ended session', async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.api.post('/auth/sign-out');
  const page = await openApp(user);
  await waitForText(page, 'Your session has ended');
  await captureState(page, 'sign-in-session-ended');
});

test('onboarding', async ({ createUser, openApp }) => {
  const page = await openApp(
    await createUser({ isOnboarded: false, home: null, work: null }),
    { location: 'requestable' }
  );
  await waitForText(page, 'Welcome to Pendlo');
  await captureState(page, 'onboarding-name');

  await pressLastButton(page, 'Continue');
  await captureState(page, 'onboarding-places-empty');

  for (const [role, address] of [
    [/^Home/, 'Dornacher Straße 9'],
    [/^Work/, 'Landstraße 12'],
  ] as const) {
    await pressLastButton(page, role);
    await page.getByPlaceholder('Address, station or place').fill(address);
    await page.getByRole('button', { name: address }).first().click();
  }
  await captureState(page, 'onboarding-places');

  await pressLastButton(page, 'Continue');
  await captureState(page, 'onboarding-modes');

  await pressLastButton(page, 'Continue');
  await captureState(page, 'onboarding-location');

  await page.context().setOffline(true);
  await pressLastButton(page, 'Not now');
  await waitForText(page, 'can’t be reached');
  await captureState(page, 'onboarding-offline');
});
