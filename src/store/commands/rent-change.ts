import type { IsoDate } from '../../ledger/dates';
import { isScheduledRent } from '../../ledger/lease';
import type { MinorUnits } from '../../ledger/money';
import { planRentChange } from '../../ledger/rent-change';
import { getLease } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { tenancies } from '../schema';
import { insertRentCharges, setAmountDue } from './charges';

export interface RentChange {
  rentMinor: MinorUnits;
  fromDate: IsoDate;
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
}
