// Ride detail in each booking state.
import type { Page } from '@playwright/test';

import { advanceClock, test, type TestUser } from '../support/index.ts';
import { searchCommute } from '../support/plan.ts';
import {
  bookSeat,
  createBookedRide,
  DRIVER,
  findRideToWork,
  openFirstBooking,
  publishFollowUpOffers,
  publishOffer,
} from '../support/rides.ts';
import {
  captureDialog,
  captureLoadingAndError,
  captureOffline,
  failRequests,
  pressLastButton,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

async function openFirstMatch(page: Page): Promise<void> {
  await findRideToWork(page);
  await page.getByTestId('match-card').click();
}

async function requestSeat(page: Page, driver: TestUser): Promise<string> {
  await pressLastButton(page, /^(Book seat|Ask again)$/);
  await waitForText(page, 'Waiting for Markus');
  const { results } = await driver.api.get<{ results: [{ id: string }] }>(
    '/bookings',
    { role: 'driver' }
  );
  return results[0].id;
}

test('booking', async ({ createUser, openApp }) => {
  const driver = await createUser(DRIVER);
  const offer = await publishOffer(driver, {
    flexMin: 5,
    maxDetourMin: 10,
    note: 'Non-smoking car. There is room for a folding bike.',
  });
  const page = await openApp(await createUser());
  await findRideToWork(page);
  await captureLoadingAndError(page, 'ride', `/offers/${offer.id}`, () =>
    page.getByTestId('match-card').click()
  );
  await page.getByTestId('booking-hint').waitFor();
  await captureState(page, 'ride-bookable');
  await captureOffline(page, 'ride');

  await captureLoadingAndError(page, 'ride-pickup', '/meeting-points', () =>
    pressLastButton(page, 'Change pickup')
  );
  await waitForText(page, / away/);
  await captureState(page, 'ride-pickup');
  await pressLastButton(page, 'Back');

  const bookingId = await requestSeat(page, driver);
  await captureState(page, 'ride-requested');
  await captureDialog(page, 'ride-withdraw-dialog', 'Withdraw request');

  await driver.api.post(`/bookings/${bookingId}/confirm`);
  await waitForText(page, 'Your seat is booked');
  await captureState(page, 'ride-confirmed');
  await captureDialog(page, 'ride-cancel-dialog', 'Cancel booking');

  await driver.api.post(`/offers/${offer.id}/cancel`);
  await waitForText(page, 'Gets you there by');
  await captureState(page, 'ride-cancelled');
});

test('follow-up rides', async ({ createUser, openApp }) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await publishFollowUpOffers(driver);
  const page = await openApp(passenger);
  await openFirstBooking(page);
  await pressLastButton(page, 'Expand panel');
  const nextRideRow = page.getByTestId('follow-up-nextRide');
  await captureState(page, 'ride-follow-ups', nextRideRow);

  await nextRideRow.getByRole('button', { name: 'Request' }).click();
  await nextRideRow.getByText('Requested').waitFor();
  await captureState(page, 'ride-follow-ups-requested', nextRideRow);
});

test('failed requests', async ({ createUser, openApp }) => {
  const driver = await createUser(DRIVER);
  await publishOffer(driver);
  const page = await openApp(await createUser());
  await openFirstMatch(page);
  await driver.api.post(`/bookings/${await requestSeat(page, driver)}/decline`);
  await waitForText(page, 'can’t take you this time');
  await captureState(page, 'ride-declined');

  await requestSeat(page, driver);
  await advanceClock(61);
  await page.reload();
  await openFirstMatch(page);
  await waitForText(page, 'didn’t answer in time');
  await captureState(page, 'ride-unanswered');
});

test('rides that cannot be booked', async ({ createUser, openApp }) => {
  const driver = await createUser(DRIVER);
  const offer = await publishOffer(driver, { seatsTotal: 1 });
  await bookSeat(await createUser(), driver, offer);
  const page = await openApp(await createUser());

  for (const [name, text] of [
    ['ride-full', 'All seats are taken'],
    ['ride-closed', 'Booking closed'],
  ] as const) {
    await openFirstMatch(page);
    await waitForText(page, text);
    await waitForText(page, 'Gets you there by');
    await captureState(page, name);
    await advanceClock(61);
    await page.reload();
  }
});

test('ride in a route', async ({ createUser, openApp }) => {
  await publishOffer(await createUser(DRIVER));
  const page = await openApp(await createUser({ defaultModes: ['ride'] }));
  await searchCommute(page, '11:45');
  await page.getByTestId('route-card').first().click();
  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'route-ride', page.getByText('Book seat'));
});

test('withdrawn request', async ({ createUser, openApp }) => {
  const driver = await createUser(DRIVER);
  await publishOffer(driver);
  const page = await openApp(await createUser());
  await openFirstMatch(page);
  await requestSeat(page, driver);
  await pressLastButton(page, 'Expand panel');
  await pressLastButton(page, 'Withdraw request');
  await page.getByTestId('confirm-button').click();
  await waitForText(page, 'You cancelled this booking');
  await captureState(page, 'ride-withdrawn');
});

test('ride that no longer exists', async ({ createUser, openApp }) => {
  const offer = await publishOffer(await createUser(DRIVER));
  const page = await openApp(await createUser());
  await failRequests(page, `/offers/${offer.id}`, {
    status: 404,
    code: 'not_found',
  });
  await openFirstMatch(page);
  await waitForText(page, 'no longer available');
  await captureState(page, 'ride-not-found');
});
