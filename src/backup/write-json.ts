import { strToU8 } from 'fflate';

import { type LedgerSnapshot, LIST_NAMES } from '../ledger/storage/snapshot';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';

const RECORDS_PER_CHUNK = 500;

/** Streams the JSON document as UTF-8, with one record on each line. */
export function* writeBackupJson(
  snapshot: LedgerSnapshot,
  createdAt: string,
): Generator<Uint8Array> {
  yield strToU8(
    [
      '{',
      `"format": "${BACKUP_FORMAT}",`,
      `"version": ${BACKUP_VERSION},`,
      `"createdAt": "${createdAt}",`,
      `"settings": ${JSON.stringify(snapshot.settings)}`,
    ].join('\n'),
  );
  for (const listName of LIST_NAMES) {
    yield strToU8(`,\n"${listName}": [`);
    yield* writeRecords(snapshot[listName]);
    yield strToU8('\n]');
  }
  yield strToU8('\n}\n');
}

function* writeRecords(records: readonly object[]): Generator<Uint8Array> {
  for (let index = 0; index < records.length; index += RECORDS_PER_CHUNK) {
    const lines = records
      .slice(index, index + RECORDS_PER_CHUNK)
      .map((record) => `\n  ${JSON.stringify(record)}`);
    yield strToU8((index === 0 ? '' : ',') + lines.join(','));
  }
}
