import type { CurrencyFormat } from '../../api/storeInfo.schema';
import { formatMoney } from '../formatMoney';

const usd: CurrencyFormat = {
  code: 'USD',
  symbol: '$',
  position: 'left',
  decimals: 2,
  decimalSeparator: '.',
  thousandSeparator: ',',
};

test.each([
  ['0', '$0.00'],
  ['24.5', '$24.50'],
  ['999.99', '$999.99'],
  ['1234567.89', '$1,234,567.89'],
  ['9007199254740993.01', '$9,007,199,254,740,993.01'],
])('formats %s as %s', (amount, expected) => {
  expect(formatMoney(amount, usd)).toBe(expected);
});

test('puts the minus sign before the symbol', () => {
  expect(formatMoney('-10.00', usd)).toBe('−$10.00');
});

test('shows no sign for negative zero', () => {
  expect(formatMoney('-0.00', usd)).toBe('$0.00');
});

test('uses the separators and symbol position of the store', () => {
  const eur: CurrencyFormat = {
    ...usd,
    symbol: '€',
    position: 'right_space',
    decimalSeparator: ',',
    thousandSeparator: '.',
  };

  expect(formatMoney('1299.00', eur)).toBe('1.299,00\u00A0€');
});

test('shows no fraction in a currency without decimals', () => {
  expect(formatMoney('1500.00', { ...usd, symbol: '¥', decimals: 0 })).toBe('¥1,500');
});

test('keeps digits beyond the decimals of the store', () => {
  expect(formatMoney('3.125', usd)).toBe('$3.125');
});

test('shows the code of another currency instead of the store symbol', () => {
  expect(formatMoney('450.00', usd, 'SEK')).toBe('SEK\u00A0450.00');
});
