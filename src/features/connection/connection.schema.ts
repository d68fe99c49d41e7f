import { z } from 'zod';

import { normalizeDigits } from '../../core/format/normalizeDigits';
import { removeInvisibleCharacters } from '../../core/format/text';
import { parseStoreAddress } from './storeAddress';

const MAX_ADDRESS_LENGTH = 2000;
const MAX_KEY_LENGTH = 200;
const MAX_LOW_STOCK_THRESHOLD = 9999;

const pastedTextSchema = z.string().overwrite(removeInvisibleCharacters).trim();

export const connectFormSchema = z.object({
  baseUrl: pastedTextSchema
    .min(1, 'Enter your store’s address')
    .max(MAX_ADDRESS_LENGTH, 'That address is too long')
    .transform(parseStoreAddress)
    .pipe(z.string('Enter a web address, such as shop.example.com')),
  connectionKey: pastedTextSchema
    .overwrite(text => text.replace(/\s/g, ''))
    .min(1, 'Enter your connection key')
    .max(MAX_KEY_LENGTH, 'That is too long to be a key. Copy it again.')
    .regex(/^[!-~]*$/, 'That has characters that no key has. Copy it again.'),
});
export type ConnectFormValues = z.infer<typeof connectFormSchema>;

export const lowStockThresholdSchema = z
  .string()
  .trim()
  .overwrite(normalizeDigits)
  .regex(/^\d+$/, 'Enter a whole number, such as 5')
  .transform(Number)
  .pipe(z.number().max(MAX_LOW_STOCK_THRESHOLD, `Enter ${MAX_LOW_STOCK_THRESHOLD} or less`));
