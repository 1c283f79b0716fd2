// `npm run dev`: prepares the database, then runs the server, its stand-ins and the app.
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';

import { getLocalUrl, getPorts, PORT_OFFSET } from './stack/ports.ts';
import {
  getMetroProcess,
  getPreviewProcess,
  listServerProcesses,
} from './stack/processes.ts';
import { runManagementCommand } from './stack/python.ts';
import { isPortOpen, waitForPorts } from './stack/readiness.ts';

const KILL_TIMEOUT_MS = 5000;

const { values: options } = parseArgs({
  options: {
    'no-metro': { type: 'boolean', default: false },
    'no-preview': { type: 'boolean', default: false },
    'built-preview': { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
  },
});

const ports = getPorts(PORT_OFFSET);
const processes = listServerProcesses(ports);
const servers = [{ label: 'Back office', port: ports.api, path: '/admin/' }];
if (!options['no-metro']) {
  processes.push(getMetroProcess(ports));
  servers.push({ label: 'Metro, for a phone', port: ports.metro, path: '' });
}
if (!options['no-preview']) {
  processes.push(getPreviewProcess(ports, options['built-preview']));
  servers.push({ label: 'Open the app', port: ports.preview, path: '' });
}

for (const { port } of servers) {
  if (await isPortOpen(port)) {
    console.error(
      `Port ${port} is in use: stop its process or set PORT_OFFSET.`
    );
    process.exit(1);
  }
}

runManagementCommand(['prepare_stack', ...(options.reset ? ['--reset'] : [])]);

// While they stop, the processes print only tracebacks and exit codes.
const output = new PassThrough();
output.pipe(process.stdout);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => output.unpipe().resume());
}

const { result } = concurrently(processes, {
  outputStream: output,
  killOthersOn: ['failure', 'success'],
  killTimeout: KILL_TIMEOUT_MS,
  padPrefix: true,
  prefixColors: ['auto'],
});

void waitForPorts(servers.map(({ port }) => port)).then(() => {
  console.log('\nPendlo is ready. Ctrl-C stops it.');
  for (const { label, port, path } of servers) {
    console.log(`  ${label.padEnd(20)}${getLocalUrl(port)}${path}`);
  }
  console.log();
});

await result.then(
  () => process.exit(0),
  () => process.exit(1)
);
