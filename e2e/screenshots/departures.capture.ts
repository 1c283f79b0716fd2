// The Departures tab.
import { setClock, setFeedScenario, signIn, test } from '../support/index.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressButton,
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
    pressButton(page, /^Hauptbahnhof, Linz/)
  );
  await waitForText(page, 'on time');
  await pressButton(page, 'Add to favourites');
  await captureState(page, 'departures');
  await captureOffline(page, 'departures');

  await page.getByTestId('disruption-banner').click();
  await captureState(page, 'departures-disruptions');
  await pressButton(page, 'Close');

  await pressButton(page, /^Now$/);
  await captureState(page, 'departures-time');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await waitForText(page, 'Favourites');
  await captureState(page, 'stations');
});

test('departures that are cancelled or not live', async ({ openApp }) => {
  await setFeedScenario({ mode: 'cancelled' });
  const page = await openApp(await signIn('anna@stahl.example'));
  await pressTab(page, 'Departures');
  await pressButton(page, /^Taubenmarkt/);
  await waitForText(page, 'cancelled');
  await captureState(page, 'departures-cancelled');

  await setFeedScenario({ mode: 'unavailable' });
  await page.reload();
  await pressTab(page, 'Departures');
  await waitForText(page, 'no live data');
  await captureState(page, 'departures-no-live-data');
});
