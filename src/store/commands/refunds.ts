import { subtractAmounts } from '../../ledger/money';
import { getReopenedAmount } from '../../ledger/receipt';
import type { Payment } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { getCharge } from '../queries/charges';
import type { CommandContext } from '../run-command';
import { setAmountDue } from './charges';
import { insertReceipt } from './payments';

export interface RefundFields extends Pick<Payment, 'amountMinor' | 'paidOn' | 'method' | 'note'> {
  /** Lowers the amount due by what the refund would reopen, so that the balance stays the same. */
  lowerAmountDue: boolean;
}

/** Returns the `receiptId`. */
export function recordRefund(
  context: CommandContext,
  chargeId: string,
  fields: RefundFields,
): string {
  const { amountMinor, lowerAmountDue } = fields;
  const charge = getCharge(context, chargeId);
  if (amountMinor > charge.paidMinor) {
    throw new UserError("A refund can't be more than what was paid on this charge.");
  }
  if (lowerAmountDue) {
    setAmountDue(
      context,
      chargeId,
      subtractAmounts(charge.amountDueMinor, getReopenedAmount(charge, amountMinor)),
    );
  }
  return insertReceipt(context, { ...fields, kind: 'refund' }, [{ chargeId, amountMinor }]);
}
