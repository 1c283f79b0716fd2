// The device settings under which each state is captured, applied without reloading the app.
import type { CDPSession, Page } from '@playwright/test';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  languageTag: string;
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  name: 'light',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  languageTag: 'en-GB',
  fontScale: 1,
};

// The app reads the device's language again when the colour scheme changes, so the schemes alternate.
export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  {
    ...DEFAULT_VARIANT,
    name: 'german-320',
    viewport: { width: 320, height: 640 },
    insets: { top: 24, bottom: 20 },
    languageTag: 'de-AT',
  },
  {
    ...DEFAULT_VARIANT,
    name: 'german-large-text',
    colorScheme: 'dark',
    languageTag: 'de-AT',
    fontScale: 2,
  },
];

// An override lasts as long as its session.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function applyVariant(
  page: Page,
  { viewport, insets, colorScheme, languageTag, fontScale }: Variant
): Promise<void> {
  const session =
    sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.evaluate(`
    Object.defineProperty(navigator, 'language', { value: '${languageTag}', configurable: true });
    pendloPreview.setFontScale(${fontScale});
  `);
  await page.emulateMedia({ colorScheme });
}
