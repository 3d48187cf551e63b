import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import type { DatabaseConnection } from '../../src/ports/database';

/**
 * Presents `node:sqlite` as an expo-sqlite connection, so that tests and the benchmark run
 * drizzle's real Expo driver. Foreign keys start off, as they do on a phone.
 */
export function openNodeConnection(path = ':memory:'): DatabaseConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  const connection = {
    prepareSync: (source: string) => prepareStatement(database, source),
    execSync: (source: string) => {
      database.exec(source);
    },
    getAllSync: (source: string, params: SQLInputValue[] = []) =>
      database.prepare(source).all(...params),
    closeSync: () => {
      database.close();
    },
  };
  return connection as unknown as DatabaseConnection;
}

function prepareStatement(database: DatabaseSync, source: string): object {
  const statement = database.prepare(source);
  const returnsRows = statement.columns().length > 0;

  function readRows(params: SQLInputValue[], asArrays: boolean): object {
    statement.setReturnArrays(asArrays);
    const rows = statement.all(...params);
    return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
  }

  return {
    executeSync: (params: SQLInputValue[]) =>
      returnsRows ? readRows(params, false) : statement.run(...params),
    executeForRawResultSync: (params: SQLInputValue[]) => readRows(params, true),
  };
}
