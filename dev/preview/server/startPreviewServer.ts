import { getRequestListener } from '@hono/node-server';
import type { AddressInfo } from 'node:net';
import type { Plugin } from 'vite';

import {
  createNodeHttpAdapter,
  type NodeHttpAdapterOptions,
} from '../../fake-platform/http/createNodeHttpAdapter';
import { createVerifiedConnection } from '../../fake-platform/createVerifiedConnection';
import { STORE_PROXY_PATH } from '../../fake-platform/http/storeProxy.protocol';
import { startFakeServer, type FakeStore } from '../../fake-store';
import { createDemoStores } from '../../fake-store/demo/createDemoStores';
import { DEMO_STORES } from '../../fake-store/demo/demoStores';
import { DEMO_CONNECTIONS_PATH, type DemoStoreName } from '../phoneLaunchOptions';
import { createStoreProxy } from './createStoreProxy';
import { viteConfig } from './viteConfig';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface PreviewServerOptions extends Pick<NodeHttpAdapterOptions, 'remoteHostnames'> {
  /** Each port defaults to a free one. */
  previewPort?: number;
  fakeStorePort?: number;
  /** Serves the fake store on every network interface. The preview stays on loopback. */
  isLanEnabled?: boolean;
  isLiveReloadEnabled?: boolean;
}

export interface PreviewServer {
  origin: string;
  fakeStorePort: number;
  getDemoStore(name: DemoStoreName): FakeStore;
  resetDemoStores(): void;
  close(): Promise<void>;
}

/** Starts the fake store with the demo data, and Vite with the routes that the preview calls. */
export async function startPreviewServer({
  previewPort = 0,
  fakeStorePort = 0,
  isLanEnabled = false,
  isLiveReloadEnabled = false,
  remoteHostnames,
}: PreviewServerOptions = {}): Promise<PreviewServer> {
  let demoStores: FakeStore[] = [];
  const fakeServer = await startFakeServer({
    port: fakeStorePort,
    hostname: isLanEnabled ? '0.0.0.0' : LOOPBACK_ADDRESS,
    createStores: () => (demoStores = createDemoStores()),
  });
  const { port } = new URL(fakeServer.origin);
  const fakeServerOrigin = `http://${LOOPBACK_ADDRESS}:${port}`;

  function getDemoStore(name: DemoStoreName): FakeStore {
    const store = demoStores.find(({ settings }) => settings.baseUrl === DEMO_STORES[name].baseUrl);
    if (!store) throw new Error(`createDemoStores returned no store for name=${name}`);
    return store;
  }

  const routes = createStoreProxy(createNodeHttpAdapter({ fakeServerOrigin, remoteHostnames })).get(
    `${DEMO_CONNECTIONS_PATH}/:name`,
    context =>
      context.json(
        createVerifiedConnection(getDemoStore(context.req.param('name') as DemoStoreName)),
      ),
  );
  const handleRequest = getRequestListener(routes.fetch, { overrideGlobalObjects: false });
  const routesPlugin: Plugin = {
    name: 'preview-routes',
    configureServer({ middlewares }) {
      middlewares.use((request, response, next) =>
        [STORE_PROXY_PATH, DEMO_CONNECTIONS_PATH].some(path => request.url?.startsWith(path))
          ? handleRequest(request, response)
          : next(),
      );
    },
  };

  // Vite is an ES module, and tsx runs this file as CommonJS.
  const { createServer, mergeConfig } = await import('vite');
  const viteServer = await createServer(
    mergeConfig(viteConfig, {
      plugins: [routesPlugin],
      server: {
        host: LOOPBACK_ADDRESS,
        port: previewPort,
        strictPort: true,
        cors: false,
        proxy: { '/control': fakeServerOrigin },
        hmr: isLiveReloadEnabled,
      },
    }),
  );
  await viteServer.listen();

  return {
    origin: `http://${LOOPBACK_ADDRESS}:${(viteServer.httpServer?.address() as AddressInfo).port}`,
    fakeStorePort: Number(port),
    getDemoStore,
    resetDemoStores: fakeServer.reset,
    async close() {
      await Promise.all([fakeServer.close(), viteServer.close()]);
    },
  };
}
