import { type ChargeFigures, toUnpaidCharge } from '../charges/charge-status';
import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge } from '../records';
import {
  getNextPeriodIndex,
  isScheduledRent,
  type Lease,
  planLeaseCharges,
  type PlannedCharge,
} from './lease';
import { getChargedRent, getCurrentRent, getFullRent } from './regular-rent';
import { listExtensionsWhile } from './renewal';
import { getPeriod } from './schedule';

export interface RentChangeCandidate extends ChargeFigures, Pick<Charge, 'periodStart'> {
  /** False for a charge that was waived or differs from the rest. */
  isPreselected: boolean;
}

export interface RentChangePlan {
  /** Added first, at the rent charged so far, when the schedule stops short of the date. */
  extension: PlannedCharge[];
  /** Every rent charge due from the date, those of the extension included. */
  candidates: RentChangeCandidate[];
}

export function planRentChange(lease: Lease, fromDate: IsoDate): RentChangePlan {
  const rentCharges = lease.charges.filter(isScheduledRent);
  const lastCharge = rentCharges.at(-1);
  if (lastCharge === undefined) return { extension: [], candidates: [] };

  const chargedRent = getChargedRent(lease);
  const extension = planLeaseCharges(
    lease,
    listExtensionsWhile(lease.terms, lastCharge, ({ dueDate }) => dueDate < fromDate),
    chargedRent,
  );
  const affected = [...rentCharges, ...extension.map(toUnpaidCharge)].filter(
    (charge) => charge.dueDate >= fromDate,
  );
  const usualAmount = findMostFrequentAmount(
    chargedRent,
    affected.map((charge) => charge.amountDueMinor),
  );

  // A change that is already scheduled can outnumber the charges that are still at the old rent.
  const firstUsual = rentCharges.find((charge) => charge.amountDueMinor === usualAmount);
  const rentInForce = getFullRent(lease, fromDate);
  const getRegularAmount = (periodStart: IsoDate): MinorUnits =>
    firstUsual !== undefined && periodStart < firstUsual.periodStart ? rentInForce : usualAmount;

  const candidates = affected.map(
    ({ periodStart, dueDate, amountDueMinor, paidMinor, waived }) => ({
      periodStart,
      dueDate,
      amountDueMinor,
      paidMinor,
      waived,
      isPreselected: !waived && amountDueMinor === getRegularAmount(periodStart),
    }),
  );
  return { extension, candidates };
}

/** The rent that a change from `fromDate` replaces. */
export function getReplacedRent(lease: Lease, fromDate: IsoDate): MinorUnits {
  const pastRent = lease.pastRents.find(({ replacedOn }) => replacedOn >= fromDate);
  return pastRent?.rentMinor ?? getChargedRent(lease);
}

/** The date on which the tenancy's own rent first falls due, if that is still to come. */
export function findUpcomingRentChangeDate(lease: Lease, today: IsoDate): IsoDate | null {
  const { rentMinor, leaseEnd } = lease.tenancy;
  if (getCurrentRent(lease, today) === rentMinor) return null;

  const firstChanged = lease.charges.find(
    (charge) =>
      isScheduledRent(charge) && charge.dueDate > today && charge.amountDueMinor === rentMinor,
  );
  if (firstChanged !== undefined) return firstChanged.dueDate;
  return leaseEnd === null ? getPeriod(lease.terms, getNextPeriodIndex(lease)).dueDate : null;
}

/** `preferred` counts once and wins a tie. */
function findMostFrequentAmount(preferred: MinorUnits, amounts: readonly MinorUnits[]): MinorUnits {
  const counts = new Map([[preferred, 1]]);
  for (const amount of amounts) counts.set(amount, (counts.get(amount) ?? 0) + 1);
  const [mostFrequent] = [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  return mostFrequent;
}
