import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PAYMENT_KINDS, PAYMENT_METHODS } from '../../ledger/records';
import { charges } from './charges';
import { checkBoolean, checkDate, checkEnum, checkLength, checkPositiveAmount } from './checks';
import {
  createAmountColumn,
  createBooleanColumn,
  createDateColumn,
  createIdColumn,
} from './columns';

export const payments = sqliteTable(
  'payments',
  {
    id: createIdColumn(),
    chargeId: text('charge_id')
      .notNull()
      .references(() => charges.id, { onDelete: 'cascade' }),
    amountMinor: createAmountColumn('amount_minor'),
    paidOn: createDateColumn('paid_on').notNull(),
    method: text('method', { enum: PAYMENT_METHODS }).notNull(),
    note: text('note'),
    createdAt: text('created_at').notNull(),
    kind: text('kind', { enum: PAYMENT_KINDS }).notNull(),
    receiptId: text('receipt_id').notNull(),
    bounced: createBooleanColumn('bounced'),
    bankLineKey: text('bank_line_key'),
  },
  (table) => [
    // Covers the paid sum of a charge, so that computing it reads no table rows.
    index('payments_by_charge').on(table.chargeId, table.bounced, table.kind, table.amountMinor),
    index('payments_by_date').on(table.paidOn),
    index('payments_by_receipt').on(table.receiptId),
    checkPositiveAmount(table.amountMinor),
    checkDate(table.paidOn),
    checkEnum(table.method),
    checkLength(table.note),
    checkEnum(table.kind),
    checkBoolean(table.bounced),
    check('only_payments_bounce', sql`not ${table.bounced} or ${table.kind} = 'payment'`),
  ],
);
