import { Hono } from 'hono';

import type { ApiEnv } from '../http/apiContext';
import { serializeStoreInfo } from './store.serializer';

export const storeRoutes = new Hono<ApiEnv>().get('/status', context =>
  context.json(serializeStoreInfo(context.env.store)),
);
