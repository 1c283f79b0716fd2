// Rides in the planner: booking one from a route, and offering a car route.
import { expect, getServerTime, HOME, test, WORK } from './support/index.ts';

test('a ride in the results leads through "Book seat" to a request', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser({ displayName: 'Jonas Maier' });
  await driver.api.post('/offers', {
    originLat: HOME.lat,
    originLon: HOME.lon,
    destLat: WORK.lat,
    destLon: WORK.lon,
    meetingPointName: 'Leonding Stadtplatz',
    destinationName: 'Werkstor',
    seatsTotal: 2,
    departAt: await getServerTime(120),
  });
  const page = await openApp(await createUser({ defaultModes: ['ride'] }));
  await page.getByRole('button', { name: 'All routes' }).click();
  await page.getByRole('button', { name: 'Leave now' }).click();
  await page.getByLabel('Time', { exact: true }).fill('12:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByTestId('route-card').filter({ hasText: 'Jonas' }).click();

  await page.getByRole('button', { name: 'Book seat' }).click();
  await expect(page.getByText('2 of 2 seats free')).toBeAttached();
  await page.getByRole('button', { name: 'Book seat' }).last().click();

  await expect(page.getByText(/Waiting for Jonas/)).toBeVisible();
});

test('a car route becomes an offer, and its passenger sees it on Plan', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser({
    displayName: 'Jonas Maier',
    defaultModes: ['car'],
  });
  const page = await openApp(driver);
  await page.getByTestId('commute-route').click();

  await page.getByRole('button', { name: 'Offer this as a ride' }).click();
  const creation = page.waitForResponse(
    response =>
      response.url().endsWith('/offers') &&
      response.request().method() === 'POST'
  );
  await page.getByRole('button', { name: 'Publish offer' }).click();
  const offer = (await (await creation).json()) as { id: string };

  const passenger = await createUser();
  const booking = await passenger.api.post<{ id: string }>(
    `/offers/${offer.id}/bookings`,
    {}
  );
  await driver.api.post(`/bookings/${booking.id}/confirm`);
  const passengerPage = await openApp(passenger);
  await expect(
    passengerPage.getByRole('button', { name: /Ride with Jonas/ })
  ).toBeAttached();
});
