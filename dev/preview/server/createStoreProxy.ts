import axios, { type AxiosAdapter } from 'axios';
import { Hono } from 'hono';

import {
  STORE_PROXY_PATH,
  STORE_STATUS_HEADER,
  STORE_URL_HEADER,
} from '../../fake-platform/http/storeProxy.protocol';

const FORWARDED_HEADERS = ['accept', 'content-type', 'idempotency-key', 'x-tillside-key'];

/** Performs the requests of `browserHttpAdapter` with `httpAdapter`. */
export function createStoreProxy(httpAdapter: AxiosAdapter): Hono {
  return new Hono().post(STORE_PROXY_PATH, async context => {
    const { req: request } = context;
    // Vite has already refused a Host header that is not a loopback name or an IP address.
    if (request.header('origin') !== new URL(request.url).origin) {
      return context.text('The store proxy accepts only the origin of the preview', 403);
    }

    const body = Buffer.from(await request.arrayBuffer());
    try {
      const response = await axios.request<ArrayBuffer>({
        adapter: httpAdapter,
        url: request.query('url'),
        method: request.query('method'),
        headers: Object.fromEntries(FORWARDED_HEADERS.map(name => [name, request.header(name)])),
        data: body.length > 0 ? body : undefined,
        responseType: 'arraybuffer',
        signal: request.raw.signal,
      });
      return context.body(response.data, 200, {
        // Never the store's content type, so its HTML cannot run on the preview's origin.
        'Content-Type': 'text/plain; charset=utf-8',
        [STORE_STATUS_HEADER]: String(response.status),
        [STORE_URL_HEADER]: response.request.responseURL,
      });
    } catch (error) {
      return context.text(`The store is unreachable: ${String(error)}`);
    }
  });
}
