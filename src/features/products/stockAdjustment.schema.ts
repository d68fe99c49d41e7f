import { z } from 'zod';

import { quantitySchema } from './fields.schema';

/** Converts the Adjust stock form to the signed change in quantity. */
export const stockAdjustmentSchema = z
  .object({
    direction: z.enum(['add', 'remove']),
    quantity: quantitySchema.pipe(z.number().min(1, 'Enter 1 or more')),
  })
  .transform(({ direction, quantity }) => ({
    quantityDelta: direction === 'add' ? quantity : -quantity,
  }));

export type StockAdjustmentValues = z.input<typeof stockAdjustmentSchema>;
export type StockAdjustment = z.output<typeof stockAdjustmentSchema>;
