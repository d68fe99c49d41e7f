import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import type { FakeStore } from './FakeStore';
import { createServerApp } from './http/createServerApp';
import { StoreRegistry } from './http/StoreRegistry';

interface FakeServerOptions {
  /** Defaults to a free port. */
  port?: number;
  hostname?: string;
  /** Called at startup and on every reset. The first store answers direct requests. */
  createStores?: () => FakeStore[];
}

export interface FakeServer {
  origin: string;
  addStore(store: FakeStore): FakeStore;
  reset(): void;
  close(): Promise<void>;
}

export async function startFakeServer({
  port = 0,
  hostname = '127.0.0.1',
  createStores = () => [],
}: FakeServerOptions = {}): Promise<FakeServer> {
  const registry = new StoreRegistry(createStores);
  // The server can share a process with the app under test, whose globals must stay unchanged.
  const listener = getRequestListener(createServerApp(registry).fetch, {
    overrideGlobalObjects: false,
  });
  const server = createServer((request, response) => void listener(request, response));
  // When Jest blocks this process past the idle timeout, the server would close a connection just as
  // the app reuses it, and the app would go offline.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, hostname), 'listening');

  return {
    origin: `http://${hostname}:${(server.address() as AddressInfo).port}`,
    addStore: store => registry.add(store),
    reset: () => registry.reset(),
    async close() {
      registry.clearFaults();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
