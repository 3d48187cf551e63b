import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_DUE_DAY, MAX_UNIT_NAME_LENGTH } from '../../ledger/limits';
import { CURRENCIES } from '../../ledger/money/money';
import { checkBoolean, checkEnum, checkInteger, checkLength, checkPositiveAmount } from './checks';
import { createAmountColumn, createBooleanColumn, createIdColumn } from './columns';

export const units = sqliteTable(
  'units',
  {
    id: createIdColumn(),
    name: text('name').notNull(),
    addressLabel: text('address_label'),
    currency: text('currency', { enum: CURRENCIES }).notNull(),
    monthlyRentMinor: createAmountColumn('monthly_rent_minor'),
    dueDay: integer('due_day').notNull(),
    archived: createBooleanColumn('archived'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    checkLength(table.name, MAX_UNIT_NAME_LENGTH),
    checkLength(table.addressLabel),
    checkEnum(table.currency),
    checkPositiveAmount(table.monthlyRentMinor),
    checkInteger(table.dueDay, 1, MAX_DUE_DAY),
    checkBoolean(table.archived),
  ],
);

/** A row with this column is deleted with its unit. */
export function createUnitIdColumn() {
  return text('unit_id')
    .notNull()
    .references(() => units.id, { onDelete: 'cascade' });
}
