// Tells whether local servers accept connections.
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function waitForPorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    while (!(await isPortOpen(port))) {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
