import {sumExpenses} from './expense';
import {sumJobTotals} from './jobPay';
import {calculateMileageDeduction, listMileageRates} from './mileage';
import {sumBy} from './money';
import {toDate} from './period';
import {
  ESTIMATED_TAX_DUE_DAY,
  ESTIMATED_TAX_PERIODS,
  SELF_EMPLOYMENT_TAX,
  WAGE_BASE_CENTS_BY_YEAR,
} from './taxData';

const BASIS_POINT_SCALE = 10000;
const PER_MILLE_SCALE = 1000;

export const isVehicleCategory = category =>
  category === 'fuel' || category === 'vehicle';

export const getYearRange = year => ({
  startTimestamp: new Date(year, 0).getTime(),
  endTimestamp: new Date(year + 1, 0).getTime(),
});

const getWageBaseCents = year => {
  const knownYears = Object.keys(WAGE_BASE_CENTS_BY_YEAR).map(Number);
  const [nearestYear] = knownYears.sort(
    (first, second) => Math.abs(first - year) - Math.abs(second - year),
  );
  return WAGE_BASE_CENTS_BY_YEAR[nearestYear];
};

/** Works in scaled integers, so the result is rounded only once. */
export const calculateSelfEmploymentTax = (profitCents, year) => {
  const {
    netEarningsBasisPoints,
    minNetEarningsCents,
    socialSecurityPerMille,
    medicarePerMille,
  } = SELF_EMPLOYMENT_TAX;
  const scaledEarnings = profitCents * netEarningsBasisPoints;
  if (scaledEarnings < minNetEarningsCents * BASIS_POINT_SCALE) {
    return 0;
  }
  const scaledWageBase = getWageBaseCents(year) * BASIS_POINT_SCALE;
  const scaledTax =
    Math.min(scaledEarnings, scaledWageBase) * socialSecurityPerMille +
    scaledEarnings * medicarePerMille;
  return Math.round(scaledTax / (BASIS_POINT_SCALE * PER_MILLE_SCALE));
};

const listTaxPeriods = year =>
  ESTIMATED_TAX_PERIODS.map(({label, endMonth}) => ({
    year,
    label,
    endTimestamp: new Date(year, endMonth).getTime(),
    dueAt: new Date(year, endMonth, ESTIMATED_TAX_DUE_DAY).getTime(),
  }));

/**
 * Returns the period whose payment is due next, on or after the day starting at
 * `today`.
 */
export const findNextTaxPeriod = today => {
  const year = new Date(today).getFullYear();
  return [...listTaxPeriods(year - 1), ...listTaxPeriods(year)].find(
    period => period.dueAt >= today,
  );
};

/**
 * Each period's amount is the year-to-date share, less the earlier amounts, and
 * at least 0.
 */
const calculateSetAsides = (year, percent, getProfitUntil) => {
  let earlierCents = 0;
  return listTaxPeriods(year).map(period => {
    const yearToDateCents = Math.round(
      (getProfitUntil(period.endTimestamp) * percent) / 100,
    );
    const cents = Math.max(0, yearToDateCents - earlierCents);
    earlierCents += cents;
    return {...period, cents};
  });
};

/**
 * `jobs`, `expenses` and `shifts` are those completed, dated and started in
 * `year`.
 */
export const calculateTaxYear = ({year, jobs, expenses, shifts, settings}) => {
  const rates = listMileageRates(year, settings.customMileageRates);
  const mileage = calculateMileageDeduction(shifts, rates);
  const canUseMileage = mileage.miles > 0 && mileage.unratedMiles === 0;
  const usesMileage =
    canUseMileage && settings.standardMileageYears.includes(year);
  const deductibleExpenses = expenses.filter(
    expense => !(usesMileage && isVehicleCategory(expense.category)),
  );

  const getProfitUntil = endTimestamp => {
    const endDate = toDate(endTimestamp);
    const earlierShifts = shifts.filter(
      shift => shift.startedAt < endTimestamp,
    );
    return (
      sumJobTotals(jobs.filter(job => job.completedAt < endTimestamp)) -
      sumExpenses(
        deductibleExpenses.filter(expense => expense.date < endDate),
      ) -
      (usesMileage ? calculateMileageDeduction(earlierShifts, rates).cents : 0)
    );
  };

  const profitCents = getProfitUntil(getYearRange(year).endTimestamp);
  const setAsides = calculateSetAsides(
    year,
    settings.setAsidePercent,
    getProfitUntil,
  );
  return {
    year,
    expenses,
    earningsCents: sumJobTotals(jobs),
    profitCents,
    selfEmploymentTaxCents: calculateSelfEmploymentTax(profitCents, year),
    setAsides,
    setAsideCents: sumBy(setAsides, period => period.cents),
    rates,
    mileage,
    usesMileage,
    actualVehicleCents: sumExpenses(
      expenses.filter(expense => isVehicleCategory(expense.category)),
    ),
  };
};
