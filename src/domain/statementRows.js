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

const SUMMARY_LABEL =
  /^((grand |sub[ -]?)?totals?|net|gross|ytd|year.to.date|balance|amount due|check amount)\b/i;
const NET_PAY_LABEL = /^\W*(net\b|(direct )?deposit|amount due|check amount)/i;

const readRow = (
  row,
  {layout, retainageIndex, workOrderIndex, amountIndex, corrections},
) => {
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
    retainedCents: Math.abs(parseSignedAmount(cells[retainageIndex] ?? '')),
    description: cells
      .filter((cell, index) => index !== amountIndex && cell !== '')
      .join(' '),
    ...(row.rowNumber in corrections
      ? {cents: corrections[row.rowNumber]}
      : {cents, problem}),
  };
};

/**
 * A total word after a work order describes that job, so only earlier cells
 * count.
 */
const isSummaryRow = ({cells}, workOrderIndex) => {
  const workOrder = cells[workOrderIndex] ?? '';
  if (looksLikeWorkOrder(workOrder)) {
    return isTotalRow({cells: cells.slice(0, workOrderIndex)});
  }
  const labelCells =
    workOrder === '' ? cells : cells.slice(0, workOrderIndex + 1);
  return (
    isTotalRow({cells}) || labelCells.some(cell => SUMMARY_LABEL.test(cell))
  );
};

const isSectionHeading = ({cells, text}) =>
  cells.filter(Boolean).length === 1 && !/\d/.test(text);

/** Whether the last of `entries` only repeats the sum of the others. */
const endsWithBareTotal = entries =>
  entries.length > 1 &&
  entries.at(-1).description === '' &&
  entries.at(-1).cents === sumBy(entries.slice(0, -1), entry => entry.cents);

/** Gives each row with a blank work order the `workOrderAbove` it. */
const linkUnnumberedRows = entries => {
  let workOrderAbove;
  return entries.map(entry => {
    if (entry.workOrder === '') {
      return {...entry, workOrderAbove};
    }
    workOrderAbove = looksLikeWorkOrder(entry.workOrder)
      ? entry.workOrder
      : undefined;
    return entry;
  });
};

/**
 * Turns a retainage column into one negative row, with every amount before
 * retainage.
 */
const separateRetainage = (entries, header, isAmountNet) => {
  const retainedCents = sumBy(entries, entry => entry.retainedCents);
  if (retainedCents === 0) {
    return entries;
  }
  const description = 'Retainage column';
  return [
    ...entries.map(entry =>
      isAmountNet
        ? {...entry, cents: entry.cents + entry.retainedCents}
        : entry,
    ),
    {
      rowNumber: header.rowNumber,
      text: description,
      description,
      workOrder: '',
      cents: -retainedCents,
    },
  ];
};

/**
 * Sorts every row of `table` into `amountRows`, `unreadableRows` or
 * `skippedRows`. `corrections` maps a row number to the cents typed for it.
 */
export const sortStatementRows = (table, columns, corrections = {}) => {
  const {rows, headerIndex, retainageIndex} = table;
  const header = rows[headerIndex];
  const entries = rows.map(row =>
    readRow(row, {...table, ...columns, corrections}),
  );
  const isDataRow = entry =>
    looksLikeWorkOrder(entry.workOrder) ||
    (entry.cents !== null && hasMoneyFormat(entry.text));
  const bodyStart = header ? headerIndex + 1 : entries.findIndex(isDataRow);
  const isBodyRow = (entry, index) =>
    index >= bodyStart &&
    entry.text !== header?.text &&
    !isSectionHeading(rows[index]) &&
    !isSummaryRow(rows[index], columns.workOrderIndex);

  const bodyEntries = entries.filter(isBodyRow);
  const otherEntries = entries.filter(
    (entry, index) => !isBodyRow(entry, index),
  );
  const readEntries = bodyEntries.filter(entry => !entry.problem);
  const bareTotals = endsWithBareTotal(readEntries)
    ? readEntries.splice(-1)
    : [];
  return {
    amountRows: separateRetainage(
      linkUnnumberedRows(readEntries),
      header,
      columns.amountIndex > retainageIndex,
    ),
    unreadableRows: bodyEntries.filter(entry => entry.problem),
    skippedRows: [...otherEntries, ...bareTotals],
    statedNetCents:
      otherEntries.findLast(entry => NET_PAY_LABEL.test(entry.text))?.cents ??
      null,
  };
};
