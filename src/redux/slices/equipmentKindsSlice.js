import {createSlice} from '@reduxjs/toolkit';
import {LIMITS} from '~domain/limits';
import createCatalogReducers from './createCatalogReducers';

const equipmentKindsSlice = createSlice({
  name: 'equipmentKinds',
  initialState: {},
  reducers: createCatalogReducers(LIMITS.equipmentKindCount),
});

export const {
  saveItems: saveEquipmentKinds,
  archiveItem: archiveEquipmentKind,
} = equipmentKindsSlice.actions;

export default equipmentKindsSlice.reducer;
