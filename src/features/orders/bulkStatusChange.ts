import { toApiError, type ApiError } from '../../core/api/ApiError';
import { isOutdatedOrderError, isUnconfirmedError } from './orders.rules';
import type { OrderSummary } from './orders.schema';

/** `unconfirmed` means that the store may or may not have saved the change. */
export type BulkOutcome = 'waiting' | 'sending' | 'changed' | 'failed' | 'unconfirmed' | 'notSent';

export interface BulkResult {
  /** The order as the user saw it when confirming. */
  order: OrderSummary;
  outcome: BulkOutcome;
  error?: ApiError;
}

/** True for a failure that the remaining orders would meet as well. */
export function isStoreWideError(error: ApiError): boolean {
  return !isOutdatedOrderError(error) && error.kind !== 'server';
}

export function countOutcome(results: readonly BulkResult[], outcome: BulkOutcome): number {
  return results.filter(result => result.outcome === outcome).length;
}

export function isRetryable({ outcome, error }: BulkResult): boolean {
  return outcome !== 'changed' && !(error && isOutdatedOrderError(error));
}

interface BulkChangeOptions {
  sendChange: (order: OrderSummary) => Promise<void>;
  /** Checked before each request. A request that has started is never aborted. */
  shouldStop: () => boolean;
  onProgress: (results: BulkResult[]) => void;
}

async function sendOrder(
  { order, outcome: previousOutcome }: BulkResult,
  sendChange: BulkChangeOptions['sendChange'],
): Promise<BulkResult> {
  try {
    await sendChange(order);
    return { order, outcome: 'changed' };
  } catch (thrownError) {
    const error = toApiError(thrownError);
    const isUnconfirmed =
      isUnconfirmedError(error) || (previousOutcome === 'unconfirmed' && isStoreWideError(error));
    return { order, outcome: isUnconfirmed ? 'unconfirmed' : 'failed', error };
  }
}

/**
 * Sends each retryable order of `previousResults`, and returns the result of every order.
 * Requests run in sequence, because the store can send email during each.
 */
export async function runBulkChange(
  previousResults: readonly BulkResult[],
  { sendChange, shouldStop, onProgress }: BulkChangeOptions,
): Promise<BulkResult[]> {
  const results = previousResults.map<BulkResult>(result =>
    isRetryable(result) ? { order: result.order, outcome: 'waiting' } : result,
  );
  let hasStoreFailed = false;

  for (const [index, previousResult] of previousResults.entries()) {
    if (!isRetryable(previousResult)) continue;
    if (hasStoreFailed || shouldStop()) {
      results[index] = previousResult;
      continue;
    }

    results[index] = { order: previousResult.order, outcome: 'sending' };
    onProgress([...results]);
    const result = await sendOrder(previousResult, sendChange);
    results[index] = result;
    hasStoreFailed = result.error !== undefined && isStoreWideError(result.error);
  }
  return results;
}
