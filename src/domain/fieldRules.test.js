import * as rules from './fieldRules';

test.each([
  ['validatePrice', '9999.99', '10000', 'Enter 9,999.99 or less.'],
  ['validateAmount', '999999.99', '1000000', 'Enter 999,999.99 or less.'],
  ['validatePositiveAmount', '0.01', '0', 'Enter an amount above 0.'],
  ['validatePercent', '100', '101', 'Enter a whole number from 0 to 100.'],
  [
    'validateName',
    'x'.repeat(80),
    'x'.repeat(81),
    'Use 80 characters or fewer.',
  ],
  [
    'validateAddress',
    'x'.repeat(200),
    'x'.repeat(201),
    'Use 200 characters or fewer.',
  ],
  [
    'validateNote',
    'x'.repeat(2000),
    'x'.repeat(2001),
    'Use 2,000 characters or fewer.',
  ],
])(
  '%s states its limit once it is passed',
  (name, atLimit, pastLimit, expected) => {
    expect(rules[name](atLimit)).toBeUndefined();
    expect(rules[name](pastLimit)).toBe(expected);
  },
);

test.each(['1.255', '12abc', ''])('gives a message for the amount %p', text => {
  expect(rules.validatePrice(text)).toMatch(/^Enter an amount/);
});
