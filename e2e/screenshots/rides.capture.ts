// The Rides tab.
import { expect, seedRides, setClock, signIn, test } from '../support/index.ts';
import { openFirstOffer, openRides } from '../support/rides.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressLastButton,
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

  await page.getByTestId('ride-time').click();
  await captureState(page, 'rides-find-time');
  await pressLastButton(page, /^Close$/);

  await pressTab(page, 'My bookings');
  await page.getByTestId('booking-card').first().waitFor();
  await captureState(page, 'rides-bookings');
  await captureOffline(page, 'rides-bookings');

  await pressLastButton(page, 'Show past rides');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureState(
    page,
    'rides-bookings-past',
    page.getByRole('heading', { name: 'Past rides' })
  );

  await pressTab(page, 'My offers');
  await page.getByTestId('request-card').waitFor();
  await captureState(page, 'rides-offers');

  await openFirstOffer(page);
  await captureState(page, 'drive-requested');

  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'drive-passengers', page.getByText('Edit ride'));
});

test('empty ride lists', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openRides(page, 'Find a ride');
  await waitForText(page, 'No rides yet');
  await captureState(page, 'rides-find-empty');

  await pressLastButton(page, 'Tell me when a ride appears');
  await waitForText(page, 'Ride alerts');
  await captureState(page, 'rides-find-subscribed');

  // Bookings load when the app starts.
  await captureLoadingAndError(
    page,
    'rides-bookings',
    '/bookings',
    async () => {
      await page.reload();
      await openRides(page, 'My bookings');
    }
  );
  await waitForText(page, 'No bookings yet');
  await captureState(page, 'rides-bookings-empty');

  await captureLoadingAndError(page, 'rides-offers', '/offers', () =>
    pressTab(page, 'My offers')
  );
  await waitForText(page, 'No offers yet');
  await captureState(page, 'rides-offers-empty');
});

test('rides without a home', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ home: null }));
  await openRides(page, 'Find a ride');
  await waitForText(page, 'Where do you commute?');
  await captureState(page, 'rides-find-no-home');
});
