import {readTable} from './table';

test('numbers rows as a spreadsheet does, blank ones included', () => {
  expect(readTable('a,1\n\nb,2').rows.map(row => row.rowNumber)).toEqual([
    1, 3,
  ]);
});

test.each([
  'name,pay\n"Fish; wall",25',
  'name,pay\nFish; wall,25',
  'name,pay\t\nFish,25',
])('a stray semicolon or tab in %p is no delimiter', text => {
  expect(readTable(text).delimiter).toBe(',');
});

test.each([
  ['a workbook', 'PK\x03\x04data'],
  ['a PDF', '%PDF-1.7'],
  ['UTF-16 text', 'n\0a\0m\0e\0'],
  ['a file that iOS could not decode', '\uFFFD'],
])('tells the user how to resend %s', (_name, text) => {
  expect(() => readTable(text)).toThrow(
    'Paste the rows instead, or save the file as CSV UTF-8.',
  );
});

test.each([
  ['2 MB', 'é'.repeat(1024 * 1024 + 1)],
  ['5,000 rows', 'a,1\n'.repeat(5001)],
  ['2,000 characters', 'a'.repeat(2001)],
])('refuses a table past %s', (limit, text) => {
  expect(() => readTable(text)).toThrow(limit);
});

test('accepts exactly 5,000 rows', () => {
  expect(readTable('a,1\n'.repeat(5000)).rows).toHaveLength(5000);
});

test('names the row whose open quote would swallow the rest', () => {
  expect(() => readTable('a,1\n"b,2\nc,3')).toThrow(
    /^Row 2 has a quotation mark/,
  );
});
