// Offering and booking a ride, with driver and passenger in browser contexts of their own.
import { advanceClock, expect, getServerTime, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import {
  createBookedRide,
  DRIVER,
  findRideToWork,
  openFirstBooking,
  openFirstOffer,
  openRides,
  publishOffer,
} from './support/rides.ts';
import {
  fillTime,
  getButton,
  getVisibleText,
  pressButton,
  restartWithoutApi,
} from './support/steps.ts';

test('a new account has no offers and an "Offer a ride" button @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());

  await openRides(page, 'My offers');

  await expect(getButton(page, 'Offer a ride')).toBeEnabled();
  await expect(page.getByTestId('offer-card')).toHaveCount(0);
});

test('an offer in 2 h with 3 seats is listed as open with 3 seats left @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');

  await pressButton(page, 'Offer a ride');
  await page
    .getByLabel('Date', { exact: true })
    .fill((await getServerTime()).slice(0, 10));
  await fillTime(page, '12:00');
  await expect(page.getByTestId('seat-count')).toHaveText('3');
  await pressButton(page, 'Publish offer');

  await expect(page.getByTestId('offer-card')).toHaveText(
    /Today.*Open.*12:00.*3 seats left/
  );
});

test('59 min before departure, "Book seat" is disabled with "Booking closed" @acceptance', async ({
  createUser,
  openApp,
}) => {
  await publishOffer(await createUser(DRIVER));
  await advanceClock(61);
  const page = await openApp(await createUser());

  await findRideToWork(page);
  await page.getByTestId('match-card').click();

  await expect(getButton(page, 'Book seat')).toBeDisabled();
  await expect(page.getByTestId('booking-hint')).toHaveText('Booking closed');
});

test('once the only seat is confirmed, another passenger sees the ride as full @acceptance', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser(DRIVER);
  await publishOffer(driver, { seatsTotal: 1 });
  const driverPage = await openApp(driver);
  await openRides(driverPage, 'My offers');
  const passengerPage = await openApp(await createUser());
  await findRideToWork(passengerPage);
  await passengerPage.getByTestId('match-card').click();

  await pressButton(passengerPage, 'Book seat');
  await pressButton(driverPage, 'Accept');

  await expect(getVisibleText(passengerPage, 'Confirmed')).toBeVisible();
  const otherPage = await openApp(
    await createUser({ displayName: 'Elif Kaya' })
  );
  await findRideToWork(otherPage);
  await otherPage.getByTestId('match-card').click();
  await expect(getVisibleText(otherPage, 'Full')).toBeVisible();
  await expect(getButton(otherPage, 'Book seat')).toBeDisabled();
});

test('when the driver cancels, the notification leads to public transport that arrives in time', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  const passengerPage = await openApp(passenger);
  const driverPage = await openApp(driver);
  await openFirstOffer(driverPage);

  await pressButton(driverPage, 'Cancel ride');
  await driverPage.getByTestId('confirm-button').click();
  await passengerPage.getByTestId('notification').click();

  await expect(
    getVisibleText(passengerPage, 'Markus cancelled this ride.')
  ).toBeVisible();
  await expect(passengerPage.getByTestId('transit-fallback')).toContainText(
    /Gets you there by 12:\d\d/
  );
});

test('in airplane mode, Plan keeps its results and "Book seat" is disabled @acceptance', async ({
  createUser,
  openApp,
}) => {
  await publishOffer(await createUser(DRIVER));
  const page = await openApp(await createUser({ defaultModes: ['ride'] }));
  await searchCommute(page, '11:45');
  await expect(page.getByTestId('leg-ride').first()).toBeVisible();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, /^Offline, updated 10:0\d$/)).toBeVisible();
  await page.getByTestId('route-card').first().click();
  await expect(getButton(page, 'Book seat')).toBeDisabled();
});

test('a booked ride is readable after a restart while the API is unreachable', async ({
  createUser,
  openApp,
}) => {
  const { passenger } = await createBookedRide(createUser);
  const page = await openApp(passenger);

  await restartWithoutApi(page, 'chatThread');
  await openFirstBooking(page);

  await expect(page.getByTestId('ride-stop').last()).toContainText(
    'voestalpine'
  );
  await expect(getVisibleText(page, 'Blue Škoda Octavia').last()).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test('driver and passenger chat, and an unread message is counted', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  const driverPage = await openApp(driver);
  await openFirstOffer(driverPage);
  const passengerPage = await openApp(passenger);
  await openFirstBooking(passengerPage);
  await passengerPage
    .getByRole('button', { name: 'Message', exact: true })
    .click();

  await passengerPage
    .getByLabel('Write a message')
    .fill('Room for a <b>bike</b>? 🚲');
  await passengerPage
    .getByRole('button', { name: 'Send', exact: true })
    .click();
  await pressButton(driverPage, 'Message Clara, 1 new message');
  await pressButton(driverPage, 'Running 5 min late');

  await expect(
    driverPage.getByRole('article', {
      name: 'Clara Berger: Room for a <b>bike</b>? 🚲',
    })
  ).toBeVisible();
  await expect(
    passengerPage.getByRole('article', {
      name: 'Markus Huber: Running 5 min late',
    })
  ).toBeVisible();
});

test('chat is disabled offline, and shows the missed message after reconnecting', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger, bookingId } = await createBookedRide(createUser);
  const page = await openApp(passenger);
  await openFirstBooking(page);
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  const phrase = getButton(page, "I'm at the meeting point");
  await expect(phrase).toBeEnabled();

  await page.context().setOffline(true);
  await expect(phrase).toBeDisabled();
  await driver.api.post(`/bookings/${bookingId}/messages`, {
    text: 'See you at noon',
  });
  await page.context().setOffline(false);

  await expect(
    page.getByRole('article', { name: 'See you at noon' })
  ).toBeVisible();
  await expect(phrase).toBeEnabled();
});
