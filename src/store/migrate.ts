import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Settings } from '../ledger/records';
import { DatabaseError } from './database-error';
import migrations from './migrations/migrations';
import { settings, SETTINGS_ROW_ID } from './schema';
import { prepareOnce, type Store } from './store';
import { findRow, insertRow } from './table-statements';

const MIGRATIONS_TABLE = '__drizzle_migrations';

const selectTableNames = prepareOnce(({ connection }) =>
  connection.prepareSync("SELECT name FROM sqlite_master WHERE type = 'table'"),
);
const selectMigrationTimes = prepareOnce(({ connection }) =>
  connection.prepareSync(`SELECT created_at AS time FROM ${MIGRATIONS_TABLE}`),
);

/** Writes nothing. Throws a `DatabaseError` for a schema that this release cannot migrate. */
export function getSchemaStatus(store: Store): 'empty' | 'outdated' | 'current' {
  const tables = selectTableNames(store).executeSync<{ name: string }>([]).getAllSync();
  // The migrator creates its own table before it begins its transaction.
  if (tables.every(({ name }) => name === MIGRATIONS_TABLE)) return 'empty';
  if (!tables.some(({ name }) => name === MIGRATIONS_TABLE)) {
    throw new DatabaseError('damaged', `Table "${MIGRATIONS_TABLE}" does not exist`);
  }

  const applied = selectMigrationTimes(store).executeSync<{ time: number }>([]).getAllSync();
  const storedVersion = Math.max(...applied.map(({ time }) => time));
  const expectedVersion = Math.max(...migrations.journal.entries.map(({ when }) => when));
  if (storedVersion > expectedVersion) {
    throw new DatabaseError(
      'newer-release',
      `Schema version ${storedVersion} is newer than ${expectedVersion}`,
    );
  }
  return storedVersion === expectedVersion ? 'current' : 'outdated';
}

/**
 * Applies the pending migrations in one transaction. The migrator commits before foreign keys can
 * be checked, so a database with records must first be migrated as an in-memory copy.
 */
export async function applyMigrations(store: Store): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table deletes its child rows.
  store.connection.execSync('PRAGMA foreign_keys = OFF');
  await migrate(store.db, migrations);
  const violations = store.connection.getAllSync('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new Error(`foreign_key_check found ${violations.length} violations after migration`);
  }
  enableForeignKeys(store);
}

export function enableForeignKeys({ connection }: Store): void {
  connection.execSync('PRAGMA foreign_keys = ON');
}

/** The settings row is written last, so a database without it was never completely set up. */
export function hasSettings(store: Store): boolean {
  return findRow(store, settings, SETTINGS_ROW_ID) !== undefined;
}

/** Brings the schema up to date and, in a new database, stores `defaultSettings`. */
export async function migrateStore(store: Store, defaultSettings: Settings): Promise<void> {
  await applyMigrations(store);
  if (!hasSettings(store)) insertRow(store, settings, { id: SETTINGS_ROW_ID, ...defaultSettings });
}
