import { z } from 'zod';

import { ApiError, type ApiErrorKind } from './ApiError';
import { SUPPORTED_API_VERSION } from './storeInfo.schema';

const errorBodySchema = z.object({
  code: z.string().optional().catch(undefined),
  message: z.string().optional().catch(undefined),
  data: z
    .object({
      fieldErrors: z.record(z.string(), z.string()).optional().catch(undefined),
      currentRecord: z.unknown().optional(),
    })
    .optional()
    .catch(undefined),
});

const versionSchema = z.object({ apiVersion: z.number() });

/** `/status` has the version at the top level and `/dashboard` has it under `store`. */
const versionedBodySchema = z.union([
  versionSchema,
  z.object({ store: versionSchema }).transform(body => body.store),
]);

const errorKindByCode = new Map<string | undefined, ApiErrorKind>([
  ['tillside_key_missing', 'keyRejected'],
  ['tillside_key_invalid', 'keyRejected'],
  ['tillside_validation_failed', 'validation'],
  ['tillside_not_found', 'notFound'],
  ['tillside_conflict', 'conflict'],
  ['tillside_order_locked', 'orderLocked'],
  ['tillside_request_in_progress', 'requestInProgress'],
  ['tillside_idempotency_mismatch', 'idempotencyMismatch'],
]);

function getErrorKindByStatus(status: number): ApiErrorKind {
  if (status === 401 || status === 403) return 'blocked';
  if (status === 404) return 'pluginMissing';
  if (status === 413) return 'payloadTooLarge';
  return status >= 500 ? 'server' : 'unexpectedStatus';
}

function createStatusError(status: number, body: unknown): ApiError {
  const errorBody = errorBodySchema.safeParse(body).data;
  return new ApiError(errorKindByCode.get(errorBody?.code) ?? getErrorKindByStatus(status), {
    status,
    serverMessage: errorBody?.message,
    fieldErrors: errorBody?.data?.fieldErrors,
    currentRecord: errorBody?.data?.currentRecord,
  });
}

/** Returns `body` validated by `schema`, or throws the ApiError that the response stands for. */
export function parseResponse<Result>(
  status: number,
  body: unknown,
  schema: z.ZodType<Result>,
): Result {
  if (status < 200 || status >= 300) {
    throw createStatusError(status, body);
  }

  const result = schema.safeParse(body);
  if (result.success) {
    return result.data;
  }

  const apiVersion = versionedBodySchema.safeParse(body).data?.apiVersion ?? SUPPORTED_API_VERSION;
  if (apiVersion > SUPPORTED_API_VERSION) throw new ApiError('appOutdated', { status });
  if (apiVersion < SUPPORTED_API_VERSION) throw new ApiError('pluginOutdated', { status });
  throw new ApiError('unreadableResponse', { status });
}
