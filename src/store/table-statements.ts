import { eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { verifyStructureOnce } from './integrity';
import { prepareOnce, type Store } from './store';

export type TableWithId = SQLiteTable & { id: AnySQLiteColumn };
export type RowOf<Table extends TableWithId> = Table['$inferSelect'] & { id: string };

const BATCH_ROW_COUNT = 100;

const getSelectStatement = prepareOncePerTable(({ db }, table) =>
  db
    .select()
    .from(table)
    .where(eq(table.id, sql.placeholder('id')))
    .prepare(),
);
const getInsertStatement = prepareOncePerTable(({ db }, table) =>
  db.insert(table).values(createPlaceholders(table)).prepare(),
);
const getBatchInsertStatement = prepareOncePerTable(({ db }, table) => {
  const rows = Array.from({ length: BATCH_ROW_COUNT }, (_, rowIndex) =>
    createPlaceholders(table, `${rowIndex}.`),
  );
  return db.insert(table).values(rows).prepare();
});
const getUpdateStatement = prepareOncePerTable(({ db }, table) => {
  const { id, ...placeholders } = createPlaceholders(table);
  return db.update(table).set(placeholders).where(eq(table.id, id)).prepare();
});
const getDeleteStatement = prepareOncePerTable(({ db }, table) =>
  db
    .delete(table)
    .where(eq(table.id, sql.placeholder('id')))
    .prepare(),
);

export function findRow<Table extends TableWithId>(
  store: Store,
  table: Table,
  id: string,
): RowOf<Table> | undefined {
  return getSelectStatement(store, table).get({ id }) as RowOf<Table> | undefined;
}

export function getRow<Table extends TableWithId>(
  store: Store,
  table: Table,
  id: string,
): RowOf<Table> {
  const row = findRow(store, table, id);
  if (row === undefined) {
    throw new Error(`No row with id "${id}" in table "${getTableName(table)}"`);
  }
  return row;
}

export function insertRow<Table extends TableWithId>(
  store: Store,
  table: Table,
  row: RowOf<Table>,
): void {
  verifyStructureOnce(store);
  getInsertStatement(store, table).run(row);
}

/** Inserts `rows` in order, in batches, since each statement is a synchronous native call. */
export function insertRows(
  store: Store,
  table: TableWithId,
  rows: readonly { id: string }[],
): void {
  verifyStructureOnce(store);
  const batchedRowCount = rows.length - (rows.length % BATCH_ROW_COUNT);
  for (let offset = 0; offset < batchedRowCount; offset += BATCH_ROW_COUNT) {
    const values: Record<string, unknown> = {};
    for (const [rowIndex, row] of rows.slice(offset, offset + BATCH_ROW_COUNT).entries()) {
      for (const [key, value] of Object.entries(row)) values[`${rowIndex}.${key}`] = value;
    }
    getBatchInsertStatement(store, table).run(values);
  }
  for (const row of rows.slice(batchedRowCount)) insertRow(store, table, row);
}

export function updateRow<Table extends TableWithId>(
  store: Store,
  table: Table,
  row: RowOf<Table>,
): void {
  verifyStructureOnce(store);
  getUpdateStatement(store, table).run(row);
}

export function deleteRow(store: Store, table: TableWithId, id: string): void {
  verifyStructureOnce(store);
  getDeleteStatement(store, table).run({ id });
}

function createPlaceholders(table: TableWithId, prefix = ''): Record<string, unknown> {
  const keys = Object.keys(getTableColumns(table));
  return Object.fromEntries(keys.map((key) => [key, sql.placeholder(prefix + key)]));
}

export function prepareOncePerTable<Statement>(
  prepare: (store: Store, table: TableWithId) => Statement,
): (store: Store, table: TableWithId) => Statement {
  const getStatementsByTable = prepareOnce(() => new Map<TableWithId, Statement>());
  return (store, table) => {
    const statementsByTable = getStatementsByTable(store);
    const statement = statementsByTable.get(table) ?? prepare(store, table);
    statementsByTable.set(table, statement);
    return statement;
  };
}
