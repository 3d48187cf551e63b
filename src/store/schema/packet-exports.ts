import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkDate } from './checks';
import { createDateColumn, createIdColumn } from './columns';

export const packetExports = sqliteTable(
  'packet_exports',
  {
    id: createIdColumn(),
    taxYearLabel: text('tax_year_label').notNull(),
    rangeStart: createDateColumn('range_start').notNull(),
    rangeEnd: createDateColumn('range_end').notNull(),
    createdAt: text('created_at').notNull(),
    fileUri: text('file_uri').notNull().unique(),
  },
  (table) => [checkDate(table.rangeStart), checkDate(table.rangeEnd)],
);
