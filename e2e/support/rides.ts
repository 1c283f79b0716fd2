// Arranges offers and bookings through the API, and opens them in the app.
import type { Page } from '@playwright/test';

import { getServerTime } from './clock.ts';
import { fillTime, pressButton } from './steps.ts';
import { WORK, type TestUser, type UserOptions } from './users.ts';

export interface TestOffer {
  id: string;
  departAt: string;
}

/** 250 m from the test users' home. */
export const MEETING_POINT = { lat: 48.2795, lon: 14.253 };
export const DRIVER = { displayName: 'Markus Huber' };

/** Publishes a ride to the test users' workplace that departs in two hours. */
export async function publishOffer(
  driver: TestUser,
  fields: object = {}
): Promise<TestOffer> {
  return driver.api.post('/offers', {
    originLat: MEETING_POINT.lat,
    originLon: MEETING_POINT.lon,
    meetingPointName: 'Leonding Stadtplatz',
    destLat: WORK.lat,
    destLon: WORK.lon,
    destinationName: 'voestalpine',
    departAt: await getServerTime(120),
    seatsTotal: 3,
    carText: 'Blue Škoda Octavia',
    ...fields,
  });
}

/** Returns the id of the confirmed booking. */
export async function bookSeat(
  passenger: TestUser,
  driver: TestUser,
  offer: TestOffer
): Promise<string> {
  const { id } = await passenger.api.post<{ id: string }>(
    `/offers/${offer.id}/bookings`,
    {}
  );
  await driver.api.post(`/bookings/${id}/confirm`);
  return id;
}

/** Creates a driver and a passenger with a confirmed seat on the driver's offer. */
export async function createBookedRide(
  createUser: (options?: UserOptions) => Promise<TestUser>
): Promise<{ driver: TestUser; passenger: TestUser; bookingId: string }> {
  const driver = await createUser(DRIVER);
  const passenger = await createUser();
  const bookingId = await bookSeat(
    passenger,
    driver,
    await publishOffer(driver)
  );
  return { driver, passenger, bookingId };
}

export async function openRides(
  page: Page,
  section: 'Find a ride' | 'My bookings' | 'My offers'
): Promise<void> {
  await page.getByTestId('tab-Rides').click();
  await page.getByRole('tab', { name: section }).click();
}

/** Searches today's rides to work around `clockTime` (HH:mm). */
export async function findRideToWork(
  page: Page,
  clockTime = '12:00'
): Promise<void> {
  await openRides(page, 'Find a ride');
  await page.getByRole('radio', { name: 'To work' }).click();
  await page.getByTestId('ride-time').click();
  await page
    .getByLabel('Date', { exact: true })
    .fill((await getServerTime()).slice(0, 10));
  await fillTime(page, clockTime);
  await pressButton(page, 'Done');
}

export async function openFirstBooking(page: Page): Promise<void> {
  await openRides(page, 'My bookings');
  await page.getByTestId('booking-card').getByRole('button').first().click();
}

export async function openFirstOffer(page: Page): Promise<void> {
  await openRides(page, 'My offers');
  await page.getByTestId('offer-card').first().click();
}

/** Publishes the return trip of `publishOffer`'s ride, and the same ride on the next day. */
export async function publishFollowUpOffers(driver: TestUser): Promise<void> {
  await publishOffer(driver, { departAt: await getServerTime(26 * 60) });
  await publishOffer(driver, {
    originLat: WORK.lat,
    originLon: WORK.lon,
    destLat: MEETING_POINT.lat,
    destLon: MEETING_POINT.lon,
    departAt: await getServerTime(10 * 60),
  });
}
