import { act, cleanupAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';

import {
  createFakePlatformServices,
  type FakePlatformServices,
} from '../../dev/fake-platform/createFakePlatformServices';
import {
  createNavigationState,
  type StackRoute,
} from '../../dev/fake-platform/createNavigationState';
import { createVerifiedConnection } from '../../dev/fake-platform/createVerifiedConnection';
import { createNodeHttpAdapter } from '../../dev/fake-platform/http/createNodeHttpAdapter';
import { saveConnections } from '../../dev/fake-platform/saveConnections';
import { FakeStore, startFakeServer, type FakeServer } from '../../dev/fake-store';
import { App } from '../../src/app/App';
import { interceptRequestTimeouts, restoreTimers, waitForRequests } from './requestTimeout';
import { installSystemEvents } from './systemEvents';

export { FakeStore, waitForRequests };
export { expireRequestTimeout } from './requestTimeout';
export { pullToRefresh, scrollToListEnd } from './scrollGestures';
export { goBack, interruptApp, moveAppToBackground, moveAppToForeground } from './systemEvents';

interface RenderAppOptions {
  /** The current store. Defaults to an empty one. */
  store?: FakeStore;
  /** More stores to serve, each with its own `baseUrl`. */
  otherStores?: FakeStore[];
  /** The stores that are already connected. Defaults to all; `[]` is a fresh install. */
  savedStores?: FakeStore[];
  /** The screens above the Dashboard. */
  routes?: StackRoute[];
  /** Runs after the stores are saved and before the app starts. */
  preparePlatform?: (platform: FakePlatformServices) => void;
}

let server: FakeServer;

beforeAll(async () => {
  server = await startFakeServer();
});

afterEach(async () => {
  await cleanupAsync();
  server.reset();
  // A write outlives its screen, and must settle before Jest tears the environment down.
  await waitForRequests();
  restoreTimers();
  setActEnvironment(true);
});

afterAll(() => server.close());

function setActEnvironment(isActEnvironment: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isActEnvironment });
}

async function launchApp(platform: FakePlatformServices, routes?: StackRoute[]): Promise<void> {
  await renderAsync(
    <App platformServices={platform} initialNavigationState={createNavigationState(routes)} />,
  );
}

/** Starts the whole app against fake stores over real HTTP. Resolves before the first response. */
export async function renderApp({
  store = new FakeStore(),
  otherStores = [],
  savedStores = [store, ...otherStores],
  routes,
  preparePlatform,
}: RenderAppOptions = {}) {
  [store, ...otherStores].forEach(server.addStore);
  const platform = createFakePlatformServices(
    createNodeHttpAdapter({ fakeServerOrigin: server.origin }),
  );
  await saveConnections(platform, savedStores.map(createVerifiedConnection));
  preparePlatform?.(platform);

  installSystemEvents();
  interceptRequestTimeouts();
  // A response can arrive during any `await` of a test, so no act() scope can enclose it. React
  // schedules those updates itself, as on a phone; Testing Library still wraps its events in act().
  setActEnvironment(false);
  await launchApp(platform, routes);

  return {
    store,
    platform,
    user: userEvent.setup(),
    setOffline: (isOffline: boolean) =>
      act(async () => platform.networkStatus.setConnected(!isOffline)),
    /** Quits the app and starts it again with the same storage. */
    async restartApp(nextRoutes?: StackRoute[]) {
      await screen.unmountAsync();
      await launchApp(platform, nextRoutes);
    },
  };
}
