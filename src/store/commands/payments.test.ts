import { createTestLedger } from '../../../test/support/test-ledger';
import { findReceipt } from '../queries/payments';
import { setLeaseEnd } from './lease-end';
import { moveCredit } from './move-credit';
import { deleteReceipt, markChargePaid, setPaymentBounced, updatePayment } from './payments';

// Three charges of 500 are overdue.
let ledger;
let tenancyId;
let january;
let february;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-10' });
  tenancyId = ledger.addTenancy({ rentMinor: 500_00 });
  [january, february] = ledger.listCharges(tenancyId);
});

const listPaidAmounts = () =>
  ledger
    .listCharges(tenancyId)
    .slice(0, 3)
    .map((charge) => charge.paidMinor);
const spreadAmount = (charge, amountMinor) =>
  ledger.addPayment(charge, { amountMinor, excess: 'spread' });

describe('marking a charge paid', () => {
  test("pays the balance today by the tenancy's last method", () => {
    ledger.addPayment(january, { amountMinor: 200_00, method: 'cash' });

    const receiptId = ledger.run(markChargePaid, january.id);

    expect(ledger.query(findReceipt, receiptId)).toMatchObject({
      amountMinor: 300_00,
      paidOn: '2025-03-10',
      method: 'cash',
    });
  });

  test('is refused a second time', () => {
    ledger.run(markChargePaid, january.id);

    expect(() => ledger.run(markChargePaid, january.id)).toThrow('already paid');
  });
});

describe('a spread payment', () => {
  test('clears three overdue charges', () => {
    spreadAmount(january, 1500_00);

    expect(ledger.getYearTotals(2025)).toMatchObject({ arrearsMinor: 0, collectedMinor: 1500_00 });
  });

  test('pays its own charge first, then the oldest', () => {
    spreadAmount(february, 700_00);

    expect(listPaidAmounts()).toEqual([200_00, 500_00, 0]);
  });

  test('leaves any rest as credit on the last charge paid', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-03-31' });

    spreadAmount(january, 1600_00);

    expect(listPaidAmounts()).toEqual([500_00, 500_00, 600_00]);
  });

  test("never pays another tenancy's charges", () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-02-28' });
    const newcomerId = ledger.addTenancy({ unitId: january.unitId, leaseStart: '2025-04-01' });

    spreadAmount(ledger.listCharges(newcomerId)[0], 1100_00);

    expect(ledger.getYearTotals(2025).arrearsMinor).toBe(1000_00);
  });

  test('is edited as one receipt', () => {
    const receiptId = spreadAmount(january, 1500_00);

    ledger.run(updatePayment, receiptId, {
      amountMinor: 800_00,
      paidOn: '2025-03-09',
      method: 'cash',
      note: null,
      excess: 'spread',
    });

    expect(listPaidAmounts()).toEqual([500_00, 300_00, 0]);
  });

  test('is deleted as one receipt', () => {
    ledger.run(deleteReceipt, spreadAmount(january, 1500_00));

    expect(listPaidAmounts()).toEqual([0, 0, 0]);
  });

  test('is undone as one receipt', () => {
    spreadAmount(january, 1500_00);

    ledger.undoLastCommand();

    expect(listPaidAmounts()).toEqual([0, 0, 0]);
  });
});

describe('moving credit', () => {
  test('pays the oldest unpaid charges', () => {
    ledger.addPayment(february, { amountMinor: 900_00 });
    ledger.addPayment(february, { amountMinor: 300_00 });

    ledger.run(moveCredit, february.id);

    expect(listPaidAmounts()).toEqual([500_00, 500_00, 200_00]);
  });

  test('keeps the date paid and the receipt', () => {
    const receiptId = ledger.addPayment(january, { amountMinor: 800_00, paidOn: '2024-12-30' });

    ledger.run(moveCredit, january.id);

    expect(ledger.query(findReceipt, receiptId).parts).toMatchObject([
      { amountMinor: 500_00, paidOn: '2024-12-30' },
      { amountMinor: 300_00, paidOn: '2024-12-30' },
    ]);
  });
});

test('a bounced payment counts in no sum', () => {
  ledger.run(setPaymentBounced, spreadAmount(january, 1500_00), true);

  spreadAmount(january, 1500_00);

  expect(ledger.getYearTotals(2025).collectedMinor).toBe(1500_00);
  expect(listPaidAmounts()).toEqual([500_00, 500_00, 500_00]);
});
