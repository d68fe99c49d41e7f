import { Hono } from 'hono';

import { applyFaults } from '../faults/applyFaults';
import { mediaRoutes } from '../media/media.routes';
import { orderRoutes } from '../orders/orders.routes';
import { paymentRoutes } from '../payments/payments.routes';
import { productRoutes } from '../products/products.routes';
import { salesRoutes } from '../sales/sales.routes';
import { storeRoutes } from '../store/store.routes';
import { supportRoutes } from '../support/support.routes';
import { API_NAMESPACE, type ApiEnv } from './apiContext';
import { authenticateKey, disableCaching, limitJsonBody, logRequest } from './middleware';
import { createNoRouteError, RestError } from './RestError';

const routes = new Hono<ApiEnv>()
  .use(logRequest, applyFaults, disableCaching, authenticateKey, limitJsonBody)
  .route('/', storeRoutes)
  .route('/', salesRoutes)
  .route('/', orderRoutes)
  .route('/', paymentRoutes)
  .route('/', productRoutes)
  .route('/', mediaRoutes)
  .route('/', supportRoutes);

/** Routes by the `rest_route` query parameter, as WordPress does. */
export const apiApp = new Hono<ApiEnv>({
  getPath: request => new URL(request.url).searchParams.get('rest_route') ?? '/',
})
  .route(API_NAMESPACE, routes)
  .notFound(() => createNoRouteError().toResponse())
  .onError(error => {
    if (error instanceof RestError) return error.toResponse();
    console.error(error);
    return new RestError(500, 'internal_server_error', error.message).toResponse();
  });
