import { createNodeHttpAdapter } from '../../../dev/fake-platform/http/createNodeHttpAdapter';
import { FakeStore } from '../../../dev/fake-store';
import { createApiClient, type ApiClient } from '../../../src/core/api/createApiClient';
import { buildRequestUrl } from '../../../src/core/api/requestUrl';
import type { ContractSettings } from './contractTarget';
import { createFakeTarget } from './createFakeTarget';
import { createRealTarget } from './createRealTarget';
import { wooCommerceClient, type WooCommerceClient } from './wooCommerceClient';

/**
 * The store of one test file: the fake, or a real store in the Jest `store` project.
 * Records persist between tests, and a real store also holds those of earlier runs.
 */
export class ContractStore {
  baseUrl!: string;
  connectionKey!: string;
  client!: ApiClient;

  private readonly fakeStore =
    process.env.TILLSIDE_CONTRACT_TARGET === 'real' ? null : new FakeStore();
  private readonly target = this.fakeStore ? createFakeTarget(this.fakeStore) : createRealTarget();
  private readonly restoreFunctions: (() => Promise<void>)[] = [];

  /** Returns the implementation of an area's fixtures for the current server. */
  selectFixtures<Fixtures>(implementations: {
    fake: (fakeStore: FakeStore) => Fixtures;
    real: (wooCommerce: WooCommerceClient) => Fixtures;
  }): Fixtures {
    return this.fakeStore
      ? implementations.fake(this.fakeStore)
      : implementations.real(wooCommerceClient);
  }

  createClient(connectionKey: string) {
    return createApiClient({
      baseUrl: this.baseUrl,
      getConnectionKey: async () => connectionKey,
      httpAdapter: createNodeHttpAdapter({ remoteHostnames: [new URL(this.baseUrl).hostname] }),
    });
  }

  /** Sends a request that the app's client cannot. It has no key unless `init` adds one. */
  fetchRoute(path: string, init?: RequestInit) {
    return fetch(buildRequestUrl(this.baseUrl, path), init);
  }

  /** Returns the mail that the store has sent during the current test, oldest first. */
  listMail() {
    return this.target.listMail();
  }

  clearMail() {
    return this.target.clearMail();
  }

  /** A change is restored after its test, or after the file if it was made in `beforeAll`. */
  async updateSettings(settings: ContractSettings) {
    this.restoreFunctions.push(await this.target.applySettings(settings));
  }

  registerHooks() {
    let fileLevelChangeCount = 0;

    beforeAll(async () => {
      const { baseUrl, connectionKey } = await this.target.start();
      Object.assign(this, { baseUrl, connectionKey });
      this.client = this.createClient(connectionKey);
    });
    beforeEach(() => {
      fileLevelChangeCount = this.restoreFunctions.length;
      return this.clearMail();
    });
    afterEach(() => this.restoreSettings(fileLevelChangeCount));
    afterAll(async () => {
      await this.restoreSettings(0);
      await this.target.stop();
    });
  }

  private async restoreSettings(remainingChangeCount: number) {
    for (const restore of this.restoreFunctions.splice(remainingChangeCount).reverse()) {
      await restore();
    }
  }
}

/** Call once, at the top level of a test file. */
export function setUpContractStore() {
  const store = new ContractStore();
  store.registerHooks();
  return store;
}
