// Reads the cells of rate cards and pay statements.
import {groupByKey} from './grouping';
import {parseAmount} from './money';

const MAX_TYPED_LINE_LENGTH = 300;

// "-28", "$-28", "28-", "(28)" and "$(28)", each capturing the unsigned amount.
const NEGATIVE_PATTERNS = [
  /^\p{Sc}? ?[-−–](.+)$/u,
  /^(.+)-$/,
  /^\p{Sc}? ?\((.+)\)$/u,
];

// Spreadsheets in accounting format print zero as "$ -".
const ACCOUNTING_ZERO = /^\p{Sc} ?-$/u;

const LABEL_SEPARATOR = String.raw`(?: ?[:=] ?| [-–—] | ?\.{2,} ?|,? )`;
// Babel expands \p{Sc} for Hermes only in regular expression literals.
const SYMBOL = String.raw`[$¢-¥\u20A0-\u20CF]`;
const TRAILING_AMOUNT = String.raw`(\(?-?(?:${SYMBOL} ?)?-?[\d.,]*\d(?: ?${SYMBOL})?\)?)`;
const UNIT_SUFFIX = String.raw`(?: each| ea\.?| per \w+| ?/ ?[a-z]+)?`;
const TRAILING_UNIT = new RegExp(`(\\d)${UNIT_SUFFIX}$`, 'i');
const TYPED_LINE = new RegExp(
  `^(.*?\\S)${LABEL_SEPARATOR}${TRAILING_AMOUNT}${UNIT_SUFFIX}$`,
  'i',
);

const TOTAL_WORD = /^((sub-?)?totals?|sum|net|gross|deposit)$/;
const TOTAL_QUALIFIER =
  /^(grand|sub|all|of|for|this|week|weekly|daily|period|page|statement|check|direct|pay|paid|due|amount|earnings|earned|jobs|items|tasks|rates|prices|deductions)$/;

/** Returns the amount in `cell` as signed integer cents, or null. */
export const parseSignedAmount = cell => {
  const text = cell.replace(/^(USD|CAD) ?| ?(USD|CAD)$/i, '');
  if (ACCOUNTING_ZERO.test(text)) {
    return 0;
  }
  const negativePattern = NEGATIVE_PATTERNS.find(pattern => pattern.test(text));
  if (!negativePattern) {
    return parseAmount(text);
  }
  const cents = parseAmount(text.match(negativePattern)[1]);
  return cents && -cents;
};

export const isAmountCell = cell => parseSignedAmount(cell) !== null;

/**
 * Whether an amount has a currency symbol or cents, unlike a year or a count.
 */
export const hasMoneyFormat = cell => /\p{Sc}|[.,]\d\d\b/u.test(cell);

export const describeBadAmount = cell => {
  if (cell === '') {
    return 'there is no amount';
  }
  return /^\D{0,2}\d+\.\d{3,}$/.test(cell)
    ? `“${cell}” has more than 2 decimals`
    : `“${cell}” is not an amount`;
};

/** Returns "$0.35" for "$0.35/ft". */
export const removeUnit = cell => cell.replace(TRAILING_UNIT, '$1');

/**
 * Splits a line such as "Wall fish $25" into {label, amountText}, or returns
 * null.
 */
export const splitTypedLine = line => {
  const [, label, amountText] =
    (line.length <= MAX_TYPED_LINE_LENGTH && line.match(TYPED_LINE)) || [];
  return label ? {label, amountText} : null;
};

/** Matches "Total" and "Net pay", but not "Total home rewire". */
const isTotalLabel = text => {
  const words = text.toLowerCase().match(/[\p{L}-]{2,}/gu) ?? [];
  return (
    words.some(word => TOTAL_WORD.test(word)) &&
    words.every(word => TOTAL_WORD.test(word) || TOTAL_QUALIFIER.test(word))
  );
};

export const isTotalRow = row =>
  isTotalLabel(row.cells.find(cell => /\p{L}/u.test(cell)) ?? '');

/**
 * Matches the replacement character, and UTF-8 that was read as Windows-1252.
 */
export const isGarbled = text => /\uFFFD|[ÂÃ][\u0080-\u00BF]|â€/.test(text);

export const getUsualCellCount = rows => {
  const groups = groupByKey(rows, row => row.cells.length).filter(
    ([cellCount]) => cellCount > 1,
  );
  return (
    groups.sort(
      ([, first], [, second]) => second.length - first.length,
    )[0]?.[0] ?? 1
  );
};

/**
 * Rejoins an unquoted "1,250.00" or "12,50" at `index`, which a comma delimiter
 * split. The signs are more `cells` than `cellCount`, or a currency symbol.
 */
export const joinSplitAmount = (cells, index, {cellCount, delimiter}) => {
  const joinedCell = `${cells[index]},${cells[index + 1]}`;
  const isSplit =
    delimiter === ',' &&
    (cells.length > cellCount || /^\p{Sc}\d+,\d{3}/u.test(joinedCell)) &&
    /^\d\d/.test(cells[index + 1]) &&
    isAmountCell(joinedCell);
  return isSplit
    ? [...cells.slice(0, index), joinedCell, ...cells.slice(index + 2)]
    : cells;
};

/**
 * Returns the indexes of the `headings` that match the earliest of `patterns`
 * that any of them matches. Headings are compared as lower-case words.
 */
export const findHeadingIndexes = (headings, patterns) => {
  const keys = headings.map(heading =>
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .replace(/[^a-z#]+/g, ' ')
      .trim(),
  );
  const pattern = patterns.find(candidate =>
    keys.some(key => candidate.test(key)),
  );
  return [...keys.keys()].filter(index => pattern?.test(keys[index]));
};
