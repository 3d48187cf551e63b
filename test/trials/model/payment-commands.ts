import {
  findById,
  getBalance,
  getPaidAmount,
  getShortfall,
  isAfterLeaseEnd,
  listCharges,
  listDeposits,
  listReceipts,
  refuseIf,
  removeCharges,
  sortBy,
  sumBy,
} from './state';

function addReceipt(tenancy, kind, paidOn, parts) {
  tenancy.receipts.push({ tenancy, kind, paidOn, bounced: false, parts });
}

function removeReceipts(tenancy, isRemoved) {
  tenancy.receipts = tenancy.receipts.filter((receipt) => !isRemoved(receipt));
  checkRefunds(tenancy);
  removeCharges(tenancy, isAfterLeaseEnd);
}

function checkRefunds({ charges }) {
  refuseIf(
    charges.some((charge) => getPaidAmount(charge) < 0),
    'refunds exceed payments',
  );
}

function addPart(parts, charge, amountMinor) {
  const part = parts.find((candidate) => candidate.charge === charge);
  if (part) part.amountMinor += amountMinor;
  else if (amountMinor > 0) parts.push({ charge, amountMinor });
}

/** Pays `charge`, then the tenancy's others oldest first; the last one paid takes the rest. */
function spreadAmount(charge, amountMinor) {
  const others = sortBy(
    charge.tenancy.charges.filter((other) => other !== charge),
    ({ dueDate, periodStart, id }) => dueDate + periodStart + id,
  );
  const parts = [];
  let restMinor = amountMinor;
  for (const target of [charge, ...others]) {
    const openMinor = target === charge ? getShortfall(target) : getBalance(target);
    const partMinor = Math.min(restMinor, openMinor);
    addPart(parts, target, partMinor);
    restMinor -= partMinor;
  }
  addPart(parts, parts.at(-1)?.charge ?? charge, restMinor);
  return parts;
}

function allocatePayment(charge, { amountMinor, excess }) {
  return excess === 'spread' ? spreadAmount(charge, amountMinor) : [{ charge, amountMinor }];
}

export function recordPayment(model, chargeId, fields) {
  const charge = findById(listCharges(model), chargeId);
  addReceipt(charge.tenancy, 'payment', fields.paidOn, allocatePayment(charge, fields));
}

export function recordAllocations(tenancy, kind, paidOn, allocations) {
  const parts = allocations.map(({ chargeId, amountMinor }) => ({
    charge: findById(tenancy.charges, chargeId),
    amountMinor,
  }));
  if (parts.length > 0) addReceipt(tenancy, kind, paidOn, parts);
}

export function markChargePaid(model, chargeId) {
  const amountMinor = getBalance(findById(listCharges(model), chargeId));
  refuseIf(amountMinor === 0, 'nothing is left to pay');
  recordPayment(model, chargeId, { amountMinor, paidOn: model.today });
}

export function updatePayment(model, receiptId, fields, chargeId) {
  const receipt = findById(listReceipts(model), receiptId);
  receipt.paidOn = fields.paidOn;
  if (fields.amountMinor === sumBy(receipt.parts, (part) => part.amountMinor)) return;
  receipt.parts = [];
  receipt.parts = allocatePayment(findById(listCharges(model), chargeId), fields);
  checkRefunds(receipt.tenancy);
  removeCharges(receipt.tenancy, isAfterLeaseEnd);
}

export function deleteReceipt(model, receiptId) {
  const { kind, tenancy } = findById(listReceipts(model), receiptId);
  refuseIf(kind === 'deposit', 'part of a deposit');
  removeReceipts(tenancy, ({ id }) => id === receiptId);
}

export function setPaymentBounced(model, receiptId, bounced) {
  const receipt = findById(listReceipts(model), receiptId);
  receipt.bounced = bounced;
  checkRefunds(receipt.tenancy);
}

export function recordRefund(model, chargeId, { amountMinor, paidOn, lowerAmountDue }) {
  const charge = findById(listCharges(model), chargeId);
  const previousBalance = getBalance(charge);
  addReceipt(charge.tenancy, 'refund', paidOn, [{ charge, amountMinor }]);
  checkRefunds(charge.tenancy);
  if (lowerAmountDue) charge.amountDueMinor -= getBalance(charge) - previousBalance;
}

/** The newest money is the credit. It stays in its receipt, and so keeps its date. */
export function moveCredit(model, chargeId) {
  const charge = findById(listCharges(model), chargeId);
  const targets = spreadAmount(charge, Math.max(0, getPaidAmount(charge) - charge.amountDueMinor));
  refuseIf(
    targets.every((target) => target.charge === charge),
    'no credit, or no unpaid charge',
  );
  const receipts = sortBy(
    charge.tenancy.receipts.filter(({ kind, bounced }) => kind !== 'refund' && !bounced),
    ({ paidOn, createdAt, id }) => paidOn + createdAt + id,
  ).reverse();
  for (const receipt of receipts) {
    const source = receipt.parts.find((part) => part.charge === charge);
    for (const target of source ? targets : []) {
      const movedMinor = Math.min(source.amountMinor, target.amountMinor);
      source.amountMinor -= movedMinor;
      target.amountMinor -= movedMinor;
      addPart(receipt.parts, target.charge, movedMinor);
    }
    receipt.parts = receipt.parts.filter((part) => part.amountMinor > 0);
  }
  removeCharges(charge.tenancy, isAfterLeaseEnd);
}

export function saveDeposit(model, tenancyId, fields) {
  const tenancy = findById(model.tenancies, tenancyId);
  refuseIf(tenancy.deposit?.settledOn, 'the deposit is settled');
  tenancy.deposit = { ...tenancy.deposit, ...fields, tenancy, settledOn: null };
}

export function deleteDeposit(model, depositId) {
  const { tenancy, settledOn } = findById(listDeposits(model), depositId);
  refuseIf(settledOn, 'the deposit is settled');
  tenancy.deposit = null;
}

export function settleDeposit(model, depositId, { settledOn, applied }) {
  const deposit = findById(listDeposits(model), depositId);
  refuseIf(deposit.settledOn, 'the deposit is settled');
  refuseIf(settledOn < deposit.receivedOn, 'settled before it was received');
  refuseIf(sumBy(applied, (part) => part.amountMinor) > deposit.amountMinor, 'exceeds the deposit');
  for (const { chargeId, amountMinor } of applied) {
    refuseIf(amountMinor > getBalance(findById(listCharges(model), chargeId)), 'exceeds a balance');
  }
  deposit.settledOn = settledOn;
  recordAllocations(deposit.tenancy, 'deposit', settledOn, applied);
}

export function reopenDeposit(model, depositId) {
  const deposit = findById(listDeposits(model), depositId);
  deposit.settledOn = null;
  removeReceipts(deposit.tenancy, ({ kind }) => kind === 'deposit');
}
