// Steps that the capture scripts share: pressing controls, and delaying or failing requests.
import type { Page } from '@playwright/test';

import { advanceClock, API_URL, expect } from '../support/index.ts';
import { getButton } from '../support/steps.ts';
import { captureState } from './capture.ts';

const OFFLINE_PATTERN = /^(Offline|You’re offline)/;
const DISABLE_REQUEST_TIMEOUT_SCRIPT =
  "Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true })";

/** A dialog comes last in the DOM, so its button wins over one of the same name on the screen. */
export function pressLastButton(
  page: Page,
  name: string | RegExp
): Promise<void> {
  return getButton(page, name).last().click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible();
}

/**
 * Moves the server's clock by `minutes` and reconnects `page`, which refetches. The app reads the
 * time from a response's Date header, so its clock would otherwise jump between two variants.
 */
export async function shiftAppClock(
  page: Page,
  minutes: number
): Promise<void> {
  await page.context().setOffline(true);
  await waitForText(page, OFFLINE_PATTERN);
  await advanceClock(minutes);
  const profileResponse = page.waitForResponse(`${API_URL}/me`);
  await page.context().setOffline(false);
  await (await profileResponse).finished();
  await expect(page.getByText(OFFLINE_PATTERN)).toHaveCount(0);
}

/** Answers requests to `path` with an API error, after `delay` has resolved. */
export async function failRequests(
  page: Page,
  path: string,
  { status = 500, code = 'unexpected_error', delay = Promise.resolve() } = {}
): Promise<void> {
  await page.route(
    url => url.origin === API_URL && url.pathname === path,
    async route => {
      await delay;
      await route.fulfill({
        status,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code, message: code, fields: [] },
      });
    }
  );
}

/**
 * Runs `openScreen` while requests to `path` are pending and captures `name`-loading, then answers
 * them with 500 and captures `name`-error. Finally it presses Retry against the real server.
 */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  path: string,
  openScreen: () => Promise<unknown>
): Promise<void> {
  // The capture can outlast the app's request timeout, and `openScreen` may reload the page.
  await page.evaluate(DISABLE_REQUEST_TIMEOUT_SCRIPT);
  await page.addInitScript(DISABLE_REQUEST_TIMEOUT_SCRIPT);
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await failRequests(page, path, { delay: release });
  await openScreen();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureState(page, `${name}-loading`);

  releaseRequests();
  await waitForText(page, 'Retry');
  await captureState(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressLastButton(page, 'Retry');
}

/** Opens a dialog with the button `buttonName`, captures it as `name` and closes it. */
export async function captureDialog(
  page: Page,
  name: string,
  buttonName: string | RegExp
): Promise<void> {
  // click() would scroll the whole layout to reach a button below the sheet's visible part.
  await getButton(page, buttonName).last().dispatchEvent('click');
  await captureState(page, name);
  await pressLastButton(page, /^Close$/);
}

export async function captureOffline(page: Page, name: string): Promise<void> {
  await page.context().setOffline(true);
  await waitForText(page, OFFLINE_PATTERN);
  await captureState(page, `${name}-offline`);
  await page.context().setOffline(false);
  await expect(page.getByText(OFFLINE_PATTERN)).toHaveCount(0);
}
