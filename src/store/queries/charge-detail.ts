import type { AssessedCharge } from '../../ledger/charges/charge-status';
import { groupIntoReceipts, type Receipt } from '../../ledger/payments/receipt';
import type { PaymentMethod } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import type { QueryContext } from '../run-query';
import { findCharge } from './charges';
import { getLastPaymentMethod } from './payments';
import { getLease } from './tenancies';

export interface ChargeDetail {
  charge: AssessedCharge;
  lease: Lease;
  /** Every receipt with a part on this charge, oldest first, each with all of its parts. */
  receipts: Receipt[];
  lastMethod: PaymentMethod;
}

export function findChargeDetail(
  context: QueryContext,
  chargeId: string,
): ChargeDetail | undefined {
  const charge = findCharge(context, chargeId);
  if (charge === undefined) return undefined;

  const lease = getLease(context, charge.tenancyId);
  return {
    charge,
    lease,
    receipts: groupIntoReceipts(lease.payments).filter(({ parts }) =>
      parts.some((part) => part.chargeId === chargeId),
    ),
    lastMethod: getLastPaymentMethod(context, charge.tenancyId),
  };
}
