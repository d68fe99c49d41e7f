import { z } from 'zod';

import type { CurrencyFormat } from '../../core/api/storeInfo.schema';
import { formatInteger } from '../../core/format/formatCount';
import { normalizeDigits } from '../../core/format/normalizeDigits';
import {
  formatPriceInput,
  getMaxPriceDecimals,
  parsePrice,
  type PriceError,
} from '../../core/format/parsePrice';

const MAX_STOCK_QUANTITY = 999_999_999;

function describePriceError(error: PriceError, text: string, currency: CurrencyFormat): string {
  const wholeNumber = normalizeDigits(text).replace(/\D/g, '');
  const maxDecimals = getMaxPriceDecimals(currency);
  const decimalExample =
    maxDecimals > 2
      ? `use “${currency.decimalSeparator}” before decimals`
      : `use up to ${maxDecimals} decimals`;

  return {
    notANumber: `Enter a price, such as ${formatPriceInput('19.90', currency)}`,
    negative: 'Must be 0 or more',
    ambiguous: `Thousands or decimals? Enter ${wholeNumber}, or ${decimalExample}`,
    tooManyDecimals: `Use up to ${maxDecimals} decimals`,
    tooLarge: 'That price is too large',
  }[error];
}

/** Converts a price field's text to a decimal string, or to null when it is blank. */
export function createPriceSchema(currency: CurrencyFormat): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const { amount, error } = parsePrice(text, currency);
    if (error === undefined) return amount;
    context.addIssue(describePriceError(error, text, currency));
    return z.NEVER;
  });
}

export const quantitySchema = z
  .string()
  .overwrite(normalizeDigits)
  .min(1, 'Enter a quantity')
  .regex(/^\d*$/, 'Enter a whole number, 0 or more, in digits only')
  .transform(Number)
  .pipe(z.number().max(MAX_STOCK_QUANTITY, `Enter ${formatInteger(MAX_STOCK_QUANTITY)} or less`));

/** Adds `step` to a quantity field's text. Text that is not a quantity counts as 0. */
export function stepQuantity(text: string, step: number): string {
  const quantity = quantitySchema.safeParse(text).data ?? 0;
  return String(Math.min(MAX_STOCK_QUANTITY, Math.max(0, quantity + step)));
}
