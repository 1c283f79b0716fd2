// The `test` function with Pendlo's fixtures, and the helpers that specs use.
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import { setClock } from './clock.ts';
import { setFeedScenario } from './feeds.ts';
import {
  deleteUser,
  registerUser,
  type TestUser,
  type UserOptions,
} from './users.ts';

export { expect };
export { advanceClock, getServerTime, setClock } from './clock.ts';
export { setFeedScenario } from './feeds.ts';
export { API_URL } from './stack.ts';
export { HOME, seedRides, signIn, WORK, type TestUser } from './users.ts';

interface AppOptions {
  /** `denied`, `requestable` or `LAT,LON`; Landstraße in Linz by default. */
  location?: string;
}

interface Fixtures {
  /** Creates an onboarded user with a home and a workplace, and deletes it after the test. */
  createUser(options?: UserOptions): Promise<TestUser>;
  /** Opens the app in a browser context of its own; without `user`, signed out. */
  openApp(user?: TestUser, options?: AppOptions): Promise<Page>;
  resetStack: void;
}

export const test = base.extend<Fixtures>({
  // Every test starts on a Tuesday at 10:00 with punctual vehicles, whenever it runs.
  resetStack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      await setClock('tuesday', '10:00');
      await setFeedScenario({ mode: 'onTime' });
      await use();
    },
    { auto: true },
  ],

  createUser: async ({ resetStack: _ }, use) => {
    const users: TestUser[] = [];
    await use(async options => {
      const user = await registerUser(options);
      users.push(user);
      return user;
    });
    for (const user of users) {
      await deleteUser(user);
    }
  },

  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(
        `/?${new URLSearchParams({ ...options, ...(user && { token: user.token }) })}`
      );
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
