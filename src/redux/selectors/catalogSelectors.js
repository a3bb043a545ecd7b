import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '~domain/text';

const listLiveItems = itemsById =>
  sortByName(Object.values(itemsById).filter(item => !item.archived));

export const selectPriceItems = createSelector(
  [state => state.priceItems],
  listLiveItems,
);

export const selectJobTypes = createSelector([selectPriceItems], items =>
  items.filter(item => item.kind === 'jobType'),
);

export const selectTasks = createSelector([selectPriceItems], items =>
  items.filter(item => item.kind === 'task'),
);

export const selectEquipmentKinds = createSelector(
  [state => state.equipmentKinds],
  listLiveItems,
);
