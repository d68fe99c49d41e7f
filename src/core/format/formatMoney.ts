import type { CurrencyFormat } from '../api/storeInfo.schema';
import { NO_BREAK_SPACE } from './text';

const MINUS_SIGN = '\u2212';

export function isZeroAmount(amount: string): boolean {
  return Number(amount) === 0;
}

/** Puts the currency symbol on the store's side of an already formatted number. */
export function addCurrencySymbol(number: string, { symbol, position }: CurrencyFormat): string {
  const space = position.endsWith('_space') ? NO_BREAK_SPACE : '';
  return position.startsWith('left') ? `${symbol}${space}${number}` : `${number}${space}${symbol}`;
}

/**
 * Formats a decimal string as the storefront does, without rounding it. An amount whose
 * `currencyCode` is not the store's shows that code instead of the store's symbol.
 */
export function formatMoney(
  amount: string,
  currency: CurrencyFormat,
  currencyCode: string = currency.code,
): string {
  const [integerDigits = '0', fractionDigits = ''] = amount.replace('-', '').split('.');
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, () => currency.thousandSeparator);
  const fractionPart = fractionDigits.replace(/0+$/, '').padEnd(currency.decimals, '0');
  const number = fractionPart
    ? `${integerPart}${currency.decimalSeparator}${fractionPart}`
    : integerPart;
  const sign = Number(amount) < 0 ? MINUS_SIGN : '';

  return currencyCode === currency.code
    ? `${sign}${addCurrencySymbol(number, currency)}`
    : `${sign}${currencyCode}${NO_BREAK_SPACE}${number}`;
}
