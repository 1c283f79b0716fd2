// Runs React Native's command line in the mobile package.
import { execFileSync } from 'node:child_process';

import { MOBILE_DIRECTORY } from '../directories.ts';

/** Returns the command's standard output. Throws if it fails. */
export function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
