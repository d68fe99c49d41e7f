import { serve, type ServerType } from '@hono/node-server';
import axios from 'axios';
import { Hono } from 'hono';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createFakePlatformServices } from '../createFakePlatformServices';
import { createPhotoUri } from '../FakePhotos';
import { createNodeHttpAdapter } from '../http/createNodeHttpAdapter';

const echoApp = new Hono()
  .all('/echo', async ({ req, json }) =>
    json({ method: req.method, headers: req.header(), body: await req.text() }),
  )
  .all('/redirect/:status', ({ req, redirect }) =>
    redirect(req.query('to')!, Number(req.param('status')) as 301),
  )
  .get('/loop', ({ redirect }) => redirect('/loop'));

let server: ServerType;

beforeAll(async () => {
  server = serve({ fetch: echoApp.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
});

function createClient() {
  const fakeServerOrigin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const platform = createFakePlatformServices(createNodeHttpAdapter({ fakeServerOrigin }));
  const http = axios.create({
    baseURL: 'https://shop.example',
    adapter: platform.httpAdapter,
    headers: { 'X-Tillside-Key': 'key' },
  });
  return { http, platform };
}

test('sends a request for an example host to the fake server', async () => {
  const response = await createClient().http.get('/echo');

  expect(response.data.headers['x-forwarded-host']).toBe('shop.example');
});

test('reports the final URL of a redirected request', async () => {
  const response = await createClient().http.get('/redirect/301?to=https://new.example/echo');

  expect(response.request.responseURL).toBe('https://new.example/echo');
});

test('keeps the key on a redirect within the origin', async () => {
  const response = await createClient().http.get('/redirect/301?to=/echo');

  expect(response.data.headers['x-tillside-key']).toBe('key');
});

test('drops the key on a redirect to another origin', async () => {
  const response = await createClient().http.get('/redirect/301?to=http://shop.example/echo');

  expect(response.data.headers).not.toHaveProperty('x-tillside-key');
});

test('turns a POST into a GET on a 302', async () => {
  const response = await createClient().http.post('/redirect/302?to=/echo', { id: 1 });

  expect(response.data).toMatchObject({ method: 'GET', body: '' });
});

test('repeats a POST on a 307', async () => {
  const response = await createClient().http.post('/redirect/307?to=/echo', { id: 1 });

  expect(response.data).toMatchObject({ method: 'POST', body: '{"id":1}' });
});

test('rejects a redirect loop', async () => {
  await expect(createClient().http.get('/loop')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('refuses a host that is not loopback before connecting', async () => {
  const http = axios.create({ adapter: createNodeHttpAdapter({}) });

  await expect(http.get('https://shop.example/echo')).rejects.toThrow('not in remoteHostnames');
});

test('reports upload progress up to the whole body', async () => {
  const { http, platform } = createClient();
  const file = await platform.createJpegUploadPart(createPhotoUri('tote'), 'tote.jpg');
  const body = new FormData();
  body.append('file', file as Blob);
  const onUploadProgress = jest.fn();

  await http.post('/echo', body, { onUploadProgress });

  expect(onUploadProgress).toHaveBeenLastCalledWith(expect.objectContaining({ progress: 1 }));
});

test('rejects a request that starts offline', async () => {
  const { http, platform } = createClient();
  platform.networkStatus.setConnected(false);

  await expect(http.get('/echo')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('rejects a running request when the network goes down', async () => {
  const { http, platform } = createClient();
  server.prependOnceListener('request', () => platform.networkStatus.setConnected(false));

  await expect(http.get('/echo')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});
