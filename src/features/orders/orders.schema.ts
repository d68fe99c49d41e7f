import { z } from 'zod';

import { createPageSchema, moneySchema, timestampSchema } from '../../core/api/common.schema';
import { paymentStatusSchema } from '../payments/payments.schema';
import { attributeSchema } from '../products/products.schema';

export const selectableOrderStatusSchema = z.enum([
  'processing',
  'completed',
  'on-hold',
  'cancelled',
]);
export type SelectableOrderStatus = z.infer<typeof selectableOrderStatusSchema>;

export const orderSummarySchema = z.object({
  id: z.int(),
  number: z.string(),
  /** An open set: a store can register its own statuses. */
  status: z.string(),
  statusLabel: z.string(),
  createdAt: timestampSchema,
  /** Empty for a guest without a name. */
  customerName: z.string(),
  // Extensions allow fractional quantities, so no quantity is validated as an integer.
  itemCount: z.number(),
  total: moneySchema,
  currency: z.string(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderPageSchema = createPageSchema(orderSummarySchema);

const addressSchema = z.object({
  name: z.string(),
  company: z.string().nullable(),
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  region: z.string(),
  postcode: z.string(),
  country: z.string(),
  formattedLines: z.array(z.string()),
});
export type Address = z.infer<typeof addressSchema>;

const orderedProductSchema = z.object({
  /** 0 for a product that has been deleted. */
  productId: z.int(),
  variationId: z.int().nullable(),
  name: z.string(),
  sku: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  attributes: z.array(attributeSchema),
  quantity: z.number(),
});

const lineItemSchema = orderedProductSchema.extend({
  id: z.int(),
  refundedQuantity: z.number(),
  unitPrice: moneySchema,
  /** Before tax and discounts. */
  total: moneySchema,
});
export type LineItem = z.infer<typeof lineItemSchema>;

const trackingSchema = z.object({
  carrier: z.string(),
  number: z.string(),
  url: z.string().nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const orderSchema = orderSummarySchema.extend({
  customer: z.object({
    /** Null for a guest. */
    id: z.int().nullable(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  }),
  billing: addressSchema.nullable(),
  shipping: addressSchema.nullable(),
  lineItems: z.array(lineItemSchema),
  subtotal: moneySchema,
  discountTotal: moneySchema,
  couponCodes: z.array(z.string()),
  fees: z.array(z.object({ name: z.string(), total: moneySchema })),
  shippingTotal: moneySchema,
  shippingMethod: z.string().nullable(),
  taxTotal: moneySchema,
  roundingAdjustment: moneySchema,
  refundedTotal: moneySchema,
  customerNote: z.string().nullable(),
  paymentMethod: z.string().nullable(),
  transactionId: z.string().nullable(),
  paymentId: z.string().nullable(),
  paymentStatus: paymentStatusSchema.nullable(),
  tracking: trackingSchema.nullable(),
  adminUrl: z.string(),
});
export type Order = z.infer<typeof orderSchema>;

export interface OrderStatusChange {
  status: SelectableOrderStatus;
  /** The status that the owner saw. The store refuses the change if the order has another. */
  expectedStatus: string;
  tracking?: Tracking;
}

export const orderNoteSchema = z.object({
  id: z.int(),
  body: z.string(),
  authorName: z.string(),
  isCustomerNote: z.boolean(),
  createdAt: timestampSchema,
});
export type OrderNote = z.infer<typeof orderNoteSchema>;
export type OrderNoteInput = Pick<OrderNote, 'body' | 'isCustomerNote'>;

export const orderNotePageSchema = createPageSchema(orderNoteSchema);

const pickListItemSchema = orderedProductSchema.extend({
  orders: z.array(z.object({ id: z.int(), number: z.string(), quantity: z.number() })),
});
export type PickListItem = z.infer<typeof pickListItemSchema>;

export const pickListSchema = z.object({
  /** The number of orders that `items` covers; lower than `totalOrderCount` past the limit. */
  orderCount: z.int(),
  totalOrderCount: z.int(),
  items: z.array(pickListItemSchema),
});
export type PickList = z.infer<typeof pickListSchema>;
