import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { DatabaseConnection } from '../ports/database';
import type { Services } from '../ports/services';

export type StoreServices = Pick<Services, 'getCurrentTime' | 'createId'>;

/** An open database, with the clock and id generator that its commands use. */
export interface Store extends StoreServices {
  connection: DatabaseConnection;
  db: ExpoSQLiteDatabase;
}

type DriverClient = Parameters<typeof drizzle>[0];

/** An upper limit: the cache grows only to the size of the file, about 4 MB after ten years. */
const MAX_PAGE_CACHE_KIB = 64 * 1024;

export function createStore(
  connection: DatabaseConnection,
  { getCurrentTime, createId }: StoreServices,
): Store {
  // The driver's type names the whole expo-sqlite class, but it calls only `prepareSync`.
  return { connection, db: drizzle(connection as DriverClient), getCurrentTime, createId };
}

/** With SQLite's default of 2 MB, a restore writes and reads the same index pages many times. */
export function enlargePageCache({ connection }: Store): void {
  connection.execSync(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB}`);
}

/**
 * Prepares statements on first use and reuses them for the life of the connection. Every
 * statement must go through this: drizzle never finalises one, so each unprepared query leaks.
 */
export function prepareOnce<Statement extends object>(
  prepare: (store: Store) => Statement,
): (store: Store) => Statement {
  const statementsByConnection = new WeakMap<DatabaseConnection, Statement>();
  return (store) => {
    let statement = statementsByConnection.get(store.connection);
    if (statement === undefined) {
      statement = prepare(store);
      statementsByConnection.set(store.connection, statement);
    }
    return statement;
  };
}
