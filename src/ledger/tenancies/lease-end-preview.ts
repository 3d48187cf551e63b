import type { AssessedCharge } from '../charges/charge-status';
import { addDays, compareDates, type DateRange, getMonthRange, type IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge } from '../records';
import { isAfterLeaseEnd, isScheduledRent, type Lease } from './lease';
import { findUncoveredDays, type LeaseEndPlan, planLeaseEnd } from './lease-end';
import { getCoverageStart, hasReducedFirstMonth } from './part-period';
import { getFullRent } from './regular-rent';

/** The inputs for a prorated amount. */
export interface PartPeriod {
  range: DateRange;
  fullRentMinor: MinorUnits;
}

type LastCharge = PartPeriod & Pick<Charge, 'periodStart' | 'amountDueMinor'>;

export interface LeaseEndPreview extends LeaseEndPlan {
  /** The last rent charge within the lease, with the days that it pays for. */
  lastCharge: LastCharge | null;
  /** Days at the end that no charge pays for. */
  uncovered: PartPeriod | null;
  /** Charges that were adjusted for the previous end date, and keep that adjustment. */
  outdated: AssessedCharge[];
  /** The rent charged so far, if the added charges are at a newer one that may not apply yet. */
  previousRentMinor: MinorUnits | null;
}

export function previewLeaseEnd(lease: Lease, leaseEnd: IsoDate): LeaseEndPreview {
  const plan = planLeaseEnd(lease, leaseEnd);
  const uncoveredDays = findUncoveredDays(lease, leaseEnd);
  const endMonthRent =
    plan.added.at(-1)?.amountDueMinor ?? getFullRent(lease, getMonthRange(leaseEnd).end);
  const lastCoveredDate = uncoveredDays ? addDays(uncoveredDays.start, -1) : leaseEnd;
  return {
    ...plan,
    lastCharge: findLastCharge(lease, plan, lastCoveredDate),
    uncovered: uncoveredDays && { range: uncoveredDays, fullRentMinor: endMonthRent },
    outdated: listOutdatedCharges(lease, leaseEnd),
    previousRentMinor: findPreviousRent(lease, plan),
  };
}

/** The reduced, closing and waived charges that moving or removing the end date leaves as is. */
export function listOutdatedCharges(lease: Lease, leaseEnd: IsoDate | null): AssessedCharge[] {
  const { tenancy, charges } = lease;
  if (tenancy.leaseEnd === null || tenancy.leaseEnd === leaseEnd) return [];

  const previousLastCharge = charges.findLast(
    (charge) => isScheduledRent(charge) && !isAfterLeaseEnd(charge, tenancy),
  );
  const wasAdjusted = (charge: AssessedCharge): boolean =>
    charge === previousLastCharge
      ? charge.amountDueMinor < getFullRent(lease, charge.periodStart)
      : charge.kind === 'closing_rent' || (charge.waived && isAfterLeaseEnd(charge, tenancy));
  return listChargesWithinLease(lease, planLeaseEnd(lease, leaseEnd)).filter(wasAdjusted);
}

function findPreviousRent(lease: Lease, { added: [firstAdded] }: LeaseEndPlan): MinorUnits | null {
  if (firstAdded === undefined) return null;
  const previousRent = getFullRent(lease, firstAdded.periodStart);
  return previousRent === firstAdded.amountDueMinor ? null : previousRent;
}

function findLastCharge(
  lease: Lease,
  plan: LeaseEndPlan,
  lastCoveredDate: IsoDate,
): LastCharge | null {
  const charge = [...listChargesWithinLease(lease, plan).filter(isScheduledRent), ...plan.added]
    .sort((first, second) => compareDates(first.periodStart, second.periodStart))
    .at(-1);
  if (charge === undefined) return null;

  const { periodStart, amountDueMinor } = charge;
  const isShifted = hasReducedFirstMonth(lease) && periodStart !== lease.tenancy.leaseStart;
  return {
    periodStart,
    amountDueMinor,
    range: { start: isShifted ? getCoverageStart(charge) : periodStart, end: lastCoveredDate },
    fullRentMinor: charge === plan.added.at(-1) ? amountDueMinor : getFullRent(lease, periodStart),
  };
}

function listChargesWithinLease(
  { charges }: Lease,
  { removed, flagged }: LeaseEndPlan,
): AssessedCharge[] {
  const excluded = new Set([...removed, ...flagged]);
  return charges.filter((charge) => !excluded.has(charge));
}
