import {
  addDays,
  addMonths,
  ALL_DATES,
  countDaysBetween,
  countMonthsBetween,
  createDate,
  getDateParts,
  getLaterDate,
  type IsoDate,
  MONTHS_PER_YEAR,
} from '../dates/dates';
import type { RentFrequency, Tenancy, Unit } from '../records';

export interface ScheduleTerms extends Pick<Tenancy, 'leaseStart' | 'leaseEnd' | 'frequency'> {
  /** Used by monthly rent only; other frequencies are due when their period starts. */
  dueDay: number;
}

export interface RentPeriod {
  /** Counted from the lease start, so that clamping to a short month never accumulates. */
  index: number;
  periodStart: IsoDate;
  dueDate: IsoDate;
}

export const DAYS_PER_PERIOD: Record<Exclude<RentFrequency, 'monthly'>, number> = {
  weekly: 7,
  fortnightly: 14,
  four_weekly: 28,
};

export function getScheduleTerms(
  tenancy: Pick<Tenancy, 'leaseStart' | 'leaseEnd' | 'frequency' | 'dueDay'>,
  unit: Pick<Unit, 'dueDay'>,
): ScheduleTerms {
  const { leaseStart, leaseEnd, frequency } = tenancy;
  return { leaseStart, leaseEnd, frequency, dueDay: tenancy.dueDay ?? unit.dueDay };
}

export function getPeriod(
  { leaseStart, frequency, dueDay }: ScheduleTerms,
  index: number,
): RentPeriod {
  if (frequency !== 'monthly') {
    const periodStart = addDays(leaseStart, index * DAYS_PER_PERIOD[frequency]);
    return { index, periodStart, dueDate: periodStart };
  }
  const periodStart = addMonths(leaseStart, index);
  const dueDate = createDate({ ...getDateParts(periodStart), day: dueDay });
  return { index, periodStart, dueDate: getLaterDate(dueDate, leaseStart) };
}

/** The inverse of `getPeriod`. */
export function getPeriodIndex(
  { leaseStart, frequency }: ScheduleTerms,
  periodStart: IsoDate,
): number {
  return frequency === 'monthly'
    ? countMonthsBetween(leaseStart, periodStart)
    : Math.floor(countDaysBetween(leaseStart, periodStart) / DAYS_PER_PERIOD[frequency]);
}

/** Consecutive periods from `firstIndex` while `isIncluded` holds. None starts after the lease end. */
export function listPeriodsWhile(
  terms: ScheduleTerms,
  firstIndex: number,
  isIncluded: (period: RentPeriod) => boolean,
): RentPeriod[] {
  const lastStart = terms.leaseEnd ?? ALL_DATES.end;
  const periods: RentPeriod[] = [];
  let period = getPeriod(terms, firstIndex);
  while (period.periodStart <= lastStart && isIncluded(period)) {
    periods.push(period);
    period = getPeriod(terms, period.index + 1);
  }
  return periods;
}

export function listPeriodsToLeaseEnd(terms: ScheduleTerms, firstIndex: number): RentPeriod[] {
  return listPeriodsWhile(terms, firstIndex, () => true);
}

/** Twelve months of periods: a new lease, or "Extend 12 months". */
export function listTwelveMonths(terms: ScheduleTerms, firstIndex: number): RentPeriod[] {
  const elapsedMonths = countElapsedMonths(terms, getPeriod(terms, firstIndex));
  return listPeriodsBeforeMonth(terms, firstIndex, elapsedMonths + MONTHS_PER_YEAR);
}

/** The periods from `firstIndex` to the end of the lease year that contains `lastIndex`. */
export function listPeriodsThroughLeaseYear(
  terms: ScheduleTerms,
  firstIndex: number,
  lastIndex: number,
): RentPeriod[] {
  return listPeriodsBeforeMonth(
    terms,
    firstIndex,
    countLeaseYears(terms, lastIndex) * MONTHS_PER_YEAR,
  );
}

/** The lease years that have begun by the period at `index`. */
export function countLeaseYears(terms: ScheduleTerms, index: number): number {
  return Math.floor(countElapsedMonths(terms, getPeriod(terms, index)) / MONTHS_PER_YEAR) + 1;
}

/** The index of the first period due on or after `date`, regardless of the lease end. */
export function findFirstIndexDueFrom(terms: ScheduleTerms, date: IsoDate): number {
  const index = Math.max(0, getPeriodIndex(terms, date));
  return getPeriod(terms, index).dueDate >= date ? index : index + 1;
}

/**
 * The charges of a new tenancy: one lease year or, for a tenant who is already there, from
 * `recordsFrom` to the end of the first lease year whose last due date is `today` or later.
 */
export function listInitialPeriods(
  terms: ScheduleTerms,
  recordsFrom: IsoDate | null,
  today: IsoDate,
): RentPeriod[] {
  if (recordsFrom === null) return listTwelveMonths(terms, 0);
  const firstIndex = findFirstIndexDueFrom(terms, recordsFrom);
  const upcomingIndex = findFirstIndexDueFrom(terms, getLaterDate(recordsFrom, today));
  return listPeriodsThroughLeaseYear(terms, firstIndex, upcomingIndex);
}

export function listPeriodsBeforeMonth(
  terms: ScheduleTerms,
  firstIndex: number,
  monthsFromLeaseStart: number,
): RentPeriod[] {
  const limit = addMonths(terms.leaseStart, monthsFromLeaseStart);
  return listPeriodsWhile(terms, firstIndex, (period) => period.periodStart < limit);
}

/** Whole months from the lease start to the start of `period`. */
function countElapsedMonths({ leaseStart }: ScheduleTerms, { periodStart }: RentPeriod): number {
  const months = countMonthsBetween(leaseStart, periodStart);
  return addMonths(leaseStart, months) > periodStart ? months - 1 : months;
}
