import { Hono } from 'hono';
import { z } from 'zod';

import { faultSchema } from '../faults/fault.schema';
import type { StoreRegistry } from './StoreRegistry';

/** Lets another process, such as the preview's control panel, set faults and reset the data. */
export function createControlRoutes(registry: StoreRegistry): Hono {
  return new Hono()
    .post('/reset', context => {
      registry.reset();
      return context.body(null, 204);
    })
    .post('/stores/:host/faults', async context => {
      const host = context.req.param('host');
      const store = registry.find(host);
      if (!store) return context.text(`No store has host "${host}".`, 404);

      const faults = z.array(faultSchema).safeParse(await context.req.json().catch(() => null));
      if (!faults.success) return context.text(z.prettifyError(faults.error), 400);

      store.faults.clear();
      faults.data.forEach(fault => store.faults.add(fault));
      return context.body(null, 204);
    });
}
