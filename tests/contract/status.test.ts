import type { ApiClient } from '../../src/core/api/createApiClient';
import { endpoints } from '../../src/core/api/endpoints';
import { storeInfoSchema } from '../../src/core/api/storeInfo.schema';
import { setUpContractStore } from './support/ContractStore';
import { CUSTOM_ORDER_STATUS } from './support/contractTarget';

const store = setUpContractStore();

function getStoreInfo(client: ApiClient = store.client) {
  return client.get(endpoints.status, { schema: storeInfoSchema });
}

function fetchWithKey(path: string) {
  return store.fetchRoute(path, { headers: { 'X-Tillside-Key': store.connectionKey } });
}

describe('status', () => {
  test('reports the address of the store', async () => {
    expect(await getStoreInfo()).toMatchObject({ apiVersion: 1, homeUrl: store.baseUrl });
  });

  test('lists the order statuses without their prefix or the checkout draft', async () => {
    const { orderStatuses } = await getStoreInfo();

    expect(orderStatuses.map(status => status.slug)).toEqual([
      'pending',
      'processing',
      'on-hold',
      'completed',
      'cancelled',
      'refunded',
      'failed',
    ]);
  });

  test("includes the store's own order status with its label", async () => {
    await store.updateSettings({ hasCustomOrderStatus: true });

    expect((await getStoreInfo()).orderStatuses).toContainEqual(CUSTOM_ORDER_STATUS);
  });

  test('reports the currency and its decimals', async () => {
    await store.updateSettings({ currency: { code: 'KWD', decimals: 3 } });

    expect((await getStoreInfo()).currency).toMatchObject({ code: 'KWD', decimals: 3 });
  });

  test.each([
    ['Asia/Tokyo', '+09:00'],
    ['+05:45', '+05:45'],
    ['-03:30', '-03:30'],
  ])('reports the time in the time zone %s with the offset %s', async (timeZone, offset) => {
    await store.updateSettings({ timeZone });

    expect((await getStoreInfo()).serverTime.slice(-6)).toBe(offset);
  });
});

describe('connection key', () => {
  test('refuses a request without a key', async () => {
    const response = await store.fetchRoute(endpoints.status);

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({
      code: 'tillside_key_missing',
      data: { status: 401 },
    });
  });

  test('refuses an unknown key', async () => {
    const response = await store.fetchRoute(endpoints.status, {
      headers: { 'X-Tillside-Key': 'unknown' },
    });

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: 'tillside_key_invalid' });
  });

  test('the client reports a key with one extra character as rejected', async () => {
    const client = store.createClient(`${store.connectionKey}x`);

    await expect(getStoreInfo(client)).rejects.toMatchObject({ kind: 'keyRejected' });
  });
});

describe('caching', () => {
  test.each([
    [200, () => fetchWithKey(endpoints.status)],
    [401, () => store.fetchRoute(endpoints.status)],
    [404, () => fetchWithKey('/unknown-route')],
  ])('a response with status %i must not be stored', async (status, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(status);
    expect(response.headers.get('Cache-Control')).toBe('no-store, private');
  });
});
