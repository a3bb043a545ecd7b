import {createSlice} from '@reduxjs/toolkit';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '~redux/persistence/pages';

const expensesSlice = createSlice({
  name: 'expenses',
  initialState: {},
  reducers: {
    addExpense: (draft, {payload}) => insertRecord(draft, payload.expense),

    updateExpense: (draft, {payload}) =>
      updateRecord(draft, payload.expenseId, expense => ({
        ...expense,
        ...payload.changes,
      })),

    removeExpense: (draft, {payload}) => deleteRecord(draft, payload.expenseId),
  },
});

export const {addExpense, updateExpense, removeExpense} = expensesSlice.actions;

export default expensesSlice.reducer;
