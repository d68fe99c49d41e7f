import { inspect } from 'node:util';

import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../createApiClient';

const CONNECTION_KEY = 'secret-connection-key';
const schema = z.object({ id: z.number() });

interface PendingRequest {
  config: InternalAxiosRequestConfig;
  respond(status: number, data: unknown, responseURL?: string): void;
  fail(): void;
}

function setUpClient(getConnectionKey = async (): Promise<string | null> => CONNECTION_KEY) {
  const requests: PendingRequest[] = [];
  const client = createApiClient({
    baseUrl: 'https://shop.example/store',
    getConnectionKey,
    httpAdapter: config =>
      new Promise((resolve, reject) => {
        const fail = () => reject(Object.assign(new Error('Network Error'), { config }));
        config.signal?.addEventListener?.('abort', fail);
        requests.push({
          config,
          fail,
          respond: (status, data, responseURL = config.url) =>
            resolve({
              status,
              data,
              config,
              statusText: '',
              headers: {},
              request: { responseURL },
            }),
        });
      }),
  });

  async function getSentRequest() {
    await jest.advanceTimersByTimeAsync(0);
    return requests[0]!;
  }
  return { client, requests, getSentRequest };
}

const captureError = (error: unknown) => error;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('escapes query values and omits empty ones', async () => {
  const { client, getSentRequest } = setUpClient();

  client.get('/orders', { schema, query: { search: "O'Neil & #1", status: '', cursor: null } });

  expect((await getSentRequest()).config.url).toBe(
    'https://shop.example/store/index.php?rest_route=/tillside/v1/orders&search=O%27Neil%20%26%20%231',
  );
});

test('sends the key as a header', async () => {
  const { client, getSentRequest } = setUpClient();

  client.get('/status', { schema });

  expect((await getSentRequest()).config.headers['X-Tillside-Key']).toBe(CONNECTION_KEY);
});

test('times out after 15 seconds', async () => {
  const { client } = setUpClient();
  const outcome = client.get('/status', { schema }).catch(captureError);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('does not time out an upload that keeps progressing', async () => {
  const { client, getSentRequest } = setUpClient();
  const outcome = client.upload('/media', { schema, file: new Blob(['jpeg']) });
  const request = await getSentRequest();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  request.config.onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  request.respond(200, { id: 7 });

  expect(await outcome).toEqual({ id: 7 });
});

test('times out an upload 15 seconds after its last progress', async () => {
  const { client, getSentRequest } = setUpClient();
  const outcome = client.upload('/media', { schema, file: new Blob(['jpeg']) }).catch(captureError);

  (await getSentRequest()).config.onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('rejects a redirected write even when the final response is valid', async () => {
  const { client, getSentRequest } = setUpClient();
  const outcome = client.post('/products/7', { schema }).catch(captureError);

  const request = await getSentRequest();
  request.respond(200, { id: 7 }, `${request.config.url}&lang=en`);

  expect(await outcome).toMatchObject({ kind: 'redirected' });
});

test('reports an abort by the caller as cancelled', async () => {
  const { client, getSentRequest } = setUpClient();
  const controller = new AbortController();
  const outcome = client.get('/status', { schema, signal: controller.signal }).catch(captureError);
  await getSentRequest();

  controller.abort();

  expect(await outcome).toMatchObject({ kind: 'cancelled' });
});

test('keeps the key out of a network error', async () => {
  const { client, getSentRequest } = setUpClient();
  const outcome = client.get('/status', { schema }).catch(captureError);

  (await getSentRequest()).fail();

  expect(inspect(await outcome, { depth: null, showHidden: true })).not.toContain(CONNECTION_KEY);
});

test('keeps the key out of a status error', async () => {
  const { client, getSentRequest } = setUpClient();
  const outcome = client.get('/status', { schema }).catch(captureError);

  (await getSentRequest()).respond(500, { message: 'Failure' });

  expect(inspect(await outcome, { depth: null, showHidden: true })).not.toContain(CONNECTION_KEY);
});

test('sends nothing when secure storage fails', async () => {
  const { client, requests } = setUpClient(() => Promise.reject(new Error('Keychain failure')));

  await expect(client.get('/status', { schema })).rejects.toMatchObject({ kind: 'keyUnavailable' });
  expect(requests).toEqual([]);
});
