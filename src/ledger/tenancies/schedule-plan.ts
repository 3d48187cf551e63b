import type { AssessedCharge } from '../charges/charge-status';
import { addDays, type IsoDate, MONTHS_PER_YEAR } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge, PaymentMethod, Tenancy, Unit } from '../records';
import {
  getNextPeriodIndex,
  hasPayments,
  hasRentPayments,
  isScheduledRent,
  type Lease,
  planCharges,
  type PlannedCharge,
} from './lease';
import {
  countLeaseYears,
  findFirstIndexDueFrom,
  getScheduleTerms,
  listInitialPeriods,
  listPeriodsBeforeMonth,
  listPeriodsToLeaseEnd,
  type RentPeriod,
  type ScheduleTerms,
} from './schedule';

const RENT_TERM_FIELDS = ['leaseStart', 'rentMinor', 'frequency', 'dueDay'] as const;

/** The fields of a tenancy that its schedule is generated from. */
export type RentTerms = Pick<Tenancy, (typeof RENT_TERM_FIELDS)[number]>;

/** "Rent has been paid so far": the history of a tenant who is already there. */
export interface PaymentHistory {
  recordsFrom: IsoDate;
  paidUpTo: IsoDate;
  method: PaymentMethod;
  owedFromBeforeMinor: MinorUnits | null;
}

export interface NewSchedule extends RentTerms, Pick<Tenancy, 'rolling'> {
  /** Replaces the first charge's amount, for a part period. */
  firstChargeMinor: MinorUnits | null;
  history: PaymentHistory | null;
}

export type NewTenancy = NewSchedule & Pick<Tenancy, 'tenantName' | 'contactNote'>;

/** The fields that can be edited after a tenancy is created. */
export type TenancyFields = Omit<NewTenancy, 'firstChargeMinor' | 'history'>;

export function planNewSchedule(
  { history, firstChargeMinor, ...rentTerms }: NewSchedule,
  unit: Pick<Unit, 'dueDay'>,
  today: IsoDate,
): PlannedCharge[] {
  const terms = getScheduleTerms({ ...rentTerms, leaseEnd: null }, unit);
  const periods = listInitialPeriods(terms, history?.recordsFrom ?? null, today);
  return [
    ...planCharges(periods.slice(0, 1), firstChargeMinor ?? rentTerms.rentMinor),
    ...planCharges(periods.slice(1), rentTerms.rentMinor),
  ];
}

/** Whether `charge` gets a full payment when its tenancy is created. */
export function isPaidByHistory(
  charge: Pick<Charge, 'dueDate' | 'amountDueMinor'>,
  history: PaymentHistory | null,
): boolean {
  return history !== null && charge.dueDate <= history.paidUpTo && charge.amountDueMinor > 0;
}

/** "Still owed from before" is due on the day before the records begin. */
export function planOpeningArrears(
  history: PaymentHistory | null,
): Pick<Charge, 'dueDate' | 'amountDueMinor'> | null {
  if (history === null || history.owedFromBeforeMinor === null) return null;
  return { dueDate: addDays(history.recordsFrom, -1), amountDueMinor: history.owedFromBeforeMinor };
}

/** The value for `Tenancy.recordsFrom`: null unless some rent fell due before `recordsFrom`. */
export function normalizeRecordsFrom(
  terms: ScheduleTerms,
  recordsFrom: IsoDate | null,
): IsoDate | null {
  return recordsFrom !== null && findFirstIndexDueFrom(terms, recordsFrom) > 0 ? recordsFrom : null;
}

/** The charges that a rebuilt schedule replaces. A closing charge depends on the old periods. */
export function listReplacedCharges(lease: Lease): AssessedCharge[] {
  return lease.charges.filter(
    (charge) =>
      isScheduledRent(charge) || (charge.kind === 'closing_rent' && !hasPayments(lease, charge)),
  );
}

/** The rent charges that replace the lease's own, or null when its schedule stays as it is. */
export function planRebuiltSchedule(
  lease: Lease,
  rentTerms: RentTerms,
  history: PaymentHistory | null,
  today: IsoDate,
): PlannedCharge[] | null {
  const hasChanged =
    history !== null || RENT_TERM_FIELDS.some((field) => rentTerms[field] !== lease.tenancy[field]);
  if (!hasChanged || hasRentPayments(lease)) return null;

  const terms = getScheduleTerms({ ...lease.tenancy, ...rentTerms }, lease.unit);
  const recordsFrom = history?.recordsFrom ?? lease.tenancy.recordsFrom;
  return planCharges(listRebuiltPeriods(lease, terms, recordsFrom, today), rentTerms.rentMinor);
}

function listRebuiltPeriods(
  lease: Lease,
  terms: ScheduleTerms,
  recordsFrom: IsoDate | null,
  today: IsoDate,
): RentPeriod[] {
  if (terms.leaseEnd !== null) {
    const firstIndex = findFirstIndexDueFrom(terms, recordsFrom ?? terms.leaseStart);
    return listPeriodsToLeaseEnd(terms, firstIndex);
  }
  if (recordsFrom !== null) return listInitialPeriods(terms, recordsFrom, today);

  // The new schedule keeps the extensions of the old one.
  const leaseYearCount = countLeaseYears(lease.terms, Math.max(0, getNextPeriodIndex(lease) - 1));
  return listPeriodsBeforeMonth(terms, 0, leaseYearCount * MONTHS_PER_YEAR);
}
