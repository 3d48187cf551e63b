import type { IsoDate } from '../../ledger/dates/dates';
import type { RentChangeInput } from '../../ledger/forms/rent-change-form';
import { isScheduledRent, type Lease } from '../../ledger/tenancies/lease';
import { getReplacedRent, planRentChange } from '../../ledger/tenancies/rent-change';
import { getLease } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { pastRents, tenancies } from '../schema';
import { insertRentCharges, setAmountDue } from './charges';

export interface RentChange extends RentChangeInput {
  /** The candidates of `planRentChange` to change. */
  selectedPeriodStarts: readonly IsoDate[];
}

export function changeRent(
  context: CommandContext,
  tenancyId: string,
  { rentMinor, fromDate, selectedPeriodStarts }: RentChange,
): void {
  const lease = getLease(context, tenancyId);
  const extension = insertRentCharges(
    context,
    lease.tenancy,
    planRentChange(lease, fromDate).extension,
  );

  const selected = new Set(selectedPeriodStarts);
  for (const charge of [...lease.charges.filter(isScheduledRent), ...extension]) {
    if (selected.has(charge.periodStart)) setAmountDue(context, charge.id, rentMinor);
  }
  context.rows.update(tenancies, tenancyId, { rentMinor });
  recordReplacedRent(context, lease, fromDate);
}

/** A change supersedes those that were to start on or after its date. */
function recordReplacedRent(
  { rows, createId }: CommandContext,
  lease: Lease,
  replacedOn: IsoDate,
): void {
  for (const pastRent of lease.pastRents) {
    if (pastRent.replacedOn >= replacedOn) rows.delete(pastRents, pastRent.id);
  }
  const rentMinor = getReplacedRent(lease, replacedOn);
  rows.insert(pastRents, { id: createId(), tenancyId: lease.tenancy.id, rentMinor, replacedOn });
}
