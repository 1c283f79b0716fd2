// Waits for the servers that start alongside the preview.
import { waitForPorts } from '../../scripts/stack/readiness.ts';
import { PORTS } from './stack.ts';

export default async function waitForStack(): Promise<void> {
  await waitForPorts([PORTS.api, PORTS.feedStub, PORTS.identityProvider]);
}
