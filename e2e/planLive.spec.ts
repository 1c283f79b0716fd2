// Live data in Route detail, and the commute card with its reminder.
import { expect, setFeedScenario, test } from './support/index.ts';
import { openCommuteRoute } from './support/plan.ts';
import { fillTime, getButton, pressButton } from './support/steps.ts';

// Route detail refreshes every 30 s.
const REFRESH_TIMEOUT = { timeout: 45_000 };

test('an open route offers the next connection when its trip is cancelled', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  const [tripId] = await openCommuteRoute(page);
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
  await pressButton(page, 'Arrive by');
  await fillTime(page, '14:00');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('commute-route')).toContainText(
    /– (13:\d\d|14:00)/
  );
  await page.getByTestId('commute-route').click();
  await pressButton(page, 'Remind me to leave');
  await expect(getButton(page, /^Reminder set for/)).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Arrive by 14:00')).toBeVisible();
  await expect(getButton(page, /^Work Leave 1[23]:\d\d/)).toBeAttached();
});
