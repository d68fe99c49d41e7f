import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Hono } from 'hono';

import type { StoreRegistry } from '../http/StoreRegistry';
import { ILLUSTRATION_DIRECTORY } from './image.record';

/** The host is a path segment because an image request carries no `X-Forwarded-Host` header. */
export function createImageFileRoutes(registry: StoreRegistry): Hono {
  return new Hono().get('/:host/:id/:size', async context => {
    const { host, id, size } = context.req.param();
    const image = registry.find(host)?.images.find(candidate => String(candidate.id) === id);
    if (!image) return context.notFound();
    if (image.upload) {
      return context.body(image.upload.bytes, 200, { 'Content-Type': image.upload.contentType });
    }

    const fileName = `${image.illustration}${size === 'thumbnail' ? '-thumbnail' : ''}.png`;
    const file = await readFile(path.join(ILLUSTRATION_DIRECTORY, fileName)).catch(() => null);
    if (!file) return context.notFound();
    return context.body(file, 200, { 'Content-Type': 'image/png' });
  });
}
