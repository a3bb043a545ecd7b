import {countUtf8Bytes} from './text';

const MAX_SSID_BYTE_COUNT = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;

export const validateSsid = ssid => {
  if (ssid === '') {
    return 'Enter the network name.';
  }
  if (ssid.length > MAX_SSID_BYTE_COUNT) {
    return `Use ${MAX_SSID_BYTE_COUNT} characters or fewer.`;
  }
  return countUtf8Bytes(ssid) > MAX_SSID_BYTE_COUNT
    ? `Wi-Fi allows ${MAX_SSID_BYTE_COUNT} characters, and counts an accent or emoji as 2 to 4.`
    : undefined;
};

export const validateWifiPassword = password => {
  const {length} = [...password];
  return length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH
    ? `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`
    : undefined;
};

const escapeQrValue = text => text.replace(/[\\;,:"]/g, '\\$&');

export const buildWifiQrPayload = (ssid, password) =>
  `WIFI:T:WPA;S:${escapeQrValue(ssid)};P:${escapeQrValue(password)};;`;
