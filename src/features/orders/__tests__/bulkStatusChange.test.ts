import { ApiError, type ApiErrorKind } from '../../../core/api/ApiError';
import { runBulkChange, type BulkOutcome } from '../bulkStatusChange';
import type { OrderSummary } from '../orders.schema';

/** Runs orders whose outcomes are `previousOutcomes`. The first request fails with `errorKind`. */
async function runWithFirstError(errorKind: ApiErrorKind, previousOutcomes: BulkOutcome[]) {
  const results = await runBulkChange(
    previousOutcomes.map((outcome, id) => ({ order: { id } as OrderSummary, outcome })),
    {
      sendChange: jest.fn().mockRejectedValueOnce(new ApiError(errorKind)),
      shouldStop: () => false,
      onProgress: jest.fn(),
    },
  );
  return results.map(result => result.outcome);
}

test.each<[ApiErrorKind, BulkOutcome, BulkOutcome]>([
  ['conflict', 'failed', 'changed'],
  ['orderLocked', 'failed', 'changed'],
  ['notFound', 'failed', 'changed'],
  ['server', 'unconfirmed', 'changed'],
  ['timeout', 'unconfirmed', 'notSent'],
  ['unreachable', 'unconfirmed', 'notSent'],
  ['unreadableResponse', 'unconfirmed', 'notSent'],
  ['keyRejected', 'failed', 'notSent'],
  ['unexpectedStatus', 'failed', 'notSent'],
])('after %s, the order is %s and the next is %s', async (errorKind, ...expectedOutcomes) => {
  expect(await runWithFirstError(errorKind, ['notSent', 'notSent'])).toEqual(expectedOutcomes);
});

test('an unconfirmed order stays unconfirmed when its retry does not reach the order', async () => {
  expect(await runWithFirstError('keyRejected', ['unconfirmed', 'unconfirmed'])).toEqual([
    'unconfirmed',
    'unconfirmed',
  ]);
});
