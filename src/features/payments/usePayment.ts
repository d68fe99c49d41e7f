import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { useSummaryUntilLoaded } from '../../core/cache/useSummaryUntilLoaded';
import { paymentsCacheKeys } from './payments.cacheKeys';
import type { Payment } from './payments.schema';
import { getPayment } from './payments.service';

/** A list row holds the whole payment, so `listedPayment` stands in until the response arrives. */
export function usePayment(paymentId: string, listedPayment?: Payment): Query<Payment> {
  const query = useCachedQuery(paymentsCacheKeys.detail(paymentId), (client, signal) =>
    getPayment(client, paymentId, signal),
  );

  const summary = useSummaryUntilLoaded(listedPayment, query);
  return { ...query, data: query.data ?? summary };
}
