import { getCredit } from '../../ledger/charges/charge-status';
import { addAmounts, getSmallerAmount, subtractAmounts } from '../../ledger/money/money';
import type { Allocation } from '../../ledger/payments/allocation';
import { planCreditMove } from '../../ledger/payments/payment-plan';
import { getSignedAmount } from '../../ledger/payments/receipt';
import type { Payment } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { getCharge, listTenancyCharges } from '../queries/charges';
import { listChargePayments } from '../queries/payments';
import type { CommandContext } from '../run-command';
import { payments } from '../schema';
import { deleteChargeIfObsolete } from './charges';

/** Spreads a charge's credit over the tenancy's unpaid charges. The money keeps its receipt and date. */
export function moveCredit(context: CommandContext, chargeId: string): void {
  const charge = getCharge(context, chargeId);
  if (getCredit(charge) === 0) throw new UserError('This charge has no credit to move.');

  const spread = planCreditMove(charge, listTenancyCharges(context, charge.tenancyId));
  if (spread === null) {
    throw new UserError('This tenant has no unpaid charge to move the credit to.');
  }
  for (const allocation of spread.allocations) {
    moveFromLatestPayments(context, chargeId, allocation);
  }
  deleteChargeIfObsolete(context, chargeId);
}

/** The latest payments are the ones that overpaid the charge. */
function moveFromLatestPayments(
  context: CommandContext,
  sourceChargeId: string,
  target: Allocation,
): void {
  const latestFirst = listChargePayments(context, sourceChargeId)
    .filter((payment) => getSignedAmount(payment) > 0)
    .reverse();

  let remaining = target.amountMinor;
  for (const source of latestFirst) {
    if (remaining === 0) return;
    const amountMinor = getSmallerAmount(remaining, source.amountMinor);
    movePaymentPart(context, source, { chargeId: target.chargeId, amountMinor });
    remaining = subtractAmounts(remaining, amountMinor);
  }
}

function movePaymentPart(context: CommandContext, source: Payment, target: Allocation): void {
  const { rows } = context;
  const leftMinor = subtractAmounts(source.amountMinor, target.amountMinor);
  if (leftMinor === 0) rows.delete(payments, source.id);
  else rows.update(payments, source.id, { amountMinor: leftMinor });

  const existingPart = listChargePayments(context, target.chargeId).find(
    (payment) => payment.receiptId === source.receiptId,
  );
  if (existingPart === undefined) {
    rows.insert(payments, { ...source, ...target, id: context.createId() });
  } else {
    rows.update(payments, existingPart.id, {
      amountMinor: addAmounts(existingPart.amountMinor, target.amountMinor),
    });
  }
}
