import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const cachedFlags = sqliteTable('cached_flags', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
  fetchedAt: text('fetched_at').notNull(),
});
