// The daily commute: detours, rides to a station, weekly series, follow-ups and subscriptions.
import { expect, getServerTime, HOME, test, WORK } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import {
  createBookedRide,
  DRIVER,
  findRideToWork,
  openFirstBooking,
  openFirstOffer,
  openRides,
  publishFollowUpOffers,
  publishOffer,
} from './support/rides.ts';
import {
  fillTime,
  getButton,
  getVisibleText,
  pressButton,
} from './support/steps.ts';

/** More than 2 km west of the test users' home, which lies on the way to their workplace. */
const FROM_RUFLING = {
  originLat: 48.275,
  originLon: 14.22,
  meetingPointName: 'Leonding Rufling',
  maxDetourMin: 15,
};

test('a passenger moves their pickup on a ride along the way, and the driver sees it before accepting', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser(DRIVER);
  await publishOffer(driver, FROM_RUFLING);
  const passengerPage = await openApp(await createUser());
  await findRideToWork(passengerPage);
  const card = passengerPage.getByTestId('match-card');
  await expect(card).toContainText('Along your way');
  await card.click();

  await pressButton(passengerPage, 'Change pickup');
  await pressButton(passengerPage, /^Leonding Bahnhof/);
  await pressButton(passengerPage, 'Book seat');

  const driverPage = await openApp(driver);
  await openRides(driverPage, 'My offers');
  const request = driverPage.getByTestId('request-card');
  await expect(request).toHaveText(
    /Leonding Bahnhof.*\+\d+ min detour.*Accept/
  );
  await expect(request).not.toContainText(HOME.address.slice(0, 12));
});

test('a ride to a station is booked from Route detail with that station as drop-off', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser(DRIVER);
  // Zaubertal has no quick bus to the 12:06 train, so the ride is worth the change.
  await publishOffer(driver, {
    originLat: 48.2915,
    originLon: 14.257,
    meetingPointName: 'Leonding Zaubertal',
    departAt: await getServerTime(110),
    destLat: 48.2904,
    destLon: 14.2915,
    destinationName: 'Linz Hauptbahnhof',
  });
  const page = await openApp(
    await createUser({
      defaultModes: ['ride', 'transit'],
      home: {
        address: 'Zaubertalstraße 40, 4060 Leonding',
        lat: 48.2925,
        lon: 14.2555,
      },
      work: { address: 'Bahnhofweg 1, 4470 Enns', lat: 48.2228, lon: 14.4665 },
    })
  );
  await searchCommute(page, '11:45');

  await page
    .getByTestId('route-card')
    .filter({ has: page.getByTestId('leg-ride') })
    .first()
    .click();
  await pressButton(page, 'Book seat');
  await expect(page.getByTestId('booking-hint')).toBeVisible();
  await pressButton(page, 'Book seat');

  await expect(getVisibleText(page, 'Requested')).toBeVisible();
  await expect(page.getByTestId('ride-stop').last()).toContainText(
    'Hauptbahnhof'
  );
  await expect(page.getByTestId('transit-fallback')).toBeVisible();
});

test('a weekly series is published with its way back, and one day of it is cancelled', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await openRides(page, 'My offers');
  await pressButton(page, 'Offer a ride');
  await fillTime(page, '13:00');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  for (const name of ['Monday', 'Tuesday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('switch', { name: 'Skip public holidays' }).click();
  await page.getByRole('switch', { name: 'Also offer the way back' }).click();
  await page.getByTestId('returnAt').getByLabel('Time').fill('21:30');
  await pressButton(page, 'Publish offer');
  const cards = page.getByTestId('offer-card');
  await expect(
    getVisibleText(page, 'Wed, Thu, 13:00 · back 21:30')
  ).toBeVisible();
  await expect(cards).toHaveCount(8);

  await cards.first().click();
  await pressButton(page, 'Cancel ride');
  await pressButton(page, 'Cancel only this ride');

  await expect(cards.first()).toContainText('Cancelled');
  await expect(cards.filter({ hasText: 'Open' })).toHaveCount(7);
});

test('a whole series is changed, and then cancelled', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser(DRIVER);
  await driver.api.post('/offer-series', {
    ...FROM_RUFLING,
    destLat: WORK.lat,
    destLon: WORK.lon,
    destinationName: 'voestalpine',
    seatsTotal: 3,
    weekdays: [4],
    departTime: '07:00',
    skipsHolidays: false,
  });
  const page = await openApp(driver);
  await openFirstOffer(page);

  await pressButton(page, 'Edit ride');
  await pressButton(page, /^Every week/);
  await fillTime(page, '07:15');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('offer-card')).toHaveText([/07:15/, /07:15/]);

  await pressButton(page, /^Thu, 07:15/);
  await pressButton(page, 'Cancel all weekly rides');
  await page.getByTestId('confirm-button').click();
  await expect(getVisibleText(page, 'No offers yet')).toBeVisible();
});

test('the return trip and the same ride next time are each requested in one tap', async ({
  createUser,
  openApp,
}) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await publishFollowUpOffers(driver);
  const page = await openApp(passenger);
  await openFirstBooking(page);

  for (const kind of ['returnTrip', 'nextRide']) {
    const row = page.getByTestId(`follow-up-${kind}`);
    await row.getByRole('button', { name: 'Request', exact: true }).click();
    await expect(row).toContainText('Requested');
  }
});

test('"Tell me when a ride appears" notifies about a new offer, and can be removed', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await findRideToWork(page);
  await pressButton(page, 'Tell me when a ride appears');
  const removeButton = getButton(page, 'Remove alert for Today, 12:00');
  await expect(removeButton).toBeVisible();

  await publishOffer(await createUser(DRIVER), FROM_RUFLING);
  await page
    .getByTestId('notification')
    .getByText('Markus drives your way')
    .click({ timeout: 90_000 });

  await expect(getVisibleText(page, 'Your pickup')).toBeVisible();
  await pressButton(page, 'Back');
  await removeButton.click();
  await expect(removeButton).toHaveCount(0);
});
