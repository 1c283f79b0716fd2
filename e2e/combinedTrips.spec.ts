// Transit combined with the user's own bike or car, against the real planner.
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';

const home = { address: 'Lichtenegg, 4600 Wels', lat: 48.158, lon: 14.0 };
const work = { address: 'Hauptplatz, 4020 Linz', lat: 48.3059, lon: 14.2864 };
const location = `${home.lat},${home.lon}`;

function findCombinedCard(page: Page, mode: string): Locator {
  return page
    .getByTestId('route-card')
    .filter({ has: page.getByTestId(`leg-${mode}`) })
    .filter({ has: page.getByTestId('leg-transit') })
    .first();
}

test('a bike ride to the station is offered with transit', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(
    await createUser({ home, work, defaultModes: ['bike', 'transit'] }),
    { location }
  );

  await searchCommute(page);

  await expect(findCombinedCard(page, 'bike')).toBeVisible();
});

test('park-and-ride shows the time to park', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(
    await createUser({ home, work, defaultModes: ['car', 'transit'] }),
    { location }
  );
  await searchCommute(page);

  await findCombinedCard(page, 'car').click();

  await expect(page.getByText(/5 min to park/)).toBeVisible();
});
