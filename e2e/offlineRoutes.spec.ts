// The last route results without a connection, against the real server.
import { expect, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import { restartWithoutApi } from './support/steps.ts';

const OFFLINE_BANNER_PATTERN = /^Offline, updated .*10:0\d$/;
// Trams have live data; regional buses do not.
const TRAM_COMMUTER = {
  defaultModes: ['transit'],
  home: { address: 'Hauptplatz 1, 4020 Linz', lat: 48.3059, lon: 14.2864 },
  work: { address: 'Wiener Straße 73, 4020 Linz', lat: 48.283, lon: 14.301 },
};

/** Plans the commute, and returns the first result once it is live. */
async function planCommute(page) {
  await searchCommute(page);
  const firstCard = page.getByTestId('route-card').first();
  await expect(firstCard).toContainText('on time');
  return firstCard;
}

test('results stay in airplane mode without claiming to be live, and recover', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(TRAM_COMMUTER));
  const firstCard = await planCommute(page);

  await page.context().setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER_PATTERN)).toBeVisible();
  await expect(firstCard).toContainText('no live data');

  await page.context().setOffline(false);
  await expect(firstCard).toContainText('on time');
  await expect(page.getByText(OFFLINE_BANNER_PATTERN)).toBeHidden();
});

test('results survive a restart while the API is unreachable, and recover', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(TRAM_COMMUTER));
  const firstCard = await planCommute(page);

  await restartWithoutApi(page, 'durationMin');
  await expect(page.getByText(OFFLINE_BANNER_PATTERN)).toBeVisible();
  await expect(firstCard).toContainText('no live data');

  await page.unrouteAll();
  await expect(page.getByText(/^Offline/)).toBeHidden();
  await expect(page.getByText('on time').first()).toBeVisible();
});
