import type { Period } from '../../core/api/common.schema';
import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { paymentsCacheKeys } from './payments.cacheKeys';
import type { Payment, PaymentStatus } from './payments.schema';
import { listPayments } from './payments.service';

export function usePaymentList(status?: PaymentStatus, period?: Period): PagedQuery<Payment> {
  return usePagedQuery(paymentsCacheKeys.list(status, period), (client, cursor, signal) =>
    listPayments(client, { status, period, cursor }, signal),
  );
}
