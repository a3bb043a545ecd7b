/** Returns the form in which work orders are compared. It is empty for none. */
export const normalizeWorkOrder = text =>
  text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/^#?(W[./]?O)?[#:.-]*/, '')
    .replace(/^0+(?=.)/, '');

/** Matches "884213" and "WO# A-1042", but no date and no phrase. */
export const looksLikeWorkOrder = cell =>
  /^[A-Z]{0,4}-?\d[\w-]*$/.test(normalizeWorkOrder(cell)) &&
  !/^\d+-\d+-\d+$/.test(cell);
