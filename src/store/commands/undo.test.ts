import { createBillFields, createTestLedger } from '../../../test/support/test-ledger';
import { createRepeatingBill, stopRepeatingBill } from './repeating-expenses';

test('an Undo after midnight records the occurrence that has fallen due since', async () => {
  const ledger = await createTestLedger({ today: '2025-02-14' });
  const fields = createBillFields({
    unitIds: [ledger.addUnit()],
    date: '2025-01-15',
    amountMinor: 40_00,
  });
  ledger.run(stopRepeatingBill, ledger.run(createRepeatingBill, fields, 'monthly'));
  ledger.setToday('2025-02-15');

  ledger.undoLastCommand();

  expect(ledger.getYearTotals(2025).expensesMinor).toBe(80_00);
});
