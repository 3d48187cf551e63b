import { LIST_NAMES } from '../ledger/storage/snapshot';
import { isJsonObject, type JsonObject } from './parse-json';
import { RECORD_FORMATS, SETTINGS_FIELDS } from './record-formats';

const HEADER_KEYS = ['format', 'version', 'createdAt', 'settings'];
/** They describe the phone that wrote the file, so omitting them loses no record. */
const LOCAL_LIST_NAMES = ['packetExports', 'cachedFlags'];

/** The distinct names of the document's lists and fields that this release does not define. */
export function listUnknownKeys(json: JsonObject): string[] {
  const unknownKeys = new Set<string>();
  function collectKeys(records: unknown, knownKeys: readonly string[]): void {
    for (const record of [records].flat().filter(isJsonObject)) {
      for (const key in record) if (!knownKeys.includes(key)) unknownKeys.add(key);
    }
  }

  collectKeys(json, [...HEADER_KEYS, ...LIST_NAMES, ...LOCAL_LIST_NAMES]);
  collectKeys(json.settings, Object.keys(SETTINGS_FIELDS));
  for (const name of LIST_NAMES) collectKeys(json[name], Object.keys(RECORD_FORMATS[name].fields));
  return [...unknownKeys];
}
