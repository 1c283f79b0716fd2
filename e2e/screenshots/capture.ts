// Saves the current state in every variant, and checks it with axe in both colour schemes.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility.ts';
import { expect } from '../support/index.ts';
import { applyVariant, DEFAULT_VARIANT, VARIANTS } from './variants.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const SYSTEM_BARS_STYLE = readFileSync(
  join(import.meta.dirname, 'systemBars.css'),
  'utf8'
);
const IDLE_DURATION_MS = 300;
// Longer than the longest animation, the car marker's 4 s.
const IDLE_TIMEOUT_MS = 5000;

/** The sheet and the map animate in JavaScript, so this waits until the DOM stops changing. */
async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(`new Promise(resolve => {
    const startTime = performance.now();
    let mutationTime = startTime;
    const observer = new MutationObserver(() => (mutationTime = performance.now()));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    requestAnimationFrame(function checkIdle(time) {
      if (time - mutationTime < ${IDLE_DURATION_MS} && time - startTime < ${IDLE_TIMEOUT_MS}) {
        requestAnimationFrame(checkIdle);
      } else {
        resolve(observer.disconnect());
      }
    });
  })`);
}

/** Writes screenshots/`name`.VARIANT.png, with `scrollTarget` scrolled into view. */
export async function captureState(
  page: Page,
  name: string,
  scrollTarget?: Locator
): Promise<void> {
  // A toast would cover the header.
  await page
    .getByTestId('notification')
    .evaluateAll(toasts => toasts.forEach(toast => toast.remove()));
  // A handle outlives the change of language; a locator by text does not.
  const scrollElement = await scrollTarget?.elementHandle();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitForAnimations(page);
    await scrollElement?.evaluate(element => {
      // Unlike a finger, scrollIntoView() would also move the ancestors that hide their overflow.
      const options = { block: 'center', container: 'nearest' } as const;
      element.scrollIntoView(options);
    });
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
      style: SYSTEM_BARS_STYLE,
    });
    if (variant.languageTag === DEFAULT_VARIANT.languageTag) {
      expect
        .soft(
          await listAccessibilityViolations(page),
          `axe on ${name}.${variant.name}`
        )
        .toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await waitForAnimations(page);
}
