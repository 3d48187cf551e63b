import { sql } from 'drizzle-orm';
import { check, foreignKey, index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_CHARGE_LABEL_LENGTH } from '../../ledger/limits';
import { MAX_AMOUNT } from '../../ledger/money/money';
import { CHARGE_KINDS } from '../../ledger/records';
import { checkBoolean, checkDate, checkEnum, checkInteger, checkLength } from './checks';
import {
  createAmountColumn,
  createBooleanColumn,
  createDateColumn,
  createIdColumn,
} from './columns';
import { tenancies } from './tenancies';

export const charges = sqliteTable(
  'charges',
  {
    id: createIdColumn(),
    tenancyId: text('tenancy_id').notNull(),
    unitId: text('unit_id').notNull(),
    periodStart: createDateColumn('period_start').notNull(),
    dueDate: createDateColumn('due_date').notNull(),
    amountDueMinor: createAmountColumn('amount_due_minor'),
    waived: createBooleanColumn('waived'),
    kind: text('kind', { enum: CHARGE_KINDS }).notNull(),
    label: text('label'),
  },
  (table) => [
    // A composite key, so that a charge cannot name a unit other than its tenancy's.
    foreignKey({
      columns: [table.unitId, table.tenancyId],
      foreignColumns: [tenancies.unitId, tenancies.id],
    }).onDelete('cascade'),
    index('charges_by_tenancy').on(table.tenancyId, table.dueDate),
    index('charges_by_unit').on(table.unitId, table.dueDate),
    index('charges_by_due_date').on(table.dueDate, table.amountDueMinor, table.id),
    uniqueIndex('rent_charges_by_period')
      .on(table.tenancyId, table.periodStart)
      .where(sql`kind = 'rent'`),
    checkDate(table.periodStart),
    checkDate(table.dueDate),
    checkInteger(table.amountDueMinor, 0, MAX_AMOUNT),
    checkBoolean(table.waived),
    checkEnum(table.kind),
    checkLength(table.label, MAX_CHARGE_LABEL_LENGTH),
    check('label_matches_kind', sql`(${table.kind} = 'one_off') = (${table.label} is not null)`),
  ],
);
