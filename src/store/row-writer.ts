import type { Store } from './store';
import {
  deleteRow,
  getRow,
  insertRow,
  type RowOf,
  type TableWithId,
  updateRow,
} from './table-statements';

/** One row that a command wrote, with what is needed to revert it. */
export type RowChange =
  | { type: 'insert'; table: TableWithId; id: string }
  | { type: 'update' | 'delete'; table: TableWithId; previousRow: RowOf<TableWithId> };

/** The only way for a command to write. It logs each change, which is all that Undo needs. */
export interface RowWriter {
  insert<Table extends TableWithId>(table: Table, row: RowOf<Table>): void;
  update<Table extends TableWithId>(table: Table, id: string, fields: Partial<RowOf<Table>>): void;
  /** Cascaded rows are not logged: a command that offers Undo deletes the children first. */
  delete(table: TableWithId, id: string): void;
}

export function createRowWriter(store: Store, changes: RowChange[]): RowWriter {
  return {
    insert(table, row) {
      insertRow(store, table, row);
      changes.push({ type: 'insert', table, id: row.id });
    },
    update(table, id, fields) {
      const previousRow = getRow(store, table, id);
      updateRow(store, table, { ...previousRow, ...fields, id });
      changes.push({ type: 'update', table, previousRow });
    },
    delete(table, id) {
      const previousRow = getRow(store, table, id);
      deleteRow(store, table, id);
      changes.push({ type: 'delete', table, previousRow });
    },
  };
}
