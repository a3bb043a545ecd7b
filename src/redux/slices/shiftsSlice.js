import {createSlice, current} from '@reduxjs/toolkit';
import {createId} from '~domain/id';
import {assertValidShift, isOpenShift} from '~domain/shift';
import {
  deleteRecord,
  insertRecord,
  listRecords,
  updateRecord,
} from '~redux/persistence/pages';
import {moveJob} from './jobsSlice';

const insertShift = (draft, fields, now) => {
  const shift = {startedAt: now, endedAt: null, miles: null, ...fields};
  assertValidShift(shift, listRecords(current(draft)), now);
  insertRecord(draft, shift);
};

const shiftsSlice = createSlice({
  name: 'shifts',
  initialState: {},
  reducers: {
    /** Without `fields`, adds an open shift that starts now. */
    addShift: {
      prepare: fields => ({payload: {id: createId(), ...fields}}),
      reducer: (draft, {payload, meta}) =>
        insertShift(draft, payload, meta.timestamp),
    },

    updateShift: (draft, {payload, meta}) =>
      updateRecord(draft, payload.shiftId, shift => {
        const nextShift = {...shift, ...payload.changes};
        assertValidShift(
          nextShift,
          listRecords(current(draft)),
          meta.timestamp,
        );
        return nextShift;
      }),

    removeShift: (draft, {payload}) => deleteRecord(draft, payload.shiftId),
  },
  extraReducers: builder =>
    builder.addCase(moveJob, (draft, {payload, meta}) => {
      if (
        payload.shouldStartShift &&
        !listRecords(current(draft)).some(isOpenShift)
      ) {
        insertShift(draft, {id: payload.shiftId}, meta.timestamp);
      }
    }),
});

export const {addShift, updateShift, removeShift} = shiftsSlice.actions;

export default shiftsSlice.reducer;
