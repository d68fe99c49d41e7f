export type ApiErrorKind =
  // No response arrived.
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'keyUnavailable'
  // The response did not come from a compatible plugin.
  | 'redirected'
  | 'blocked'
  | 'pluginMissing'
  | 'pluginOutdated'
  | 'appOutdated'
  | 'unreadableResponse'
  | 'unexpectedStatus'
  | 'server'
  // The plugin refused the request.
  | 'keyRejected'
  | 'validation'
  | 'notFound'
  | 'conflict'
  | 'orderLocked'
  | 'requestInProgress'
  | 'idempotencyMismatch'
  | 'payloadTooLarge'
  // An exception in the app.
  | 'internal';

export interface ApiErrorDetails {
  status?: number;
  serverMessage?: string;
  fieldErrors?: Record<string, string>;
  /** Unvalidated; parse it with the route's schema. */
  currentRecord?: unknown;
  redirectUrl?: string;
}

/** Holds no request, response or cause, because those carry the connection key. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly details: ApiErrorDetails;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`Store request failed: kind=${kind}, status=${details.status ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.details = details;
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('internal');
}
