import { z } from 'zod';

import { createPageSchema, moneySchema, timestampSchema } from '../../core/api/common.schema';

export const paymentStatusSchema = z.enum(['paid', 'pending', 'failed', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  orderId: z.int(),
  orderNumber: z.string(),
  transactionId: z.string().nullable(),
  amount: moneySchema,
  refundedTotal: moneySchema,
  currency: z.string(),
  /** The gateway's title. */
  method: z.string().nullable(),
  /** The gateway's id, such as `bacs`. */
  methodId: z.string().nullable(),
  status: paymentStatusSchema,
  createdAt: timestampSchema,
  /** Empty for a guest without a name. */
  customerName: z.string(),
  customerEmail: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentPageSchema = createPageSchema(paymentSchema);
