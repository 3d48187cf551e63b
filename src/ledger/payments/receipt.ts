import { type ChargeFigures, getBalance } from '../charges/charge-status';
import { listGroups, type NonEmptyArray } from '../group-by';
import {
  type MinorUnits,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../money/money';
import type { Payment, PaymentMethod } from '../records';

export const DEFAULT_PAYMENT_METHOD: PaymentMethod = 'bank_transfer';

/** One sum of money as it changed hands, with its share of each charge in `parts`. */
export interface Receipt extends Omit<Payment, 'id' | 'chargeId'> {
  parts: NonEmptyArray<Payment>;
}

export function groupIntoReceipts(payments: readonly Payment[]): Receipt[] {
  return listGroups(payments, (payment) => payment.receiptId).map((parts) => {
    const { id: _id, chargeId: _chargeId, ...sharedFields } = parts[0];
    return { ...sharedFields, amountMinor: sumAmounts(parts, (part) => part.amountMinor), parts };
  });
}

/** What a payment adds to "collected". The store's SQL sums apply the same rule. */
export function getSignedAmount({
  amountMinor,
  kind,
  bounced,
}: Pick<Payment, 'amountMinor' | 'kind' | 'bounced'>): MinorUnits {
  if (bounced) return ZERO_AMOUNT;
  return kind === 'refund' ? negateAmount(amountMinor) : amountMinor;
}

/** How much a refund would add to the balance of `charge`. */
export function getReopenedAmount(charge: ChargeFigures, refundMinor: MinorUnits): MinorUnits {
  const refunded = { ...charge, paidMinor: subtractAmounts(charge.paidMinor, refundMinor) };
  return subtractAmounts(getBalance(refunded), getBalance(charge));
}
