import type { SQLiteDatabase } from 'expo-sqlite';

import type { ReadableFile } from './files';

/** The part of an expo-sqlite connection that the app and drizzle's driver call. */
export type DatabaseConnection = Pick<
  SQLiteDatabase,
  | 'prepareSync'
  | 'execSync'
  | 'getAllSync'
  | 'getAllAsync'
  | 'serializeSync'
  | 'serializeAsync'
  | 'closeSync'
>;

/** The SQLite files in the app's data directory. */
export interface Databases extends DatabaseFiles {
  /** Creates the file if it does not exist. */
  openDatabase(name: string): Promise<DatabaseConnection>;
  /** Resolves to an image of the database: the bytes of its file between two transactions. */
  serializeDatabase(connection: DatabaseConnection): Promise<Uint8Array>;
  /** Opens a writable in-memory copy of `image`, which must not be empty. */
  deserializeDatabase(image: Uint8Array): Promise<DatabaseConnection>;
}

/** Access to a database's file that bypasses SQLite. The database must be closed. */
export interface DatabaseFiles {
  /** Resolves to null when the file does not exist. */
  openDatabaseFile(name: string): Promise<ReadableFile | null>;
  /** Moves the file, unchanged, to `path` in the `FileStorage`. */
  moveDatabaseFile(name: string, path: string): Promise<void>;
  /** Also deletes the journal. Does nothing when the file does not exist. */
  deleteDatabaseFile(name: string): Promise<void>;
}
