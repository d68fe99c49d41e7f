import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createImageFileRoutes } from '../media/imageFile.routes';
import { apiApp } from './apiApp';
import { createControlRoutes } from './control.routes';
import { dropConnection } from './dropConnection';
import type { StoreRegistry } from './StoreRegistry';

export function createServerApp(registry: StoreRegistry): Hono<{ Bindings: HttpBindings }> {
  return new Hono<{ Bindings: HttpBindings }>()
    .use(cors())
    .route('/control', createControlRoutes(registry))
    .route('/images', createImageFileRoutes(registry))
    .all('*', context => {
      const store = registry.find(context.req.header('X-Forwarded-Host'));
      if (!store) return dropConnection(context.env);

      if (context.req.path !== new URL(`${store.settings.baseUrl}/index.php`).pathname) {
        return context.html('<!doctype html><title>Not Found</title><h1>Not Found</h1>', 404);
      }
      store.serverOrigin = new URL(context.req.url).origin;
      return apiApp.fetch(context.req.raw, { ...context.env, store });
    });
}
