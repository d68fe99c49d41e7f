import { z } from 'zod';

import { timestampSchema } from './common.schema';

export const SUPPORTED_API_VERSION = 1;

export const currencyFormatSchema = z.object({
  code: z.string(),
  symbol: z.string(),
  position: z.enum(['left', 'right', 'left_space', 'right_space']),
  decimals: z.int().nonnegative(),
  decimalSeparator: z.string(),
  thousandSeparator: z.string(),
});
export type CurrencyFormat = z.infer<typeof currencyFormatSchema>;

export const storeInfoSchema = z.object({
  apiVersion: z.literal(SUPPORTED_API_VERSION),
  pluginVersion: z.string(),
  storeName: z.string(),
  homeUrl: z.string(),
  adminUrl: z.string(),
  serverTime: timestampSchema,
  maxUploadBytes: z.number().nullable(),
  isStockManagementEnabled: z.boolean(),
  currency: currencyFormatSchema,
  orderStatuses: z.array(z.object({ slug: z.string(), label: z.string() })),
});
export type StoreInfo = z.infer<typeof storeInfoSchema>;
