import fc from 'fast-check';

import type { CurrencyFormat } from '../../api/storeInfo.schema';
import { formatMoney } from '../formatMoney';
import { formatPriceInput, parsePrice } from '../parsePrice';

const USD: CurrencyFormat = {
  code: 'USD',
  symbol: '$',
  position: 'left',
  decimals: 2,
  decimalSeparator: '.',
  thousandSeparator: ',',
};
const EUR: CurrencyFormat = {
  ...USD,
  code: 'EUR',
  symbol: '€',
  position: 'right_space',
  decimalSeparator: ',',
  thousandSeparator: '.',
};
const DKK: CurrencyFormat = { ...EUR, code: 'DKK', symbol: 'kr.', position: 'left_space' };
const CHF: CurrencyFormat = { ...USD, code: 'CHF', symbol: 'CHF', thousandSeparator: "'" };
const KWD: CurrencyFormat = { ...USD, code: 'KWD', symbol: 'د.ك', decimals: 3 };
const JPY: CurrencyFormat = { ...USD, code: 'JPY', symbol: '¥', decimals: 0 };

describe.each([USD, EUR])('in a $code store', currency => {
  test.each([
    ['19,90', '19.90'],
    ['19.90', '19.90'],
    ['1.299,00', '1299.00'],
    ['1,299.00', '1299.00'],
    ['1\u202F299,5', '1299.50'],
    ['1,29,999.00', '129999.00'],
    ['1,299,000', '1299000.00'],
    ['0.75', '0.75'],
    ['0.750', '0.75'],
    ['.5', '0.50'],
    ['24.', '24.00'],
    [' 024 ', '24.00'],
    ['0', '0.00'],
    ['１９．９０', '19.90'],
    ['١٩٫٩٠', '19.90'],
  ])('reads %j as %s', (text, amount) => {
    expect(parsePrice(text, currency)).toEqual({ amount });
  });

  test.each([
    ['1,299', 'ambiguous'],
    ['1.299', 'ambiguous'],
    ['0.125', 'tooManyDecimals'],
    ['1299.999', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['100000000000', 'tooLarge'],
    ['', 'notANumber'],
    ['.', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['19 90', 'notANumber'],
    ['1,2.50', 'notANumber'],
    ['£5', 'notANumber'],
  ])('refuses %j as %s', (text, error) => {
    expect(parsePrice(text, currency)).toEqual({ error });
  });
});

test('keeps three decimals in a KWD store', () => {
  expect(parsePrice('3.125', KWD)).toEqual({ amount: '3.125' });
});

test('does not guess at the thousand separator in a KWD store', () => {
  expect(parsePrice('3,125', KWD)).toEqual({ error: 'ambiguous' });
});

test.each(['1500', '1,500', '¥1500', '1500 jpy'])('reads %j as 1500 in a JPY store', text => {
  expect(parsePrice(text, JPY)).toEqual({ amount: '1500' });
});

describe('properties', () => {
  const options = { seed: 20270110, numRuns: 2000 };
  const currencies = fc.constantFrom(USD, EUR, DKK, CHF, KWD, JPY);
  const prices = fc
    .tuple(
      currencies,
      fc.oneof(fc.nat(9999), fc.integer({ min: 0, max: 99_999_999_999 })),
      fc.nat(),
    )
    .map(([currency, integer, fraction]) => {
      const fractionDigits = String(fraction).padStart(3, '0').slice(-currency.decimals);
      const amount = currency.decimals === 0 ? `${integer}` : `${integer}.${fractionDigits}`;
      return { currency, amount };
    });

  test('reads back any price that the storefront displays', () => {
    fc.assert(
      fc.property(prices, ({ amount, currency }) => {
        expect(parsePrice(formatMoney(amount, currency), currency)).toEqual({ amount });
      }),
      options,
    );
  });

  test('reads back any price that the editor displays', () => {
    fc.assert(
      fc.property(prices, ({ amount, currency }) => {
        expect(parsePrice(formatPriceInput(amount, currency), currency)).toEqual({ amount });
      }),
      options,
    );
  });

  const keypadTexts = fc.string({ unit: fc.constantFrom(...'0011259.,'), maxLength: 9 });

  test('treats dots and commas alike in a two-decimal store', () => {
    fc.assert(
      fc.property(keypadTexts, text => {
        const swappedText = text.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.'));
        expect(parsePrice(swappedText, USD)).toEqual(parsePrice(text, USD));
      }),
      options,
    );
  });

  test('never drops or rounds a digit other than a leading or trailing zero', () => {
    const getSignificantDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(keypadTexts, currencies, (text, currency) => {
        const { amount } = parsePrice(text, currency);
        fc.pre(amount !== undefined);
        expect(getSignificantDigits(amount)).toBe(getSignificantDigits(text));
      }),
      options,
    );
  });

  test('returns a decimal string or an error for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), currencies, (text, currency) => {
        const { amount, error } = parsePrice(text, currency);
        expect(amount ?? error).toMatch(/^(\d+(\.\d+)?|[a-zA-Z]+)$/);
      }),
      options,
    );
  });
});
