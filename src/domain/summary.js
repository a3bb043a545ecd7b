import {groupByKey} from './grouping';
import {sumBy} from './money';
import {getPeriodRange, HOUR_MS, MINUTE_MS} from './period';

// A rate from less shift time than this is noise.
const MIN_RATED_SHIFT_MS = 15 * MINUTE_MS;

/** Returns cents per hour, or null without enough shift time. */
export const calculateHourlyProfit = (profitCents, shiftTimeMs) =>
  shiftTimeMs < MIN_RATED_SHIFT_MS
    ? null
    : Math.round((profitCents * HOUR_MS) / shiftTimeMs);

/** Splits `range` into consecutive ranges of one day or one month. */
export const splitRange = (range, unit) => {
  const ranges = [getPeriodRange(unit, range.startTimestamp)];
  while (ranges.at(-1).endTimestamp < range.endTimestamp) {
    ranges.push(getPeriodRange(unit, ranges.at(-1).endTimestamp));
  }
  return ranges;
};

const calculateBreakdown = (records, keyField, centsField) =>
  groupByKey(records, record => record[keyField])
    .map(([key, group]) => ({
      key,
      count: group.length,
      cents: sumBy(group, record => record[centsField]),
    }))
    .sort((first, second) => second.cents - first.cents);

/** Returns [{key, count, cents}], largest first. */
export const sumEarningsByJobType = jobs =>
  calculateBreakdown(jobs, 'jobTypeName', 'totalCents');

/** Returns [{key, count, cents}], largest first. */
export const sumExpensesByCategory = expenses =>
  calculateBreakdown(expenses, 'category', 'amountCents');
