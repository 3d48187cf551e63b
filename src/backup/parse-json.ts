import { ensureString } from 'ensure-string';

import { BACKUP_FORMAT, MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT, MAX_RECORD_COUNT } from './format';
import { createBackupError, createNotABackupError } from './refusals';

export type JsonObject = Readonly<Record<string, unknown>>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function parseJson(bytes: Uint8Array): unknown {
  const text = ensureString(bytes);
  assertBoundedStructure(text);
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes(BACKUP_FORMAT)
      ? createBackupError('The file is cut short or damaged')
      : createNotABackupError();
  }
}

/** `JSON.parse` can need 30 times the text's size in memory, and a stack frame for each level. */
function assertBoundedStructure(text: string): void {
  let depth = 0;
  let containerCount = 0;
  let valueCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    switch (text[index]) {
      case '"':
        index = findClosingQuote(text, index);
        break;
      case ',':
        valueCount += 1;
        if (valueCount > MAX_JSON_VALUE_COUNT) throw createTooManyRecordsError();
        break;
      case '{':
      case '[':
        depth += 1;
        containerCount += 1;
        if (depth > MAX_JSON_DEPTH) throw createBackupError('Its contents are nested too deeply');
        if (containerCount > MAX_RECORD_COUNT) throw createTooManyRecordsError();
        break;
      case '}':
      case ']':
        depth -= 1;
        break;
    }
  }
}

/** Returns the length of `text` for an unterminated string. */
function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index === -1 ? text.length : index;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

function createTooManyRecordsError(): Error {
  return createBackupError('It holds more records than a backup can have');
}
