import {formatFullDate, formatRange} from './dateFormat';
import {formatWorkOrder} from './job';
import {describeWork} from './jobWork';
import {formatAmount} from './money';
import {toTimestampRange} from './period';
import {sumShortPay} from './shortPay';

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

/**
 * Returns the plain-text message that asks the office to correct `statement`.
 */
export const buildDisputeText = (
  {statement, shortPaidJobs, outstandingCents, markedCents},
  currencySymbol,
) => {
  const format = cents => formatAmount(cents, currencySymbol);
  const period = formatRange(toTimestampRange(statement));
  const settledCents = sumShortPay(shortPaidJobs) - markedCents;
  // Extra pay, such as a bonus, does not settle a job that was paid short.
  const owedCents = Math.max(outstandingCents, markedCents);
  const otherCents = owedCents - markedCents;
  const hasJobs = shortPaidJobs.length > 0;

  const describeJob = ({job, paidCents, shortCents, note}) =>
    joinPresent(
      [
        joinPresent(
          [
            formatWorkOrder(job),
            formatFullDate(job.completedAt),
            job.address || job.customerName,
          ],
          ', ',
        ),
        `Work: ${joinPresent([job.jobTypeName, describeWork(job)], ', ')}`,
        `Expected ${format(job.totalCents)}, paid ${format(paidCents)}, difference ${format(shortCents)}`,
        note && `Note: ${note}`,
      ],
      '\n',
    );

  const totals = [
    settledCents > 0 && `Already settled: ${format(-settledCents)}`,
    hasJobs && otherCents !== 0 && `Other differences: ${format(otherCents)}`,
    `Total still owed: ${format(owedCents)}`,
  ];

  return [
    `Hello,\n\nMy pay for ${period} is less than my records show. Could you please check ${hasJobs ? 'the following' : 'it'}?`,
    ...shortPaidJobs.map(describeJob),
    joinPresent(totals, '\n'),
    'Thank you.',
  ].join('\n\n');
};
