import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge } from '../records';
import { isScheduledRent, type Lease } from './lease';

type ChargedTenancy = Pick<Lease, 'tenancy' | 'charges'>;

/**
 * The rent for the whole period at `periodStart`. That period's own charge may have been edited,
 * and the tenancy's rent may have changed since.
 */
export function getFullRent(lease: ChargedTenancy, periodStart: IsoDate): MinorUnits {
  const regularCharges = listRegularCharges(lease);
  const nearest =
    regularCharges.findLast((charge) => charge.periodStart <= periodStart) ?? regularCharges[0];
  return nearest?.amountDueMinor ?? lease.tenancy.rentMinor;
}

/**
 * The regular rent of the latest charges. The tenancy's own rent may be ahead of it, after an edit
 * to the unit's rent, and the last charge may have been edited by hand.
 */
export function getChargedRent(lease: ChargedTenancy): MinorUnits {
  const latest = listRegularCharges(lease).at(-1) ?? listNonZeroRentCharges(lease).at(-1);
  return latest?.amountDueMinor ?? lease.tenancy.rentMinor;
}

/** The full rent of the last charge due by `today`. The tenancy's own rent may be ahead of it. */
export function getCurrentRent(lease: ChargedTenancy, today: IsoDate): MinorUnits {
  const lastDue = lease.charges.findLast(
    (charge) => isScheduledRent(charge) && charge.dueDate <= today,
  );
  return getFullRent(lease, lastDue?.periodStart ?? today);
}

/** A charge is regular when its amount is the tenancy's rent or that of an adjacent charge. */
function listRegularCharges(lease: ChargedTenancy): Charge[] {
  const rentCharges = listNonZeroRentCharges(lease);
  return rentCharges.filter(
    ({ amountDueMinor }, index) =>
      amountDueMinor === lease.tenancy.rentMinor ||
      amountDueMinor === rentCharges[index - 1]?.amountDueMinor ||
      amountDueMinor === rentCharges[index + 1]?.amountDueMinor,
  );
}

function listNonZeroRentCharges({ charges }: ChargedTenancy): Charge[] {
  return charges.filter((charge) => isScheduledRent(charge) && charge.amountDueMinor > 0);
}
