import {createId} from './id';
import {sumBy} from './money';
import {joinDetails} from './text';

export const EXPENSE_CATEGORY_LABELS = {
  fuel: 'Fuel',
  tools: 'Tools',
  phone: 'Phone',
  vehicle: 'Vehicle',
  supplies: 'Supplies',
  other: 'Other',
};

export const EXPENSE_SCOPE_LABELS = {day: 'Day', week: 'Week'};

/** `fields` holds at least `date`, `scope`, `category` and `amountCents`. */
export const createExpense = fields => ({
  id: createId(),
  note: null,
  payStatementId: null,
  deductionKind: null,
  jobId: null,
  ...fields,
});

export const sumExpenses = expenses =>
  sumBy(expenses, expense => expense.amountCents);

export const DEDUCTION_KIND_LABELS = {
  chargeback: 'Chargeback',
  lostEquipment: 'Lost equipment',
  companyFee: 'Company fee',
  writtenOff: 'Written off',
};

export const describeExpense = ({deductionKind, note}) =>
  joinDetails(DEDUCTION_KIND_LABELS[deductionKind], note);

/**
 * `fields` holds at least `payStatementId`, `deductionKind`, `date` and
 * `amountCents`.
 */
export const createDeduction = fields =>
  createExpense({scope: 'week', category: 'other', ...fields});
