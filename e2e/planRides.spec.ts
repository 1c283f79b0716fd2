// Rides in the planner: booking one from a route, and offering a car route.
import { expect, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import { bookSeat, publishOffer, type TestOffer } from './support/rides.ts';
import { captureResponse, getButton, pressButton } from './support/steps.ts';

test('a ride in the results leads through "Book seat" to a request', async ({
  createUser,
  openApp,
}) => {
  const driver = await createUser({ displayName: 'Jonas Maier' });
  await publishOffer(driver, { seatsTotal: 2 });
  const page = await openApp(await createUser({ defaultModes: ['ride'] }));
  await searchCommute(page, '12:00');
  await page.getByTestId('route-card').filter({ hasText: 'Jonas' }).click();

  await pressButton(page, 'Book seat');
  await expect(page.getByText('2 of 2 seats free')).toBeAttached();
  await getButton(page, 'Book seat').last().click();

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

  await pressButton(page, 'Offer this as a ride');
  const offer = await captureResponse<TestOffer>(page, 'POST', '/offers', () =>
    pressButton(page, 'Publish offer')
  );

  const passenger = await createUser();
  await bookSeat(passenger, driver, offer);
  const passengerPage = await openApp(passenger);
  await expect(getButton(passengerPage, /Ride with Jonas/)).toBeAttached();
});
