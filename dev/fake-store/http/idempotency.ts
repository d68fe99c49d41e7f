import { z } from 'zod';

import type { ApiContext } from './apiContext';
import { createValidationError, RestError } from './RestError';

export interface IdempotencyRecord {
  fingerprint: string;
  result: object;
}

/**
 * Runs `applyEffect` once per route and `Idempotency-Key`, and replays its result afterwards.
 * `applyEffect` is synchronous, so no request can observe another one in progress.
 */
export function respondIdempotently(
  context: ApiContext,
  input: unknown,
  applyEffect: () => object,
): Response {
  const idempotencyKey = context.req.header('Idempotency-Key');
  if (!z.guid().safeParse(idempotencyKey).success) {
    throw createValidationError({
      'Idempotency-Key': 'The Idempotency-Key header must be a UUID.',
    });
  }

  const { idempotencyRecords } = context.env.store;
  const recordKey = `${context.req.path} ${idempotencyKey}`;
  const fingerprint = JSON.stringify(input);
  const record = idempotencyRecords.get(recordKey) ?? { fingerprint, result: applyEffect() };
  idempotencyRecords.set(recordKey, record);

  if (record.fingerprint !== fingerprint) {
    const message = 'An earlier version of this change was already saved.';
    throw new RestError(409, 'tillside_idempotency_mismatch', message, {
      currentRecord: record.result,
    });
  }
  return context.json(record.result);
}
