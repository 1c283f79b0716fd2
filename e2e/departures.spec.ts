// The departure board against the real server and the feed stub.
import { expect, setFeedScenario, test } from './support/index.ts';
import { pressButton, restartWithoutApi } from './support/steps.ts';

async function openBoard(page, query, stationName) {
  await page.getByRole('tab', { name: 'Departures' }).click();
  await page.getByPlaceholder('Search stations').fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${stationName}, Linz`) })
    .click();
  return page.getByTestId('departure');
}

test('a cancellation in the feed shows the cancelled badge on its row only @acceptance', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const { stops } = await user.api.get('/stops', { query: 'Taubenmarkt' });
  const { departures } = await user.api.get('/departures', {
    stopId: stops[0].id,
  });
  const cancelled = departures[5];
  await setFeedScenario({
    mode: 'onTime',
    cancelledTripIds: [cancelled.tripId],
  });

  const rows = await openBoard(await openApp(user), 'taubenm', 'Taubenmarkt');

  const cancelledRows = rows.filter({ hasText: 'cancelled' });
  await expect(cancelledRows).toHaveCount(1);
  await expect(cancelledRows).toContainText(cancelled.scheduled.slice(11, 16));
});

test('an open board picks up a feed failure as "no live data"', async ({
  createUser,
  openApp,
}) => {
  const rows = await openBoard(
    await openApp(await createUser()),
    'taubenm',
    'Taubenmarkt'
  );
  await expect(rows.first()).toContainText('on time');

  await setFeedScenario({ mode: 'unavailable' });

  await expect(rows.first()).toContainText('no live data', { timeout: 45_000 });
  await expect(rows.filter({ hasText: 'on time' })).toHaveCount(0);
});

test('a favourite keeps its filter on another device', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const firstPage = await openApp(user);
  await openBoard(firstPage, 'linz hbf', 'Hauptbahnhof');
  await firstPage.getByRole('checkbox', { name: 'Train' }).click();
  await pressButton(firstPage, 'Add to favourites');
  await expect.poll(() => user.api.get('/favorite-stops')).toHaveLength(1);

  const page = await openApp(user);
  await page.getByRole('tab', { name: 'Departures' }).click();
  await pressButton(page, 'Hauptbahnhof, Linz, Train');

  const rows = page.getByTestId('departure');
  await expect(rows.first()).toContainText('Track');
  await expect(rows.getByRole('img', { name: /^(Tram|Bus) / })).toHaveCount(0);
});

test('the board survives a restart while the API is unreachable, and recovers', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  const rows = await openBoard(page, 'taubenm', 'Taubenmarkt');
  await expect(rows.first()).toContainText('on time');

  await restartWithoutApi(page, 'generatedAt');
  await page.getByRole('tab', { name: 'Departures' }).click();
  const banner = page
    .getByRole('status')
    .getByText(/^Offline, updated .*10:0\d$/);
  await expect(banner).toBeVisible();
  await expect(rows.first()).toContainText('no live data');

  await page.unrouteAll();
  await expect(rows.first()).toContainText('on time');
  await expect(banner).toBeHidden();
});

test('the board is not live in airplane mode, and recovers', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  const rows = await openBoard(page, 'taubenm', 'Taubenmarkt');
  await expect(rows.first()).toContainText('on time');

  await page.context().setOffline(true);
  await expect(
    page.getByRole('status').getByText(/^Offline, updated 10:0\d$/)
  ).toBeVisible();
  await expect(rows.first()).toContainText('no live data');

  await page.context().setOffline(false);
  await expect(rows.first()).toContainText('on time');
});
