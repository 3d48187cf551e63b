import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { getTaxYear } from '../../ledger/dates/tax-year';
import type { Bill } from '../../ledger/expenses/expense-rules';
import { listGroups, type NonEmptyArray } from '../../ledger/group-by';
import { sumAmounts } from '../../ledger/money/money';
import type { Expense, ExpensePhoto, RepeatingExpense } from '../../ledger/records';
import { prepareSelect } from '../prepare-select';
import type { QueryContext } from '../run-query';
import { expensePhotos, expenses, repeatingExpenses, units } from '../schema';
import { prepareOnce } from '../store';
import { isWithinRange, UNIT_ORDER } from './sql-fragments';

export interface ListedExpense extends Expense {
  /** The number of units that share the expense's bill, its own included. */
  shareCount: number;
  photoCount: number;
}

/** The running parts of a repeating bill, one for each unit that shares it. */
export type RepeatingSeries = NonEmptyArray<RepeatingExpense>;

const billParts = alias(expenses, 'bill_parts');

const selectByUnit = prepareOnce(({ db }) =>
  db
    .select({
      ...getTableColumns(expenses),
      shareCount: sql<number>`(select count(*) from ${expenses} ${billParts} where ${eq(billParts.billId, expenses.billId)})`,
      photoCount: sql<number>`(select count(*) from ${expensePhotos} where ${eq(expensePhotos.expenseId, expenses.id)})`,
    })
    .from(expenses)
    .where(and(eq(expenses.unitId, sql.placeholder('unitId')), isWithinRange(expenses.date)))
    .orderBy(desc(expenses.date), expenses.id)
    .prepare(),
);

const selectByBill = prepareOnce(({ db }) =>
  db
    .select(getTableColumns(expenses))
    .from(expenses)
    .innerJoin(units, eq(units.id, expenses.unitId))
    .where(eq(expenses.billId, sql.placeholder('billId')))
    .orderBy(desc(expenses.amountMinor), ...UNIT_ORDER)
    .prepare(),
);

const selectPhotos = prepareOnce(({ db }) =>
  db
    .select()
    .from(expensePhotos)
    .where(eq(expensePhotos.expenseId, sql.placeholder('expenseId')))
    .orderBy(expensePhotos.createdAt, expensePhotos.fileName)
    .prepare(),
);

const selectRunningRepeats = prepareSelect(getTableColumns(repeatingExpenses), (select) =>
  select
    .from(repeatingExpenses)
    .innerJoin(units, eq(units.id, repeatingExpenses.unitId))
    .where(and(not(repeatingExpenses.stopped), not(units.archived)))
    .orderBy(
      repeatingExpenses.firstDate,
      desc(repeatingExpenses.amountMinor),
      ...UNIT_ORDER,
      repeatingExpenses.id,
    ),
);

/** One tax year's expenses, newest first. */
export function listUnitExpenses(
  { store, settings }: QueryContext,
  unitId: string,
  startYear: number,
): ListedExpense[] {
  const { start, end } = getTaxYear(startYear, settings);
  return selectByUnit(store).all({ unitId, start, end });
}

export function listExpensePhotos({ store }: QueryContext, expenseId: string): ExpensePhoto[] {
  return selectPhotos(store).all({ expenseId });
}

export function listBillParts({ store }: QueryContext, billId: string): Expense[] {
  return selectByBill(store).all({ billId });
}

export function findBill(context: QueryContext, billId: string): Bill | undefined {
  const [firstPart, ...otherParts] = listBillParts(context, billId);
  if (firstPart === undefined) return undefined;

  const parts: Bill['parts'] = [firstPart, ...otherParts];
  return {
    parts,
    amountMinor: sumAmounts(parts, (part) => part.amountMinor),
    photoFileNames: listExpensePhotos(context, firstPart.id).map((photo) => photo.fileName),
  };
}

export function listRepeatingSeries({ store }: QueryContext): RepeatingSeries[] {
  return listGroups(selectRunningRepeats(store), (repeat) => repeat.seriesId);
}

export function listUnitRepeats(context: QueryContext, unitId: string): RepeatingExpense[] {
  return selectRunningRepeats(context.store).filter((repeat) => repeat.unitId === unitId);
}

export function findRepeatingSeries(
  context: QueryContext,
  seriesId: string,
): RepeatingSeries | undefined {
  return listRepeatingSeries(context).find(([first]) => first.seriesId === seriesId);
}

export function getRepeatingSeries(context: QueryContext, seriesId: string): RepeatingSeries {
  const series = findRepeatingSeries(context, seriesId);
  if (series === undefined) {
    throw new Error(`No running repeating expense with seriesId "${seriesId}"`);
  }
  return series;
}
