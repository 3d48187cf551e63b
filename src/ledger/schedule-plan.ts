import { addMonths, type IsoDate, MONTHS_PER_YEAR } from './dates';
import {
  getNextPeriodIndex,
  hasRentPayments,
  type Lease,
  planCharges,
  type PlannedCharge,
} from './lease';
import type { MinorUnits } from './money';
import type { Tenancy, Unit } from './records';
import {
  countLeaseYears,
  findFirstIndexDueFrom,
  getScheduleTerms,
  listInitialPeriods,
  listPeriodsWhile,
  type RentPeriod,
  type ScheduleTerms,
} from './schedule';

const RENT_TERM_FIELDS = ['leaseStart', 'rentMinor', 'frequency', 'dueDay'] as const;

/** The fields of a tenancy that its schedule is generated from. */
export type RentTerms = Pick<Tenancy, (typeof RENT_TERM_FIELDS)[number]>;

export interface NewScheduleTerms extends RentTerms {
  /** Set for a tenant who is already there. */
  recordsFrom: IsoDate | null;
  firstChargeMinor: MinorUnits | null;
}

export function planNewSchedule(
  { recordsFrom, firstChargeMinor, ...rentTerms }: NewScheduleTerms,
  unit: Pick<Unit, 'dueDay'>,
  today: IsoDate,
): PlannedCharge[] {
  const terms = getScheduleTerms({ ...rentTerms, leaseEnd: null }, unit);
  const periods = listInitialPeriods(terms, recordsFrom, today);
  return [
    ...planCharges(periods.slice(0, 1), firstChargeMinor ?? rentTerms.rentMinor),
    ...planCharges(periods.slice(1), rentTerms.rentMinor),
  ];
}

/** The rent charges that replace the lease's own, or null when its schedule stays as it is. */
export function planRebuiltSchedule(
  lease: Lease,
  rentTerms: RentTerms,
  today: IsoDate,
): PlannedCharge[] | null {
  const hasChanged = RENT_TERM_FIELDS.some((field) => rentTerms[field] !== lease.tenancy[field]);
  if (!hasChanged || hasRentPayments(lease)) return null;

  const terms = getScheduleTerms({ ...lease.tenancy, ...rentTerms }, lease.unit);
  return planCharges(listRebuiltPeriods(lease, terms, today), rentTerms.rentMinor);
}

function listRebuiltPeriods(lease: Lease, terms: ScheduleTerms, today: IsoDate): RentPeriod[] {
  const { recordsFrom } = lease.tenancy;
  if (terms.leaseEnd !== null) {
    return listPeriodsWhile(
      terms,
      findFirstIndexDueFrom(terms, recordsFrom ?? terms.leaseStart),
      () => true,
    );
  }
  if (recordsFrom !== null) return listInitialPeriods(terms, recordsFrom, today);

  // The new schedule keeps the extensions of the old one.
  const leaseYearCount = countLeaseYears(lease.terms, Math.max(0, getNextPeriodIndex(lease) - 1));
  const limit = addMonths(terms.leaseStart, leaseYearCount * MONTHS_PER_YEAR);
  return listPeriodsWhile(terms, 0, (period) => period.periodStart < limit);
}
