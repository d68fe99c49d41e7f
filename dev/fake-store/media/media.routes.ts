import { createHash } from 'node:crypto';

import { Hono } from 'hono';

import type { ApiEnv } from '../http/apiContext';
import { respondIdempotently } from '../http/idempotency';
import { createValidationError, RestError } from '../http/RestError';
import { serializeImage } from './image.serializer';

/** Patterns for the first bytes of a file, in hexadecimal. */
const IMAGE_SIGNATURES = [
  { contentType: 'image/jpeg', pattern: /^ffd8ff/ },
  { contentType: 'image/png', pattern: /^89504e47/ },
  { contentType: 'image/gif', pattern: /^47494638/ },
  { contentType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];

function detectImageType(bytes: ArrayBuffer): string {
  const header = Buffer.from(bytes).toString('hex', 0, 12);
  const signature = IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(header));
  if (!signature) throw createValidationError({ file: 'The file is not an image.' });
  return signature.contentType;
}

export const mediaRoutes = new Hono<ApiEnv>().post('/media', async context => {
  const { store } = context.env;
  const file = (await context.req.formData().catch(() => null))?.get('file');
  if (!file || typeof file === 'string') {
    throw createValidationError({ file: 'The request has no file.' });
  }

  const { maxUploadBytes } = store.settings;
  if (maxUploadBytes !== null && file.size > maxUploadBytes) {
    const message = `The image is larger than the store's limit of ${maxUploadBytes / 1024 ** 2} MB.`;
    throw new RestError(413, 'tillside_payload_too_large', message);
  }

  const bytes = await file.arrayBuffer();
  const checksum = createHash('sha256').update(Buffer.from(bytes)).digest('hex');
  return respondIdempotently(context, checksum, () => {
    const image = store.addImage({ upload: { bytes, contentType: detectImageType(bytes) } });
    return serializeImage(store, image.id);
  });
});
