import { z } from 'zod';

import { createPageSchema, timestampSchema } from '../../core/api/common.schema';
import { orderSummarySchema } from '../orders/orders.schema';

export const ticketStatusSchema = z.enum(['open', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

const messageAuthorSchema = z.enum(['customer', 'store']);

export const ticketMessageSchema = z.object({
  id: z.int(),
  author: messageAuthorSchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketSummarySchema = z.object({
  id: z.int(),
  subject: z.string(),
  /** Empty for a guest without a name. */
  customerName: z.string(),
  customerEmail: z.string(),
  status: ticketStatusSchema,
  /** The time of the last message. */
  updatedAt: timestampSchema,
  unread: z.boolean(),
  lastMessagePreview: z.string(),
  lastMessageAuthor: messageAuthorSchema,
});
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

export const ticketPageSchema = createPageSchema(ticketSummarySchema);

export const ticketSchema = ticketSummarySchema.extend({
  order: orderSummarySchema.nullable(),
  /** Oldest first. */
  messages: z.array(ticketMessageSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;
