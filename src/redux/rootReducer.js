import {combineReducers, createAction} from '@reduxjs/toolkit';
import deductionsReducer from './deductionsReducer';
import equipmentKinds from './slices/equipmentKindsSlice';
import expenses from './slices/expensesSlice';
import jobs from './slices/jobsSlice';
import payStatements from './slices/payStatementsSlice';
import priceItems from './slices/priceItemsSlice';
import settings from './slices/settingsSlice';
import shifts from './slices/shiftsSlice';

export const rollBackState = createAction('root/rollBackState');

const slicesReducer = combineReducers({
  settings,
  priceItems,
  equipmentKinds,
  jobs,
  expenses,
  shifts,
  payStatements,
});

const rootReducer = (state, action) =>
  rollBackState.match(action)
    ? action.payload
    : deductionsReducer(slicesReducer(state, action), action);

export default rootReducer;
