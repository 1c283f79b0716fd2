// The Plan tab and Route detail.
import {
  seedRides,
  setClock,
  setFeedScenario,
  signIn,
  test,
} from '../support/index.ts';
import { openCommuteRoute } from '../support/plan.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressLastButton,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

// Trams and city buses have live data.
const URFAHR_HOME = {
  address: 'Freistädter Straße 62, 4040 Linz',
  lat: 48.3222,
  lon: 14.2905,
};

test('plan', async ({ openApp }) => {
  await setClock('tuesday', '07:05');
  await setFeedScenario({ mode: 'normal' });
  await seedRides();
  const page = await openApp(await signIn('anna@stahl.example'));
  await page.getByTestId('commute-route').waitFor();
  await captureState(page, 'plan');
  await captureOffline(page, 'plan');

  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'plan-expanded');

  await pressLastButton(page, /^Arrive by/);
  await captureState(page, 'plan-arrival-time');
  await pressLastButton(page, 'Close');

  await pressLastButton(page, 'Where to?');
  await captureState(page, 'plan-search');
});

test('plan results', async ({ createUser, openApp }) => {
  const page = await openApp(
    await createUser({ defaultModes: ['transit', 'bike', 'car', 'ride'] })
  );
  await page.getByTestId('commute-route').waitFor();
  await captureLoadingAndError(page, 'results', '/routes', () =>
    pressLastButton(page, 'All routes')
  );
  await page.getByTestId('route-card').first().waitFor();
  await captureState(page, 'results');
  await captureOffline(page, 'results');

  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'results-expanded');

  await page
    .getByTestId('route-card')
    .filter({ has: page.getByTestId('leg-car') })
    .first()
    .click();
  await waitForText(page, 'Offer this as a ride');
  await captureState(page, 'route-car');
  await pressLastButton(page, 'Back');

  await pressLastButton(page, 'Leave now');
  await captureState(page, 'results-time');
  await pressLastButton(page, /^Close$/);

  await pressLastButton(page, /^Sort by/);
  await captureState(page, 'results-sort');
});

test('plan without results', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ defaultModes: ['ride'] }));
  await pressLastButton(page, 'All routes');
  await waitForText(page, 'No routes for this filter');
  await captureState(page, 'results-empty');

  const newUserPage = await openApp(await createUser({ home: null }), {
    location: '48.2082,16.3738',
  });
  await waitForText(newUserPage, 'Add home');
  await captureState(newUserPage, 'plan-empty');

  await pressLastButton(newUserPage, /^Work voestalpine/);
  await waitForText(newUserPage, 'Outside service area');
  await captureState(newUserPage, 'results-outside-service-area');
});

test('route detail', async ({ createUser, openApp }) => {
  const page = await openApp(
    await createUser({ defaultModes: ['transit'], home: URFAHR_HOME })
  );
  const tripIds = await openCommuteRoute(page);
  await captureState(page, 'route');

  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'route-expanded');

  await setFeedScenario({
    mode: 'onTime',
    cancelledTripIds: tripIds.slice(0, 1),
  });
  await captureOffline(page, 'route');
  await page.getByTestId('alternative-route').waitFor({ timeout: 45_000 });
  await captureState(page, 'route-cancelled');
});

test('commute card', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  await page.getByTestId('commute-route').waitFor();
  await captureLoadingAndError(page, 'plan', '/routes', () =>
    pressLastButton(page, 'Switch direction')
  );
  await page.getByTestId('commute-route').waitFor();
  await captureState(page, 'plan-to-home');
});

test('search without a position', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ home: null }), {
    location: 'denied',
  });
  await pressLastButton(page, /^Work voestalpine/);
  await waitForText(page, 'Search address');
  await captureState(page, 'results-no-start');

  await pressLastButton(page, 'Search address');
  await pressLastButton(page, 'Current location');
  await waitForText(page, 'no access to your location');
  await captureState(page, 'place-search-location-denied');
});

test('route with transfers', async ({ createUser, openApp }) => {
  await setFeedScenario({ mode: 'normal' });
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  await page.getByTestId('commute-route').waitFor();
  await pressLastButton(page, 'All routes');
  await pressLastButton(page, 'Expand panel');
  await page.getByTestId('route-card').first().waitFor();
  await captureState(page, 'results-transit');

  await page
    .getByTestId('route-card')
    .filter({ hasText: /\d transfer/ })
    .nth(1)
    .click();
  await pressLastButton(page, 'Remind me to leave');
  await waitForText(page, 'Reminder set for');
  await pressLastButton(page, 'Expand panel');
  await captureState(page, 'route-reminder');

  const stopsButton = page.getByRole('button', { name: /^\d+ stops/ }).first();
  await stopsButton.click();
  await captureState(page, 'route-stops', stopsButton);
});
