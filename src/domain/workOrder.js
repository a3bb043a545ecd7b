// A spreadsheet may format a work order as "884,213" or "884213.0".
const FORMATTED_NUMBER = /^(\d{1,3}(?:[.,]\d{3})+|\d+)(?:[.,]00?)?$/;

/** Returns the form in which work orders are compared. It is empty for none. */
export const normalizeWorkOrder = text => {
  const key = text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/^#?(W[./]?O)?[#:.-]*/, '')
    .replace(/^0+(?=.)/, '');
  return key.match(FORMATTED_NUMBER)?.[1].replace(/\D/g, '') ?? key;
};

/** Matches "884213" and "WO# A-1042", but no date and no phrase. */
export const looksLikeWorkOrder = cell =>
  /^[A-Z]{0,4}-?\d[\w-]*$/.test(normalizeWorkOrder(cell)) &&
  !/^\d+-\d+-\d+$/.test(cell);
