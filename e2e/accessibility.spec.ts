// axe on the main screens. `npm run capture:screenshots` checks every state.
import { listAccessibilityViolations } from './support/accessibility.ts';
import { expect, test } from './support/index.ts';
import { searchCommute } from './support/plan.ts';
import { createBookedRide, openFirstBooking } from './support/rides.ts';
import { pressButton } from './support/steps.ts';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious axe finding in ${colorScheme} mode`, async ({
    createUser,
    openApp,
  }) => {
    const { passenger } = await createBookedRide(createUser);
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
    await searchCommute(page);
    await checkScreen('route-card');
    await page.getByTestId('route-card').first().click();
    await checkScreen('route-timeline');
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Map' }).click();
    await checkScreen('station');
    await page.getByTestId('station').first().click();
    await checkScreen('departure');
    await openFirstBooking(page);
    await checkScreen('ride-stop');
  });
}
