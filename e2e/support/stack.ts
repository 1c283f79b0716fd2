// The end-to-end stack's own database and ports, derived from the development stack's.
import {
  getLocalUrl,
  getPorts,
  PORT_OFFSET,
} from '../../scripts/stack/ports.ts';

const E2E_PORT_OFFSET = PORT_OFFSET + 5;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql:///pendlo_dev'
);
databaseUrl.pathname += '_e2e';

export const STACK_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  PORT_OFFSET: String(E2E_PORT_OFFSET),
};

export const PORTS = getPorts(E2E_PORT_OFFSET);
export const API_URL = getLocalUrl(PORTS.api);
export const FEED_STUB_URL = getLocalUrl(PORTS.feedStub);
export const PREVIEW_URL = getLocalUrl(PORTS.preview);
