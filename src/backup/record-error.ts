import { formatDate } from '../ledger/dates/date-format';
import { isIsoDate } from '../ledger/dates/dates';
import { MAX_TENANT_NAME_LENGTH } from '../ledger/limits';
import type { ListName } from '../ledger/storage/snapshot';
import { isJsonObject } from './parse-json';
import { listFields, RECORD_FORMATS } from './record-formats';
import { createBackupError } from './refusals';

/** The lists of a backup, before or after validation. */
type Lists = { readonly [Name in ListName]?: unknown };

/** Names the record at fault: "Payment 12 (6 Sep 2025, Priya Shah, Flat 2): `fault`". */
export function createRecordError(
  lists: Lists,
  listName: ListName,
  record: unknown,
  fault: string,
): Error {
  const recordNumber = getRecords(lists, listName).indexOf(record) + 1;
  const titles = listTitles(lists, listName, record);
  const details = titles.length > 0 ? ` (${titles.join(', ')})` : '';
  return createBackupError(`${RECORD_FORMATS[listName].noun} ${recordNumber}${details}: ${fault}`);
}

/** The titles of `record` and of its ancestors, as far as they are readable. */
function listTitles(lists: Lists, listName: ListName, record: unknown): string[] {
  if (!isJsonObject(record)) return [];
  const { titleKey, titlePrefix = '' } = RECORD_FORMATS[listName];
  const title = titleKey === undefined ? undefined : record[titleKey];
  const titles =
    typeof title === 'string' && title !== '' ? [titlePrefix + formatTitle(title)] : [];

  for (const [key, { referencedList }] of listFields(listName)) {
    if (referencedList === undefined) continue;
    const parent = getRecords(lists, referencedList).find(
      (candidate) => isJsonObject(candidate) && candidate.id === record[key],
    );
    if (parent !== undefined) return [...titles, ...listTitles(lists, referencedList, parent)];
  }
  return titles;
}

function formatTitle(title: string): string {
  return isIsoDate(title) ? formatDate(title) : title.slice(0, MAX_TENANT_NAME_LENGTH);
}

function getRecords(lists: Lists, listName: ListName): readonly unknown[] {
  const records = lists[listName];
  return Array.isArray(records) ? records : [];
}
