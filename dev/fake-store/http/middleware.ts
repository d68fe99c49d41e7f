import { createMiddleware } from 'hono/factory';

import { getRoutePath, type ApiContext, type ApiEnv } from './apiContext';
import { createInvalidKeyError, RestError } from './RestError';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

function hasJsonBody(context: ApiContext): boolean {
  return context.req.header('Content-Type')?.startsWith('application/json') ?? false;
}

export const logRequest = createMiddleware<ApiEnv>(async (context, next) => {
  const query = context.req.query();
  delete query.rest_route;
  // Buffering the body first lets a delayed request take effect after its client has disconnected.
  await context.req.arrayBuffer();
  context.env.store.requests.push({
    method: context.req.method,
    path: getRoutePath(context),
    query,
    headers: context.req.header(),
    body: hasJsonBody(context) ? await context.req.json().catch(() => undefined) : undefined,
  });
  await next();
});

export const disableCaching = createMiddleware<ApiEnv>(async (context, next) => {
  await next();
  context.header('Cache-Control', 'no-store, private');
});

export const authenticateKey = createMiddleware<ApiEnv>(async (context, next) => {
  const connectionKey = context.req.header('X-Tillside-Key');
  if (!connectionKey) {
    throw new RestError(401, 'tillside_key_missing', 'The request has no connection key.');
  }
  if (connectionKey !== context.env.store.settings.connectionKey) throw createInvalidKeyError();
  await next();
});

export const limitJsonBody = createMiddleware<ApiEnv>(async (context, next) => {
  const { byteLength } = await context.req.arrayBuffer();
  if (hasJsonBody(context) && byteLength > MAX_JSON_BODY_BYTES) {
    throw new RestError(413, 'tillside_payload_too_large', 'The request is larger than 1 MB.');
  }
  await next();
});
