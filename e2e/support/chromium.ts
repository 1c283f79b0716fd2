// Finds the system's Chromium, so that Playwright needs no browser download.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => join(directory, name))
    ).find(existsSync);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.'
    );
  }
  return path;
}
