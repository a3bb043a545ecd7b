// Decides whether each readable row of a statement is pay or is withheld. A
// row's class is null while the user still has to say what it is.
import {DEDUCTION_KIND_LABELS} from './expense';
import {groupByKey} from './grouping';
import {sumBy} from './money';
import {looksLikeWorkOrder, normalizeWorkOrder} from './workOrder';

const PAY_CLASS_LABELS = {
  pay: 'Paid to you',
  jobAbove: 'Pay for the job above it',
};
const WITHHELD_CLASS_LABELS = {
  ...DEDUCTION_KIND_LABELS,
  retainage: 'Retainage',
  ignored: 'Ignored',
};

const WITHHELD_CLASS_PATTERNS = {
  retainage: /retain|retention|hold ?back|\bheld\b|reserve|escrow/i,
  chargeback: /charge ?back|back ?charge/i,
  lostEquipment: /\blost\b|unreturned/i,
  companyFee: /\b(fees?|insurance|rent(al)?|lease|admin)\b/i,
};

const REPAYMENT_WORDS = /release|revers|refund|reimburs|credit|allowance/i;

/** Returns {rowClass: label} for the classes that `row` can have. */
export const getRowClassLabels = row => {
  if (row.cents < 0) {
    return WITHHELD_CLASS_LABELS;
  }
  return {
    ...(row.workOrderAbove ? PAY_CLASS_LABELS : {pay: PAY_CLASS_LABELS.pay}),
    ...WITHHELD_CLASS_LABELS,
  };
};

const findNamedClass = row =>
  Object.keys(WITHHELD_CLASS_PATTERNS).find(rowClass =>
    WITHHELD_CLASS_PATTERNS[rowClass].test(row.description),
  ) ?? null;

/** Some statements print a deduction without a minus sign. */
const mayBeUnsignedDeduction = row => {
  const namedClass = findNamedClass(row);
  const isNamed = looksLikeWorkOrder(row.workOrder)
    ? namedClass === 'chargeback'
    : namedClass !== null || /\b(less|deduction)\b/i.test(row.description);
  return isNamed && !REPAYMENT_WORDS.test(row.description);
};

/**
 * Returns the rows of each job that its own rows and the unnumbered ones under
 * it pay exactly.
 */
const listExactlyPaidRows = (rows, jobsByKey) =>
  groupByKey(
    rows.filter(row => row.cents >= 0),
    row => normalizeWorkOrder(row.workOrderAbove ?? row.workOrder),
  )
    .filter(
      ([key, jobRows]) =>
        jobsByKey.get(key)?.totalCents === sumBy(jobRows, row => row.cents),
    )
    .flatMap(([, jobRows]) => jobRows);

/**
 * Splits `rows` into `payRows` and `withheldRows`. `chosenClasses` is keyed by
 * row number.
 */
export const classifyRows = (rows, chosenClasses, jobsByKey) => {
  const exactlyPaidRows = new Set(listExactlyPaidRows(rows, jobsByKey));

  const suggestClass = row => {
    if (row.cents < 0) {
      return findNamedClass(row);
    }
    if (row.workOrderAbove && exactlyPaidRows.has(row)) {
      return 'jobAbove';
    }
    return mayBeUnsignedDeduction(row) ? null : 'pay';
  };

  const classedRows = rows.map(row => {
    const rowClass = chosenClasses[row.rowNumber] ?? suggestClass(row);
    return {
      ...row,
      rowClass,
      workOrder:
        rowClass === 'jobAbove' ? (row.workOrderAbove ?? '') : row.workOrder,
    };
  });
  const isPayRow = row => row.rowClass in PAY_CLASS_LABELS;
  return {
    payRows: classedRows.filter(isPayRow),
    withheldRows: classedRows.filter(row => !isPayRow(row)),
  };
};
