// Finds the header and the columns of a company's pay statement.
import FileError from './FileError';
import {readTable} from './table';
import {
  findHeadingIndexes,
  getUsualCellCount,
  hasMoneyFormat,
  isAmountCell,
  splitTypedLine,
} from './tableCells';
import {looksLikeWorkOrder, normalizeWorkOrder} from './workOrder';

const MAX_COLUMN_COUNT = 100;

const WORK_ORDER_HEADINGS = [
  /^(work ?order|w ?o)\b(?! (date|type))/,
  /^(order|ticket|job|ref|reference) ?(#|id|no|num|number)?$/,
];

const RETAINAGE_HEADINGS = [
  /^(retainage|retention|retained|hold ?back)( amount| amt)?$/,
];

// What was paid outranks what was billed, or a short payment would be hidden.
const AMOUNT_HEADINGS = [
  /^((amount|amt|total|net) )?paid( amount| amt)?$/,
  /^(net|net pay|net amount)$/,
  /^((pay|line|total) )?(amount|amt)( usd)?$/,
  /^(((line|job) )?total( pay)?|ext(ended)?( \w+)?)$/,
  /^((tech|gross) )?(pay|payment|payout|earnings|gross)$/,
  /\b(rate|price)$/,
];

/** Returns the index of the highest of `scores`. A tie goes to the last one. */
const findBestIndex = scores => scores.lastIndexOf(Math.max(...scores));

/** Splits a line copied from a PDF into work order, description and amount. */
const splitPlainRow = (row, isKnownWorkOrder) => {
  const typedLine = splitTypedLine(row.text);
  if (
    !typedLine ||
    !(
      hasMoneyFormat(typedLine.amountText) ||
      typedLine.label.split(' ').some(isKnownWorkOrder)
    )
  ) {
    return {
      ...row,
      cells: [row.text.split(' ').find(isKnownWorkOrder) ?? '', row.text],
    };
  }
  const words = typedLine.label.split(' ');
  const workOrder =
    words.find(isKnownWorkOrder) ??
    words.find(word => word.length > 4 && looksLikeWorkOrder(word)) ??
    '';
  return {
    ...row,
    cells: [
      workOrder,
      words.filter(word => word !== workOrder).join(' '),
      typedLine.amountText,
    ],
  };
};

/** Whether spaces, rather than a delimiter, set off most amounts in `rows`. */
const isPlainText = ({rows, delimiter}) => {
  const amountRows = rows.filter(
    row => row.cells.length > 1 && row.cells.some(isAmountCell),
  );
  const delimitedCount = amountRows.filter(
    row => !splitTypedLine(row.text)?.amountText.includes(','),
  ).length;
  const plainCount = rows.filter(
    row => row.cells.length === 1 && splitTypedLine(row.text),
  ).length;
  return (
    delimiter === ',' &&
    plainCount > delimitedCount &&
    plainCount >= amountRows.length
  );
};

const findHeader = (rows, isKnownWorkOrder) => {
  const firstJobIndex = rows.findIndex(row => row.cells.some(isKnownWorkOrder));
  const candidates = rows
    .slice(0, firstJobIndex === -1 ? rows.length : firstJobIndex)
    .filter(
      ({cells}) =>
        cells.length > 1 &&
        !cells.some(isAmountCell) &&
        findHeadingIndexes(cells, AMOUNT_HEADINGS).length > 0,
    );
  return (
    candidates.find(
      ({cells}) => findHeadingIndexes(cells, WORK_ORDER_HEADINGS).length > 0,
    ) ?? candidates[0]
  );
};

const suggestColumns = (columns, headings, isKnownWorkOrder) => {
  const countCells = isMatch =>
    columns.map(cells => cells.filter(isMatch).length);
  const knownCounts = countCells(isKnownWorkOrder);
  const workOrderIndex = knownCounts.some(count => count > 0)
    ? knownCounts.indexOf(Math.max(...knownCounts))
    : (findHeadingIndexes(headings, WORK_ORDER_HEADINGS)[0] ?? 0);
  const moneyCounts = countCells(
    cell => isAmountCell(cell) && hasMoneyFormat(cell),
  );
  const amountScores = countCells(isAmountCell).map((count, index) =>
    index === workOrderIndex ? -1 : count + moneyCounts[index],
  );
  return {
    workOrderIndex,
    amountIndex:
      findHeadingIndexes(headings, AMOUNT_HEADINGS)[0] ??
      findBestIndex(amountScores),
  };
};

/**
 * Parses `text` and suggests its work order and amount columns. `knownKeys` is
 * the set of the jobs' normalized work orders. Throws a FileError.
 */
export const readStatementTable = (text, knownKeys) => {
  const isKnownWorkOrder = cell =>
    cell !== '' && knownKeys.has(normalizeWorkOrder(cell));
  const table = readTable(text);
  const rows = isPlainText(table)
    ? table.rows.map(row => splitPlainRow(row, isKnownWorkOrder))
    : table.rows;
  const header = findHeader(rows, isKnownWorkOrder);
  const headings = header?.cells ?? [];
  const bodyRows = rows.slice(rows.indexOf(header) + 1);
  const columnCount = Math.max(...rows.map(row => row.cells.length));
  if (bodyRows.length === 0) {
    throw new FileError('There are no rows under the headings.');
  }
  if (columnCount < 2 || columnCount > MAX_COLUMN_COUNT) {
    throw new FileError(
      `Each row needs a work order and an amount, in a table of up to ${MAX_COLUMN_COUNT} columns.`,
    );
  }
  const columns = Array.from({length: columnCount}, (_value, index) =>
    bodyRows.map(row => row.cells[index] ?? ''),
  );
  return {
    rows,
    headerIndex: rows.indexOf(header),
    retainageIndex: findHeadingIndexes(headings, RETAINAGE_HEADINGS).find(
      index => !/^\D*%/.test(headings[index]),
    ),
    layout: {
      delimiter: table.delimiter,
      cellCount: header ? headings.length : getUsualCellCount(rows),
    },
    columns: columns.map((cells, index) => ({
      label: headings[index] || `Column ${index + 1}`,
      examples: cells.filter(Boolean).slice(0, 3),
    })),
    suggestedColumns: suggestColumns(columns, headings, isKnownWorkOrder),
  };
};
