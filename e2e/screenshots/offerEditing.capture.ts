// Editing and cancelling an offer or a weekly series.
import { test } from '../support/index.ts';
import {
  bookSeat,
  DRIVER,
  openFirstOffer,
  openRides,
  publishOffer,
} from '../support/rides.ts';
import { captureDialog, pressButton, waitForText } from './actions.ts';
import { captureState } from './capture.ts';

test('single offer', async ({ createUser, openApp }) => {
  const driver = await createUser(DRIVER);
  await bookSeat(await createUser(), driver, await publishOffer(driver));
  const page = await openApp(driver);
  await openFirstOffer(page);
  await pressButton(page, 'Expand panel');
  await captureDialog(page, 'drive-cancel-seat-dialog', /^Cancel .+ seat$/);
  await captureDialog(page, 'drive-cancel-dialog', 'Cancel ride');

  await pressButton(page, 'Edit ride');
  await waitForText(page, /^Save$/);
  await captureState(page, 'offer-edit');
});

test('weekly series', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');
  await pressButton(page, 'Offer a ride');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await pressButton(page, 'Publish offer');
  await page.getByTestId('offer-card').first().click();
  await pressButton(page, 'Expand panel');
  await captureDialog(page, 'drive-cancel-weekly-dialog', 'Cancel ride');

  await pressButton(page, 'Edit ride');
  await captureState(page, 'drive-edit-scope-dialog');

  await pressButton(page, /^Every week/);
  await waitForText(page, 'Edit weekly ride');
  await captureState(
    page,
    'series-edit',
    page.getByRole('checkbox', { name: 'Monday' })
  );
  await captureDialog(page, 'series-cancel-dialog', 'Cancel all weekly rides');
});
