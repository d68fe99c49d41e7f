import { z } from 'zod';

/** A decimal string with a dot, such as "24.00". */
export const moneySchema = z.string().regex(/^-?\d+(\.\d+)?$/);

/** ISO 8601 with the store's UTC offset at that instant. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const periodSchema = z.enum(['today', '7d', '30d', '90d']);
export type Period = z.infer<typeof periodSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
