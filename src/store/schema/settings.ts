import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_GRACE_DAYS } from '../../ledger/limits';
import { CURRENCIES } from '../../ledger/money/money';
import { checkEnum, checkInteger } from './checks';
import { createIdColumn } from './columns';

export const SETTINGS_ROW_ID = 'settings';

export const settings = sqliteTable(
  'settings',
  {
    id: createIdColumn(),
    taxYearStartMonth: integer('tax_year_start_month').notNull(),
    taxYearStartDay: integer('tax_year_start_day').notNull(),
    defaultCurrency: text('default_currency', { enum: CURRENCIES }).notNull(),
    graceDays: integer('grace_days').notNull(),
    lastBackupAt: text('last_backup_at'),
  },
  (table) => {
    const startInCommonYear = sql`printf('2001-%02d-%02d', ${table.taxYearStartMonth}, ${table.taxYearStartDay})`;
    return [
      check('single_row', sql`${table.id} = 'settings'`),
      checkInteger(table.taxYearStartMonth, 1, 12),
      checkInteger(table.taxYearStartDay, 1, 31),
      check(
        'tax_year_start_exists',
        sql`date(${startInCommonYear}, '+0 days') is ${startInCommonYear}`,
      ),
      checkEnum(table.defaultCurrency),
      checkInteger(table.graceDays, 0, MAX_GRACE_DAYS),
    ];
  },
);
