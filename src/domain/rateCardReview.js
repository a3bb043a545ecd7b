import {CUSTOM_JOB_TYPE, getCatalogKey} from './catalog';

const getChangeStatus = (item, existingItem) => {
  if (!existingItem) {
    return 'new';
  }
  return existingItem.payCents === item.payCents && !existingItem.isPayUnset
    ? 'unchanged'
    : 'changed';
};

const compareRowNumbers = (first, second) => first.rowNumber - second.rowNumber;

const listKnownKinds = (name, existingItemsByKey) =>
  ['task', 'jobType'].filter(kind =>
    existingItemsByKey.has(getCatalogKey({kind, name})),
  );

/**
 * A stated kind wins. Otherwise a known name keeps its kind, and a new one is a
 * task.
 */
const resolveKind = (item, existingItemsByKey) => ({
  ...item,
  kind: item.kind ?? listKnownKinds(item.name, existingItemsByKey)[0] ?? 'task',
});

const compareItems = (items, existingItemsByKey) => {
  const firstItemsByKey = new Map();

  return items.map(item => {
    const knownKinds = listKnownKinds(item.name, existingItemsByKey);
    const row = resolveKind(item, existingItemsByKey);
    const key = getCatalogKey(row);
    const firstItem = firstItemsByKey.get(key);
    if (firstItem?.payCents === item.payCents) {
      return {
        ...row,
        status: 'skipped',
        message: `repeats row ${firstItem.rowNumber}`,
      };
    }
    const message = [
      firstItem && `row ${firstItem.rowNumber} has this name with another pay`,
      key === getCatalogKey(CUSTOM_JOB_TYPE) &&
        'Custom is built in and has no base pay',
      item.kind === null &&
        knownKinds.length > 1 &&
        'you have both a job type and a task with this name',
    ].find(Boolean);
    if (message) {
      return {...row, status: 'invalid', message};
    }
    firstItemsByKey.set(key, item);
    const existingItem = existingItemsByKey.get(key);
    return {...row, status: getChangeStatus(item, existingItem), existingItem};
  });
};

/**
 * Compares a parsed rate card with the live `priceItems`. `corrections` maps a
 * row number to the item that the user typed for it. Each returned row has a
 * `status`: "new", "changed", "unchanged", "invalid" or "skipped".
 */
export const reviewRateCard = (
  {items, errors, skippedRows},
  corrections,
  priceItems,
) => {
  const existingItemsByKey = new Map(
    priceItems.map(item => [getCatalogKey(item), item]),
  );
  const isUncorrected = ({rowNumber}) => !(rowNumber in corrections);
  const currentItems = [
    ...items.filter(isUncorrected),
    ...Object.values(corrections),
  ].sort(compareRowNumbers);
  return [
    ...compareItems(currentItems, existingItemsByKey),
    ...errors.filter(isUncorrected).map(error => ({
      ...resolveKind(error, existingItemsByKey),
      status: 'invalid',
    })),
    ...skippedRows.map(({rowNumber, text}) => ({
      rowNumber,
      name: text,
      status: 'skipped',
      message: 'a title, heading or total',
    })),
  ].sort(compareRowNumbers);
};
