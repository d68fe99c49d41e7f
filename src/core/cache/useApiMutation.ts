import { useEffect, useRef, useState } from 'react';

import { toApiError, type ApiError, type ApiErrorKind } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { usePlatformServices } from '../platform/platformServices.context';
import { useStoreSession } from '../session/storeSession.context';
import type { CacheWriter } from './cache.store';

type MutationOutcome<Result> =
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: ApiError }
  /** A double tap, or a screen that closed before the response. The caller does nothing. */
  | { status: 'ignored' };

export interface Mutation<Input, Result> {
  mutate: (input: Input) => Promise<MutationOutcome<Result>>;
  isPending: boolean;
  error: ApiError | null;
  clearError: () => void;
  /** Abandons a failed attempt, so that the next one gets a new idempotency key. */
  reset: () => void;
}

interface MutationOptions<Input, Result> {
  /** `idempotencyKey` stays the same until the store confirms that it has used the key. */
  send: (client: ApiClient, input: Input, idempotencyKey: string) => Promise<Result>;
  /** Writes the server's copy. Every entry that this does not write becomes stale. */
  updateCache?: (cache: CacheWriter, result: Result, input: Input) => void;
}

/** Failures after which the store's data can differ from the cache. */
const INVALIDATING_ERROR_KINDS: readonly ApiErrorKind[] = [
  'timeout',
  'server',
  'unreadableResponse',
  'conflict',
  'orderLocked',
  'notFound',
  'idempotencyMismatch',
];

export function useApiMutation<Input, Result>({
  send,
  updateCache,
}: MutationOptions<Input, Result>): Mutation<Input, Result> {
  const { client, cacheStore } = useStoreSession();
  const { createUuid } = usePlatformServices();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: ApiError; client: ApiClient } | null>(null);
  const idempotencyKey = useRef<string | null>(null);
  // State would be too late for two taps in one frame.
  const isInFlight = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendInput(input: Input): Promise<MutationOutcome<Result>> {
    try {
      idempotencyKey.current ??= createUuid();
      const result = await send(client, input, idempotencyKey.current);
      idempotencyKey.current = null;
      cacheStore.getState().invalidate(cache => updateCache?.(cache, result, input));
      return { status: 'succeeded', result };
    } catch (thrownError) {
      const apiError = toApiError(thrownError);
      if (apiError.kind === 'idempotencyMismatch') idempotencyKey.current = null;
      if (INVALIDATING_ERROR_KINDS.includes(apiError.kind)) cacheStore.getState().invalidate();
      return { status: 'failed', error: apiError };
    }
  }

  async function mutate(input: Input): Promise<MutationOutcome<Result>> {
    if (isInFlight.current) return { status: 'ignored' };
    isInFlight.current = true;
    setIsPending(true);
    setFailure(null);

    const outcome = await sendInput(input);

    isInFlight.current = false;
    if (!isMounted.current) return { status: 'ignored' };
    setIsPending(false);
    if (outcome.status === 'failed') setFailure({ error: outcome.error, client });
    return outcome;
  }

  function reset(): void {
    idempotencyKey.current = null;
    setFailure(null);
  }

  // Key re-entry replaces the client, which makes the previous client's failure obsolete.
  const error = failure?.client === client ? failure.error : null;
  return { mutate, isPending, error, clearError: () => setFailure(null), reset };
}
