// Live data in Route detail, and the commute card with its reminder.
import type { Page } from '@playwright/test';

import { expect, setFeedScenario, test } from './support/index.ts';

// Route detail refreshes every 30 s.
const REFRESH_TIMEOUT = { timeout: 45_000 };

/** Opens the commute card's route and returns the trip id of its first vehicle. */
async function openCommuteRoute(page: Page): Promise<string> {
  const refresh = page.waitForResponse(
    response =>
      response.url().endsWith('/routes/refresh') &&
      response.request().method() === 'POST'
  );
  await page.getByTestId('commute-route').click();
  const { route } = (await (await refresh).json()) as {
    route: { legs: { tripId: string | null }[] };
  };
  return route.legs.flatMap(leg => leg.tripId ?? [])[0]!;
}

test('an open route offers the next connection when its trip is cancelled', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  const tripId = await openCommuteRoute(page);
  const timeline = page.getByTestId('route-timeline');

  await setFeedScenario({ mode: 'onTime', cancelledTripIds: [tripId] });
  await expect(page.getByText('This connection no longer works')).toBeVisible(
    REFRESH_TIMEOUT
  );
  await expect(timeline).toContainText('cancelled');
  await page.getByTestId('alternative-route').click();

  await expect(page.getByText('This connection no longer works')).toBeHidden();
  await expect(timeline).not.toContainText('cancelled');
});

test('routes show scheduled times marked "no live data" while the feed fails', async ({
  createUser,
  openApp,
}) => {
  await setFeedScenario({ mode: 'unavailable' });

  const page = await openApp(await createUser({ defaultModes: ['transit'] }));

  await expect(page.getByTestId('commute-route')).toContainText(
    /10:\d\d – .*no live data/
  );
});

test('the commute card keeps its arrive-by time and its reminder after a restart', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  await page.getByRole('button', { name: 'Arrive by' }).click();
  await page.getByLabel('Time', { exact: true }).fill('14:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('commute-route')).toContainText(
    /– (13:\d\d|14:00)/
  );
  await page.getByTestId('commute-route').click();
  await page.getByRole('button', { name: 'Remind me to leave' }).click();
  await expect(
    page.getByRole('button', { name: /^Reminder set for/ })
  ).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Arrive by 14:00' })
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Work Leave 1[23]:\d\d/ })
  ).toBeAttached();
});
