// Finds the name, pay and kind text of each row of a rate card. An entry is
// {name, payText, kindText}, with `isSkipped` or `problem` where that applies.
import FileError from './FileError';
import {
  findHeadingIndexes,
  getUsualCellCount,
  hasMoneyFormat,
  isAmountCell,
  isTotalRow,
  joinSplitAmount,
  removeUnit,
  splitTypedLine,
} from './tableCells';

const NAME_HEADINGS = [
  /\bname$/,
  /\bdesc(ription)?\b/,
  /^(task|service|work|job|activity)s?$/,
  /\bitems?$/,
  /^(job|work) type$/,
];
const PAY_HEADINGS = [
  /^(\w+ )?pay(out)?( rate| amount| each| usd| per \w+)?$/,
  /\brates?( usd| each)?$/,
  /\bprices?( usd| each)?$/,
  /\b(amount|cost)( usd)?$/,
];
const KIND_HEADINGS = [/\bkind$/, /\btype$/, /\bcategory$/];

const KIND_PATTERNS = {
  jobType: /^(job[ _-]?types?|jobs?|base)$/i,
  task: /^(tasks?|add[ -]?ons?|extras?)$/i,
};

const TITLE_WORDS =
  /\b(rate (card|sheet)|(price|pay) (list|sheet|schedule)|rates|prices|pricing|effective|updated|revised|page)\b|^(tier|zone|level|section|region|area|group|week|phase|version)$/i;
const YEAR = /^20[1-4]\d$/;

export const parseKind = text =>
  Object.keys(KIND_PATTERNS).find(kind => KIND_PATTERNS[kind].test(text)) ??
  null;

const isHeaderRow = ({cells}) =>
  !cells.some(isAmountCell) &&
  findHeadingIndexes(cells, NAME_HEADINGS).length > 0 &&
  findHeadingIndexes(cells, PAY_HEADINGS).length > 0;

const readHeadedRows = ({rows, delimiter}, header) => {
  const [nameIndex] = findHeadingIndexes(header.cells, NAME_HEADINGS);
  const payIndexes = findHeadingIndexes(header.cells, PAY_HEADINGS);
  const kindIndex = findHeadingIndexes(header.cells, KIND_HEADINGS).find(
    index =>
      index !== nameIndex &&
      rows.some(row => row !== header && parseKind(row.cells[index])),
  );
  if (payIndexes.length > 1) {
    const headings = payIndexes
      .map(index => `“${header.cells[index]}”`)
      .join(' or ');
    throw new FileError(
      `The pay could be ${headings}. Name one of those columns “Pay”, and rename the rest.`,
    );
  }
  return rows.map(row => {
    const cells = joinSplitAmount(row.cells, payIndexes[0], {
      cellCount: header.cells.length,
      delimiter,
    });
    return {
      name: cells[nameIndex],
      payText: removeUnit(cells[payIndexes[0]] ?? ''),
      kindText: cells[kindIndex],
      isSkipped: row.rowNumber < header.rowNumber || row.text === header.text,
    };
  });
};

const readTypedLine = ({label, amountText}) => ({
  name: label.replace(/^([-•*]|\d+[.)]) /, ''),
  payText: amountText,
  isTyped: true,
});

/**
 * Takes the longest of `nameCells`, since a shorter one is a code or a unit.
 */
const pickName = (nameCells, rowText) => {
  const nameWithCommas = nameCells.join(', ');
  return rowText.includes(nameWithCommas)
    ? nameWithCommas
    : nameCells.sort((first, second) => second.length - first.length)[0];
};

const readCells = ({cells: rowCells, text}, layout) => {
  const kindText = rowCells.length > 2 ? rowCells.find(parseKind) : undefined;
  const isNameCell = cell =>
    cell !== '' && cell !== kindText && !isAmountCell(cell);
  const nameIndex = rowCells.findIndex(isNameCell);
  const payIndex = rowCells.findIndex(
    (cell, index) => index > nameIndex && isAmountCell(cell),
  );
  if (payIndex === -1) {
    return {
      name: rowCells[nameIndex],
      payText: rowCells.find(isAmountCell) ?? rowCells.filter(isNameCell)[1],
      kindText,
    };
  }
  const cells = joinSplitAmount(rowCells, payIndex, layout);
  const hasSecondAmount = cells.slice(payIndex + 1).some(isAmountCell);
  return {
    name: pickName(cells.slice(0, payIndex).filter(isNameCell), text),
    payText: cells[payIndex],
    kindText,
    problem: hasSecondAmount
      ? 'it has two numbers, and no header row says which is the pay'
      : undefined,
  };
};

/** Returns "typed", "cells", or "either" for a row like "Cat 6,250". */
const classifyRow = (row, delimiter) => {
  const typedLine =
    delimiter === ',' || row.cells.length === 1
      ? splitTypedLine(row.text)
      : null;
  if (!typedLine) {
    return 'cells';
  }
  if (!row.cells.some(isAmountCell)) {
    return 'typed';
  }
  if (
    !typedLine.amountText.includes(',') ||
    !isAmountCell(typedLine.amountText)
  ) {
    return 'cells';
  }
  return /\p{Sc}/u.test(typedLine.amountText) ? 'typed' : 'either';
};

/**
 * Marks titles: rows with title words, and unpriced rows or years at the top.
 */
const markTitles = (entries, isMostlyCells) => {
  const isPriced = ({payText = '', isTyped}) =>
    isAmountCell(payText) &&
    (hasMoneyFormat(payText) ||
      !(YEAR.test(payText) || (isTyped && isMostlyCells)));
  const firstPriceIndex = entries.findIndex(isPriced);
  return entries.map((entry, index) => {
    const {name = '', payText = ''} = entry;
    const isLeadingTitle =
      index < firstPriceIndex && (payText === '' || isAmountCell(payText));
    return {
      ...entry,
      isSkipped:
        isLeadingTitle || (TITLE_WORDS.test(name) && !hasMoneyFormat(payText)),
    };
  });
};

const readBareRows = ({rows, delimiter}) => {
  const forms = rows.map(row => classifyRow(row, delimiter));
  const typedCount = forms.filter(form => form === 'typed').length;
  const cellsCount = rows.filter(
    (row, index) => forms[index] === 'cells' && row.cells.length > 1,
  ).length;
  const layout = {cellCount: getUsualCellCount(rows), delimiter};

  const entries = rows.map((row, index) => {
    const form = forms[index];
    if (form === 'cells' || (form === 'either' && cellsCount > typedCount)) {
      return readCells(row, layout);
    }
    const entry = readTypedLine(splitTypedLine(row.text));
    const isAmbiguous = form === 'either' && cellsCount === typedCount;
    return isAmbiguous
      ? {
          ...entry,
          problem: `the pay could be ${entry.payText} or ${row.cells.at(-1)}`,
        }
      : entry;
  });
  return markTitles(entries, cellsCount > typedCount);
};

/**
 * Returns one entry per row of `table`, with the row's `rowNumber` and `text`.
 */
export const readRateCardEntries = table => {
  const header = table.rows.find(isHeaderRow);
  const entries = header ? readHeadedRows(table, header) : readBareRows(table);
  return table.rows.map((row, index) => {
    const {
      name = '',
      payText = '',
      kindText = '',
      isSkipped,
      problem,
    } = entries[index];
    return {
      rowNumber: row.rowNumber,
      text: row.text,
      name,
      payText,
      kindText,
      problem,
      isSkipped: isSkipped || isTotalRow(row),
    };
  });
};
