import { getMaxStartDay } from '../ledger/dates/tax-year';
import type { Settings } from '../ledger/records';
import {
  createRecordLists,
  type LedgerSnapshot,
  type ListName,
  type RecordTypes,
} from '../ledger/storage/snapshot';
import { checkConsistency } from './consistency/check-consistency';
import { allowNull, defineTimestamp, type Fields } from './fields';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';
import { isJsonObject, type JsonObject } from './parse-json';
import { createRecordError } from './record-error';
import { RECORD_FORMATS, SETTINGS_FIELDS } from './record-formats';
import {
  createBackupError,
  createNewerVersionError,
  createNotABackupError,
  quoteValue,
} from './refusals';
import { listUnknownKeys } from './unknown-keys';

export interface BackupDocument {
  createdAt: string | null;
  snapshot: LedgerSnapshot;
  /** Lists and fields that `snapshot` omits. One may be the damaged name of an optional one. */
  unknownKeys: string[];
}

const HEADER_FIELDS = { createdAt: allowNull(defineTimestamp('creation time')) };
/** Every other list is optional. */
const REQUIRED_LISTS = new Set<ListName>(['units', 'tenancies', 'charges', 'payments', 'expenses']);

/** Validates parsed JSON. Throws a `UserError` that names the first fault. */
export function parseDocument(json: unknown): BackupDocument {
  if (!isJsonObject(json) || json.format !== BACKUP_FORMAT) throw createNotABackupError();
  assertSupportedVersion(json.version);

  const { createdAt } = parseRecord({ createdAt: json.createdAt }, HEADER_FIELDS, (fault) =>
    createBackupError(`File header: ${fault}`),
  );
  const snapshot = {
    settings: parseSettings(json.settings),
    ...createRecordLists((listName) => parseList(json, listName)),
  };
  checkConsistency(snapshot);
  return { createdAt, snapshot, unknownKeys: listUnknownKeys(json) };
}

function assertSupportedVersion(version: unknown): void {
  if (version === BACKUP_VERSION) return;
  if (typeof version === 'number' && version > BACKUP_VERSION) throw createNewerVersionError();
  throw createBackupError("Its version number is missing or can't be read");
}

function parseSettings(value: unknown): Settings {
  if (value === undefined) throw createBackupError('Its settings are missing');
  const createError = (fault: string): Error => createBackupError(`Settings: ${fault}`);
  const settings = parseRecord(value, SETTINGS_FIELDS, createError);
  if (settings.taxYearStartDay > getMaxStartDay(settings.taxYearStartMonth)) {
    throw createError("the tax year starts on a day that some years don't have");
  }
  return settings;
}

function parseList<Name extends ListName>(json: JsonObject, listName: Name): RecordTypes[Name][] {
  const list: unknown = json[listName];
  if (list === undefined && !REQUIRED_LISTS.has(listName)) return [];
  if (!Array.isArray(list)) {
    throw createBackupError(`Its list "${listName}" is missing or can't be read`);
  }
  const { fields } = RECORD_FORMATS[listName];
  return list.map((value: unknown) =>
    parseRecord(value, fields, (fault) => createRecordError(json, listName, value, fault)),
  );
}

function parseRecord<Shape>(
  source: unknown,
  fields: Fields<Shape>,
  createError: (fault: string) => Error,
): Shape {
  if (!isJsonObject(source)) throw createError(`${quoteValue(source)} isn't a record`);

  const record: Partial<Shape> = {};
  for (const key in fields) {
    const { label, expectation, schema, normalize, getDefault } = fields[key];
    const isAbsent = source[key] === undefined || (source[key] === '' && schema.allows(null));
    const value = isAbsent ? getDefault?.(source) : (normalize?.(source[key]) ?? source[key]);
    if (value === undefined) throw createError(`the ${label} is missing`);
    if (!schema.allows(value)) {
      throw createError(`the ${label} is ${quoteValue(value)}, but must be ${expectation}`);
    }
    record[key] = value;
  }
  return record as Shape;
}
