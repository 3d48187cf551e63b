import { isUnpaid } from '../../ledger/charges/charge-status';
import type { IsoDate } from '../../ledger/dates/dates';
import { isAfterLeaseEnd, isScheduledRent, type Lease } from '../../ledger/tenancies/lease';
import { type LeaseEndFields, planLeaseEnd } from '../../ledger/tenancies/lease-end';
import { UserError } from '../../ledger/user-error';
import { listTenancyCharges } from '../queries/charges';
import { getLease } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { charges, tenancies } from '../schema';
import { insertCharge, insertRentCharges, setAmountDue, setChargeWaived } from './charges';
import { extendRollingTenancies } from './renewals';

export function setLeaseEnd(
  context: CommandContext,
  tenancyId: string,
  { leaseEnd, waiveFlagged = false, lastChargeMinor = null, closingCharge = null }: LeaseEndFields,
): void {
  const lease = getLease(context, tenancyId);
  assertValidLeaseEnd(lease, leaseEnd);
  const { added, removed, flagged } = planLeaseEnd(lease, leaseEnd);

  context.rows.update(tenancies, tenancyId, {
    leaseEnd,
    status: leaseEnd === null ? 'active' : 'ended',
  });
  for (const charge of removed) context.rows.delete(charges, charge.id);
  insertRentCharges(context, lease.tenancy, added);

  if (waiveFlagged) {
    for (const charge of flagged.filter(isUnpaid)) setChargeWaived(context, charge.id, true);
  }
  if (lastChargeMinor !== null) {
    const lastCharge = listTenancyCharges(context, tenancyId).findLast(
      (charge) => isScheduledRent(charge) && !isAfterLeaseEnd(charge, { leaseEnd }),
    );
    if (lastCharge !== undefined) setAmountDue(context, lastCharge.id, lastChargeMinor);
  }
  if (closingCharge !== null) {
    insertCharge(context, lease.tenancy, { ...closingCharge, kind: 'closing_rent' });
  }
  extendRollingTenancies(context);
}

function assertValidLeaseEnd({ unit, tenancy }: Lease, leaseEnd: IsoDate | null): void {
  if (leaseEnd === null && unit.archived) {
    throw new UserError('Bring this unit back from the archive to remove the end date.');
  }
  if (leaseEnd !== null && leaseEnd < tenancy.leaseStart) {
    throw new UserError("The end date can't be before the lease start.");
  }
}
