import { EXPENSE_CATEGORIES, REPEAT_INTERVALS } from '../../../src/ledger/records';
import { createBill, deleteBill, saveBill } from '../../../src/store/commands/expenses';
import {
  createRepeatingBill,
  stopRepeatingBill,
  updateRepeatingBill,
} from '../../../src/store/commands/repeating-expenses';

function generateExpenseFields(source) {
  return {
    category: source.pickItem(EXPENSE_CATEGORIES),
    amountMinor: source.nextAmount(),
    note: source.pickOrNull('Boiler service'),
  };
}

function generateBillFields(source) {
  const unitIds = Array.from(
    { length: source.nextInteger(1, 3) },
    () => source.pickItem(source.units).id,
  );
  const date = source.nextDate();
  const hasPhoto = () => date <= source.context.today && source.nextBoolean(0.2);
  return {
    ...generateExpenseFields(source),
    date,
    unitIds: [...new Set(unitIds)],
    photoFileNames: ['front.jpg', 'back.jpg'].filter(hasPhoto),
  };
}

function pickSeriesId({ pickItem, repeatingExpenses }) {
  return pickItem(repeatingExpenses.filter(({ stopped }) => !stopped)).seriesId;
}

export const EXPENSE_GENERATORS = [
  [createBill, 2, (source) => [generateBillFields(source)]],
  [saveBill, 2, (source) => [source.pickItem(source.expenses).billId, generateBillFields(source)]],
  [deleteBill, 1.5, ({ pickItem, expenses }) => [pickItem(expenses).billId]],
  [
    createRepeatingBill,
    2.5,
    (source) => [generateBillFields(source), source.pickItem(REPEAT_INTERVALS)],
  ],
  [updateRepeatingBill, 2, (source) => [pickSeriesId(source), generateExpenseFields(source)]],
  [stopRepeatingBill, 1.5, (source) => [pickSeriesId(source)]],
];
