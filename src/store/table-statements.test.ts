import { createTestLedger } from '../../test/support/test-ledger';
import { expenses } from './schema';
import { readSnapshot } from './snapshot';
import { insertRows } from './table-statements';

test.each([0, 99, 100, 201])('insertRows stores %i rows in order', async (rowCount) => {
  const { store, addUnit, addExpense } = await createTestLedger({ today: '2025-03-15' });
  addExpense({ unitIds: [addUnit()] });
  const [firstRow] = readSnapshot(store).expenses;
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    ...firstRow,
    id: store.createId(),
    amountMinor: index + 1,
  }));

  insertRows(store, expenses, rows);

  expect(readSnapshot(store).expenses).toEqual([firstRow, ...rows]);
});
