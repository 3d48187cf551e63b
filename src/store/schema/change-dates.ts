import { sql } from 'drizzle-orm';
import { check, sqliteTable } from 'drizzle-orm/sqlite-core';

import { checkDate } from './checks';
import { createDateColumn, createIdColumn } from './columns';

export const CHANGE_DATES_ROW_ID = 'change_dates';

/** When the ledger changed on this phone. It has no row until the first change. */
export const changeDates = sqliteTable(
  'change_dates',
  {
    id: createIdColumn(),
    /** Null while the last backup holds every change. */
    firstSinceBackup: createDateColumn('first_since_backup'),
    latest: createDateColumn('latest').notNull(),
  },
  (table) => [
    check('single_row', sql`${table.id} = 'change_dates'`),
    checkDate(table.firstSinceBackup),
    checkDate(table.latest),
  ],
);
