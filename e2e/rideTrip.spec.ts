// The trip: the driver shares their position, and the passenger follows the car.
import { advanceClock, expect, test } from './support/index.ts';
import {
  bookSeat,
  DRIVER,
  getVisibleText,
  openFirstBooking,
  openFirstOffer,
  publishOffer,
} from './support/rides.ts';

const START_LOCATION = '48.275,14.22';
// One update interval, and the time that a slow machine needs to relay and draw it.
const UPDATE_TIMEOUT_MS = 10_000 + 3000;

async function createBookedRide(createUser) {
  const [driver, passenger] = [await createUser(DRIVER), await createUser()];
  await bookSeat(passenger, driver, await publishOffer(driver));
  return { driver, passenger };
}

test('the car appears within 10 s after the driver starts sharing, and moves', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await advanceClock(110);
  const passengerPage = await openApp(passenger);
  await openFirstBooking(passengerPage);
  await expect(passengerPage.getByTestId('arrival')).toContainText(
    'Markus isn’t sharing their location yet.'
  );
  const driverPage = await openApp(driver, { location: START_LOCATION });
  await openFirstOffer(driverPage);

  await driverPage
    .getByRole('button', { name: 'Start sharing location' })
    .click();

  const car = passengerPage.getByTestId('map-marker-car');
  await expect(car).toHaveAttribute('data-position', START_LOCATION, {
    timeout: 10_000,
  });
  await expect(passengerPage.getByTestId('arrival')).toContainText(
    /Arriving in \d+ min/
  );

  await driverPage.getByRole('button', { name: 'Back' }).click();
  await driverPage.evaluate(
    'pendloPreview.setPosition({ lat: 48.278, lon: 14.24, heading: 80 })'
  );

  await expect(car).toHaveAttribute('data-position', '48.278,14.24', {
    timeout: UPDATE_TIMEOUT_MS,
  });
});

test('"End trip" removes the car from the passenger’s map', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await advanceClock(110);
  const passengerPage = await openApp(passenger);
  await openFirstBooking(passengerPage);
  const driverPage = await openApp(driver, { location: START_LOCATION });
  await openFirstOffer(driverPage);
  await driverPage
    .getByRole('button', { name: 'Start sharing location' })
    .click();
  await expect(passengerPage.getByTestId('map-marker-car')).toBeVisible();

  await driverPage.getByRole('button', { name: 'End trip' }).first().click();
  await driverPage.getByTestId('confirm-button').click();

  await expect(getVisibleText(passengerPage, 'Completed')).toBeVisible();
  await expect(passengerPage.getByTestId('map-marker-car')).toHaveCount(0);
});

test('a confirmed ride reminds both sides when sharing can start', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await advanceClock(100);

  for (const [user, title] of [
    [driver, 'You drive at 12:00'],
    [passenger, 'Markus picks you up at 12:00'],
  ] as const) {
    const page = await openApp(user);
    await page.clock.install();
    await page.reload();
    await (user === driver ? openFirstOffer(page) : openFirstBooking(page));
    await page.clock.fastForward('05:30');

    await expect(page.getByTestId('notification')).toContainText(title);
  }
});
