import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '~domain/settings';

// Only actions that pass through `saveAction` have `meta.timestamp`.
const isUserChange = action =>
  action.meta?.timestamp !== undefined && !markBackupSaved.match(action);

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (draft, {payload: changes}) => {
      Object.assign(draft, changes);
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

export const {updateSettings, markBackupSaved} = settingsSlice.actions;

export default settingsSlice.reducer;
