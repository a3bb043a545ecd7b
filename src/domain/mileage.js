import {LIMITS} from './limits';
import {parseTenths, sumMiles, toTenths} from './miles';
import {sumBy} from './money';
import {toDate} from './period';
import {MILEAGE_RATES} from './taxData';

/**
 * Returns the rates of `year` in date order. A custom rate replaces one of its
 * date.
 */
export const listMileageRates = (year, customRates) => {
  const ratesByDate = new Map(
    [...MILEAGE_RATES, ...customRates].map(rate => [rate.effectiveDate, rate]),
  );
  return [...ratesByDate.keys()]
    .filter(date => date.startsWith(`${year}-`))
    .sort()
    .map(date => ratesByDate.get(date));
};

/**
 * Prices each shift's miles at the one of `rates` in effect when it started.
 */
export const calculateMileageDeduction = (shifts, rates) => {
  const findRate = shift =>
    rates.findLast(rate => rate.effectiveDate <= toDate(shift.startedAt));
  // A tenth of a mile times a mill is a hundredth of a cent.
  const centHundredths = sumBy(
    shifts,
    shift =>
      toTenths(shift.miles ?? 0) * (findRate(shift)?.rateMillsPerMile ?? 0),
  );
  return {
    miles: sumMiles(shifts),
    unratedMiles: sumMiles(shifts.filter(shift => !findRate(shift))),
    cents: Math.round(centHundredths / 100),
  };
};

// Below this, the rate was almost certainly typed in dollars.
const MIN_RATE_MILLS = 50;

export const validateMileageRate = text => {
  const mills = parseTenths(text);
  return mills === null ||
    mills < MIN_RATE_MILLS ||
    mills > LIMITS.mileageRateMills
    ? `Enter cents, like 72.5, from ${MIN_RATE_MILLS / 10} to ${LIMITS.mileageRateMills / 10}.`
    : undefined;
};
