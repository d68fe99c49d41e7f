import { z } from 'zod';

const scopeSchema = z.object({
  /** A path pattern with an optional method, such as `/orders` or `POST /orders/:id/status`. */
  route: z.string().optional(),
  /** The number of matching requests that pass before the fault starts. */
  skipCount: z.int().nonnegative().optional(),
  /** The number of requests that the fault affects. Unlimited by default. */
  requestCount: z.int().positive().optional(),
});

/** Whether the fault occurs before (the default) or after the request takes effect. */
const phase = z.enum(['before', 'after']).optional();

export const faultSchema = z.discriminatedUnion('kind', [
  scopeSchema.extend({ kind: z.literal('delay'), durationMs: z.number().nonnegative(), phase }),
  scopeSchema.extend({ kind: z.literal('hold'), phase }),
  scopeSchema.extend({ kind: z.literal('dropConnection'), phase }),
  scopeSchema.extend({ kind: z.literal('keyRejected') }),
  scopeSchema.extend({ kind: z.literal('pluginMissing') }),
  scopeSchema.extend({ kind: z.literal('serverError'), message: z.string().optional(), phase }),
  scopeSchema.extend({
    kind: z.literal('response'),
    status: z.int().min(200).max(599),
    body: z.string(),
    contentType: z.string().optional(),
    phase,
  }),
  scopeSchema.extend({
    kind: z.literal('redirect'),
    baseUrl: z.string(),
    status: z.literal([301, 302, 307, 308]).optional(),
  }),
  scopeSchema.extend({ kind: z.literal('duplicateSku') }),
  scopeSchema.extend({ kind: z.literal('apiVersion'), apiVersion: z.int() }),
]);

export type Fault = z.infer<typeof faultSchema>;
