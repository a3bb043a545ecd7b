/**
 * Returns a comparator that sorts by descending `getKey`, a timestamp or a
 * date.
 */
export const createNewestFirstComparator = getKey => (first, second) => {
  const firstKey = getKey(first);
  const secondKey = getKey(second);
  if (firstKey === secondKey) {
    return 0;
  }
  return firstKey < secondKey ? 1 : -1;
};

/**
 * Returns the first `count` records of `sortedPages` in `compare` order, plus
 * any that tie with the last one. It reads only the pages that can hold them.
 */
export const takeNewest = (sortedPages, compare, count) => {
  const pages = sortedPages
    .filter(page => page.length > 0)
    .sort((first, second) => compare(first[0], second[0]));
  const sample = [];
  for (
    let index = 0;
    index < pages.length && sample.length < count;
    index += 1
  ) {
    sample.push(...pages[index]);
  }
  const sampleCutoff = sample.sort(compare)[count - 1];
  if (!sampleCutoff) {
    return sample;
  }
  // A later page can still hold a record that is newer than the sample's
  // cutoff.
  const records = pages
    .filter(page => compare(page[0], sampleCutoff) <= 0)
    .flat()
    .sort(compare);
  return records.filter(record => compare(record, records[count - 1]) <= 0);
};
