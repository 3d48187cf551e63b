import { createBillFields, createTestLedger } from '../../../test/support/test-ledger';
import { findBill, listUnitExpenses } from '../queries/expenses';
import { deleteBill, saveBill } from './expenses';

let ledger, firstUnitId, secondUnitId;

beforeEach(async () => {
  ledger = await createTestLedger();
  firstUnitId = ledger.addUnit();
  secondUnitId = ledger.addUnit({ name: 'Flat 2' });
});

const listExpenses = (unitId) => ledger.query(listUnitExpenses, unitId, 2025);
const listAmounts = (unitId) => listExpenses(unitId).map((expense) => expense.amountMinor);

test("lists one tax year's expenses, newest first", () => {
  for (const date of ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01']) {
    ledger.addExpense({ unitIds: [firstUnitId], date });
  }

  expect(listExpenses(firstUnitId).map(({ date }) => date)).toEqual(['2025-12-31', '2025-01-01']);
});

test('an expense that moves to another unit keeps its photos', () => {
  const photoFileNames = ['a.jpg'];
  const billId = ledger.addExpense({ unitIds: [firstUnitId], photoFileNames });

  ledger.run(saveBill, billId, createBillFields({ unitIds: [secondUnitId], photoFileNames }));

  expect(listExpenses(firstUnitId)).toEqual([]);
  expect(listExpenses(secondUnitId)).toMatchObject([{ billId, photoCount: 1 }]);
});

describe('a shared expense', () => {
  test('splits 1,000.01 over two units as 500.01 and 500.00', () => {
    ledger.addExpense({ unitIds: [firstUnitId, secondUnitId], amountMinor: 1000_01 });

    expect(listAmounts(firstUnitId)).toEqual([500_01]);
    expect(listAmounts(secondUnitId)).toEqual([500_00]);
  });

  test('is listed with the number of units that share it', () => {
    ledger.addExpense({ unitIds: [firstUnitId, secondUnitId], date: '2025-02-01' });
    ledger.addExpense({ unitIds: [firstUnitId], date: '2025-01-01' });

    expect(listExpenses(firstUnitId).map(({ shareCount }) => shareCount)).toEqual([2, 1]);
  });

  test('reads back as one bill, led by the unit that took the odd minor unit', () => {
    const billId = ledger.addExpense({ unitIds: [secondUnitId, firstUnitId], amountMinor: 10_01 });

    expect(ledger.query(findBill, billId)).toMatchObject({
      amountMinor: 10_01,
      parts: [{ unitId: secondUnitId }, { unitId: firstUnitId }],
    });
  });

  test('falls wholly to one unit once the other no longer shares it', () => {
    const billId = ledger.addExpense({ unitIds: [firstUnitId, secondUnitId] });

    ledger.run(saveBill, billId, createBillFields({ unitIds: [firstUnitId] }));

    expect(listAmounts(firstUnitId)).toEqual([250_00]);
    expect(listAmounts(secondUnitId)).toEqual([]);
  });

  test('is deleted from every unit at once', () => {
    ledger.run(deleteBill, ledger.addExpense({ unitIds: [firstUnitId, secondUnitId] }));

    expect(ledger.dumpTables().expenses).toEqual([]);
  });

  test('comes back with its photos when its deletion is undone', () => {
    const unitIds = [firstUnitId, secondUnitId];
    const billId = ledger.addExpense({ unitIds, photoFileNames: ['a.jpg', 'b.jpg'] });
    const expectedTables = ledger.dumpTables();

    ledger.run(deleteBill, billId);
    ledger.undoLastCommand();

    expect(ledger.dumpTables()).toEqual(expectedTables);
  });

  test('is refused across currencies', () => {
    const unitIds = [firstUnitId, ledger.addUnit({ currency: 'EUR' })];

    expect(() => ledger.addExpense({ unitIds })).toThrow('same currency');
  });

  test('is refused when a unit would get nothing', () => {
    const unitIds = [firstUnitId, secondUnitId];

    expect(() => ledger.addExpense({ unitIds, amountMinor: 1 })).toThrow('too small to split');
  });
});
