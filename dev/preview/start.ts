import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEMO_STORES } from '../fake-store/demo/demoStores';
import { startPreviewServer } from './server/startPreviewServer';

const USAGE = `Usage: npm run dev -- [options]

  --port <number>        Port of the preview (default 5173; 0 picks a free port)
  --store-port <number>  Port of the fake store (default 5174; 0 picks a free port)
  --lan                  Let a phone on the local network reach the fake store
  --test                 Disable live reload, and reach only loopback and TILLSIDE_STORE_URL`;

function parsePort(optionName: string, value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) {
    throw new Error(`--${optionName} must be an integer from 0 to 65535, received "${value}"`);
  }
  return Number(value);
}

function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function getTestHostnames(): string[] {
  const storeUrl = process.env.TILLSIDE_STORE_URL;
  return storeUrl ? [new URL(storeUrl).hostname] : [];
}

async function startDevelopmentServers(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      'store-port': { type: 'string', default: '5174' },
      lan: { type: 'boolean', default: false },
      test: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }

  const server = await startPreviewServer({
    previewPort: parsePort('port', options.port),
    fakeStorePort: parsePort('store-port', options['store-port']),
    isLanEnabled: options.lan,
    isLiveReloadEnabled: !options.test,
    remoteHostnames: options.test ? getTestHostnames() : 'all',
  });

  console.log(`Preview:     ${server.origin}`);
  for (const address of ['127.0.0.1', ...(options.lan ? getLanAddresses() : [])]) {
    console.log(`Fake store:  http://${address}:${server.fakeStorePort}`);
  }
  console.log(`Demo key:    ${DEMO_STORES.main.connectionKey}`);
}

startDevelopmentServers().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(1);
});
