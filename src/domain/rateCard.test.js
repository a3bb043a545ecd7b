import {formatCleanTable, TABLE_FORMS} from '../../test/tableForms';
import {parseRateCard} from './rateCard';

const ROWS = [
  ['Name', 'Kind', 'Pay'],
  ['Installation', 'Job type', '45.00'],
  ['Fiber build', 'Task', '1250.00'],
  ['Drop bury', 'Task', '0.35'],
];

const readPrices = text =>
  parseRateCard(text).items.map(({name, payCents}) => [name, payCents]);

test.each([['nothing unusual', formatCleanTable], ...TABLE_FORMS])(
  'reads a table with %s',
  (_name, formatTable) => {
    expect(parseRateCard(formatTable(ROWS))).toMatchObject({
      items: [
        {name: 'Installation', kind: 'jobType', payCents: 4500},
        {name: 'Fiber build', kind: 'task', payCents: 125000},
        {name: 'Drop bury', kind: 'task', payCents: 35},
      ],
      errors: [],
    });
  },
);

test.each([
  ['Wall fish $25', 'Wall fish', 2500],
  ['Fiber build $1,250', 'Fiber build', 125000],
  ['Wall fish: 25', 'Wall fish', 2500],
  ['- Wall fish - $25 each', 'Wall fish', 2500],
  ['Drop bury, per foot $0.35', 'Drop bury, per foot', 35],
  ['Cat 6 run 12,50 €', 'Cat 6 run', 1250],
  ['Total home rewire $250', 'Total home rewire', 25000],
  ['Fiber build,$1,250.00', 'Fiber build', 125000],
  ['Drop bury, per foot,0.35', 'Drop bury, per foot', 35],
])('reads the typed line %p', (line, name, payCents) => {
  expect(readPrices(line)).toEqual([[name, payCents]]);
});

test.each(['Tier 2', 'Total rates $35.35', 'Page 1 of 2'])(
  'skips the line %p between prices',
  line => {
    expect(readPrices(`Wall fish $25\n${line}\nBore $10`)).toHaveLength(2);
  },
);

test('reads a pay cell that has a unit', () => {
  expect(readPrices('Name,Pay\nDrop bury,$0.35/ft')).toEqual([
    ['Drop bury', 35],
  ]);
});

test('shows title and total lines as skipped', () => {
  const {items, skippedRows} = parseRateCard(
    'Rate card 2027\nWall fish $25\nTotal 1,250',
  );

  expect(items).toHaveLength(1);
  expect(skippedRows).toEqual([
    {rowNumber: 1, text: 'Rate card 2027'},
    {rowNumber: 3, text: 'Total 1,250'},
  ]);
});

test.each([
  ['typed lines', 'Wall fish 25\nCat 6,250', ['Cat', 625000]],
  ['comma-separated rows', 'Wall fish,25\nCat 6,250', ['Cat 6', 25000]],
])('reads "Cat 6,250" like the other %s', (_name, text, expected) => {
  expect(readPrices(text)[1]).toEqual(expected);
});

test("takes the technician's pay over the customer's price", () => {
  expect(
    readPrices('Description,Customer price,Tech pay\nWall fish,80,25'),
  ).toEqual([['Wall fish', 2500]]);
});

test.each([
  ['Name,Pay\nPhone line,TBD', 2, '“TBD” is not an amount'],
  ['Name,Pay\nPhone line,', 2, 'there is no amount'],
  ['Name,Pay\n,25', 2, 'there is no name'],
  ['Name,Pay\nBore,1.250', 2, '“1.250” has more than 2 decimals'],
  ['Name,Pay\nBore,10000', 2, 'pay must be between 0 and 9,999.99'],
  ['Name,Pay\nBore,-5', 2, 'pay must be between 0 and 9,999.99'],
  ['Name,Pay\nInstalaci\uFFFDn,45', 2, 'save the file as CSV UTF-8'],
  ['Name,Pay\nInstalaciÃ³n,45', 2, 'save the file as CSV UTF-8'],
  [
    'Name,Kind,Pay\nBore,Task,5\nModem,Equipment,5',
    3,
    'neither a job type nor a task',
  ],
  ['Wall fish,20,25', 1, 'no header row says which is the pay'],
  ['Cat 6,250', 1, 'the pay could be 6,250 or 250'],
])('reports %p with its row number and cause', (text, rowNumber, cause) => {
  expect(parseRateCard(text).errors).toMatchObject([
    {rowNumber, message: expect.stringContaining(cause)},
  ]);
});

test('refuses to guess between two pay columns', () => {
  expect(
    parseRateCard('Name,Old rate,New rate\nWall fish,20,25'),
  ).toMatchObject({
    items: [],
    errors: [{message: expect.stringContaining('“Old rate” or “New rate”')}],
  });
});
