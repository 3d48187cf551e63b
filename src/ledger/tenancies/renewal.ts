import { addDays, countDaysBetween, type IsoDate } from '../dates/dates';
import type { Charge } from '../records';
import {
  getPeriodIndex,
  listPeriodsWhile,
  listTwelveMonths,
  type RentPeriod,
  type ScheduleTerms,
} from './schedule';

export const RENEWAL_NOTICE_DAYS = 30;

export type LastRentCharge = Pick<Charge, 'periodStart' | 'dueDate'>;

/** Whether a tenancy without an end date should prompt for, or roll into, an extension. */
export function isRenewalDue(lastCharge: LastRentCharge, today: IsoDate): boolean {
  return countDaysBetween(today, lastCharge.dueDate) <= RENEWAL_NOTICE_DAYS;
}

/** The first day on which `isRenewalDue` holds. */
export function getRenewalNoticeDate(lastCharge: LastRentCharge): IsoDate {
  return addDays(lastCharge.dueDate, -RENEWAL_NOTICE_DAYS);
}

/** The rent dates that have passed since the schedule ran out. */
export function countUnchargedPeriods(
  terms: ScheduleTerms,
  lastCharge: LastRentCharge,
  today: IsoDate,
): number {
  if (lastCharge.dueDate >= today) return 0;
  const nextIndex = getPeriodIndex(terms, lastCharge.periodStart) + 1;
  return listPeriodsWhile(terms, nextIndex, (period) => period.dueDate < today).length;
}

/** The periods that "Keep extending" adds by `today`. */
export function listRollingExtensions(
  terms: ScheduleTerms,
  lastCharge: LastRentCharge,
  today: IsoDate,
): RentPeriod[] {
  return listExtensionsWhile(terms, lastCharge, (last) => isRenewalDue(last, today));
}

/** Extends by twelve months at a time for as long as `isTooShort` holds for the last period. */
export function listExtensionsWhile(
  terms: ScheduleTerms,
  lastCharge: LastRentCharge,
  isTooShort: (lastCharge: LastRentCharge) => boolean,
): RentPeriod[] {
  const periods: RentPeriod[] = [];
  let last: LastRentCharge | undefined = lastCharge;
  while (last !== undefined && isTooShort(last)) {
    const extension = listTwelveMonths(terms, getPeriodIndex(terms, last.periodStart) + 1);
    periods.push(...extension);
    last = extension.at(-1);
  }
  return periods;
}
