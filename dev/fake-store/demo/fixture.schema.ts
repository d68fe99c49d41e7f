import { z } from 'zod';

import { moneySchema } from '../../../src/core/api/common.schema';

/** A wall-clock time of the store. On day 0 it must precede `DEMO_HOUR`. */
const relativeTimeSchema = z.object({ daysAgo: z.int(), time: z.iso.time() });
export type RelativeTime = z.infer<typeof relativeTimeSchema>;

const sellableSchema = z.object({
  sku: z.string(),
  regularPrice: moneySchema.nullable().default(null),
  salePrice: moneySchema.optional(),
  stockQuantity: z.int().optional(),
  illustrations: z.array(z.string()).default([]),
});

const productSchema = sellableSchema.extend({
  name: z.string(),
  type: z.string().optional(),
  status: z.string().optional(),
  isVirtual: z.boolean().optional(),
  allowsBackorders: z.boolean().optional(),
  description: z.string(),
  categories: z.array(z.string()),
  /** The product's relative frequency in generated orders. */
  popularity: z.int(),
  variations: z
    .array(sellableSchema.extend({ attributes: z.record(z.string(), z.string()) }))
    .default([]),
});

const customerSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z
    .object({
      company: z.string().nullable().default(null),
      line1: z.string(),
      line2: z.string().nullable().default(null),
      city: z.string(),
      region: z.string(),
      postcode: z.string(),
      country: z.string(),
    })
    .nullable(),
});

const feeSchema = z.object({ name: z.string(), total: moneySchema });
const quantitiesBySkuSchema = z.record(z.string(), z.int());

const orderSchema = relativeTimeSchema.extend({
  customer: z.string(),
  status: z.string(),
  items: quantitiesBySkuSchema,
  refundedItems: quantitiesBySkuSchema.optional(),
  currency: z.string().optional(),
  paymentMethodId: z.enum(['stripe', 'paypal', 'bacs', 'cod']).optional(),
  isLocalPickup: z.boolean().optional(),
  coupon: z.object({ code: z.string(), amount: moneySchema }).optional(),
  fees: z.array(feeSchema).optional(),
  customerNote: z.string().optional(),
  tracking: z.object({ carrier: z.string(), number: z.string(), url: z.string() }).optional(),
  notes: z.array(z.object({ body: z.string(), isCustomerNote: z.boolean() })).optional(),
});
export type OrderFixture = z.infer<typeof orderSchema>;

const ticketSchema = z.object({
  subject: z.string(),
  customer: z.string(),
  status: z.enum(['open', 'closed']),
  unread: z.boolean(),
  /** Links the ticket to the customer's latest order. */
  hasOrder: z.boolean().optional(),
  messages: z.array(
    relativeTimeSchema.extend({ author: z.enum(['customer', 'store']), body: z.string() }),
  ),
});

export const storeFixtureSchema = z.object({
  catalog: z.object({
    /** A parent precedes its children. */
    categories: z.array(z.object({ name: z.string(), parent: z.string().optional() })),
    /** In the order of the product list: newest first. */
    products: z.array(productSchema),
  }),
  customers: z.array(customerSchema),
  /** Orders that are added to the generated ones. */
  orders: z.array(orderSchema),
  tickets: z.array(ticketSchema),
  /** The parameters of generated orders and of every order's charges. */
  trade: z.object({
    seed: z.int(),
    firstOrderNumber: z.int(),
    dailyOrderCount: z.int(),
    historyDayCount: z.int(),
    taxRate: z.number(),
    shipping: z.object({ method: z.string(), total: moneySchema, freeFrom: moneySchema }),
    couponCodes: z.array(z.string()),
    fee: feeSchema,
    customerNotes: z.array(z.string()),
  }),
});
export type StoreFixture = z.infer<typeof storeFixtureSchema>;

export function findByName<Entry extends { name: string }>(entries: Entry[], name: string): Entry {
  const entry = entries.find(candidate => candidate.name === name);
  if (!entry) throw new Error(`The fixture has no entry with name "${name}".`);
  return entry;
}
