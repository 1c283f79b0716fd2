// The long-running processes of the development stack. Each replaces its shell by `exec`, so that
// the runner sees its exit and not the shell's.
import type { ConcurrentlyCommandInput } from 'concurrently';

import { MOBILE_DIRECTORY, SERVER_DIRECTORY } from '../directories.ts';
import type { StackPorts } from './ports.ts';
import { PYTHON_ENVIRONMENT } from './python.ts';

export function listServerProcesses(
  ports: StackPorts
): ConcurrentlyCommandInput[] {
  const commands = {
    api: `python -m config.server --port ${ports.api}`,
    // Threads share the process's settable clock; forked workers would not.
    worker:
      'celery --app config --quiet worker --pool threads --concurrency 2 --without-gossip --without-mingle',
    beat: 'celery --app config --quiet beat --scheduler dev.beat:SettableClockScheduler',
    login: 'python manage.py run_identity_providers',
    mail: 'python manage.py run_smtp_server',
    feeds: 'python manage.py run_feed_stub',
    driver: 'python manage.py run_simulated_driver',
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `exec ${command}`,
    cwd: SERVER_DIRECTORY,
    env: { ...PYTHON_ENVIRONMENT, SYNCHRONIZE_DEV_CLOCK: '1' },
  }));
}

/** A built preview loads faster than Vite's dev server, but does not reload on edits. */
export function getPreviewProcess(
  ports: StackPorts,
  isBuilt: boolean
): ConcurrentlyCommandInput {
  const buildOptions = `--logLevel error --outDir ../node_modules/.preview/${ports.preview}`;
  return {
    name: 'preview',
    command: isBuilt
      ? `npx vite build ${buildOptions} --emptyOutDir && exec npx vite preview ${buildOptions} --port ${ports.preview}`
      : 'exec npx vite --logLevel warn',
    cwd: MOBILE_DIRECTORY,
  };
}

export function getMetroProcess(ports: StackPorts): ConcurrentlyCommandInput {
  return {
    name: 'metro',
    command: `exec npx react-native start --host 127.0.0.1 --port ${ports.metro} --no-interactive`,
    cwd: MOBILE_DIRECTORY,
  };
}
