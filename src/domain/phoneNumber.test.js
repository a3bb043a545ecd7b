import {normalizePhoneNumber} from './phoneNumber';

test.each([
  '(312) 555-0142',
  '1-312-555-0142',
  '\u202D(312) 555-0142\u202C',
  '312.555.0142',
  '312\u2011555\u20110142',
])('normalizes %p to 10 digits', text => {
  expect(normalizePhoneNumber(text)).toBe('3125550142');
});

test('normalizes a number that starts with + to E.164', () => {
  expect(normalizePhoneNumber('+44 20 7946 0958')).toBe('+442079460958');
});

test.each([
  '312 555 014',
  '23125550142',
  '+0123456789',
  '+1234567890123456',
  '312555O142',
  '',
])('rejects %p', text => {
  expect(normalizePhoneNumber(text)).toBeNull();
});
