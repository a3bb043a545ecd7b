import Papa from 'papaparse';
import FileError from './FileError';
import {formatMegabytes, LIMITS} from './limits';
import {countUtf8Bytes, formatInteger} from './text';

const RESAVE_ADVICE = 'Paste the rows instead, or save the file as CSV UTF-8.';

export const GARBLED_TEXT_PROBLEM = `some letters are garbled. ${RESAVE_ADVICE}`;

// The signatures of a zipped workbook and of a PDF.
const BINARY_SIGNATURES = ['PK\x03\x04', '%PDF'];

// A semicolon before a space and a word is punctuation.
const DELIMITER_PATTERNS = {'\t': /\t/, ';': /;(?! \p{L})/u};

// Byte order and direction marks, but not the joiner inside an emoji.
const INVISIBLE_MARKS = /(?!\u200D)\p{Cf}/gu;

const assertReadableText = text => {
  if (
    text.length > LIMITS.tableByteCount ||
    countUtf8Bytes(text) > LIMITS.tableByteCount
  ) {
    throw new FileError(
      `This table is over the ${formatMegabytes(LIMITS.tableByteCount)} limit.`,
    );
  }
  if (
    text === '\uFFFD' ||
    text.includes('\0') ||
    BINARY_SIGNATURES.some(signature => text.startsWith(signature))
  ) {
    throw new FileError(
      `This is a workbook, a PDF or text in another encoding. ${RESAVE_ADVICE}`,
    );
  }
};

/**
 * Picks tab, else semicolon, else comma. A stray tab or semicolon does not
 * count. papaparse's own guess is misled by title rows and decimal commas.
 */
const chooseDelimiter = text => {
  const lines = text
    .replace(/"[^"\n]*"/g, '""')
    .split('\n', LIMITS.tableRowCount)
    .map(line => line.trim());
  const isDelimiter = delimiter => {
    const otherLines = lines.filter(
      line => !DELIMITER_PATTERNS[delimiter].test(line),
    );
    const delimitedCount = lines.length - otherLines.length;
    return (
      delimitedCount > 0 &&
      delimitedCount >= otherLines.filter(line => /,\S/.test(line)).length
    );
  };
  return Object.keys(DELIMITER_PATTERNS).find(isDelimiter) ?? ',';
};

const cleanText = text =>
  text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim().normalize();

const createRow = (rawCells, rowNumber, delimiter) => {
  const cells = rawCells.map(cleanText);
  const cellCount = cells.findLastIndex(cell => cell !== '') + 1;
  return {
    rowNumber,
    cells: cells.slice(0, cellCount),
    text: cleanText(rawCells.slice(0, cellCount).join(delimiter)),
  };
};

/**
 * Parses pasted or imported `text` into {delimiter, rows}. Each non-blank row
 * is {rowNumber, cells, text}. Throws a FileError if the whole table is
 * unreadable.
 */
export const readTable = text => {
  assertReadableText(text);
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    // papaparse takes a quote after a space for a literal character.
    .replace(/([,;\t]) +"(?!"|[,;\t\n]|$)/g, '$1"');
  const delimiter = chooseDelimiter(normalizedText);
  const rows = [];
  let rowNumber = 0;

  const addRow = ({data: rawCells, errors}) => {
    rowNumber += 1;
    if (errors.length > 0) {
      throw new FileError(
        `Row ${rowNumber} has a quotation mark (") that is out of place. Remove it and try again.`,
      );
    }
    const row = createRow(rawCells, rowNumber, delimiter);
    if (row.text.length > LIMITS.tableRowLength) {
      throw new FileError(
        `Row ${rowNumber} is over the limit of ${formatInteger(LIMITS.tableRowLength)} characters.`,
      );
    }
    if (row.cells.length > 0) {
      rows.push(row);
    }
    if (rows.length > LIMITS.tableRowCount) {
      throw new FileError(
        `This table is over the limit of ${formatInteger(LIMITS.tableRowCount)} rows.`,
      );
    }
  };

  Papa.parse(normalizedText, {delimiter, newline: '\n', step: addRow});
  if (rows.length === 0) {
    throw new FileError('There are no rows to read.');
  }
  return {delimiter, rows};
};
