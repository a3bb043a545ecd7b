// Letters with a stroke have no Unicode decomposition.
const PLAIN_LETTERS = {ł: 'l', ø: 'o', đ: 'd', ß: 'ss'};
const STROKED_LETTERS = /[łøđß]/g;
const IGNORED_CHARACTERS = /[^\p{L}\p{N}\n]/gu;

const normalizeText = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(STROKED_LETTERS, letter => PLAIN_LETTERS[letter]);

/**
 * Returns `fields` without case, accents and separators, one field per line.
 */
export const toSearchText = fields => normalizeText(fields.join('\n'));

export const toSearchWords = query =>
  query.split(/\s+/).map(normalizeText).filter(Boolean);

export const hasAllWords = (searchText, words) =>
  words.every(word => searchText.includes(word));
