import type { CurrencyFormat } from '../api/storeInfo.schema';
import { normalizeDigits } from './normalizeDigits';

const MAX_INTEGER_DIGIT_COUNT = 11;

/** Groups of three, or the Indian groups of two before a final three, with one separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:([.,\s'’])(?:\d{2,3}\1)*)\d{3}$/;

/** A number such as 1,299, whose only separator can mark either thousands or decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

export type PriceError = 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

type PriceResult = { amount: string; error?: never } | { amount?: never; error: PriceError };

export function getMaxPriceDecimals(currency: CurrencyFormat): number {
  return Math.max(2, currency.decimals);
}

function removeCurrency(text: string, { symbol, code }: CurrencyFormat): string {
  return [code, symbol].reduce((number, currencyText) => {
    const affix = normalizeDigits(currencyText).toUpperCase();
    if (number.startsWith(affix)) return number.slice(affix.length).trim();
    return number.endsWith(affix) ? number.slice(0, -affix.length).trim() : number;
  }, text.toUpperCase());
}

/** Returns the index of the decimal separator, `number.length` without one, or null if ambiguous. */
function findDecimalIndex(number: string, currency: CurrencyFormat): number | null {
  const ambiguousSeparator = AMBIGUOUS_NUMBER_PATTERN.exec(number)?.[1];
  if (ambiguousSeparator !== undefined) {
    const isThousandSeparator = ambiguousSeparator === currency.thousandSeparator;
    if (currency.decimals === 0 && isThousandSeparator) return number.length;
    return currency.decimals >= 3 && !isThousandSeparator
      ? number.indexOf(ambiguousSeparator)
      : null;
  }

  const lastIndex = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const isOnlyOccurrence = number.indexOf(number.charAt(lastIndex)) === lastIndex;
  return lastIndex !== -1 && isOnlyOccurrence ? lastIndex : number.length;
}

/**
 * Reads a typed or pasted price as a decimal string with a dot. A phone's keypad has the decimal
 * separator of the phone's region, not the store's, so both a dot and a comma are accepted.
 */
export function parsePrice(text: string, currency: CurrencyFormat): PriceResult {
  const number = removeCurrency(normalizeDigits(text), currency);
  if (/^[-\u2212]/.test(number)) return { error: 'negative' };

  const decimalIndex = findDecimalIndex(number, currency);
  if (decimalIndex === null) return { error: 'ambiguous' };

  const integerPart = number.slice(0, decimalIndex);
  const fractionPart = number.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart);
  if (!isIntegerValid || !/^\d*$/.test(fractionPart) || !/\d/.test(number)) {
    return { error: 'notANumber' };
  }

  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionPart.replace(/0+$/, '').padEnd(currency.decimals, '0');
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { error: 'tooLarge' };
  if (fractionDigits.length > getMaxPriceDecimals(currency)) return { error: 'tooManyDecimals' };
  return { amount: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits };
}

/** Formats `amount` for a text field: the store's decimal separator, no symbol and no grouping. */
export function formatPriceInput(amount: string | null, currency: CurrencyFormat): string {
  return amount?.replace('.', currency.decimalSeparator === ',' ? ',' : '.') ?? '';
}
