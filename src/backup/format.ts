export const BACKUP_FORMAT = 'rent-ledger-backup';
export const BACKUP_VERSION = 1;

/** The name of the JSON document within a zip backup. */
export const JSON_ENTRY_NAME = 'backup.json';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

// A ledger of 200 units over 10 years has about 90,000 records, in 27 MB of JSON.
export const MAX_JSON_BYTES = 128 * BYTES_PER_MEGABYTE;
export const MAX_RECORD_COUNT = 500_000;
export const MAX_JSON_VALUE_COUNT = 6_000_000;
export const MAX_JSON_DEPTH = 8;

export const MAX_PHOTO_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_ZIP_ENTRY_COUNT = 200_000;
export const MAX_ZIP_DIRECTORY_BYTES = 48 * BYTES_PER_MEGABYTE;

/** Photos hardly compress, so only the JSON may be much larger than its share of the archive. */
export function getMaxUnpackedBytes(archiveBytes: number): number {
  return MAX_JSON_BYTES + 2 * archiveBytes;
}
