// Ride detail during the trip, for the driver and the passenger.
import type { Page } from '@playwright/test';

import { advanceClock, test } from '../support/index.ts';
import {
  createBookedRide,
  MEETING_POINT,
  openFirstBooking,
  openFirstOffer,
} from '../support/rides.ts';
import { pressLastButton, shiftAppClock, waitForText } from './actions.ts';
import { captureState } from './capture.ts';

async function moveDevice(page: Page, lat: number, lon: number): Promise<void> {
  await page.evaluate(
    `pendloPreview.setPosition({ lat: ${lat}, lon: ${lon}, heading: 80 })`
  );
}

test('trip', async ({ createUser, openApp }) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await advanceClock(114);
  const page = await openApp(passenger);
  await openFirstBooking(page);
  await waitForText(page, 'isn’t sharing their location yet');
  await captureState(page, 'trip-not-sharing');

  const driverPage = await openApp(driver, { location: '48.275,14.22' });
  await openFirstOffer(driverPage);
  await captureState(driverPage, 'drive-ready');

  await pressLastButton(driverPage, 'Start sharing location');
  await waitForText(page, /Arriving in/);
  await captureState(driverPage, 'drive-sharing');
  await captureState(page, 'trip-approaching');

  await moveDevice(driverPage, MEETING_POINT.lat, MEETING_POINT.lon);
  await waitForText(page, 'Markus is here');
  await captureState(page, 'trip-at-pickup');

  await shiftAppClock(driverPage, 8);
  await page.reload();
  await openFirstBooking(page);
  await moveDevice(driverPage, 48.2882, 14.275);
  await waitForText(page, /min to go/);
  await captureState(page, 'trip-on-board');
  await waitForText(driverPage, 'Navigate to next stop');
  await waitForText(driverPage, 'Sharing your location');
  await captureState(driverPage, 'drive-on-board');

  await driverPage.context().setOffline(true);
  await advanceClock(3);
  await page.reload();
  await openFirstBooking(page);
  await waitForText(page, /^Last seen/);
  await captureState(page, 'trip-stale');
  await captureState(driverPage, 'drive-offline');

  await driverPage.context().setOffline(false);
  await pressLastButton(driverPage, 'End trip');
  await captureState(driverPage, 'drive-end-dialog');
  await driverPage.getByTestId('confirm-button').click();
  await waitForText(page, 'This ride is over');
  await captureState(page, 'trip-completed');
  await captureState(driverPage, 'drive-completed');
});

test('driver who does not share', async ({ createUser, openApp }) => {
  const { driver, passenger } = await createBookedRide(createUser);
  await advanceClock(123);
  const driverPage = await openApp(driver, { location: 'denied' });
  await openFirstOffer(driverPage);
  await pressLastButton(driverPage, 'Start sharing location');
  await waitForText(driverPage, 'Open settings');
  await captureState(driverPage, 'drive-location-denied');
  await driverPage.close();

  const page = await openApp(passenger);
  await openFirstBooking(page);
  await page.getByTestId('transit-fallback').waitFor();
  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'trip-overdue');
});
