import { Column, is, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteSelectBuilder } from 'drizzle-orm/sqlite-core';

import { prepareOnce, type Store } from './store';

type Placeholders = Record<string, unknown>;

interface SelectQuery<Row> {
  prepare(): { all(): Row[]; values(placeholders?: Placeholders): unknown[][] };
}

/**
 * `prepareOnce` for a query that returns many rows. drizzle's own row mapping looks up the decoder
 * of every cell, which without a JIT compiler costs more than the query; this looks each up once.
 * `fields` is flat, and its SQL expressions are returned undecoded.
 */
export function prepareSelect<Fields extends Record<string, AnySQLiteColumn | SQL>, Row>(
  fields: Fields,
  buildQuery: (select: SQLiteSelectBuilder<Fields, 'sync', unknown>) => SelectQuery<Row>,
): (store: Store, placeholders?: Placeholders) => Row[] {
  const getStatement = prepareOnce(({ db }) => buildQuery(db.select(fields)).prepare());
  const decoders = Object.entries(fields).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : undefined,
  }));

  function decodeRow(values: readonly unknown[]): Row {
    const row: Record<string, unknown> = {};
    for (const { key, index, column } of decoders) {
      const value = values[index];
      row[key] = value === null || column === undefined ? value : column.mapFromDriverValue(value);
    }
    return row as Row;
  }

  return (store, placeholders) => getStatement(store).values(placeholders).map(decodeRow);
}
