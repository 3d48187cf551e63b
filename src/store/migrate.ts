import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Settings } from '../ledger/records';
import migrations from './migrations/migrations';
import { settings, SETTINGS_ROW_ID } from './schema';
import type { Store } from './store';
import { findRow, insertRow } from './table-statements';

/** Brings the schema up to date and, in a new database, stores `defaultSettings`. */
export async function migrateStore(store: Store, defaultSettings: Settings): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table deletes its child rows.
  store.connection.execSync('PRAGMA foreign_keys = OFF');
  await migrate(store.db, migrations);
  const violations = store.connection.getAllSync('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new Error(`foreign_key_check found ${violations.length} violations after migration`);
  }
  store.connection.execSync('PRAGMA foreign_keys = ON');

  if (findRow(store, settings, SETTINGS_ROW_ID) === undefined) {
    insertRow(store, settings, { id: SETTINGS_ROW_ID, ...defaultSettings });
  }
}
