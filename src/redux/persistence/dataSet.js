// A data set holds the settings and every collection as a plain array. Backup
// files and migrations use this form; the store uses the indexed state.
import {createDefaultJobTypes} from '~domain/catalog';
import {DEFAULT_SETTINGS} from '~domain/settings';
import {indexById, listRecords, paginateRecords} from './pages';

export const createInitialDataSet = () => ({
  settings: DEFAULT_SETTINGS,
  priceItems: createDefaultJobTypes(),
  equipmentKinds: [],
  jobs: [],
  expenses: [],
  shifts: [],
  payStatements: [],
});

export const toState = dataSet => ({
  settings: dataSet.settings,
  priceItems: indexById(dataSet.priceItems),
  equipmentKinds: indexById(dataSet.equipmentKinds),
  jobs: paginateRecords(dataSet.jobs),
  expenses: paginateRecords(dataSet.expenses),
  shifts: paginateRecords(dataSet.shifts),
  payStatements: paginateRecords(dataSet.payStatements),
});

export const toDataSet = state => ({
  settings: state.settings,
  priceItems: Object.values(state.priceItems),
  equipmentKinds: Object.values(state.equipmentKinds),
  jobs: listRecords(state.jobs),
  expenses: listRecords(state.expenses),
  shifts: listRecords(state.shifts),
  payStatements: listRecords(state.payStatements),
});
