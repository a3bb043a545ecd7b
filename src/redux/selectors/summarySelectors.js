import {createSelector} from '@reduxjs/toolkit';
import {splitRange} from '~domain/summary';
import {selectPeriodTotals} from './periodSelectors';

/**
 * (state, unit, timestamp) → [{unit, range, cents}] per day, or per month of a
 * year.
 */
export const selectEarningsBars = createSelector(
  [selectPeriodTotals],
  totals => {
    const unit = totals.unit === 'year' ? 'month' : 'day';
    const bars = splitRange(totals.range, unit).map(range => ({
      unit,
      range,
      cents: 0,
    }));
    for (const job of totals.jobs) {
      bars.find(({range}) => job.completedAt < range.endTimestamp).cents +=
        job.totalCents;
    }
    return bars;
  },
);
