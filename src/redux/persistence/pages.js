// A paged collection is {[pageIndex]: {[id]: record}}. Each page is one storage
// value, and a page that did not change keeps its reference.
import {current} from '@reduxjs/toolkit';
import {LIMITS} from '~domain/limits';
import {countJsonBytes} from '~domain/text';
import ValidationError from '~domain/ValidationError';

const PAGE_SIZE = 50;

export const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

export const paginateRecords = records => {
  const pages = {};
  for (let start = 0; start < records.length; start += PAGE_SIZE) {
    // Immer skips a frozen page, and would otherwise deep-freeze all of them.
    pages[start / PAGE_SIZE] = Object.freeze(
      indexById(records.slice(start, start + PAGE_SIZE)),
    );
  }
  return pages;
};

/** Returns all records in insertion order. */
export const listRecords = pages => Object.values(pages).flatMap(Object.values);

/**
 * Returns a function that maps a paged collection to one `derive(records)`
 * result per page. Results are cached until their page changes.
 */
export const createPageMapper = derive => {
  const resultsByPage = new WeakMap();
  return pages =>
    Object.values(pages).map(page => {
      if (!resultsByPage.has(page)) {
        resultsByPage.set(page, derive(Object.values(page)));
      }
      return resultsByPage.get(page);
    });
};

const findPageIndex = (pages, id) =>
  Object.keys(pages).findLast(pageIndex => id in pages[pageIndex]);

export const findRecord = (pages, id) => pages[findPageIndex(pages, id)]?.[id];

export const findLastRecord = pages =>
  Object.values(Object.values(pages).at(-1) ?? {}).at(-1);

const getPageIndex = (pages, id) => {
  const pageIndex = findPageIndex(pages, id);
  if (pageIndex === undefined) {
    throw new ValidationError('recordNotFound');
  }
  return pageIndex;
};

// The functions below mutate an Immer draft. They search `current(draft)`,
// because reading through the draft would create a proxy for every page.

export const insertRecord = (draft, record) => {
  const pages = current(draft);
  if (findRecord(pages, record.id)) {
    throw new ValidationError('duplicateRecord');
  }
  if (countJsonBytes(record) > LIMITS.editedRecordByteCount) {
    throw new ValidationError('recordFull');
  }
  const lastIndex = Number(Object.keys(pages).at(-1) ?? 0);
  const isLastPageFull =
    Object.keys(pages[lastIndex] ?? {}).length >= PAGE_SIZE;
  const pageIndex = isLastPageFull ? lastIndex + 1 : lastIndex;
  draft[pageIndex] = {...pages[pageIndex], [record.id]: record};
};

/** Replaces a record with `transform(record)`, whatever its size. */
export const replaceRecord = (draft, id, transform) => {
  const pages = current(draft);
  const pageIndex = getPageIndex(pages, id);
  draft[pageIndex][id] = transform(pages[pageIndex][id]);
};

/** Like `replaceRecord`, but throws if the record grows past the size limit. */
export const updateRecord = (draft, id, transform) =>
  replaceRecord(draft, id, record => {
    const nextRecord = transform(record);
    const maxByteCount = Math.max(
      LIMITS.editedRecordByteCount,
      countJsonBytes(record),
    );
    if (countJsonBytes(nextRecord) > maxByteCount) {
      throw new ValidationError('recordFull');
    }
    return nextRecord;
  });

export const deleteRecord = (draft, id) => {
  const pageIndex = getPageIndex(current(draft), id);
  delete draft[pageIndex][id];
  if (Object.keys(draft[pageIndex]).length === 0) {
    delete draft[pageIndex];
  }
};
