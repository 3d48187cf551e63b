import { createTestLedger } from '../../../test/support/test-ledger';
import { findCharge } from '../queries/charges';
import { deleteReceipt } from './payments';
import { recordRefund } from './refunds';

// A charge of 1,200 was paid on 30 December 2024.
let ledger;
let charge;
let receiptId;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-01-10' });
  [charge] = ledger.listCharges(ledger.addTenancy({ rentMinor: 1200_00 }));
  receiptId = ledger.addPayment(charge, { paidOn: '2024-12-30' });
});

function refundAmount(amountMinor, { lowerAmountDue = false } = {}) {
  ledger.run(recordRefund, charge.id, {
    amountMinor,
    paidOn: '2025-01-10',
    method: 'cash',
    note: null,
    lowerAmountDue,
  });
}

test('a refund lowers collected on its own date', () => {
  refundAmount(800_00);

  expect([2024, 2025].map((year) => ledger.getYearTotals(year).collectedMinor)).toEqual([
    1200_00, -800_00,
  ]);
});

test('a refund reopens the charge', () => {
  refundAmount(800_00);

  expect(ledger.query(findCharge, charge.id)).toMatchObject({
    status: 'overdue',
    balanceMinor: 800_00,
  });
});

test('lowering the amount due ignores the part of the refund that was credit', () => {
  ledger.addPayment(charge, { amountMinor: 100_00 });

  refundAmount(800_00, { lowerAmountDue: true });

  expect(ledger.query(findCharge, charge.id)).toMatchObject({
    status: 'paid',
    amountDueMinor: 500_00,
  });
});

test('a refund cannot exceed what was paid', () => {
  expect(() => refundAmount(1200_01)).toThrow("can't be more than what was paid");
});

test('a refunded payment cannot be deleted', () => {
  refundAmount(800_00);

  expect(() => ledger.run(deleteReceipt, receiptId)).toThrow('Delete the refund first');
});
