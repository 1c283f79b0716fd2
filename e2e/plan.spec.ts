// Planning a trip: search, mode filter, sort and paging, against the real planner.
import type { Page } from '@playwright/test';

import { expect, test } from './support/index.ts';

const ALL_MODES = ['walk', 'transit', 'bike', 'car', 'ride'];

async function planHomeToWork(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'All routes' }).click();
  await expect(page.getByTestId('route-card').first()).toBeVisible();
}

async function listTransferCounts(page: Page): Promise<number[]> {
  const cardTexts = await page.getByTestId('route-card').allInnerTexts();
  return cardTexts.map(text => Number(/(\d+) transfer/.exec(text)?.[1] ?? 0));
}

test('with only bike selected, every result has only bike and walk legs', async ({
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

test('sorting by transfers orders the results by ascending transfers', async ({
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

  await page.getByRole('button', { name: 'Sort by: Duration' }).click();
  await page.getByRole('radio', { name: 'Transfers' }).click();

  await expect.poll(() => listTransferCounts(page)).toEqual(expectedCounts);
});

test('a typed destination leads to a route timeline from the current location', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));

  await page.getByRole('button', { name: 'Where to?' }).click();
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

  await page.getByRole('button', { name: /^Work voestalpine/ }).click();

  await expect(page.getByRole('button', { name: 'Start: Home' })).toBeVisible();
  await expect(page.getByTestId('route-card').first()).toBeVisible();
});

test('a position in Vienna is outside the service area', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), {
    location: '48.2082,16.3738',
  });

  await page.getByRole('button', { name: /^Work voestalpine/ }).click();

  await expect(page.getByText('Outside service area')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Change start' })
  ).toBeVisible();
});

test('Later and Earlier add connections to the list', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ defaultModes: ['transit'] }));
  await planHomeToWork(page);
  const cards = page.getByTestId('route-card');
  await page.getByRole('button', { name: 'Expand panel' }).click();
  await expect(
    page.getByRole('button', { name: 'Collapse panel' })
  ).toBeVisible();

  await page.getByRole('button', { name: 'Later' }).click();
  await expect(
    cards.filter({ hasText: /^11:[3-5]\d –/ }).first()
  ).toBeAttached();
  await page.getByRole('button', { name: 'Earlier' }).click();
  await expect(cards.filter({ hasText: /^09:\d\d –/ }).first()).toBeAttached();
});
