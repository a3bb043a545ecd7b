import {createSelector} from '@reduxjs/toolkit';
import {isOpenShift} from '~domain/shift';
import {listRecords} from '~redux/persistence/pages';
import {createNewestFirstComparator} from './newestFirst';
import {selectRangeEnd, selectRangeStart} from './periodSelectors';

const compareByStart = createNewestFirstComparator(shift => shift.startedAt);

/** Selects all shifts, newest first. */
export const selectShifts = createSelector([state => state.shifts], pages =>
  listRecords(pages).sort(compareByStart),
);

export const selectOpenShift = createSelector([selectShifts], shifts =>
  shifts.find(isOpenShift),
);

/** (state, range) → the shifts that overlap `range`, newest first. */
export const selectShiftsInRange = createSelector(
  [selectShifts, selectRangeStart, selectRangeEnd],
  (shifts, start, end) =>
    shifts.filter(
      shift => shift.startedAt < end && (shift.endedAt ?? Infinity) >= start,
    ),
);
