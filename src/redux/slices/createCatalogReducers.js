import {current} from '@reduxjs/toolkit';
import {assertValidCatalog} from '~domain/catalog';
import ValidationError from '~domain/ValidationError';

export const updateCatalogItem = (draft, id, changes) => {
  if (!draft[id] || draft[id].archived) {
    throw new ValidationError('recordNotFound');
  }
  Object.assign(draft[id], changes);
};

/**
 * Returns the reducers of a catalog slice that holds up to `maxCount` items.
 */
const createCatalogReducers = maxCount => ({
  /** Takes {newItems, updates: [{id, changes}]}; either may be omitted. */
  saveItems: (draft, {payload: {newItems = [], updates = []}}) => {
    for (const item of newItems) {
      draft[item.id] = item;
    }
    for (const {id, changes} of updates) {
      updateCatalogItem(draft, id, changes);
    }
    assertValidCatalog(Object.values(current(draft)), maxCount);
  },

  archiveItem: (draft, {payload}) =>
    updateCatalogItem(draft, payload.id, {archived: true}),
});

export default createCatalogReducers;
