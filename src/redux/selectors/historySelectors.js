import {createSelector} from '@reduxjs/toolkit';
import {formatWorkOrder, getJobTimestamp} from '~domain/job';
import {sumBy} from '~domain/money';
import {isInRange} from '~domain/period';
import {hasAllWords, toSearchText, toSearchWords} from '~domain/search';
import {createPageMapper} from '~redux/persistence/pages';
import {selectJobPages} from './jobSelectors';
import {createNewestFirstComparator, takeNewest} from './newestFirst';

const compareByDate = createNewestFirstComparator(getJobTimestamp);

const listSearchFields = job => [
  job.customerName,
  job.address,
  // With the country code, a 10-digit number is found whether or not it is
  // typed.
  job.customerPhone.replace(/^\d{10}$/, '1$&'),
  formatWorkOrder(job),
  ...job.notes.map(note => note.text),
  ...job.equipment.map(device => device.serial),
];

const listSortedPages = createPageMapper(jobs => jobs.sort(compareByDate));

/**
 * Maps job pages to {jobs, jobTexts, pageText}. Calling it early fills its
 * cache.
 */
export const indexJobPages = createPageMapper(jobs => {
  const jobTexts = jobs
    .sort(compareByDate)
    .map(job => toSearchText(listSearchFields(job)));
  return {jobs, jobTexts, pageText: jobTexts.join('\n')};
});

const searchPages = (pages, words) =>
  words.length === 0
    ? listSortedPages(pages)
    : indexJobPages(pages)
        .filter(({pageText}) => hasAllWords(pageText, words))
        .map(({jobs, jobTexts}) =>
          jobs.filter((_job, index) => hasAllWords(jobTexts[index], words)),
        );

const selectMatchingPages = createSelector(
  [selectJobPages, (_state, filter) => filter],
  (pages, {query, status, range}) => {
    const matchingPages = searchPages(pages, toSearchWords(query));
    if (status === null && range === null) {
      return matchingPages;
    }
    const isMatch = job =>
      (status === null || job.status === status) &&
      (range === null || isInRange(getJobTimestamp(job), range));
    return matchingPages.map(jobs => jobs.filter(isMatch));
  },
);

/**
 * (state, filter, count) → the newest `count` matching `jobs` and the full
 * `matchCount`. `filter` is a stable {query, status, range}; null matches all.
 */
export const selectHistory = createSelector(
  [selectMatchingPages, (_state, _filter, count) => count],
  (pages, count) => ({
    jobs: takeNewest(pages, compareByDate, count),
    matchCount: sumBy(pages, page => page.length),
  }),
);
