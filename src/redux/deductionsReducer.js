// Deductions are expenses that belong to a pay statement. This reducer runs on
// the whole state after the slices, so both change in one action.
import {createNextState, isAnyOf} from '@reduxjs/toolkit';
import {getPaidDate} from '~domain/payStatement';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  updateRecord,
} from './persistence/pages';
import {selectDeductions} from './selectors/paySelectors';
import {
  applyStatementMatch,
  removePayment,
  removeStatement,
  saveDeduction,
  savePayment,
} from './slices/payStatementsSlice';

const affectsDeductions = isAnyOf(
  saveDeduction,
  applyStatementMatch,
  removeStatement,
  savePayment,
  removePayment,
);

const getNextDeductions = (deductions, action) => {
  if (removeStatement.match(action)) {
    return [];
  }
  if (applyStatementMatch.match(action)) {
    return action.payload.deductions;
  }
  const {deduction} = action.payload;
  return saveDeduction.match(action)
    ? [...deductions.filter(({id}) => id !== deduction.id), deduction]
    : deductions;
};

const deductionsReducer = (state, action) => {
  if (!affectsDeductions(action)) {
    return state;
  }
  const statementId = action.payload.period.id;
  const statement = findRecord(state.payStatements, statementId);
  const deductions = selectDeductions(state, statementId);
  const nextDeductions = getNextDeductions(deductions, action);
  const includesId = (list, id) => list.some(deduction => deduction.id === id);

  const expenses = createNextState(state.expenses, draft => {
    for (const {id} of deductions.filter(
      deduction => !includesId(nextDeductions, deduction.id),
    )) {
      deleteRecord(draft, id);
    }
    for (const deduction of nextDeductions) {
      const datedDeduction = {
        ...deduction,
        date: getPaidDate(statement) ?? deduction.date,
      };
      if (includesId(deductions, deduction.id)) {
        updateRecord(draft, deduction.id, () => datedDeduction);
      } else {
        insertRecord(draft, datedDeduction);
      }
    }
  });
  return {...state, expenses};
};

export default deductionsReducer;
