import {buildWifiQrPayload, validateSsid, validateWifiPassword} from './wifi';

test('escapes the reserved characters in the QR payload', () => {
  expect(buildWifiQrPayload('a;b,c', 'd:e"f\\g')).toBe(
    'WIFI:T:WPA;S:a\\;b\\,c;P:d\\:e\\"f\\\\g;;',
  );
});

test.each([
  ['', false],
  ['x', true],
  ['x'.repeat(32), true],
  ['x'.repeat(33), false],
  ['é'.repeat(16), true],
  ['é'.repeat(17), false],
])('network name %p is valid: %p', (ssid, isValid) => {
  expect(validateSsid(ssid) === undefined).toBe(isValid);
});

test.each([
  [7, false],
  [8, true],
  [63, true],
  [64, false],
])('a password of %i characters is valid: %p', (length, isValid) => {
  expect(validateWifiPassword('x'.repeat(length)) === undefined).toBe(isValid);
});
