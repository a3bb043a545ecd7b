import {
  buildCompletedJob,
  buildExpense,
  buildShift,
  toLocalTime,
} from '../../test/factories';
import {DEFAULT_SETTINGS} from './settings';
import {
  calculateSelfEmploymentTax,
  calculateTaxYear,
  findNextTaxPeriod,
} from './tax';

const calculateYear = ({settings, ...records}) =>
  calculateTaxYear({
    year: 2026,
    jobs: [],
    expenses: [],
    shifts: [],
    settings: {...DEFAULT_SETTINGS, ...settings},
    ...records,
  });

const buildDrive = (date, miles) =>
  buildShift(`${date} 08:00`, `${date} 17:00`, miles);

describe('self-employment tax', () => {
  test.each([
    [2165700, 306004],
    [43300, 0],
    [43400, 6132],
    [-500000, 0],
  ])('a profit of %i cents owes %i cents', (profitCents, expected) => {
    expect(calculateSelfEmploymentTax(profitCents, 2026)).toBe(expected);
  });

  // 12.4% of the wage base, plus 2.9% of 277,050.00.
  test.each([
    [2025, 2987085],
    [2026, 3091245],
    [2019, 2987085],
    [2030, 3091245],
  ])(
    'in %i the nearest wage base caps 300,000.00 at %i cents',
    (year, expected) => {
      expect(calculateSelfEmploymentTax(30000000, year)).toBe(expected);
    },
  );
});

describe('vehicle deduction', () => {
  const records = {
    jobs: [buildCompletedJob('2026-03-02 10:00', 100000)],
    expenses: [
      buildExpense({date: '2026-03-02', amountCents: 6000}),
      buildExpense({date: '2026-03-02', category: 'tools', amountCents: 1000}),
    ],
    shifts: [buildDrive('2026-03-02', 100), buildDrive('2026-08-03', 100)],
  };

  test('prices miles at the rate of their date', () => {
    expect(calculateYear(records).mileage.cents).toBe(14850);
  });

  test('deducts actual expenses by default', () => {
    expect(calculateYear(records).profitCents).toBe(100000 - 6000 - 1000);
  });

  test('mileage replaces fuel, never adds to it', () => {
    expect(
      calculateYear({...records, settings: {standardMileageYears: [2026]}})
        .profitCents,
    ).toBe(100000 - 14850 - 1000);
  });

  test("a year with no rate does not borrow another year's", () => {
    expect(
      calculateYear({year: 2027, shifts: [buildDrive('2027-01-05', 100)]})
        .mileage,
    ).toEqual({miles: 100, unratedMiles: 100, cents: 0});
  });

  test("the user's rate replaces the built-in rate of the same date", () => {
    const customMileageRates = [
      {effectiveDate: '2026-07-01', rateMillsPerMile: 725},
    ];

    expect(
      calculateYear({...records, settings: {customMileageRates}}).mileage.cents,
    ).toBe(14500);
  });
});

test('a period at a loss sets aside 0, and lowers the next period', () => {
  const {setAsides} = calculateYear({
    jobs: [
      buildCompletedJob('2026-03-31 23:00', 100000),
      buildCompletedJob('2026-06-01 00:00', 100000),
    ],
    expenses: [buildExpense({date: '2026-05-31', amountCents: 40000})],
  });

  expect(setAsides.map(period => period.cents)).toEqual([25000, 0, 15000, 0]);
});

test.each([
  ['2027-01-15', 2026, 'Sep – Dec'],
  ['2027-01-16', 2027, 'Jan – Mar'],
  ['2027-06-16', 2027, 'Jun – Aug'],
])('on %s the next payment is for %i %s', (date, year, label) => {
  expect(findNextTaxPeriod(toLocalTime(`${date} 00:00`))).toMatchObject({
    year,
    label,
  });
});
