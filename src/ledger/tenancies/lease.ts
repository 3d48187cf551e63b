import type { AssessedCharge } from '../charges/charge-status';
import { addDays, type DateRange, isInRange } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge, PastRent, Payment, Tenancy, Unit } from '../records';
import {
  findFirstIndexDueFrom,
  getPeriod,
  getPeriodIndex,
  type RentPeriod,
  type ScheduleTerms,
} from './schedule';

/** A tenancy with everything that a change to its schedule depends on. */
export interface Lease {
  unit: Unit;
  tenancy: Tenancy;
  terms: ScheduleTerms;
  /** Oldest first. */
  pastRents: PastRent[];
  /** Every kind of charge, oldest first. */
  charges: AssessedCharge[];
  /** Oldest first; bounced payments and refunds included. */
  payments: Payment[];
}

/** A rent charge that is not stored yet. */
export interface PlannedCharge extends RentPeriod {
  amountDueMinor: MinorUnits;
}

export function planCharges(
  periods: readonly RentPeriod[],
  amountDueMinor: MinorUnits,
): PlannedCharge[] {
  return periods.map((period) => ({ ...period, amountDueMinor }));
}

/** Prices each period at the rent in force on its due date. */
export function planLeaseCharges(
  { tenancy, pastRents }: Lease,
  periods: readonly RentPeriod[],
  latestRentMinor = tenancy.rentMinor,
): PlannedCharge[] {
  return periods.map((period) => {
    const pastRent = pastRents.find(({ replacedOn }) => period.dueDate < replacedOn);
    return { ...period, amountDueMinor: pastRent?.rentMinor ?? latestRentMinor };
  });
}

export function isScheduledRent(charge: Pick<Charge, 'kind'>): boolean {
  return charge.kind === 'rent';
}

/** Rent for time after the lease end. Such a charge is kept only because it has payments. */
export function isAfterLeaseEnd(
  charge: Pick<Charge, 'kind' | 'periodStart'>,
  { leaseEnd }: Pick<Tenancy, 'leaseEnd'>,
): boolean {
  const isRentForPeriod = isScheduledRent(charge) || charge.kind === 'closing_rent';
  return isRentForPeriod && leaseEnd !== null && charge.periodStart > leaseEnd;
}

/** The days that a charge is for. Null for a charge that has no period, such as a one-off. */
export function getChargeRange(
  { kind, periodStart }: Pick<Charge, 'kind' | 'periodStart'>,
  { terms }: Lease,
): DateRange | null {
  const { leaseEnd } = terms;
  if (kind === 'rent') {
    const nextPeriod = getPeriod(terms, getPeriodIndex(terms, periodStart) + 1);
    const period = { start: periodStart, end: addDays(nextPeriod.periodStart, -1) };
    return leaseEnd !== null && isInRange(leaseEnd, period) ? { ...period, end: leaseEnd } : period;
  }
  const endsWithLease = kind === 'closing_rent' && leaseEnd !== null && leaseEnd >= periodStart;
  return endsWithLease ? { start: periodStart, end: leaseEnd } : null;
}

/** A bounced or refunded payment counts too: its history must not be deleted with the charge. */
export function hasPayments(lease: Lease, charge: Pick<Charge, 'id'>): boolean {
  return lease.payments.some((payment) => payment.chargeId === charge.id);
}

export function hasRentPayments(lease: Lease): boolean {
  return lease.charges.some((charge) => isScheduledRent(charge) && hasPayments(lease, charge));
}

/** The index of the first period that the records cover. */
export function getFirstPeriodIndex({ tenancy, terms, charges }: Lease): number {
  const firstCharge = charges.find(
    (charge) => isScheduledRent(charge) && !isAfterLeaseEnd(charge, tenancy),
  );
  return firstCharge === undefined
    ? findFirstIndexDueFrom(terms, tenancy.recordsFrom ?? tenancy.leaseStart)
    : getPeriodIndex(terms, firstCharge.periodStart);
}

/** The index that follows the last rent charge's period. */
export function getNextPeriodIndex(lease: Lease): number {
  const lastCharge = lease.charges.findLast(isScheduledRent);
  return lastCharge === undefined
    ? getFirstPeriodIndex(lease)
    : getPeriodIndex(lease.terms, lastCharge.periodStart) + 1;
}
