import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import type { DatabaseConnection } from '../../src/ports/database';

/**
 * Presents `node:sqlite` as an expo-sqlite connection, so that tests and the benchmark run
 * drizzle's real Expo driver. Foreign keys start off, as they do on a phone.
 */
export function openNodeConnection(path = ':memory:'): DatabaseConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  const getAllSync = (source: string, params: SQLInputValue[] = []): unknown[] =>
    database.prepare(source).all(...params);
  const connection = {
    prepareSync: (source: string) => prepareStatement(database, source),
    execSync: (source: string) => {
      database.exec(source);
    },
    getAllSync,
    getAllAsync: (source: string) => Promise.try(() => getAllSync(source)),
    // With a rollback journal, the file holds the whole database between two transactions.
    serializeSync: () => readFileSync(path),
    closeSync: () => {
      database.close();
    },
  };
  return connection as unknown as DatabaseConnection;
}

/** Opens `image` as a temporary file, since `node:sqlite` can deserialize only from Node 24.16. */
export function openNodeImage(image: Uint8Array): DatabaseConnection {
  const path = join(tmpdir(), `rent-ledger-image-${randomUUID()}.db`);
  writeFileSync(path, image);
  const connection = openNodeConnection(path);
  return {
    ...connection,
    closeSync: () => {
      connection.closeSync();
      rmSync(path);
    },
  };
}

function prepareStatement(database: DatabaseSync, source: string): object {
  const statement = database.prepare(source);

  function readRows(params: SQLInputValue[], asArrays: boolean): object {
    statement.setReturnArrays(asArrays);
    const rows = statement.all(...params);
    return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
  }

  return {
    executeSync: (params: SQLInputValue[]) =>
      statement.columns().length > 0 ? readRows(params, false) : statement.run(...params),
    executeForRawResultSync: (params: SQLInputValue[]) => readRows(params, true),
  };
}
