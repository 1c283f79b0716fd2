// Steps on the Plan tab.
import type { Page } from '@playwright/test';

import { captureResponse, fillTime, pressButton } from './steps.ts';

/** Searches the commute's routes, by default for now. `clockTime` is HH:mm. */
export async function searchCommute(
  page: Page,
  clockTime?: string
): Promise<void> {
  await pressButton(page, 'All routes');
  if (clockTime) {
    await pressButton(page, 'Leave now');
    await fillTime(page, clockTime);
    await pressButton(page, 'Done');
  }
}

/** Opens the commute card's route and returns the trip ids of its vehicles. */
export async function openCommuteRoute(page: Page): Promise<string[]> {
  const { route } = await captureResponse<{
    route: { legs: { tripId: string | null }[] };
  }>(page, 'POST', '/routes/refresh', () =>
    page.getByTestId('commute-route').click()
  );
  return route.legs.flatMap(leg => leg.tripId ?? []);
}
