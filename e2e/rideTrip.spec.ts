// The trip: the driver shares their position, and the passenger follows the car.
import { advanceClock, expect, test } from './support/index.ts';
import {
  createBookedRide,
  openFirstBooking,
  openFirstOffer,
} from './support/rides.ts';
import { getButton, getVisibleText, pressButton } from './support/steps.ts';

const START_LOCATION = '48.275,14.22';
// One update interval, and the time that a slow machine needs to relay and draw it.
const UPDATE_TIMEOUT_MS = 10_000 + 3000;

/** Opens the booked ride for its passenger, 10 min before departure. */
async function openTrip(openApp, passenger) {
  await advanceClock(110);
  const page = await openApp(passenger);
  await openFirstBooking(page);
  return page;
}

async function startSharing(openApp, driver) {
  const page = await openApp(driver, { location: START_LOCATION });
  await openFirstOffer(page);
  await pressButton(page, 'Start sharing location');
  return page;
}

test('the car appears within 10 s after the driver starts sharing, and moves @acceptance', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  const passengerPage = await openTrip(openApp, passenger);
  await expect(passengerPage.getByTestId('arrival')).toContainText(
    'Markus isn’t sharing their location yet.'
  );
  const driverPage = await startSharing(openApp, driver);

  const car = passengerPage.getByTestId('map-marker-car');
  await expect(car).toHaveAttribute('data-position', START_LOCATION, {
    timeout: 10_000,
  });
  await expect(passengerPage.getByTestId('arrival')).toContainText(
    /Arriving in \d+ min/
  );

  await pressButton(driverPage, 'Back');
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
  const passengerPage = await openTrip(openApp, passenger);
  const driverPage = await startSharing(openApp, driver);
  await expect(passengerPage.getByTestId('map-marker-car')).toBeVisible();

  await getButton(driverPage, 'End trip').first().click();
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
