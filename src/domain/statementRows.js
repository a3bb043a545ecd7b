// Sorts the rows of a pay statement by what they say.
import {LIMITS} from './limits';
import {formatAmount, sumBy} from './money';
import {GARBLED_TEXT_PROBLEM} from './table';
import {
  describeBadAmount,
  hasMoneyFormat,
  isAmountCell,
  isGarbled,
  isTotalRow,
  joinSplitAmount,
  parseSignedAmount,
} from './tableCells';
import {looksLikeWorkOrder} from './workOrder';

const readRow = (row, {layout, workOrderIndex, amountIndex, corrections}) => {
  const cells = joinSplitAmount(row.cells, amountIndex, layout);
  const workOrder = cells[workOrderIndex] ?? '';
  const amountText = cells[amountIndex] ?? '';
  const cents = parseSignedAmount(amountText);
  // An unquoted delimiter in an earlier cell shifts the amount to the right.
  const isShifted =
    cells.slice(layout.cellCount).some(isAmountCell) &&
    amountIndex < layout.cellCount;
  const problem = [
    isGarbled(`${workOrder}${amountText}`) && GARBLED_TEXT_PROBLEM,
    cents === null && describeBadAmount(amountText),
    Math.abs(cents) > LIMITS.amountCents &&
      `the amount is over ${formatAmount(LIMITS.amountCents, '')}`,
    isShifted && 'it has more columns than the other rows',
  ].find(Boolean);
  return {
    rowNumber: row.rowNumber,
    text: row.text,
    workOrder,
    description: cells
      .filter((cell, index) => index !== amountIndex && cell !== '')
      .join(' '),
    ...(row.rowNumber in corrections
      ? {cents: corrections[row.rowNumber]}
      : {cents, problem}),
  };
};

/** A total word after a work order describes that job, so only earlier cells count. */
const isStatementTotal = ({cells}, workOrderIndex) => {
  const hasWorkOrder = looksLikeWorkOrder(cells[workOrderIndex] ?? '');
  return isTotalRow({
    cells: hasWorkOrder ? cells.slice(0, workOrderIndex) : cells,
  });
};

/** Whether the last of `entries` only repeats the sum of the others. */
const endsWithBareTotal = entries =>
  entries.length > 1 &&
  entries.at(-1).description === '' &&
  entries.at(-1).cents === sumBy(entries.slice(0, -1), entry => entry.cents);

/**
 * Sorts every row of `table` into `payRows`, `negativeRows`, `unreadableRows`
 * or `skippedRows`. `corrections` maps a row number to the cents typed for it.
 */
export const sortStatementRows = (
  {rows, headerIndex, layout},
  {workOrderIndex, amountIndex},
  corrections = {},
) => {
  const header = rows[headerIndex];
  const entries = rows.map(row =>
    readRow(row, {layout, workOrderIndex, amountIndex, corrections}),
  );
  const isDataRow = (entry, index) =>
    looksLikeWorkOrder(entry.workOrder) ||
    (entry.cents !== null && hasMoneyFormat(rows[index].text));
  const bodyStart = header ? headerIndex + 1 : entries.findIndex(isDataRow);
  const isBodyRow = (entry, index) =>
    index >= bodyStart &&
    entry.text !== header?.text &&
    !isStatementTotal(rows[index], workOrderIndex);

  const bodyEntries = entries.filter(isBodyRow);
  const readEntries = bodyEntries.filter(entry => !entry.problem);
  const bareTotals = endsWithBareTotal(readEntries)
    ? readEntries.splice(-1)
    : [];
  return {
    payRows: readEntries.filter(entry => entry.cents >= 0),
    negativeRows: readEntries.filter(entry => entry.cents < 0),
    unreadableRows: bodyEntries.filter(entry => entry.problem),
    skippedRows: [
      ...entries.filter((entry, index) => !isBodyRow(entry, index)),
      ...bareTotals,
    ],
  };
};
