import { setTimeout as sleep } from 'node:timers/promises';

import { createMiddleware } from 'hono/factory';

import { getRoutePath, type ApiContext, type ApiEnv } from '../http/apiContext';
import { dropConnection } from '../http/dropConnection';
import {
  createInvalidKeyError,
  createNoRouteError,
  createValidationError,
  RestError,
} from '../http/RestError';
import { DUPLICATE_SKU_MESSAGE } from '../products/productValidation';
import { serializeStoreInfo } from '../store/store.serializer';
import type { ActiveFault } from './FaultRegistry';

const SERVER_ERROR_MESSAGE = 'There has been a critical error on this website.';

/** Returns the response that replaces the route's, or `null` when the request continues. */
async function applyFault(context: ApiContext, activeFault: ActiveFault): Promise<Response | null> {
  const { fault, removed } = activeFault;
  activeFault.markTriggered();

  switch (fault.kind) {
    case 'delay':
      await Promise.race([sleep(fault.durationMs, null, { ref: false }), removed]);
      return null;
    case 'hold':
      await removed;
      return null;
    case 'dropConnection':
      return dropConnection(context.env);
    case 'keyRejected':
      return createInvalidKeyError().toResponse();
    case 'pluginMissing':
      return createNoRouteError().toResponse();
    case 'serverError': {
      const message = fault.message ?? SERVER_ERROR_MESSAGE;
      return new RestError(500, 'internal_server_error', message).toResponse();
    }
    case 'response':
      return new Response(fault.body || null, {
        status: fault.status,
        headers: { 'Content-Type': fault.contentType ?? 'text/html; charset=UTF-8' },
      });
    case 'redirect': {
      const { search } = new URL(context.req.url);
      return context.redirect(`${fault.baseUrl}/index.php${search}`, fault.status ?? 301);
    }
    case 'duplicateSku':
      return createValidationError({ sku: DUPLICATE_SKU_MESSAGE }).toResponse();
    case 'apiVersion': {
      // Another API version guarantees no field besides the store information.
      const store = { ...serializeStoreInfo(context.env.store), apiVersion: fault.apiVersion };
      return context.json(getRoutePath(context) === '/status' ? store : { store });
    }
  }
}

async function applyPhase(
  context: ApiContext,
  activeFaults: ActiveFault[],
  phase: 'before' | 'after',
): Promise<Response | null> {
  for (const activeFault of activeFaults) {
    const { fault } = activeFault;
    const faultPhase = 'phase' in fault && fault.phase === 'after' ? 'after' : 'before';
    const response = faultPhase === phase ? await applyFault(context, activeFault) : null;
    if (response) return response;
  }
  return null;
}

export const applyFaults = createMiddleware<ApiEnv>(async (context, next) => {
  const activeFaults = context.env.store.faults.claimRequest(
    context.req.method,
    getRoutePath(context),
  );
  const earlyResponse = await applyPhase(context, activeFaults, 'before');
  if (earlyResponse) {
    context.res = earlyResponse;
    return;
  }

  await next();
  const lateResponse = await applyPhase(context, activeFaults, 'after');
  if (lateResponse) context.res = lateResponse;
});
