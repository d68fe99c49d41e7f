import { Hono } from 'hono';
import { z } from 'zod';

import { periodSchema } from '../../../src/core/api/common.schema';
import { paymentStatusSchema, type Payment } from '../../../src/features/payments/payments.schema';
import type { FakeStore } from '../FakeStore';
import type { ApiEnv } from '../http/apiContext';
import { getCreationSortKey, respondWithPage } from '../http/pagination';
import { requireRecord } from '../http/RestError';
import { parseQuery } from '../http/validation';
import { getPeriodRanges } from '../sales/periods';
import { formatAmount } from '../shared/money';
import { formatTimestamp } from '../shared/time';
import { listPayments, type PaymentRecord } from './paymentStatus';

const paymentQuerySchema = z.object({
  status: paymentStatusSchema.optional(),
  period: periodSchema.optional(),
});

function serializePayment(store: FakeStore, payment: PaymentRecord): Payment {
  return {
    id: String(payment.id),
    orderId: payment.id,
    orderNumber: payment.number,
    transactionId: payment.transactionId,
    amount: formatAmount(store, payment.total),
    refundedTotal: formatAmount(store, payment.refundedTotal),
    currency: payment.currency,
    method: payment.paymentMethod,
    methodId: payment.paymentMethodId,
    status: payment.paymentStatus,
    createdAt: formatTimestamp(store, payment.createdAt),
    customerName: payment.customer.name,
    customerEmail: payment.customer.email,
  };
}

export const paymentRoutes = new Hono<ApiEnv>()
  .get('/payments', context => {
    const { store } = context.env;
    const { status, period } = parseQuery(context, paymentQuerySchema);
    const startsAt = period && getPeriodRanges(store, period).current.startsAt;
    const payments = listPayments(store).filter(
      payment =>
        (!status || payment.paymentStatus === status) &&
        (!startsAt || payment.createdAt.getTime() >= startsAt),
    );
    return respondWithPage(context, payments, {
      getSortKey: getCreationSortKey,
      serialize: payment => serializePayment(store, payment),
    });
  })
  .get('/payments/:id', context => {
    const { store } = context.env;
    const payment = requireRecord(listPayments(store), context.req.param('id'), 'payment');
    return context.json(serializePayment(store, payment));
  });
