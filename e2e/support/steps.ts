// Steps and locators that apply to any screen.
import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './stack.ts';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Screens below the open one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fills the date and time picker. `clockTime` is HH:mm. */
export function fillTime(page: Page, clockTime: string): Promise<void> {
  return page.getByLabel('Time', { exact: true }).fill(clockTime);
}

/** Runs `action` and returns the JSON response to the request that it causes. */
export async function captureResponse<Body>(
  page: Page,
  method: 'GET' | 'POST',
  path: string,
  action: () => Promise<void>
): Promise<Body> {
  const pendingResponse = page.waitForResponse(
    response =>
      new URL(response.url()).pathname === path &&
      response.request().method() === method
  );
  await action();
  return (await (await pendingResponse).json()) as Body;
}

/** Reloads the app with the API unreachable, once `storedText` has reached its offline cache. */
export async function restartWithoutApi(
  page: Page,
  storedText: string
): Promise<void> {
  await expect
    .poll(() => page.evaluate("localStorage.getItem('cache:persist:pendlo')"))
    .toContain(storedText);
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
}
