import type { PaymentInput } from '../../ledger/forms/payment-form';
import type { Allocation, ExcessHandling } from '../../ledger/payments/allocation';
import { planPayment } from '../../ledger/payments/payment-plan';
import type { Receipt } from '../../ledger/payments/receipt';
import type { Payment } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { getCharge, listTenancyCharges } from '../queries/charges';
import { getLastPaymentMethod, getReceipt } from '../queries/payments';
import type { CommandContext } from '../run-command';
import { payments } from '../schema';
import { deleteChargeIfObsolete } from './charges';

export interface PaymentFields extends PaymentInput {
  excess: ExcessHandling;
}

type NewReceipt = Pick<Payment, 'kind' | 'paidOn' | 'method' | 'note'> &
  Partial<Pick<Payment, 'bankLineKey'>>;

/** Stores one payment for each allocation, and returns the `receiptId` that they share. */
export function insertReceipt(
  { rows, createId, now }: CommandContext,
  { kind, paidOn, method, note, bankLineKey = null }: NewReceipt,
  allocations: readonly Allocation[],
): string {
  const shared = {
    receiptId: createId(),
    kind,
    paidOn,
    method,
    note,
    bankLineKey,
    bounced: false,
    createdAt: now,
  };
  for (const allocation of allocations) {
    rows.insert(payments, { ...shared, ...allocation, id: createId() });
  }
  return shared.receiptId;
}

/** Returns the `receiptId`. */
export function recordPayment(
  context: CommandContext,
  chargeId: string,
  fields: PaymentFields,
): string {
  return insertReceipt(
    context,
    { ...fields, kind: 'payment' },
    allocatePayment(context, chargeId, fields),
  );
}

/** Pays the balance today, by the tenancy's last method. Returns the `receiptId`. */
export function markChargePaid(context: CommandContext, chargeId: string): string {
  const { tenancyId, balanceMinor } = getCharge(context, chargeId);
  if (balanceMinor === 0) throw new UserError('This charge is already paid.');

  const method = getLastPaymentMethod(context, tenancyId);
  return insertReceipt(context, { kind: 'payment', paidOn: context.today, method, note: null }, [
    { chargeId, amountMinor: balanceMinor },
  ]);
}

/**
 * Edits all parts of a receipt. A changed amount is allocated again, starting at `firstChargeId`
 * or, without it, at the oldest charge that the receipt paid.
 */
export function updatePayment(
  context: CommandContext,
  receiptId: string,
  fields: PaymentFields,
  firstChargeId?: string,
): void {
  const receipt = getReceipt(context, receiptId);
  if (receipt.kind !== 'payment') {
    throw new Error(`Receipt "${receiptId}" has kind "${receipt.kind}", expected "payment"`);
  }
  const { paidOn, method, note } = fields;

  if (fields.amountMinor === receipt.amountMinor) {
    for (const part of receipt.parts) {
      context.rows.update(payments, part.id, { paidOn, method, note });
    }
    return;
  }

  const [firstPart] = receipt.parts;
  for (const part of receipt.parts) context.rows.delete(payments, part.id);
  for (const allocation of allocatePayment(context, firstChargeId ?? firstPart.chargeId, fields)) {
    context.rows.insert(payments, {
      ...firstPart,
      ...allocation,
      paidOn,
      method,
      note,
      id: context.createId(),
    });
  }
  assertRefundsAreCovered(context, receipt);
  deleteObsoleteCharges(context, receipt);
}

/** Deletes a payment with all its parts, or a refund. */
export function deleteReceipt(context: CommandContext, receiptId: string): void {
  const receipt = getReceipt(context, receiptId);
  if (receipt.kind === 'deposit') {
    throw new UserError('This was paid from the deposit. Reopen the deposit to change it.');
  }
  deleteReceiptParts(context, receipt);
}

export function deleteReceiptParts(context: CommandContext, receipt: Receipt): void {
  for (const part of receipt.parts) context.rows.delete(payments, part.id);
  assertRefundsAreCovered(context, receipt);
  deleteObsoleteCharges(context, receipt);
}

export function setPaymentBounced(
  context: CommandContext,
  receiptId: string,
  bounced: boolean,
): void {
  const receipt = getReceipt(context, receiptId);
  for (const part of receipt.parts) context.rows.update(payments, part.id, { bounced });
  assertRefundsAreCovered(context, receipt);
}

function allocatePayment(
  context: CommandContext,
  chargeId: string,
  { amountMinor, excess }: PaymentFields,
): Allocation[] {
  if (excess === 'credit') return [{ chargeId, amountMinor }];
  const charge = getCharge(context, chargeId);
  const tenancyCharges = listTenancyCharges(context, charge.tenancyId);
  return planPayment(amountMinor, { charge, tenancyCharges }).spread.allocations;
}

/** A charge's refunds may never exceed its payments. */
function assertRefundsAreCovered(context: CommandContext, { parts }: Receipt): void {
  if (parts.some((part) => getCharge(context, part.chargeId).paidMinor < 0)) {
    throw new UserError('Some of this payment was refunded. Delete the refund first.');
  }
}

function deleteObsoleteCharges(context: CommandContext, { parts }: Receipt): void {
  const chargeIds = new Set(parts.map((part) => part.chargeId));
  for (const chargeId of chargeIds) deleteChargeIfObsolete(context, chargeId);
}
