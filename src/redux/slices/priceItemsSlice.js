import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {LIMITS} from '~domain/limits';
import createCatalogReducers, {
  updateCatalogItem,
} from './createCatalogReducers';
import {addJob, updateJob} from './jobsSlice';

const priceItemsSlice = createSlice({
  name: 'priceItems',
  initialState: {},
  reducers: createCatalogReducers(LIMITS.priceItemCount),
  extraReducers: builder =>
    // The job form asks for the pay of a job type that has none yet.
    builder.addMatcher(isAnyOf(addJob, updateJob), (draft, {payload}) => {
      if (payload.jobTypePay) {
        const {id, payCents} = payload.jobTypePay;
        updateCatalogItem(draft, id, {payCents, isPayUnset: false});
      }
    }),
});

export const {saveItems: savePriceItems, archiveItem: archivePriceItem} =
  priceItemsSlice.actions;

export default priceItemsSlice.reducer;
