import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_DUE_DAY, MAX_TENANT_NAME_LENGTH } from '../../ledger/limits';
import { RENT_FREQUENCIES, TENANCY_STATUSES } from '../../ledger/records';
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

export const tenancies = sqliteTable(
  'tenancies',
  {
    id: createIdColumn(),
    unitId: createUnitIdColumn(),
    tenantName: text('tenant_name').notNull(),
    contactNote: text('contact_note'),
    leaseStart: createDateColumn('lease_start').notNull(),
    leaseEnd: createDateColumn('lease_end'),
    rentMinor: createAmountColumn('rent_minor'),
    status: text('status', { enum: TENANCY_STATUSES }).notNull(),
    frequency: text('frequency', { enum: RENT_FREQUENCIES }).notNull(),
    dueDay: integer('due_day'),
    rolling: createBooleanColumn('rolling'),
    recordsFrom: createDateColumn('records_from'),
  },
  (table) => [
    uniqueIndex('tenancies_by_unit').on(table.unitId, table.id),
    checkLength(table.tenantName, MAX_TENANT_NAME_LENGTH),
    checkLength(table.contactNote),
    checkDate(table.leaseStart),
    checkDate(table.leaseEnd),
    checkPositiveAmount(table.rentMinor),
    checkEnum(table.status),
    checkEnum(table.frequency),
    checkInteger(table.dueDay, 1, MAX_DUE_DAY),
    checkBoolean(table.rolling),
    checkDate(table.recordsFrom),
    check('lease_end_follows_start', sql`${table.leaseEnd} >= ${table.leaseStart}`),
    check(
      'status_matches_lease_end',
      sql`(${table.status} = 'ended') = (${table.leaseEnd} is not null)`,
    ),
  ],
);

export const pastRents = sqliteTable(
  'past_rents',
  {
    id: createIdColumn(),
    tenancyId: createTenancyIdColumn(),
    rentMinor: createAmountColumn('rent_minor'),
    replacedOn: createDateColumn('replaced_on').notNull(),
  },
  (table) => [
    index('past_rents_by_tenancy').on(table.tenancyId, table.replacedOn),
    checkPositiveAmount(table.rentMinor),
    checkDate(table.replacedOn),
  ],
);

export const deposits = sqliteTable(
  'deposits',
  {
    id: createIdColumn(),
    tenancyId: createTenancyIdColumn(),
    amountMinor: createAmountColumn('amount_minor'),
    receivedOn: createDateColumn('received_on').notNull(),
    heldAt: text('held_at'),
    settledOn: createDateColumn('settled_on'),
    bankLineKey: text('bank_line_key'),
  },
  (table) => [
    uniqueIndex('deposits_by_tenancy').on(table.tenancyId),
    checkPositiveAmount(table.amountMinor),
    checkDate(table.receivedOn),
    checkLength(table.heldAt),
    checkDate(table.settledOn),
    check('settlement_follows_receipt', sql`${table.settledOn} >= ${table.receivedOn}`),
  ],
);

/** A row with this column is deleted with its tenancy. */
export function createTenancyIdColumn() {
  return text('tenancy_id')
    .notNull()
    .references(() => tenancies.id, { onDelete: 'cascade' });
}
