import {sumBy} from './money';

/** `fields` holds at least `id`, and the inclusive `startDate` and `endDate`. */
export const createPayStatement = fields => ({
  payments: [],
  retainageCents: 0,
  retainageReleasedDate: null,
  retainageSourceStatementId: null,
  underpayments: [],
  ...fields,
});

/** Returns the fields that identify a statement, and create it if it is new. */
export const toPeriod = ({id, startDate, endDate}) => ({
  id,
  startDate,
  endDate,
});

export const getPaidDate = statement => statement.payments[0]?.date;

export const sumPayments = payments =>
  sumBy(payments, payment => payment.amountCents);

/**
 * Returns the payments and released retainage of `statement`. One with a
 * `sourceStatementId` arrived inside that statement's deposit.
 */
export const listReceipts = ({
  payments,
  retainageCents,
  retainageReleasedDate,
  retainageSourceStatementId,
}) =>
  retainageReleasedDate === null
    ? payments
    : [
        ...payments,
        {
          date: retainageReleasedDate,
          amountCents: retainageCents,
          sourceStatementId: retainageSourceStatementId,
        },
      ];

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

/** `movedCents` is the part of this statement's deposit that settled earlier ones. */
export const calculateBalance = ({
  statement,
  earnedCents,
  deductionsCents,
  movedCents,
  today,
}) => {
  const {retainageCents, retainageReleasedDate} = statement;
  const paidCents = sumPayments(statement.payments) - movedCents;
  const outstandingCents =
    earnedCents - deductionsCents - retainageCents - paidCents;
  return {
    earnedCents,
    deductionsCents,
    paidCents,
    movedCents,
    outstandingCents,
    heldCents: retainageReleasedDate === null ? retainageCents : 0,
    status: getPayStatus({statement, deductionsCents, outstandingCents, today}),
  };
};

/** Returns {job, paidCents, note, shortCents} for each of `jobs` marked as paid short. */
export const listShortPaidJobs = (statement, jobs) =>
  jobs.flatMap(job => {
    const underpayment = statement.underpayments.find(
      ({jobId}) => jobId === job.id,
    );
    const shortCents = underpayment
      ? job.totalCents - underpayment.paidCents
      : 0;
    return shortCents > 0 ? [{...underpayment, job, shortCents}] : [];
  });

/** Every payment after the deposit is back pay. */
export const sumBackPay = statement => sumPayments(statement.payments.slice(1));

/** Returns what the marked jobs are still short after back pay and write-offs. */
export const calculateMarkedShortfall = ({
  statement,
  shortPaidJobs,
  deductions,
}) => {
  const writtenOffCents = sumBy(
    deductions.filter(({deductionKind}) => deductionKind === 'writtenOff'),
    ({amountCents}) => amountCents,
  );
  return Math.max(
    0,
    sumBy(shortPaidJobs, ({shortCents}) => shortCents) -
      sumBackPay(statement) -
      writtenOffCents,
  );
};
