import {sumBy} from './money';
import {listPaymentsOfKind} from './payStatement';

export const sumShortPay = shortPaidJobs =>
  sumBy(shortPaidJobs, ({shortCents}) => shortCents);

const listMarkedJobs = (statement, jobs) =>
  jobs.flatMap(job => {
    const underpayment = statement.underpayments.find(
      ({jobId}) => jobId === job.id,
    );
    const shortCents = underpayment
      ? job.totalCents - underpayment.paidCents
      : 0;
    return shortCents > 0 ? [{...underpayment, job, shortCents}] : [];
  });

/**
 * Returns the `shortPaidJobs` that are still unsettled, as {job, paidCents,
 * note, shortCents}, and the `markedCents` still owed on them. Back pay or a
 * write-off settles the job whose shortfall it equals. Any other amount goes
 * first to the part of the gap that no job explains.
 */
export const findShortPay = ({
  statement,
  jobs,
  deductions,
  outstandingCents,
}) => {
  const credits = [
    ...listPaymentsOfKind(statement, 'backPay'),
    ...deductions.filter(({deductionKind}) => deductionKind === 'writtenOff'),
  ];
  let shortPaidJobs = listMarkedJobs(statement, jobs);
  let unassignedCents = 0;

  for (const {amountCents} of credits) {
    const settledJob = shortPaidJobs.find(
      ({shortCents}) => shortCents === amountCents,
    );
    if (amountCents === sumShortPay(shortPaidJobs)) {
      shortPaidJobs = [];
    } else if (settledJob) {
      shortPaidJobs = shortPaidJobs.filter(item => item !== settledJob);
    } else {
      unassignedCents += amountCents;
    }
  }

  const shortCents = sumShortPay(shortPaidJobs);
  const markedCents = Math.min(
    shortCents,
    Math.max(0, outstandingCents, shortCents - unassignedCents),
  );
  return {shortPaidJobs: markedCents > 0 ? shortPaidJobs : [], markedCents};
};

/** Whether extra pay, such as a bonus, offsets jobs that are still short. */
export const isShortPayHidden = ({markedCents, outstandingCents}) =>
  markedCents > Math.max(0, outstandingCents);
