import { getCredit, isUnpaid } from '../../../src/ledger/charges/charge-status';
import { groupIntoReceipts } from '../../../src/ledger/payments/receipt';
import { PAYMENT_METHODS } from '../../../src/ledger/records';
import {
  createOneOffCharge,
  deleteCharge,
  setAmountDue,
  setChargeWaived,
  updateOneOffCharge,
} from '../../../src/store/commands/charges';
import {
  deleteDeposit,
  reopenDeposit,
  saveDeposit,
  settleDeposit,
} from '../../../src/store/commands/deposits';
import { moveCredit } from '../../../src/store/commands/move-credit';
import {
  deleteReceipt,
  markChargePaid,
  recordPayment,
  setPaymentBounced,
  updatePayment,
} from '../../../src/store/commands/payments';
import { recordRefund } from '../../../src/store/commands/refunds';
import { listTenancyCharges } from '../../../src/store/queries/charges';

function pickCharge({ context, tenancies, pickItem, pickLikely }, isSuitable = () => true) {
  return pickLikely(listTenancyCharges(context, pickItem(tenancies).id), isSuitable);
}

/** The screens offer editing and bouncing for this kind of receipt only. */
function pickPayment({ payments, pickItem }) {
  return pickItem(groupIntoReceipts(payments).filter(({ kind }) => kind === 'payment'));
}

function generatePaymentFields(source) {
  return {
    amountMinor: source.nextAmount(),
    paidOn: source.nextDate(),
    method: source.pickItem(PAYMENT_METHODS),
    note: source.pickOrNull('Paid "late",\nin two goes'),
    excess: source.pickItem(['credit', 'spread']),
  };
}

function generateOneOffFields({ nextAmount, nextDate }) {
  return { label: 'Late fee', amountDueMinor: nextAmount(), dueDate: nextDate() };
}

function generateOneOffEdit(source) {
  const { id } = source.pickItem(source.charges.filter(({ kind }) => kind === 'one_off'));
  return [id, generateOneOffFields(source)];
}

function generateWaiver(source) {
  const isSuitable = source.pickItem([
    isUnpaid,
    ({ waived }) => waived,
    ({ paidMinor }) => paidMinor > 0,
  ]);
  const { id, waived } = pickCharge(source, isSuitable);
  return [id, !waived];
}

function generatePaymentEdit(source) {
  const { receiptId, amountMinor, parts } = pickPayment(source);
  const fields = { ...generatePaymentFields(source), ...source.pickOrNull({ amountMinor }) };
  return [receiptId, fields, source.pickItem(parts).chargeId];
}

function generateBounce(source) {
  const { receiptId, bounced } = pickPayment(source);
  return [receiptId, !bounced];
}

function generateRefund(source) {
  const { id, paidMinor } = pickCharge(source, (charge) => charge.paidMinor > 0);
  const fields = generatePaymentFields(source);
  if (paidMinor > 0 && source.nextBoolean(0.8)) {
    fields.amountMinor = Math.min(fields.amountMinor, paidMinor);
  }
  return [id, { ...fields, lowerAmountDue: source.nextBoolean(0.5) }];
}

function generateDeposit({ tenancies, pickItem, pickOrNull, nextAmount, nextDate }) {
  const fields = {
    amountMinor: nextAmount(),
    receivedOn: nextDate(-300, 0),
    heldAt: pickOrNull('DPS'),
  };
  return [pickItem(tenancies).id, fields];
}

function generateSettlement(source) {
  const deposit = source.pickLikely(source.deposits, ({ settledOn }) => settledOn === null);
  const applied = listTenancyCharges(source.context, deposit.tenancyId)
    .filter((charge) => isUnpaid(charge) && source.nextBoolean(0.2))
    .slice(-2)
    .map(({ id }) => ({
      chargeId: id,
      amountMinor: source.nextInteger(1, Math.ceil(deposit.amountMinor * 0.6)),
    }));
  return [deposit.id, { settledOn: source.nextDate(-30, 30), applied }];
}

export const PAYMENT_GENERATORS = [
  [
    createOneOffCharge,
    3,
    (source) => [source.pickItem(source.tenancies).id, generateOneOffFields(source)],
  ],
  [updateOneOffCharge, 2, generateOneOffEdit],
  [
    deleteCharge,
    2,
    ({ pickLikely, charges }) => [pickLikely(charges, ({ kind }) => kind !== 'rent').id],
  ],
  [
    setAmountDue,
    3,
    (source) => [pickCharge(source).id, source.pickOrNull(0) ?? source.nextAmount()],
  ],
  [setChargeWaived, 4, generateWaiver],
  [recordPayment, 9, (source) => [pickCharge(source).id, generatePaymentFields(source)]],
  [markChargePaid, 3, (source) => [pickCharge(source).id]],
  [updatePayment, 4, generatePaymentEdit],
  [deleteReceipt, 3, ({ pickItem, payments }) => [pickItem(payments).receiptId]],
  [setPaymentBounced, 3, generateBounce],
  [recordRefund, 4, generateRefund],
  [moveCredit, 5, (source) => [pickCharge(source, (charge) => getCredit(charge) > 0).id]],
  [saveDeposit, 3, generateDeposit],
  [deleteDeposit, 2, ({ pickItem, deposits }) => [pickItem(deposits).id]],
  [settleDeposit, 5, generateSettlement],
  [
    reopenDeposit,
    3,
    ({ pickLikely, deposits }) => [pickLikely(deposits, (deposit) => deposit.settledOn).id],
  ],
];
