// Publishing, editing and cancelling an offer or a weekly series.
import { test } from '../support/index.ts';
import {
  createBookedRide,
  openFirstOffer,
  openRides,
} from '../support/rides.ts';
import {
  captureDialog,
  captureLoadingAndError,
  captureOffline,
  pressLastButton,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('offer form', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');
  await captureLoadingAndError(page, 'offer-form', '/offers/defaults', () =>
    pressLastButton(page, 'Offer a ride')
  );
  await waitForText(page, 'Publish offer');
  await captureState(page, 'offer-form');
  await captureOffline(page, 'offer-form');

  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByRole('switch', { name: 'Also offer the way back' }).click();
  await captureState(
    page,
    'offer-form-weekly',
    page.getByRole('checkbox', { name: 'Monday' })
  );
  await captureState(page, 'offer-form-seats', page.getByTestId('seat-count'));

  const noteField = page.getByLabel('Note');
  await noteField.fill('I wait at the bakery. '.repeat(10));
  await pressLastButton(page, 'Publish offer');
  await waitForText(page, 'Use at most');
  await captureState(page, 'offer-form-invalid', noteField);

  await noteField.fill('I wait at the bakery.');
  await pressLastButton(page, 'Publish offer');
  await page.getByTestId('offer-card').first().waitFor();
  await captureState(page, 'rides-offers-weekly');
});

test('single offer', async ({ createUser, openApp }) => {
  const { driver } = await createBookedRide(createUser);
  const page = await openApp(driver);
  await openFirstOffer(page);
  await pressLastButton(page, 'Expand panel');
  await captureDialog(page, 'drive-cancel-seat-dialog', /^Cancel .+ seat$/);
  await captureDialog(page, 'drive-cancel-dialog', 'Cancel ride');

  await pressLastButton(page, 'Edit ride');
  await waitForText(page, /^Save$/);
  await captureState(page, 'offer-edit');
});

test('weekly series', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');
  await pressLastButton(page, 'Offer a ride');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await pressLastButton(page, 'Publish offer');
  await page.getByTestId('offer-card').first().click();
  await pressLastButton(page, 'Expand panel');
  await captureDialog(page, 'drive-cancel-weekly-dialog', 'Cancel ride');

  await pressLastButton(page, 'Edit ride');
  await captureState(page, 'drive-edit-scope-dialog');

  await pressLastButton(page, /^Every week/);
  await waitForText(page, 'Edit weekly ride');
  await captureState(
    page,
    'series-edit',
    page.getByRole('checkbox', { name: 'Monday' })
  );
  await captureDialog(page, 'series-cancel-dialog', 'Cancel all weekly rides');
});
