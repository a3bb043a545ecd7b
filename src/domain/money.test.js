import {formatAmount, formatPlainAmount, parseAmount} from './money';

test.each([
  ['45', 4500],
  ['45.5', 4550],
  [' $45.00 ', 4500],
  ['1,250.00', 125000],
  ['1,250', 125000],
  ['12,34', 1234],
  ['1.250,00', 125000],
  ['1\u00A0250,00 €', 125000],
  ['.35', 35],
  ['19.99', 1999],
  ['0', 0],
])('parses %p as %i cents', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '1.255',
  '12abc',
  '',
  '.',
  '$',
  '-5',
  '1e3',
  '35¢',
  '0,125',
  '1,2,3',
  '4 5',
])('rejects %p', text => {
  expect(parseAmount(text)).toBeNull();
});

test.each([
  [198765, '$1,987.65'],
  [5, '$0.05'],
  [-6490, '-$64.90'],
  [-0, '$0.00'],
  [123456789, '$1,234,567.89'],
])('formats %p cents as %s', (cents, expected) => {
  expect(formatAmount(cents, '$')).toBe(expected);
});

test('formats a plain amount without symbol or grouping', () => {
  expect(formatPlainAmount(-125000)).toBe('-1250.00');
});
