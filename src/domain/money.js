import {formatInteger} from './text';

// The cent sign is excluded, or "35¢" would be read as 35.00.
const CURRENCY_SYMBOL = /^(?!¢)\p{Sc}\s*|\s*(?!¢)\p{Sc}$/u;

// Each pattern captures the whole part and the fraction. "1.255" matches none:
// it is either three decimals or a grouped 1255.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 45, 45.5, 12,34
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250 and 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.250,00
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,00
];

/** Returns the non-negative amount in `text` as integer cents, or null. */
export const parseAmount = text => {
  const numberText = text.trim().replace(CURRENCY_SYMBOL, '');
  const pattern = AMOUNT_PATTERNS.find(candidate => candidate.test(numberText));
  if (!pattern || !/\d/.test(numberText)) {
    return null;
  }
  const [, wholePart, fraction = ''] = numberText.match(pattern);
  return Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
};

export const formatAmount = (cents, currencySymbol) => {
  const sign = cents < 0 ? '-' : '';
  const wholePart = formatInteger(Math.floor(Math.abs(cents) / 100));
  const fraction = String(Math.abs(cents) % 100).padStart(2, '0');
  return `${sign}${currencySymbol}${wholePart}.${fraction}`;
};

/** Returns "1250.00", for form fields and spreadsheets. */
export const formatPlainAmount = cents => (cents / 100).toFixed(2);

export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);
