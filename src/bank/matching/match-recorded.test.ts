import { createTestLedger } from '../../../test/support/test-ledger';
import {
  createTransaction,
  getVerdict,
  importTransactions,
  listStatuses,
} from '../../../test/support/test-statement';
import { saveDeposit } from '../../store/commands/deposits';
import { setPaymentBounced } from '../../store/commands/payments';
import { recordRefund } from '../../store/commands/refunds';

let ledger;
let tenancyId;
let january;
let february;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-31' });
  tenancyId = ledger.addTenancy();
  [january, february] = ledger.listCharges(tenancyId);
});

test('a payment entered by hand wins over a tick', () => {
  const receiptId = ledger.addPayment(february);
  expect(getVerdict(ledger, '2025-02-03', 1000_00, 'PRIYA SHAH')).toMatchObject({
    status: 'recorded',
    record: { id: receiptId },
  });
});

test.each([
  ['2025-01-09', 'unmatched'],
  ['2025-01-10', 'recorded'],
  ['2025-01-20', 'recorded'],
  ['2025-01-21', 'unmatched'],
])('for an expense of 15 January, a line of %s is %s', (date, status) => {
  ledger.addExpense({ unitIds: [january.unitId], date: '2025-01-15', amountMinor: 250_00 });
  expect(getVerdict(ledger, date, -250_00, 'PLUMBER').status).toBe(status);
});

test.each([
  ['2025-01-16', 'recorded'],
  ['2025-01-17', 'suggested'],
])('beyond 5 days, only the charge due nearest counts: a line of %s is %s', (date, status) => {
  ledger.addPayment(january, { paidOn: '2025-03-31' });
  expect(getVerdict(ledger, date, 1000_00, 'PRIYA SHAH').status).toBe(status);
});

test('the last charge of a tenancy is not the nearest one to a line months later', () => {
  ledger.addPayment(ledger.listCharges(tenancyId).at(-1));
  const statuses = listStatuses(ledger, [
    createTransaction('2025-12-01', -3_00, 'CAFE'),
    createTransaction('2026-04-01', 1000_00, 'HELEN CARTER'),
  ]);
  expect(statuses).not.toContain('recorded');
});

test('a spread payment counts whole', () => {
  ledger.addPayment(january, { amountMinor: 3000_00, paidOn: '2025-03-01', excess: 'spread' });
  const transactions = [1000_00, 3000_00].map((amountMinor) =>
    createTransaction('2025-03-01', amountMinor, 'PRIYA SHAH'),
  );
  expect(listStatuses(ledger, transactions)).toEqual(['suggested', 'recorded']);
});

test('a shared expense counts whole', () => {
  ledger.addExpense({ unitIds: [january.unitId, ledger.addUnit()], amountMinor: 250_00 });
  const transactions = [-125_00, -250_00].map((amountMinor) =>
    createTransaction('2025-01-15', amountMinor, 'ROOFER'),
  );
  expect(listStatuses(ledger, transactions)).toEqual(['unmatched', 'recorded']);
});

test('a deposit equal to the rent is not ticked as rent', () => {
  ledger.run(saveDeposit, tenancyId, {
    amountMinor: 1000_00,
    receivedOn: '2024-12-28',
    heldAt: null,
  });
  expect(getVerdict(ledger, '2024-12-27', 1000_00, 'PRIYA SHAH').record.type).toBe('deposit');
});

test('a refund answers money out', () => {
  ledger.addPayment(january);
  const refund = { amountMinor: 200_00, paidOn: '2025-01-20', method: 'bank_transfer', note: null };
  ledger.run(recordRefund, january.id, { ...refund, lowerAmountDue: true });
  expect(getVerdict(ledger, '2025-01-21', -200_00, 'PRIYA SHAH').record.type).toBe('refund');
});

test("a line with another tenant's name is not that payment", () => {
  ledger.addPayment(january);
  ledger.addTenancy({ tenantName: 'Tom Okafor' });
  expect(getVerdict(ledger, '2025-01-01', 1000_00, 'T OKAFOR').status).toBe('ticked');
});

test('a record answers only the nearest line', () => {
  ledger.addPayment(january, { paidOn: '2025-01-05' });
  const transactions = ['2025-01-01', '2025-01-04'].map((date) =>
    createTransaction(date, 1000_00, 'PRIYA SHAH'),
  );
  expect(listStatuses(ledger, transactions)).toEqual(['suggested', 'recorded']);
});

test("a line with the tenant's name wins over a nearer line without it", () => {
  ledger.addPayment(january);
  const statuses = listStatuses(ledger, [
    createTransaction('2025-01-01', 1000_00, 'HELEN CARTER'),
    createTransaction('2025-01-04', 1000_00, 'PRIYA SHAH'),
  ]);
  expect(statuses).toEqual(['unmatched', 'recorded']);
});

test('a linked record answers no further line', () => {
  ledger.addPayment(february);
  importTransactions(ledger, [createTransaction('2025-02-01', 1000_00, 'PRIYA SHAH')]);
  expect(getVerdict(ledger, '2025-02-02', 1000_00, 'PRIYA SHAH').status).toBe('ticked');
});

test.each([
  ['its own line', '2025-01-01', 'recorded'],
  ['the second attempt', '2025-01-12', 'ticked'],
])('after a bounced payment, %s of %s is %s', (_, date, status) => {
  ledger.run(setPaymentBounced, ledger.addPayment(january), true);
  expect(getVerdict(ledger, date, 1000_00, 'PRIYA SHAH').status).toBe(status);
});

test('an overruled line becomes a payment of its own', () => {
  ledger.addPayment(january);
  const transactions = [createTransaction('2025-01-02', 1000_00, 'PRIYA SHAH')];
  importTransactions(ledger, transactions, () => ({ type: 'rent', tenancyId }));
  expect(ledger.getYearTotals(2025).collectedMinor).toBe(2000_00);
});
