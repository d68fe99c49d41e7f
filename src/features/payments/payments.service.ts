import type { Page, Period } from '../../core/api/common.schema';
import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import {
  paymentPageSchema,
  paymentSchema,
  type Payment,
  type PaymentStatus,
} from './payments.schema';

/** Without `period`, lists the payments of all time. */
export function listPayments(
  client: ApiClient,
  query: { status?: PaymentStatus; period?: Period; cursor?: string | null },
  signal?: AbortSignal,
): Promise<Page<Payment>> {
  return client.get(endpoints.payments, { schema: paymentPageSchema, query, signal });
}

export function getPayment(
  client: ApiClient,
  paymentId: string,
  signal?: AbortSignal,
): Promise<Payment> {
  return client.get(endpoints.payment(paymentId), { schema: paymentSchema, signal });
}
