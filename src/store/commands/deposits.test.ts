import { createTestLedger } from '../../../test/support/test-ledger';
import { getDepositSplit } from '../../ledger/payments/deposit';
import { listTenancyPayments } from '../queries/payments';
import { findDeposit } from '../queries/tenancies';
import { createOneOffCharge } from './charges';
import { reopenDeposit, saveDeposit, settleDeposit } from './deposits';

let ledger;
let tenancyId;
let depositId;
let damageChargeId;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2026-01-05' });
  tenancyId = ledger.addTenancy({ rentMinor: 2000_00 });
  depositId = ledger.run(saveDeposit, tenancyId, {
    amountMinor: 2000_00,
    receivedOn: '2025-01-01',
    heldAt: null,
  });
  damageChargeId = ledger.run(createOneOffCharge, tenancyId, {
    label: 'Damage',
    amountDueMinor: 2500_00,
    dueDate: '2025-12-31',
  });
});

function applyToDamage(amountMinor) {
  ledger.run(settleDeposit, depositId, {
    settledOn: '2026-01-05',
    applied: [{ chargeId: damageChargeId, amountMinor }],
  });
}

test('a deposit is not collected rent', () => {
  ledger.addPayment(ledger.listCharges(tenancyId)[0]);

  expect(ledger.getYearTotals(2025).collectedMinor).toBe(2000_00);
});

test('the applied part is collected on the day of settlement', () => {
  applyToDamage(300_00);

  expect(ledger.getYearTotals(2026).collectedMinor).toBe(300_00);
});

test('the rest is returned', () => {
  applyToDamage(300_00);

  const split = getDepositSplit(
    ledger.query(findDeposit, tenancyId),
    ledger.query(listTenancyPayments, tenancyId),
  );

  expect(split).toEqual({ appliedMinor: 300_00, returnedMinor: 1700_00 });
});

test('no more than the deposit can be applied', () => {
  expect(() => applyToDamage(2000_01)).toThrow('more than the deposit');
});

test('reopening takes the settlement back', () => {
  const tablesBefore = ledger.dumpTables();
  applyToDamage(300_00);

  ledger.run(reopenDeposit, depositId);

  expect(ledger.dumpTables()).toEqual(tablesBefore);
});
