// Every action carries `period`: {id, startDate, endDate}. The first change to
// a period that has no statement creates one.
import {createSlice, current} from '@reduxjs/toolkit';
import {createPayStatement, listReceipts} from '~domain/payStatement';
import {doDateRangesOverlap} from '~domain/period';
import ValidationError from '~domain/ValidationError';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  listRecords,
  updateRecord,
} from '~redux/persistence/pages';

const HELD_RETAINAGE = {
  retainageReleasedDate: null,
  retainageSourceStatementId: null,
};

const assertValidDates = (statement, statements) => {
  if (statement.endDate < statement.startDate) {
    throw new ValidationError('periodOutOfOrder', 'endDate');
  }
  if (
    statements.some(
      other =>
        other.id !== statement.id && doDateRangesOverlap(statement, other),
    )
  ) {
    throw new ValidationError('periodOverlap');
  }
};

/** Returns a reducer that merges `getChanges(statement, payload)` into the statement. */
const createStatementEditor =
  getChanges =>
  (draft, {payload}) => {
    const pages = current(draft);
    const storedStatement = findRecord(pages, payload.period.id);
    const statement = storedStatement ?? createPayStatement(payload.period);
    const nextStatement = {...statement, ...getChanges(statement, payload)};
    assertValidDates(nextStatement, listRecords(pages));
    if (storedStatement) {
      updateRecord(draft, statement.id, () => nextStatement);
    } else {
      insertRecord(draft, nextStatement);
    }
  };

const upsertPayment = (payments, payment) =>
  payments.some(({id}) => id === payment.id)
    ? payments.map(existing =>
        existing.id === payment.id ? {...existing, ...payment} : existing,
      )
    : [...payments, {sourceStatementId: null, ...payment}];

/** Replaces the deposit and the marked jobs. Back pay and the user's notes stay. */
const getMatchChanges = (
  statement,
  {deposit, retainageCents, underpayments, uncheckedJobIds},
) => {
  const findNote = jobId =>
    statement.underpayments.find(item => item.jobId === jobId)?.note ?? null;
  const backPayments = statement.payments.filter(
    (payment, index) => index > 0 || payment.sourceStatementId !== null,
  );
  return {
    payments: [{...deposit, sourceStatementId: null}, ...backPayments],
    retainageCents,
    ...(retainageCents !== statement.retainageCents && HELD_RETAINAGE),
    underpayments: [
      ...underpayments.map(item => ({...item, note: findNote(item.jobId)})),
      ...statement.underpayments.filter(({jobId}) =>
        uncheckedJobIds.includes(jobId),
      ),
    ],
  };
};

const settleStatement = (
  statement,
  {kind, paymentId, amountCents},
  {date, sourceStatementId},
) =>
  kind === 'retainage'
    ? {
        ...statement,
        retainageReleasedDate: date,
        retainageSourceStatementId: sourceStatementId,
      }
    : {
        ...statement,
        payments: upsertPayment(statement.payments, {
          id: paymentId,
          date,
          amountCents,
          sourceStatementId,
        }),
      };

const revertSettlements = (statement, sourceId) => ({
  ...statement,
  payments: statement.payments.filter(
    payment => payment.sourceStatementId !== sourceId,
  ),
  ...(statement.retainageSourceStatementId === sourceId && HELD_RETAINAGE),
});

const payStatementsSlice = createSlice({
  name: 'payStatements',
  initialState: {},
  reducers: {
    setStatementDates: createStatementEditor(
      (_statement, {startDate, endDate}) => ({startDate, endDate}),
    ),

    setRetainage: createStatementEditor(
      (_statement, {retainageCents, retainageReleasedDate}) => {
        const isHeld = retainageCents === 0 || retainageReleasedDate === null;
        return {
          retainageCents,
          ...(isHeld ? HELD_RETAINAGE : {retainageReleasedDate}),
        };
      },
    ),

    savePayment: createStatementEditor((statement, {payment}) => ({
      payments: upsertPayment(statement.payments, payment),
    })),

    removePayment: createStatementEditor((statement, {paymentId}) => ({
      payments: statement.payments.filter(({id}) => id !== paymentId),
    })),

    /** `underpayment` is {paidCents, note}, or null to clear the mark. */
    markJobPay: createStatementEditor((statement, {jobId, underpayment}) => {
      const others = statement.underpayments.filter(
        item => item.jobId !== jobId,
      );
      return {
        underpayments: underpayment
          ? [...others, {jobId, ...underpayment}]
          : others,
      };
    }),

    // deductionsReducer stores the `deduction`; this only creates the statement.
    saveDeduction: createStatementEditor(() => ({})),

    applyStatementMatch: createStatementEditor(getMatchChanges),

    /** Credits `settlements` to earlier statements, out of this period's deposit. */
    moveExcess: (draft, {payload: {period, date, settlements}}) => {
      if (!findRecord(current(draft), period.id)) {
        throw new ValidationError('recordNotFound');
      }
      for (const settlement of settlements) {
        updateRecord(draft, settlement.statementId, statement =>
          settleStatement(statement, settlement, {
            date,
            sourceStatementId: period.id,
          }),
        );
      }
    },

    removeStatement: (draft, {payload: {period}}) => {
      deleteRecord(draft, period.id);
      for (const statement of listRecords(current(draft))) {
        if (
          listReceipts(statement).some(
            receipt => receipt.sourceStatementId === period.id,
          )
        ) {
          updateRecord(draft, statement.id, () =>
            revertSettlements(statement, period.id),
          );
        }
      }
    },
  },
});

export const {
  setStatementDates,
  setRetainage,
  savePayment,
  removePayment,
  markJobPay,
  saveDeduction,
  applyStatementMatch,
  moveExcess,
  removeStatement,
} = payStatementsSlice.actions;

export default payStatementsSlice.reducer;
