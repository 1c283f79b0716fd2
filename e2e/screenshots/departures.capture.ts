// The Departures tab.
import { setClock, setFeedScenario, signIn, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  failRequests,
  pressLastButton,
  pressTab,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('departures', async ({ createUser, openApp }) => {
  await setClock('tuesday', '07:20');
  await setFeedScenario({ mode: 'normal' });
  const page = await openApp(await createUser());
  await pressTab(page, 'Departures');

  const searchField = page.getByPlaceholder('Search stations');
  await searchField.fill('xyzzy');
  await waitForText(page, 'No station matches');
  await captureState(page, 'stations-empty');

  await searchField.clear();
  await captureLoadingAndError(page, 'stations', '/stops', () =>
    searchField.fill('bahnhof')
  );
  await waitForText(page, 'Hauptbahnhof');
  await captureState(page, 'stations-search');

  await captureLoadingAndError(page, 'departures', '/departures', () =>
    pressLastButton(page, /^Hauptbahnhof, Linz/)
  );
  await waitForText(page, 'on time');
  await pressLastButton(page, 'Add to favourites');
  await captureState(page, 'departures');
  await captureOffline(page, 'departures');

  await page.getByTestId('disruption-banner').click();
  await captureState(page, 'departures-disruptions');
  await pressLastButton(page, 'Close');

  await pressLastButton(page, /^Now$/);
  await captureState(page, 'departures-time');
  await pressLastButton(page, 'Close');

  await pressLastButton(page, 'Back');
  await waitForText(page, 'Favourites');
  await captureState(page, 'stations');
});

test('departures that are cancelled or not live', async ({ openApp }) => {
  await setFeedScenario({ mode: 'cancelled' });
  const page = await openApp(await signIn('anna@stahl.example'));
  await pressTab(page, 'Departures');
  await pressLastButton(page, /^Taubenmarkt/);
  await waitForText(page, 'cancelled');
  await captureState(page, 'departures-cancelled');

  await setFeedScenario({ mode: 'unavailable' });
  await page.reload();
  await pressTab(page, 'Departures');
  await waitForText(page, 'no live data');
  await captureState(page, 'departures-no-live-data');
});

test('stations without a position', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { location: 'denied' });
  await pressTab(page, 'Departures');
  await waitForText(page, 'Taubenmarkt');
  await captureState(page, 'stations-location-denied');
  await captureOffline(page, 'stations');

  await failRequests(page, '/departures', { status: 404, code: 'not_found' });
  await pressLastButton(page, /^Taubenmarkt/);
  await waitForText(page, 'no longer in the timetable');
  await captureState(page, 'departures-not-found');
});

test('empty board', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  // Every line of the sample region runs day and night, so no real board is empty.
  await page.route(/\/departures\?/, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), departures: [] },
    });
  });
  await pressTab(page, 'Departures');
  await pressLastButton(page, /^Taubenmarkt/);
  await waitForText(page, 'No departures in the next hours');
  await captureState(page, 'departures-empty');

  await page.getByRole('checkbox', { name: 'Bus' }).click();
  await waitForText(page, 'No departures for this filter');
  await captureState(page, 'departures-filter-empty');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
