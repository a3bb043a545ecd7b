import {classifyRows} from './statementRowClass';

const JOB_ROW = {
  rowNumber: 1,
  workOrder: '884213',
  description: 'Install',
  cents: 4500,
};

const classifySecondRow = fields => {
  const rows = [JOB_ROW, {rowNumber: 2, workOrder: '', ...fields}];
  const {payRows, withheldRows} = classifyRows(
    rows,
    {},
    new Map([['884213', {totalCents: 6500}]]),
  );
  return [...payRows, ...withheldRows].find(row => row.rowNumber === 2)
    .rowClass;
};

test.each([
  ['Retainage 10%', -863, 'retainage'],
  ['Tablet fee', -1500, 'companyFee'],
  ['Advance', -5000, null],
  ['Less retainage', 1180, null],
  ['Chargeback', 2800, null],
  ['Retainage release', 1280, 'pay'],
  ['Fuel allowance', 2800, 'pay'],
])('"%s" of %i cents is classed as %s', (description, cents, expected) => {
  expect(classifySecondRow({description, cents})).toBe(expected);
});

test.each([
  [2000, 'jobAbove'],
  [1500, 'pay'],
])(
  'an unnumbered row of %i cents under a job that is 20.00 short is %s',
  (cents, expected) => {
    expect(
      classifySecondRow({
        description: 'Outlets',
        cents,
        workOrderAbove: '884213',
      }),
    ).toBe(expected);
  },
);
