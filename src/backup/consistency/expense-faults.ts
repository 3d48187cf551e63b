import type { Expense, RepeatingExpense, Unit } from '../../ledger/records';
import type { ListName, RecordLists } from '../../ledger/storage/snapshot';
import { type Fault, findDuplicates, hasEqualFields, indexField } from './fault';

/** How the records of a list form bills that several units share. */
interface Sharing<Part> {
  listName: ListName;
  getGroupId: (part: Part) => string;
  sharedKeys: (keyof Part)[];
}

const BILL_SHARING: Sharing<Expense> = {
  listName: 'expenses',
  getGroupId: (expense) => expense.billId,
  sharedKeys: ['date', 'category', 'note'],
};

const SERIES_SHARING: Sharing<RepeatingExpense> = {
  listName: 'repeatingExpenses',
  getGroupId: (repeat) => repeat.seriesId,
  sharedKeys: ['category', 'note', 'interval', 'firstDate', 'occurrenceCount'],
};

export function* findExpenseFaults(lists: RecordLists): Generator<Fault> {
  const { units, expenses, repeatingExpenses } = lists;
  // A stopped part keeps its last values while the rest of its series continues.
  const runningRepeats = repeatingExpenses.filter((repeat) => !repeat.stopped);
  yield* findSharingFaults(units, expenses, BILL_SHARING);
  yield* findSharingFaults(units, runningRepeats, SERIES_SHARING);

  const isArchivedByUnit = indexField(units, 'archived');
  for (const repeat of runningRepeats.filter(({ unitId }) => isArchivedByUnit.get(unitId))) {
    yield ['repeatingExpenses', repeat, 'it still repeats, but its unit is archived'];
  }

  const unitIdsByRepeat = indexField(repeatingExpenses, 'unitId');
  for (const expense of expenses) {
    const { repeatingExpenseId, unitId } = expense;
    if (repeatingExpenseId !== null && unitIdsByRepeat.get(repeatingExpenseId) !== unitId) {
      yield ['expenses', expense, "its unit isn't the unit of its repeating expense"];
    }
  }
}

function* findSharingFaults<Part extends Expense | RepeatingExpense>(
  units: readonly Unit[],
  parts: readonly Part[],
  { listName, getGroupId, sharedKeys }: Sharing<Part>,
): Generator<Fault> {
  const currenciesByUnit = indexField(units, 'currency');
  for (const [part, firstPart] of findDuplicates(parts, getGroupId)) {
    if (currenciesByUnit.get(part.unitId) !== currenciesByUnit.get(firstPart.unitId)) {
      yield [listName, part, 'it is shared by units with different currencies'];
    }
    if (!hasEqualFields(part, firstPart, sharedKeys)) {
      yield [listName, part, "it doesn't agree with the other parts of the same shared expense"];
    }
  }
  for (const [duplicate] of findDuplicates(parts, (part) => `${getGroupId(part)} ${part.unitId}`)) {
    yield [listName, duplicate, 'its unit has two shares of the same expense'];
  }
}
