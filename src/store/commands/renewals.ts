import { getNextPeriodIndex, planLeaseCharges } from '../../ledger/tenancies/lease';
import { listRollingExtensions } from '../../ledger/tenancies/renewal';
import { listTwelveMonths } from '../../ledger/tenancies/schedule';
import { listExpiringSchedules } from '../queries/renewals';
import { getLease } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { tenancies } from '../schema';
import { insertRentCharges } from './charges';

/** "Extend 12 months". Returns the number of charges added. */
export function extendTenancy(context: CommandContext, tenancyId: string): number {
  const lease = getLease(context, tenancyId);
  const periods = listTwelveMonths(lease.terms, getNextPeriodIndex(lease));
  return insertRentCharges(context, lease.tenancy, planLeaseCharges(lease, periods)).length;
}

/** "Keep extending". */
export function setTenancyRolling(
  context: CommandContext,
  tenancyId: string,
  rolling: boolean,
): void {
  context.rows.update(tenancies, tenancyId, { rolling });
  extendRollingTenancies(context);
}

/** Extends every rolling tenancy until it would no longer prompt for renewal. */
export function extendRollingTenancies(context: CommandContext): void {
  const { today } = context;
  const dueSchedules = listExpiringSchedules(context).filter(({ rolling }) => rolling);
  for (const { tenancyId, lastCharge } of dueSchedules) {
    const lease = getLease(context, tenancyId);
    const periods = listRollingExtensions(lease.terms, lastCharge, today);
    insertRentCharges(context, lease.tenancy, planLeaseCharges(lease, periods));
  }
}
