import { getLocalDate, type IsoDate } from '../ledger/dates/dates';
import { CHANGE_DATES_ROW_ID, changeDates, settings, SETTINGS_ROW_ID } from './schema';
import type { Store } from './store';
import { findRow, getRow, insertRow, updateRow } from './table-statements';
import { runTransaction } from './transaction';

export interface ChangeDates {
  /** Null while the last backup holds every change. */
  firstSinceBackup: IsoDate | null;
  latest: IsoDate;
}

/** Undefined until the ledger's first change. */
export function findChangeDates(store: Store): ChangeDates | undefined {
  return findRow(store, changeDates, CHANGE_DATES_ROW_ID);
}

/** Call within the transaction of the change. Only the first change of a day writes the row. */
export function recordChangeDate(store: Store): void {
  const today = getLocalDate(store.getCurrentTime());
  const stored = findChangeDates(store);
  if (stored?.latest === today && stored.firstSinceBackup !== null) return;

  const firstSinceBackup = stored?.firstSinceBackup ?? today;
  const row = { id: CHANGE_DATES_ROW_ID, firstSinceBackup, latest: today };
  if (stored === undefined) insertRow(store, changeDates, row);
  else updateRow(store, changeDates, row);
}

/** Call within a transaction. Declares that a backup made at `createdAt` holds every change. */
export function markBackedUp(store: Store, createdAt: string): void {
  const storedSettings = getRow(store, settings, SETTINGS_ROW_ID);
  updateRow(store, settings, { ...storedSettings, lastBackupAt: createdAt });

  const storedDates = findRow(store, changeDates, CHANGE_DATES_ROW_ID);
  if (storedDates !== undefined) {
    updateRow(store, changeDates, { ...storedDates, firstSinceBackup: null });
  }
}

/** Not a command: a command would itself count as a change since the backup. */
export function recordBackup(store: Store, createdAt: string): void {
  runTransaction(store, () => markBackedUp(store, createdAt));
}
