import {LIMITS} from './limits';
import {parseAmount, sumBy} from './money';
import {formatInteger} from './text';

export const toTenths = miles => Math.round(miles * 10);

/** Returns a number with at most one decimal as integer tenths, or null. */
export const parseTenths = text => {
  const hundredths = parseAmount(text);
  return hundredths === null || hundredths % 10 !== 0 ? null : hundredths / 10;
};

export const parseMiles = text => {
  const tenths = parseTenths(text);
  return tenths === null ? null : tenths / 10;
};

/** "1,204 mi" or "86.5 mi" */
export const formatMiles = miles => {
  const decimal = toTenths(miles) % 10;
  return `${formatInteger(Math.floor(miles))}${decimal > 0 ? `.${decimal}` : ''} mi`;
};

export const validateMiles = text => {
  const miles = parseMiles(text);
  if (miles === null) {
    return 'Enter miles like 86 or 86.5.';
  }
  return miles > LIMITS.shiftMiles
    ? `Enter ${formatMiles(LIMITS.shiftMiles)} or less.`
    : undefined;
};

export const sumMiles = shifts =>
  sumBy(shifts, shift => toTenths(shift.miles ?? 0)) / 10;
