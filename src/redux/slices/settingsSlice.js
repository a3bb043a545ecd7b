import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '~domain/settings';

// Only actions that pass through `saveAction` have `meta.timestamp`.
const isUserChange = action =>
  action.meta?.timestamp !== undefined && !markBackupSaved.match(action);

const listOtherRates = (settings, {effectiveDate}) =>
  settings.customMileageRates.filter(
    rate => rate.effectiveDate !== effectiveDate,
  );

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (draft, {payload: changes}) => {
      Object.assign(draft, changes);
    },

    setVehicleMethod: (draft, {payload: {year, usesMileage}}) => {
      const otherYears = draft.standardMileageYears.filter(
        item => item !== year,
      );
      draft.standardMileageYears = usesMileage
        ? [...otherYears, year]
        : otherYears;
    },

    saveMileageRate: (draft, {payload: rate}) => {
      draft.customMileageRates = [...listOtherRates(draft, rate), rate];
    },

    removeMileageRate: (draft, {payload: rate}) => {
      draft.customMileageRates = listOtherRates(draft, rate);
    },

    markBackupSaved: (draft, {meta}) => {
      draft.lastBackupAt = meta.timestamp;
      draft.firstChangeSinceBackupAt = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isUserChange, (draft, {meta}) => {
      draft.firstChangeSinceBackupAt ??= meta.timestamp;
    }),
});

export const {
  updateSettings,
  setVehicleMethod,
  saveMileageRate,
  removeMileageRate,
  markBackupSaved,
} = settingsSlice.actions;

export default settingsSlice.reducer;
