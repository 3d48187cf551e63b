import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkDate } from './checks';
import { dateColumn, idColumn } from './columns';

export const packetExports = sqliteTable(
  'packet_exports',
  {
    id: idColumn(),
    taxYearLabel: text('tax_year_label').notNull(),
    rangeStart: dateColumn('range_start').notNull(),
    rangeEnd: dateColumn('range_end').notNull(),
    createdAt: text('created_at').notNull(),
    fileUri: text('file_uri').notNull().unique(),
  },
  (table) => [checkDate(table.rangeStart), checkDate(table.rangeEnd)],
);
