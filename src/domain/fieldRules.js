// Form field validators. Each returns the message to show beside the field, or
// undefined if the value is valid.
import {LIMITS} from './limits';
import {formatAmount, parseAmount} from './money';
import {isEarlierMinute} from './period';
import {normalizePhoneNumber} from './phoneNumber';
import {formatInteger} from './text';

export const isBlank = text => text.trim() === '';

/** Wraps `validate` so that it also accepts blank text. */
export const allowBlank = validate => text =>
  isBlank(text) ? undefined : validate(text);

export const validateLength = (text, maxLength) =>
  text.trim().length > maxLength
    ? `Use ${formatInteger(maxLength)} characters or fewer.`
    : undefined;

export const validateShortText = text =>
  validateLength(text, LIMITS.nameLength);

export const validateName = text =>
  isBlank(text) ? 'Enter a name.' : validateShortText(text);

export const validateAddress = text =>
  validateLength(text, LIMITS.addressLength);

export const validateNote = text => validateLength(text, LIMITS.noteLength);

export const validateRequiredNote = text =>
  isBlank(text) ? 'Type the note first.' : validateNote(text);

export const validatePhoneNumber = text =>
  normalizePhoneNumber(text)
    ? undefined
    : 'Enter 10 digits, or start with + and the country code.';

export const FUTURE_TIME_MESSAGE = "This time can't be in the future.";

export const validatePastTime = timestamp =>
  isEarlierMinute(Date.now(), timestamp) ? FUTURE_TIME_MESSAGE : undefined;

export const DATE_ORDER_MESSAGE = "The last day can't be before the first day.";

export const validateEndDate = (endDate, {startDate}) =>
  endDate < startDate ? DATE_ORDER_MESSAGE : undefined;

export const validateCurrencySymbol = text =>
  isBlank(text) || /[\d-]/.test(text)
    ? 'Enter a symbol like $, € or C$.'
    : validateLength(text, LIMITS.currencySymbolLength);

export const validatePercent = text =>
  /^(100|\d\d?) ?%?$/.test(text.trim())
    ? undefined
    : 'Enter a whole number from 0 to 100.';

const validateAmountUpTo = (text, maxCents) => {
  const cents = parseAmount(text);
  if (isBlank(text)) {
    return 'Enter an amount.';
  }
  if (cents === null) {
    return 'Enter an amount like 45 or 45.50, with up to 2 decimals.';
  }
  return cents > maxCents
    ? `Enter ${formatAmount(maxCents, '')} or less.`
    : undefined;
};

/** For prices, equipment pay and adjustments. Accepts zero. */
export const validatePrice = text =>
  validateAmountUpTo(text, LIMITS.priceCents);

/** For expenses and deposits. Accepts zero. */
export const validateAmount = text =>
  validateAmountUpTo(text, LIMITS.amountCents);

export const validatePositiveAmount = text =>
  parseAmount(text) === 0 ? 'Enter an amount above 0.' : validateAmount(text);
