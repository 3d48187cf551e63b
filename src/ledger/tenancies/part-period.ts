import {
  addDays,
  countDaysBetween,
  countDaysInMonth,
  type DateRange,
  getDateParts,
  getMonthRange,
  isIsoDate,
  type IsoDate,
} from '../dates/dates';
import { type MinorUnits, toMinorUnits } from '../money/money';
import type { Charge, RentFrequency } from '../records';
import { getChargeRange, isScheduledRent, type Lease } from './lease';
import { DAYS_PER_PERIOD, getPeriod, type RentPeriod } from './schedule';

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

export function hasReducedFirstMonth({ tenancy, charges }: Lease): boolean {
  const [first, second] = charges.filter(isScheduledRent);
  return (
    tenancy.frequency === 'monthly' &&
    first?.periodStart === tenancy.leaseStart &&
    first.amountDueMinor < (second?.amountDueMinor ?? tenancy.rentMinor)
  );
}

/** The days that a reduced first charge pays for. */
export function getFirstPartPeriod(first: RentPeriod, second: RentPeriod): DateRange {
  return { start: first.periodStart, end: addDays(getCoverageStart(second), -1) };
}

/** The days that `charge` is most likely to be prorated for. Null for a charge without a period. */
export function suggestPartPeriod(
  charge: Pick<Charge, 'kind' | 'periodStart'>,
  lease: Lease,
): DateRange | null {
  const { terms } = lease;
  const range = getChargeRange(charge, lease);
  const isFirstOfSeveral = range?.start === terms.leaseStart && range.end !== terms.leaseEnd;
  return isFirstOfSeveral ? getFirstPartPeriod(getPeriod(terms, 0), getPeriod(terms, 1)) : range;
}

/** The first day that a period's charge pays for, once the first charge has been reduced. */
export function getCoverageStart({
  periodStart,
  dueDate,
}: Pick<RentPeriod, 'periodStart' | 'dueDate'>): IsoDate {
  return dueDate <= periodStart ? dueDate : getMonthRange(periodStart).start;
}

/** Null unless `start` and `end` are valid dates in ascending order. */
export function parsePartPeriod(start: string, end: string): DateRange | null {
  return isIsoDate(start) && isIsoDate(end) && start <= end ? { start, end } : null;
}
