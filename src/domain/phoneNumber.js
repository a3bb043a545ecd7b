// Contacts apps wrap copied numbers in invisible direction marks (category Cf).
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;

/** Returns 10 digits, an E.164 number, or null if `text` is neither. */
export const normalizePhoneNumber = text => {
  const number = text.replace(SEPARATORS, '');
  if (/^\+[1-9]\d{6,14}$/.test(number)) {
    return number;
  }
  return /^1?\d{10}$/.test(number) ? number.slice(-10) : null;
};

/** Returns "(312) 555-0142" for 10 digits, and any other number unchanged. */
export const formatPhoneNumber = number =>
  number.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
