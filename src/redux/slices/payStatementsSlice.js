// Every action carries `period`: {id, startDate, endDate}. The first change to
// a period that has no statement creates one.
import {createSlice, current} from '@reduxjs/toolkit';
import {
  createPayStatement,
  findDeposit,
  listPaymentsOfKind,
  sumPayments,
} from '~domain/payStatement';
import {doDateRangesOverlap} from '~domain/period';
import ValidationError from '~domain/ValidationError';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  listRecords,
  updateRecord,
} from '~redux/persistence/pages';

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

const sumOwnPayments = statement =>
  sumPayments(
    statement.payments.filter(payment => payment.sourceStatementId === null),
  );

/**
 * Takes back the money that statement `sourceId` moved to earlier statements.
 */
const revertMoves = (draft, sourceId) => {
  for (const {id, payments} of listRecords(current(draft))) {
    const otherPayments = payments.filter(
      payment => payment.sourceStatementId !== sourceId,
    );
    if (otherPayments.length < payments.length) {
      updateRecord(draft, id, statement => ({
        ...statement,
        payments: otherPayments,
      }));
    }
  }
};

/**
 * Returns a reducer that merges `getChanges(statement, payload)` into the
 * statement.
 */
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
    if (sumOwnPayments(nextStatement) < sumOwnPayments(statement)) {
      revertMoves(draft, statement.id);
    }
  };

/**
 * A new payment is the deposit if the statement has none, and back pay
 * otherwise.
 */
const upsertPayment = (statement, fields) => {
  const {payments} = statement;
  if (payments.some(({id}) => id === fields.id)) {
    return payments.map(payment =>
      payment.id === fields.id ? {...payment, ...fields} : payment,
    );
  }
  const payment = {...fields, sourceStatementId: null};
  return findDeposit(statement)
    ? [...payments, {...payment, kind: 'backPay'}]
    : [{...payment, kind: 'deposit'}, ...payments];
};

/**
 * Replaces the deposit and the marked jobs. Back pay and the user's notes stay.
 */
const getMatchChanges = (
  statement,
  {deposit, retainageCents, underpayments, uncheckedJobIds},
) => {
  const findNote = jobId =>
    statement.underpayments.find(item => item.jobId === jobId)?.note ?? null;
  const payments = listPaymentsOfKind(statement, 'backPay', 'retainage');
  return {
    payments: upsertPayment({...statement, payments}, deposit),
    retainageCents,
    ...(retainageCents !== statement.retainageCents && {
      retainageReleasedDate: null,
    }),
    underpayments: [
      ...underpayments.map(item => ({...item, note: findNote(item.jobId)})),
      ...statement.underpayments.filter(({jobId}) =>
        uncheckedJobIds.includes(jobId),
      ),
    ],
  };
};

const payStatementsSlice = createSlice({
  name: 'payStatements',
  initialState: {},
  reducers: {
    setStatementDates: createStatementEditor(
      (_statement, {startDate, endDate}) => ({startDate, endDate}),
    ),

    setRetainage: createStatementEditor(
      (_statement, {retainageCents, retainageReleasedDate}) => ({
        retainageCents,
        retainageReleasedDate:
          retainageCents > 0 ? retainageReleasedDate : null,
      }),
    ),

    savePayment: createStatementEditor((statement, {payment}) => ({
      payments: upsertPayment(statement, payment),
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

    // deductionsReducer stores the `deduction`; this only creates the
    // statement.
    saveDeduction: createStatementEditor(() => ({})),

    applyStatementMatch: createStatementEditor(getMatchChanges),

    /**
     * Credits `settlements` to earlier statements, out of this period's
     * deposit.
     */
    moveExcess: (draft, {payload: {period, date, settlements}}) => {
      if (!findRecord(current(draft), period.id)) {
        throw new ValidationError('recordNotFound');
      }
      for (const {statementId, paymentId, kind, amountCents} of settlements) {
        const payment = {
          id: paymentId,
          kind,
          date,
          amountCents,
          sourceStatementId: period.id,
        };
        updateRecord(draft, statementId, statement => ({
          ...statement,
          payments: [...statement.payments, payment],
        }));
      }
    },

    removeStatement: (draft, {payload: {period}}) => {
      deleteRecord(draft, period.id);
      revertMoves(draft, period.id);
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
