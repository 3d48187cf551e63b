import { createBillFields, createTestLedger } from '../../../test/support/test-ledger';
import { listUnitExpenses, listUnitRepeats } from '../queries/expenses';
import { catchUpLedger } from './catch-up';
import { deleteBill } from './expenses';
import { createRepeatingBill, stopRepeatingBill, updateRepeatingBill } from './repeating-expenses';
import { archiveUnit, unarchiveUnit } from './units';

let ledger, unitId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-01-31' });
  unitId = ledger.addUnit();
});

function addRepeatingExpense({ interval = 'monthly', ...fields } = {}) {
  const billFields = createBillFields({ unitIds: [unitId], date: '2025-01-31', ...fields });
  return ledger.run(createRepeatingBill, billFields, interval);
}

function catchUpTo(date) {
  ledger.setToday(date);
  ledger.run(catchUpLedger);
}

const listOldestFirst = (id = unitId) => ledger.query(listUnitExpenses, id, 2025).reverse();
const listDates = () => listOldestFirst().map((expense) => expense.date);
const listAmounts = (id) => listOldestFirst(id).map((expense) => expense.amountMinor);

test('an occurrence is not recorded before its date', () => {
  addRepeatingExpense();

  catchUpTo('2025-02-27');

  expect(listDates()).toEqual(['2025-01-31']);
});

test('occurrences are counted from the first date, also after months without a launch', () => {
  addRepeatingExpense();

  catchUpTo('2025-04-30');

  expect(listDates()).toEqual(['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30']);
});

test('a quarterly expense occurs every three months', () => {
  addRepeatingExpense({ interval: 'quarterly' });

  catchUpTo('2025-12-31');

  expect(listDates()).toEqual(['2025-01-31', '2025-04-30', '2025-07-31', '2025-10-31']);
});

test('a yearly expense from 29 February occurs on the 28th in a common year', () => {
  addRepeatingExpense({ interval: 'yearly', date: '2024-02-29' });

  catchUpTo('2025-12-31');

  expect(listDates()).toEqual(['2025-02-28']);
});

test('a first date in the past records every occurrence since', () => {
  ledger.setToday('2025-03-01');

  addRepeatingExpense({ date: '2025-01-01' });

  expect(listDates()).toEqual(['2025-01-01', '2025-02-01', '2025-03-01']);
});

test('a first date in the future records nothing yet', () => {
  addRepeatingExpense({ date: '2025-02-01' });

  expect(listDates()).toEqual([]);
  expect(ledger.query(listUnitRepeats, unitId)).toHaveLength(1);
});

test('an occurrence is recorded once only, even when the clock moves back', () => {
  addRepeatingExpense();

  for (const date of ['2025-02-28', '2025-02-28', '2025-01-01', '2025-03-01']) catchUpTo(date);

  expect(listDates()).toEqual(['2025-01-31', '2025-02-28']);
});

test('a deleted occurrence stays deleted', () => {
  addRepeatingExpense();
  ledger.run(deleteBill, listOldestFirst()[0].billId);

  catchUpTo('2025-02-28');

  expect(listDates()).toEqual(['2025-02-28']);
});

test('only the first occurrence takes the photos', () => {
  addRepeatingExpense({ photoFileNames: ['a.jpg'] });

  catchUpTo('2025-02-28');

  expect(listOldestFirst().map((expense) => expense.photoCount)).toEqual([1, 0]);
});

test('a change reaches later occurrences only', () => {
  const seriesId = addRepeatingExpense();
  ledger.run(updateRepeatingBill, seriesId, { category: 'other', amountMinor: 300_00, note: null });

  catchUpTo('2025-02-28');

  expect(listAmounts(unitId)).toEqual([250_00, 300_00]);
});

test('stopping keeps the recorded occurrences and adds no more', () => {
  ledger.run(stopRepeatingBill, addRepeatingExpense());

  catchUpTo('2025-12-31');

  expect(listDates()).toEqual(['2025-01-31']);
});

test('archiving the unit stops it, and bringing the unit back does not restart it', () => {
  addRepeatingExpense();
  ledger.run(archiveUnit, unitId, {});
  ledger.run(unarchiveUnit, unitId);

  catchUpTo('2025-12-31');

  expect(listDates()).toEqual(['2025-01-31']);
});

test('each occurrence of a shared one is split', () => {
  const otherUnitId = ledger.addUnit();
  addRepeatingExpense({ unitIds: [unitId, otherUnitId], amountMinor: 1000_01 });

  catchUpTo('2025-02-28');

  expect(listAmounts(unitId)).toEqual([500_01, 500_01]);
  expect(listAmounts(otherUnitId)).toEqual([500_00, 500_00]);
});

test("archiving one of the sharing units leaves the other's share as it was", () => {
  const otherUnitId = ledger.addUnit();
  addRepeatingExpense({ unitIds: [unitId, otherUnitId] });
  ledger.run(archiveUnit, unitId, {});

  catchUpTo('2025-02-28');

  expect(listAmounts(otherUnitId)).toEqual([125_00, 125_00]);
});
