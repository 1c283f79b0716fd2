// Runs the server's Python code in its Poetry environment, with the development settings.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { SERVER_DIRECTORY } from '../directories.ts';

const BIN_DIRECTORY = join(SERVER_DIRECTORY, '.venv', 'bin');

export const PYTHON_ENVIRONMENT = {
  PATH: `${BIN_DIRECTORY}${delimiter}${process.env.PATH}`,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

/** Runs `manage.py` with `args`, and exits this process if it fails. */
export function runManagementCommand(args: string[]): void {
  if (!existsSync(join(BIN_DIRECTORY, 'django-admin'))) {
    console.error(
      "The server's packages are missing: run `poetry -C packages/server install`."
    );
    process.exit(1);
  }
  const { status } = spawnSync('python', ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
