import {
  countDaysBetween,
  countDaysInMonth,
  type DateRange,
  getDateParts,
  isIsoDate,
} from './dates';
import { type MinorUnits, toMinorUnits } from './money';
import type { RentFrequency } from './records';
import { DAYS_PER_PERIOD } from './schedule';

/** The rent for `range`, both ends counted, rounded half up. */
export function prorateRent(
  rentMinor: MinorUnits,
  frequency: RentFrequency,
  range: DateRange,
): MinorUnits {
  const { chargedDays, periodDays } = countPartPeriodDays(frequency, range);
  return toMinorUnits(Math.round((rentMinor * chargedDays) / periodDays));
}

/** A monthly period has as many days as the month of `range.start`. */
export function countPartPeriodDays(
  frequency: RentFrequency,
  range: DateRange,
): { chargedDays: number; periodDays: number } {
  const { year, month } = getDateParts(range.start);
  return {
    chargedDays: countDaysBetween(range.start, range.end) + 1,
    periodDays:
      frequency === 'monthly' ? countDaysInMonth(year, month) : DAYS_PER_PERIOD[frequency],
  };
}

/** Null unless `start` and `end` are valid dates in ascending order. */
export function parsePartPeriod(start: string, end: string): DateRange | null {
  return isIsoDate(start) && isIsoDate(end) && start <= end ? { start, end } : null;
}
