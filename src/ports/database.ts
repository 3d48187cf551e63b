import type { SQLiteDatabase } from 'expo-sqlite';

/** The part of an expo-sqlite connection that the store and drizzle's driver call. */
export type DatabaseConnection = Pick<
  SQLiteDatabase,
  'prepareSync' | 'execSync' | 'getAllSync' | 'closeSync'
>;

/** The SQLite files in the app's data directory. */
export interface Databases {
  /** Creates the file if it does not exist. */
  openDatabase(name: string): Promise<DatabaseConnection>;
}
