import {sumBy} from './money';

// A "retainage" payment releases held pay, and so does not lower what is owed.
export const PAYMENT_KIND_LABELS = {
  deposit: 'Deposit',
  backPay: 'Back pay',
  retainage: 'Retainage released',
};

/**
 * `fields` holds at least `id`, and the inclusive `startDate` and `endDate`.
 */
export const createPayStatement = fields => ({
  payments: [],
  retainageCents: 0,
  retainageReleasedDate: null,
  underpayments: [],
  ...fields,
});

/** Returns the fields that identify a statement, and create it if it is new. */
export const toPeriod = ({id, startDate, endDate}) => ({
  id,
  startDate,
  endDate,
});

export const findDeposit = statement =>
  statement.payments.find(payment => payment.kind === 'deposit');

export const getPaidDate = statement => findDeposit(statement)?.date;

export const sumPayments = payments =>
  sumBy(payments, payment => payment.amountCents);

export const listPaymentsOfKind = (statement, ...kinds) =>
  statement.payments.filter(payment => kinds.includes(payment.kind));

const calculateUnpaidRetainage = statement =>
  Math.max(
    0,
    statement.retainageCents -
      sumPayments(listPaymentsOfKind(statement, 'retainage')),
  );

/**
 * Returns the payments of `statement`, and the retainage marked as released.
 * One with a `sourceStatementId` arrived inside that statement's deposit.
 */
export const listReceipts = statement => {
  const {payments, retainageReleasedDate: date} = statement;
  return date === null
    ? payments
    : [
        ...payments,
        {
          date,
          amountCents: calculateUnpaidRetainage(statement),
          sourceStatementId: null,
        },
      ];
};

const getPayStatus = ({
  statement,
  deductionsCents,
  outstandingCents,
  today,
}) => {
  const isWrittenOff = deductionsCents > 0 && outstandingCents <= 0;
  if (statement.payments.length === 0 && !isWrittenOff) {
    return statement.endDate >= today ? 'current' : 'awaiting';
  }
  if (outstandingCents === 0) {
    return 'paid';
  }
  return outstandingCents > 0 ? 'short' : 'overpaid';
};

/**
 * `movedCents` is the part of this statement's deposit that settled earlier
 * ones.
 */
export const calculateBalance = ({
  statement,
  earnedCents,
  deductionsCents,
  movedCents,
  today,
}) => {
  const {retainageCents, retainageReleasedDate} = statement;
  const unpaidRetainageCents = calculateUnpaidRetainage(statement);
  const paidCents =
    sumPayments(statement.payments) -
    (retainageCents - unpaidRetainageCents) -
    movedCents;
  const outstandingCents =
    earnedCents - deductionsCents - retainageCents - paidCents;
  return {
    earnedCents,
    deductionsCents,
    paidCents,
    movedCents,
    outstandingCents,
    heldCents: retainageReleasedDate === null ? unpaidRetainageCents : 0,
    status: getPayStatus({statement, deductionsCents, outstandingCents, today}),
  };
};
