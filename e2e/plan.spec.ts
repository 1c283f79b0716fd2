// Planning a trip: search, mode filter, sort and paging, against the real planner.
import type { Page } from '@playwright/test';

import { expect, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import { getButton, pressButton } from './support/steps.ts';

const ALL_MODES = ['walk', 'transit', 'bike', 'car', 'ride'];

async function planHomeToWork(page: Page): Promise<void> {
  await searchCommute(page);
  await expect(page.getByTestId('route-card').first()).toBeVisible();
}

async function listTransferCounts(page: Page): Promise<number[]> {
  const cardTexts = await page.getByTestId('route-card').allInnerTexts();
  return cardTexts.map(text => Number(/(\d+) transfer/.exec(text)?.[1] ?? 0));
}

test('with only bike selected, every result has only bike and walk legs @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(
    await createUser({ defaultModes: ['transit', 'car'] })
  );
  await planHomeToWork(page);

  for (const mode of [/^Bike/, /^Public transport/, /^Car/]) {
    await page.getByRole('checkbox', { name: mode }).click();
  }

  const cards = page.getByTestId('route-card');
  await expect(
    page.getByRole('checkbox', { checked: true })
  ).toHaveAccessibleName(/^Bike, \d+ min/);
  await expect(cards.getByTestId('leg-bike').first()).toBeVisible();
  await expect(cards.getByTestId(/^leg-(?!bike|walk)/)).toHaveCount(0);
});

test('sorting by transfers orders the results by ascending transfers @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ALL_MODES }));
  await planHomeToWork(page);
  const countsByDuration = await listTransferCounts(page);
  const expectedCounts = [...countsByDuration].sort(
    (first, second) => first - second
  );
  expect(countsByDuration).not.toEqual(expectedCounts);

  await pressButton(page, 'Sort by: Duration');
  await page.getByRole('radio', { name: 'Transfers' }).click();

  await expect.poll(() => listTransferCounts(page)).toEqual(expectedCounts);
});

test('a typed destination leads to a route timeline from the current location', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));

  await pressButton(page, 'Where to?');
  await page.getByRole('textbox').fill('jku');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /JKU/ })
    .first()
    .click();
  await page.getByTestId('route-card').first().click();

  await expect(page.getByTestId('route-timeline')).toContainText(
    /Current location.*on time.*JKU/
  );
});

test('without location permission the trip starts at home', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), { location: 'denied' });

  await pressButton(page, /^Work voestalpine/);

  await expect(getButton(page, 'Start: Home')).toBeVisible();
  await expect(page.getByTestId('route-card').first()).toBeVisible();
});

test('a position in Vienna is outside the service area', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), {
    location: '48.2082,16.3738',
  });

  await pressButton(page, /^Work voestalpine/);

  await expect(page.getByText('Outside service area')).toBeVisible();
  await expect(getButton(page, 'Change start')).toBeVisible();
});

test('Later and Earlier add connections to the list', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  await planHomeToWork(page);
  const cards = page.getByTestId('route-card');
  await pressButton(page, 'Expand panel');
  await expect(getButton(page, 'Collapse panel')).toBeVisible();

  await pressButton(page, 'Later');
  await expect(
    cards.filter({ hasText: /^11:[3-5]\d –/ }).first()
  ).toBeAttached();
  await pressButton(page, 'Earlier');
  await expect(cards.filter({ hasText: /^09:\d\d –/ }).first()).toBeAttached();
});
