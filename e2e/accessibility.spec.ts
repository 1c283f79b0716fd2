// axe on the main screens. `npm run capture:screenshots` checks every state.
import { listAccessibilityViolations } from './support/accessibility.ts';
import { expect, test } from './support/index.ts';
import {
  bookSeat,
  DRIVER,
  openFirstBooking,
  publishOffer,
} from './support/rides.ts';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious axe finding in ${colorScheme} mode`, async ({
    createUser,
    openApp,
  }) => {
    const [driver, passenger] = [await createUser(DRIVER), await createUser()];
    await bookSeat(passenger, driver, await publishOffer(driver));
    const page = await openApp(passenger);
    await page.emulateMedia({ colorScheme });
    const checkScreen = async (testId: string): Promise<void> => {
      const content = page.getByTestId(testId).filter({ visible: true });
      await content.first().waitFor();
      await expect
        .poll(() => listAccessibilityViolations(page), { message: testId })
        .toEqual([]);
    };

    await checkScreen('commute-route');
    await page.getByRole('button', { name: 'All routes' }).click();
    await checkScreen('route-card');
    await page.getByTestId('route-card').first().click();
    await checkScreen('route-timeline');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Map' }).click();
    await checkScreen('station');
    await page.getByTestId('station').first().click();
    await checkScreen('departure');
    await openFirstBooking(page);
    await checkScreen('ride-stop');
  });
}
