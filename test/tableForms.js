// The ways in which one clean table really arrives. `rows` is a header and then
// data rows, each with its amount last.
const joinRows = (rows, delimiter = ',', newline = '\n') =>
  rows.map(row => row.join(delimiter)).join(newline);

const mapCells = (rows, mapCell) => rows.map(row => row.map(mapCell));

const mapAmounts = ([header, ...dataRows], mapAmount) => [
  header,
  ...dataRows.map(row => [...row.slice(0, -1), mapAmount(row.at(-1))]),
];

const toDecimalComma = amount => amount.replace('.', ',');

const groupThousands = amount => amount.replace(/(\d)(\d{3}\.)/, '$1,$2');

export const formatCleanTable = joinRows;

/** [name, formatTable(rows)] pairs for `test.each`. */
export const TABLE_FORMS = Object.entries({
  semicolons: rows => joinRows(rows, ';'),
  tabs: rows => joinRows(rows, '\t'),
  'a byte order mark': rows => `\uFEFF${joinRows(rows)}`,
  'CRLF line endings': rows => `${joinRows(rows, ',', '\r\n')}\r\n`,
  'CR line endings': rows => joinRows(rows, ',', '\r'),
  'quoted cells': rows => joinRows(mapCells(rows, cell => `"${cell}"`)),
  'spaces around quoted cells': rows =>
    joinRows(
      mapCells(rows, cell => `"${cell}"`),
      ', ',
    ),
  'title rows': rows =>
    `Acme Cable, Inc.\nPrinted Jan 8, 2027\n${joinRows(rows)}`,
  'blank rows': rows => `\n${joinRows(rows, ',', '\n,,\n\n')}`,
  'a total row': rows =>
    `${joinRows(rows)}\nTotal,${','.repeat(rows[0].length - 2)}999.00`,
  'a repeated header': rows =>
    joinRows([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
  'extra columns': rows =>
    joinRows(
      rows.map((row, index) =>
        index === 0 ? ['Line', ...row, 'Qty'] : [index, ...row, 1],
      ),
    ),
  'upper-case headings': ([header, ...dataRows]) =>
    joinRows([header.map(cell => cell.toUpperCase()), ...dataRows]),
  'no header': rows => joinRows(rows.slice(1)),
  'currency symbols': rows =>
    joinRows(mapAmounts(rows, amount => `"$${groupThousands(amount)}"`)),
  'unquoted thousands': rows => joinRows(mapAmounts(rows, groupThousands)),
  'decimal commas under a title': rows =>
    `Acme Cable, 2027\n${joinRows(mapAmounts(rows, toDecimalComma), ';')}`,
});
