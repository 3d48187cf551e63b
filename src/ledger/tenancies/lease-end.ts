import type { AssessedCharge } from '../charges/charge-status';
import type { DateRange, IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge } from '../records';
import {
  getFirstPeriodIndex,
  getNextPeriodIndex,
  hasPayments,
  isAfterLeaseEnd,
  isScheduledRent,
  type Lease,
  planLeaseCharges,
  type PlannedCharge,
} from './lease';
import { getCoverageStart, hasReducedFirstMonth } from './part-period';
import {
  getPeriod,
  getPeriodIndex,
  listPeriodsThroughLeaseYear,
  listPeriodsToLeaseEnd,
  type RentPeriod,
} from './schedule';

export interface LeaseEndFields {
  /** Null removes the end date. */
  leaseEnd: IsoDate | null;
  /** Waives what is left on the charges that stay after the end date. */
  waiveFlagged?: boolean;
  /** Replaces the amount of the last rent charge within the lease. */
  lastChargeMinor?: MinorUnits | null;
  /** Charges for days that no period covers; it is due on the first of them. */
  closingCharge?: Pick<Charge, 'dueDate' | 'amountDueMinor'> | null;
}

export interface LeaseEndPlan {
  /** Periods within the lease that have no charge yet. */
  added: PlannedCharge[];
  removed: AssessedCharge[];
  /** Charges after the end date that stay because they have payments. */
  flagged: AssessedCharge[];
}

/** What setting, moving or (with null) removing the end date does to the charges. */
export function planLeaseEnd(lease: Lease, leaseEnd: IsoDate | null): LeaseEndPlan {
  const isAfterEnd = (charge: AssessedCharge): boolean => isAfterLeaseEnd(charge, { leaseEnd });
  // A closing charge was worked out for one end date and is wrong for any other.
  const isStaleClosingRent = (charge: AssessedCharge): boolean =>
    charge.kind === 'closing_rent' && leaseEnd !== lease.tenancy.leaseEnd;

  return {
    added: planLeaseCharges(lease, listMissingPeriods(lease, leaseEnd)),
    removed: lease.charges.filter(
      (charge) => (isAfterEnd(charge) || isStaleClosingRent(charge)) && !hasPayments(lease, charge),
    ),
    flagged: lease.charges.filter((charge) => isAfterEnd(charge) && hasPayments(lease, charge)),
  };
}

/**
 * The last days of a lease that no charge pays for. After a reduced first charge, each monthly
 * charge pays for a month that begins before its period does, so the charge for the final days
 * can fall after the end date and be removed.
 */
export function findUncoveredDays(lease: Lease, leaseEnd: IsoDate): DateRange | null {
  if (!hasReducedFirstMonth(lease)) return null;

  const periodInEndMonth = getPeriod(lease.terms, getPeriodIndex(lease.terms, leaseEnd));
  if (periodInEndMonth.periodStart <= leaseEnd) return null;

  const start = getCoverageStart(periodInEndMonth);
  const { removed } = planLeaseEnd(lease, leaseEnd);
  const isAlreadyCharged = lease.charges
    .filter((charge) => !removed.includes(charge))
    .some(
      (charge) =>
        (charge.kind === 'closing_rent' && charge.periodStart >= start) ||
        (isScheduledRent(charge) && charge.periodStart === periodInEndMonth.periodStart),
    );
  return isAlreadyCharged || start > leaseEnd ? null : { start, end: leaseEnd };
}

function listMissingPeriods(lease: Lease, leaseEnd: IsoDate | null): RentPeriod[] {
  const terms = { ...lease.terms, leaseEnd };
  const firstIndex = getFirstPeriodIndex(lease);
  const lastIndex = Math.max(firstIndex, getNextPeriodIndex(lease) - 1);
  const periods =
    leaseEnd === null
      ? listPeriodsThroughLeaseYear(terms, firstIndex, lastIndex)
      : listPeriodsToLeaseEnd(terms, firstIndex);

  const chargedIndexes = new Set(
    lease.charges
      .filter(isScheduledRent)
      .map((charge) => getPeriodIndex(terms, charge.periodStart)),
  );
  return periods.filter((period) => !chargedIndexes.has(period.index));
}
