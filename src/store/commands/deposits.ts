import { sumAmounts } from '../../ledger/money/money';
import type { Allocation } from '../../ledger/payments/allocation';
import {
  type DepositFields,
  type DepositSettlement,
  findDepositReceipt,
} from '../../ledger/payments/deposit';
import type { Deposit } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { getCharge } from '../queries/charges';
import { listTenancyPayments } from '../queries/payments';
import { findDeposit } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { deposits } from '../schema';
import { getRow } from '../table-statements';
import { deleteReceiptParts, insertReceipt } from './payments';

/** Records the tenancy's deposit, or edits it. Returns its id. */
export function saveDeposit(
  context: CommandContext,
  tenancyId: string,
  fields: DepositFields,
): string {
  const deposit = findDeposit(context, tenancyId);
  if (deposit !== undefined) {
    assertUnsettled(deposit);
    context.rows.update(deposits, deposit.id, fields);
    return deposit.id;
  }
  const id = context.createId();
  context.rows.insert(deposits, { ...fields, id, tenancyId, settledOn: null, bankLineKey: null });
  return id;
}

export function deleteDeposit(context: CommandContext, depositId: string): void {
  assertUnsettled(getRow(context.store, deposits, depositId));
  context.rows.delete(deposits, depositId);
}

export function settleDeposit(
  context: CommandContext,
  depositId: string,
  { settledOn, applied }: DepositSettlement,
): void {
  const deposit = getRow(context.store, deposits, depositId);
  assertUnsettled(deposit);
  if (settledOn < deposit.receivedOn) {
    throw new UserError("A deposit can't be settled before it was received.");
  }
  if (sumAmounts(applied, (allocation) => allocation.amountMinor) > deposit.amountMinor) {
    throw new UserError("The amounts applied can't add up to more than the deposit.");
  }
  for (const allocation of applied) assertApplicable(context, deposit, allocation);

  context.rows.update(deposits, depositId, { settledOn });
  insertReceipt(
    context,
    { kind: 'deposit', paidOn: settledOn, method: 'other', note: null },
    applied,
  );
}

/** Takes a settlement back, with the payments that it made. */
export function reopenDeposit(context: CommandContext, depositId: string): void {
  const { tenancyId } = getRow(context.store, deposits, depositId);
  const receipt = findDepositReceipt(listTenancyPayments(context, tenancyId));
  if (receipt !== undefined) deleteReceiptParts(context, receipt);
  context.rows.update(deposits, depositId, { settledOn: null });
}

function assertUnsettled(deposit: Deposit): void {
  if (deposit.settledOn !== null) {
    throw new UserError('This deposit is settled. Reopen it to change it.');
  }
}

function assertApplicable(
  context: CommandContext,
  deposit: Deposit,
  { chargeId, amountMinor }: Allocation,
): void {
  const charge = getCharge(context, chargeId);
  if (charge.tenancyId !== deposit.tenancyId) {
    throw new Error(`Charge "${chargeId}" does not belong to tenancy "${deposit.tenancyId}"`);
  }
  if (amountMinor > charge.balanceMinor) {
    throw new UserError("The amount applied to a charge can't be more than its balance.");
  }
}
