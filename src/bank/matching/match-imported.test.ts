import { createTestLedger } from '../../../test/support/test-ledger';
import {
  createExpenseAssignment,
  createTransaction,
  getVerdict,
  importTransactions,
  listStatuses,
} from '../../../test/support/test-statement';
import { deleteReceipt, updatePayment } from '../../store/commands/payments';
import { listTenancyPayments } from '../../store/queries/payments';

const FEBRUARY_RENT = createTransaction('2025-02-01', 1000_00, 'PRIYA SHAH RENT');
const MARCH_RENT = createTransaction('2025-03-01', 1000_00, 'PRIYA SHAH RENT');

let ledger;
let unitId;
let tenancyId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-12-31' });
  unitId = ledger.addUnit();
  tenancyId = ledger.addTenancy({ unitId });
  importTransactions(ledger, [FEBRUARY_RENT]);
});

test('importing the same file again changes nothing', () => {
  const tables = ledger.dumpTables();
  importTransactions(ledger, [FEBRUARY_RENT]);
  expect(ledger.dumpTables()).toEqual(tables);
});

test('an imported line cannot be assigned again', () => {
  importTransactions(ledger, [FEBRUARY_RENT], () => ({ type: 'rent', tenancyId }));
  expect(ledger.getYearTotals(2025).collectedMinor).toBe(1000_00);
});

test('the same line in an overlapping file is one transaction', () => {
  expect(listStatuses(ledger, [MARCH_RENT, FEBRUARY_RENT])).toEqual(['imported', 'ticked']);
});

test('two identical lines in one file are two transactions', () => {
  importTransactions(ledger, [MARCH_RENT, MARCH_RENT]);
  expect(ledger.getYearTotals(2025).collectedMinor).toBe(3000_00);
});

test('a second identical line that only a later file has is new', () => {
  expect(listStatuses(ledger, [FEBRUARY_RENT, FEBRUARY_RENT])).toEqual(['imported', 'ticked']);
});

test('deleting the record frees its line', () => {
  ledger.run(deleteReceipt, ledger.query(listTenancyPayments, tenancyId)[0].receiptId);
  expect(listStatuses(ledger, [FEBRUARY_RENT])).toEqual(['ticked']);
});

test("editing the record's date and amount keeps its line imported", () => {
  const [payment] = ledger.query(listTenancyPayments, tenancyId);
  ledger.run(updatePayment, payment.receiptId, {
    ...payment,
    amountMinor: 900_00,
    paidOn: '2025-11-30',
    excess: 'credit',
  });
  expect(listStatuses(ledger, [FEBRUARY_RENT])).toEqual(['imported']);
});

describe('the same month in another format', () => {
  test('is recognised by date, amount and tenant', () => {
    expect(getVerdict(ledger, '2025-02-01', 1000_00, 'FPI SHAH P | 20398')).toMatchObject({
      status: 'imported',
      isSameText: false,
    });
  });

  test("does not take another tenant's equal rent of that day", () => {
    ledger.addTenancy({ tenantName: 'Ravi Shah' });
    expect(getVerdict(ledger, '2025-02-01', 1000_00, 'RAVI SHAH RENT').status).toBe('ticked');
  });

  test("does not take a stranger's equal amount of that day", () => {
    expect(getVerdict(ledger, '2025-02-01', 1000_00, 'HELEN CARTER').status).toBe('suggested');
  });

  test('gives an expense to the line with the closest wording', () => {
    const premium = createTransaction('2025-02-05', -30_00, 'DD AVIVA INSURANCE 7741');
    importTransactions(ledger, [premium], () => createExpenseAssignment([unitId]));
    const statuses = listStatuses(ledger, [
      createTransaction('2025-02-05', -30_00, 'Petplan Insurance'),
      createTransaction('2025-02-05', -30_00, 'Aviva Insurance'),
    ]);
    expect(statuses).toEqual(['unmatched', 'imported']);
  });
});
