// The Rides tab and the offer form.
import { seedRides, setClock, signIn, test } from '../support/index.ts';
import { openFirstOffer, openRides } from '../support/rides.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressButton,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('ride lists', async ({ openApp }) => {
  await setClock('monday', '19:30');
  await seedRides();
  const page = await openApp(await signIn('anna@stahl.example'));
  await captureLoadingAndError(page, 'rides-find', '/offers/matches', () =>
    openRides(page, 'Find a ride')
  );
  await page.getByTestId('match-card').first().waitFor();
  await captureState(page, 'rides-find');
  await captureOffline(page, 'rides-find');

  await pressTab(page, 'My bookings');
  await page.getByTestId('booking-card').first().waitFor();
  await captureState(page, 'rides-bookings');

  await pressTab(page, 'My offers');
  await page.getByTestId('request-card').waitFor();
  await captureState(page, 'rides-offers');

  await openFirstOffer(page);
  await captureState(page, 'drive-requested');

  await pressButton(page, 'Expand panel');
  await captureState(page, 'drive-passengers', page.getByText('Edit ride'));
});

test('empty ride lists', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'Find a ride');
  await waitForText(page, 'No rides yet');
  await captureState(page, 'rides-find-empty');

  await pressButton(page, 'Tell me when a ride appears');
  await waitForText(page, 'Ride alerts');
  await captureState(page, 'rides-find-subscribed');

  await pressTab(page, 'My bookings');
  await waitForText(page, 'No bookings yet');
  await captureState(page, 'rides-bookings-empty');

  await captureLoadingAndError(page, 'rides-offers', '/offers', () =>
    pressTab(page, 'My offers')
  );
  await waitForText(page, 'No offers yet');
  await captureState(page, 'rides-offers-empty');
});

test('offer form', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');
  await captureLoadingAndError(page, 'offer-form', '/offers/defaults', () =>
    pressButton(page, 'Offer a ride')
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
  await pressButton(page, 'Publish offer');
  await waitForText(page, 'Use at most');
  await captureState(page, 'offer-form-invalid', noteField);

  await noteField.fill('I wait at the bakery.');
  await pressButton(page, 'Publish offer');
  await page.getByTestId('offer-card').first().waitFor();
  await captureState(page, 'rides-offers-weekly');
});
