import { formatChargeName } from '../../ledger/charges/charge-name';
import type { Charge, Tenancy } from '../../ledger/records';

/** "Priya Shah · March 2025" */
export function formatChargeCaption(charge: Charge, { tenantName, frequency }: Tenancy): string {
  return `${tenantName} · ${formatChargeName(charge, frequency)}`;
}
