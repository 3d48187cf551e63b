import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_CATEGORIES, REPEAT_INTERVALS } from '../../ledger/records';
import {
  checkBoolean,
  checkDate,
  checkEnum,
  checkInteger,
  checkLength,
  checkPositiveAmount,
} from './checks';
import {
  createAmountColumn,
  createBooleanColumn,
  createDateColumn,
  createIdColumn,
} from './columns';
import { createUnitIdColumn } from './units';

export const repeatingExpenses = sqliteTable(
  'repeating_expenses',
  {
    id: createIdColumn(),
    unitId: createUnitIdColumn(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    amountMinor: createAmountColumn('amount_minor'),
    note: text('note'),
    interval: text('interval', { enum: REPEAT_INTERVALS }).notNull(),
    firstDate: createDateColumn('first_date').notNull(),
    occurrenceCount: integer('occurrence_count').notNull(),
    seriesId: text('series_id').notNull(),
    stopped: createBooleanColumn('stopped'),
  },
  (table) => [
    index('repeating_expenses_by_unit').on(table.unitId),
    checkEnum(table.category),
    checkPositiveAmount(table.amountMinor),
    checkLength(table.note),
    checkEnum(table.interval),
    checkDate(table.firstDate),
    checkInteger(table.occurrenceCount, 0, Number.MAX_SAFE_INTEGER),
    checkBoolean(table.stopped),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    id: createIdColumn(),
    unitId: createUnitIdColumn(),
    date: createDateColumn('date').notNull(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    amountMinor: createAmountColumn('amount_minor'),
    note: text('note'),
    billId: text('bill_id').notNull(),
    repeatingExpenseId: text('repeating_expense_id').references(() => repeatingExpenses.id),
    bankLineKey: text('bank_line_key'),
  },
  (table) => [
    index('expenses_by_unit').on(table.unitId, table.date),
    index('expenses_by_date').on(table.date, table.unitId, table.amountMinor),
    index('expenses_by_bill').on(table.billId),
    index('expenses_by_repeating_expense').on(table.repeatingExpenseId),
    checkDate(table.date),
    checkEnum(table.category),
    checkPositiveAmount(table.amountMinor),
    checkLength(table.note),
  ],
);

export const expensePhotos = sqliteTable(
  'expense_photos',
  {
    id: createIdColumn(),
    expenseId: text('expense_id')
      .notNull()
      .references(() => expenses.id, { onDelete: 'cascade' }),
    fileName: text('file_name').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('expense_photos_by_expense').on(table.expenseId)],
);
