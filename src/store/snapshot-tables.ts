import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ListName, RecordTypes } from '../ledger/storage/snapshot';
import * as schema from './schema';
import type { TableWithId } from './table-statements';

/** A list's table is the schema's export of the same name. */
export const LIST_TABLES: {
  [Name in ListName]: TableWithId & { $inferSelect: RecordTypes[Name] };
} = schema;

/** Tables that describe this phone. A backup omits them, and a restore keeps them. */
export const LOCAL_TABLES: ReadonlySet<SQLiteTable> = new Set([
  schema.cachedFlags,
  schema.changeDates,
  schema.packetExports,
]);
