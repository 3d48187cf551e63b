import { countDaysBetween, countDaysInMonth, type DateRange, getDateParts } from './dates';
import { type MinorUnits, toMinorUnits } from './money';
import type { RentFrequency } from './records';
import { DAYS_PER_PERIOD } from './schedule';

/** The rent for `range`, both ends counted, rounded half up. */
export function prorateRent(
  rentMinor: MinorUnits,
  frequency: RentFrequency,
  range: DateRange,
): MinorUnits {
  const { year, month } = getDateParts(range.start);
  const periodDays =
    frequency === 'monthly' ? countDaysInMonth(year, month) : DAYS_PER_PERIOD[frequency];
  const chargedDays = countDaysBetween(range.start, range.end) + 1;
  return toMinorUnits(Math.round((rentMinor * chargedDays) / periodDays));
}
