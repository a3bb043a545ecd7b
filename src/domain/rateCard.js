import FileError from './FileError';
import {LIMITS} from './limits';
import {formatAmount} from './money';
import {parseKind, readRateCardEntries} from './rateCardLayout';
import {GARBLED_TEXT_PROBLEM, readTable} from './table';
import {describeBadAmount, isGarbled, parseSignedAmount} from './tableCells';

const findEntryProblem = ({name, payText, kindText, problem}) => {
  const payCents = parseSignedAmount(payText);
  const problems = [
    isGarbled(name + payText) && GARBLED_TEXT_PROBLEM,
    name === '' && 'there is no name',
    name.length > LIMITS.nameLength &&
      `the name is over ${LIMITS.nameLength} characters`,
    problem,
    payCents === null && describeBadAmount(payText),
    (payCents < 0 || payCents > LIMITS.priceCents) &&
      `pay must be between 0 and ${formatAmount(LIMITS.priceCents, '')}`,
    kindText !== '' &&
      !parseKind(kindText) &&
      `“${kindText}” is neither a job type nor a task`,
  ];
  return problems.find(Boolean);
};

const sortEntries = entries => {
  const result = {items: [], errors: [], skippedRows: []};
  for (const entry of entries) {
    const {rowNumber, text, name, payText} = entry;
    const kind = parseKind(entry.kindText);
    const message = findEntryProblem(entry);
    if (entry.isSkipped) {
      result.skippedRows.push({rowNumber, text});
    } else if (message) {
      result.errors.push({rowNumber, name, payText, kind, message});
    } else {
      result.items.push({
        rowNumber,
        name,
        payCents: parseSignedAmount(payText),
        kind,
      });
    }
  }
  return result;
};

/**
 * Sorts every non-blank row of `text` into `items`, `errors` or `skippedRows`.
 * An item's `kind` is null unless the table states it. If the whole table is
 * unreadable, the one error has a null `rowNumber`.
 */
export const parseRateCard = text => {
  try {
    return sortEntries(readRateCardEntries(readTable(text)));
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    return {
      items: [],
      errors: [{rowNumber: null, message: error.message}],
      skippedRows: [],
    };
  }
};
