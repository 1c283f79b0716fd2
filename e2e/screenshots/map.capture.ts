// The Map tab.
import { signIn, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('map', async ({ openApp }) => {
  const page = await openApp(await signIn('anna@stahl.example'));
  await captureLoadingAndError(page, 'map', '/stops/nearby', () =>
    pressTab(page, 'Map')
  );
  await waitForText(page, 'Mozartkreuzung');
  await captureState(page, 'map');
  await captureOffline(page, 'map');

  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await page.getByRole('checkbox', { name: 'Taxi' }).click();
  await captureState(page, 'map-layers');

  await page
    .getByTestId('station-map')
    .click({ position: { x: 90, y: 330 }, delay: 800 });
  await waitForText(page, 'Stations near this point');
  await captureState(page, 'map-pin');
});

test('map without a position in the region', async ({ openApp }) => {
  const user = await signIn('anna@stahl.example');
  for (const [name, location, text] of [
    ['map-location-denied', 'denied', 'Location is off'],
    ['map-empty', '48.2082,16.3738', 'Show Linz'],
  ] as const) {
    const page = await openApp(user, { location });
    await pressTab(page, 'Map');
    await waitForText(page, text);
    await captureState(page, name);
    await page.close();
  }
});
