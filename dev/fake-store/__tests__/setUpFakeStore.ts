import { FakeStore, startFakeServer, type FakeServer } from '..';
import { createApiClient, type ApiClient } from '../../../src/core/api/createApiClient';
import { createNodeHttpAdapter } from '../../fake-platform/http/createNodeHttpAdapter';

export function createClient(
  server: FakeServer,
  { baseUrl, connectionKey }: { baseUrl: string; connectionKey: string },
) {
  return createApiClient({
    baseUrl,
    getConnectionKey: async () => connectionKey,
    httpAdapter: createNodeHttpAdapter({ fakeServerOrigin: server.origin }),
  });
}

/** Gives each test of the file a new server with one empty store. */
export function setUpFakeStore() {
  const fake = {} as { server: FakeServer; store: FakeStore; client: ApiClient };

  beforeEach(async () => {
    fake.server = await startFakeServer();
    fake.store = fake.server.addStore(new FakeStore());
    fake.client = createClient(fake.server, fake.store.settings);
  });
  afterEach(() => fake.server.close());

  return fake;
}
