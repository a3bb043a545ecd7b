// US federal figures. Add each new year's wage base and mileage rate here.

/**
 * The Social Security wage base. A year that is not listed uses the nearest
 * one.
 */
export const WAGE_BASE_CENTS_BY_YEAR = {2025: 17610000, 2026: 18450000};

/** IRS standard mileage rates. A rate applies only within its own year. */
export const MILEAGE_RATES = [
  {effectiveDate: '2025-01-01', rateMillsPerMile: 700},
  {effectiveDate: '2026-01-01', rateMillsPerMile: 725},
  // From secondary sources; not confirmed against an IRS notice.
  {effectiveDate: '2026-07-01', rateMillsPerMile: 760},
];

export const SELF_EMPLOYMENT_TAX = {
  netEarningsBasisPoints: 9235,
  minNetEarningsCents: 40000,
  socialSecurityPerMille: 124,
  medicarePerMille: 29,
};

/** Months count from January of the tax year as 0. `endMonth` is exclusive. */
export const ESTIMATED_TAX_PERIODS = [
  {label: 'Jan – Mar', endMonth: 3},
  {label: 'Apr – May', endMonth: 5},
  {label: 'Jun – Aug', endMonth: 8},
  {label: 'Sep – Dec', endMonth: 12},
];

/** Each payment is due on this day of the month after its period. */
export const ESTIMATED_TAX_DUE_DAY = 15;

export const SCHEDULE_C_LINES = {
  fuel: '9',
  vehicle: '9',
  tools: '22',
  supplies: '22',
  phone: '25',
  other: '27b',
};
