import type { PaymentInput, RefundOptions } from '../../ledger/forms/payment-form';
import { subtractAmounts } from '../../ledger/money/money';
import { getReopenedAmount } from '../../ledger/payments/receipt';
import { UserError } from '../../ledger/user-error';
import { getCharge } from '../queries/charges';
import type { CommandContext } from '../run-command';
import { setAmountDue } from './charges';
import { insertReceipt } from './payments';

/** Returns the `receiptId`. */
export function recordRefund(
  context: CommandContext,
  chargeId: string,
  fields: PaymentInput & RefundOptions,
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
