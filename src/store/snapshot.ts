import { getTableColumns, gt, sql } from 'drizzle-orm';

import {
  createRecordLists,
  type LedgerSnapshot,
  LIST_NAMES,
  type ListName,
  type RecordTypes,
} from '../ledger/storage/snapshot';
import { markBackedUp, recordChangeDate } from './change-dates';
import { verifyStructureOnce } from './integrity';
import { getSettings } from './queries/settings';
import { settings, SETTINGS_ROW_ID } from './schema';
import { LIST_TABLES } from './snapshot-tables';
import type { Store } from './store';
import { deleteRow, insertRow, insertRows, prepareOncePerTable } from './table-statements';
import { runTransaction } from './transaction';

/** Keeps one result below 1 MiB, even when every row has a note of the maximum length. */
const PAGE_ROW_COUNT = 200;

const ROWID = sql<number>`rowid`;

const selectPage = prepareOncePerTable(({ db }, table) =>
  db
    .select({ ...getTableColumns(table), rowid: ROWID })
    .from(table)
    .where(gt(ROWID, sql.placeholder('lastRowid')))
    .orderBy(ROWID)
    .limit(PAGE_ROW_COUNT)
    .prepare(),
);
const deleteAllRows = prepareOncePerTable(({ db }, table) => db.delete(table).prepare());

/** Reads every record in insertion order. It is synchronous, so no write can fall between pages. */
export function readSnapshot(store: Store): LedgerSnapshot {
  return { settings: getSettings(store), ...createRecordLists((name) => readList(store, name)) };
}

/**
 * Replaces every record and the settings in one transaction. Not a command: it has no Undo.
 * `backupCreatedAt` is given when `snapshot` comes from a backup file, which then counts as the
 * last backup.
 */
export function replaceSnapshot(
  store: Store,
  snapshot: LedgerSnapshot,
  backupCreatedAt?: string,
): void {
  verifyStructureOnce(store);
  runTransaction(store, () => {
    for (const name of [...LIST_NAMES].reverse()) deleteAllRows(store, LIST_TABLES[name]).run();
    for (const name of LIST_NAMES) insertRows(store, LIST_TABLES[name], snapshot[name]);
    // During a recovery the row does not exist yet.
    deleteRow(store, settings, SETTINGS_ROW_ID);
    insertRow(store, settings, { ...snapshot.settings, id: SETTINGS_ROW_ID });
    recordChangeDate(store);
    if (backupCreatedAt !== undefined) markBackedUp(store, backupCreatedAt);
  });
}

function readList<Name extends ListName>(store: Store, name: Name): RecordTypes[Name][] {
  const statement = selectPage(store, LIST_TABLES[name]);
  const records: unknown[] = [];
  let lastRowid = 0;
  let page;
  do {
    page = statement.all({ lastRowid });
    for (const { rowid, ...record } of page) {
      records.push(record);
      lastRowid = rowid;
    }
  } while (page.length === PAGE_ROW_COUNT);
  return records as RecordTypes[Name][];
}
