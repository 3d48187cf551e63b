import { writeBackupJson } from '../../src/backup/write-json';
import { readSnapshot } from '../../src/store/snapshot';

export const PHOTO_NAME = 'receipt.jpg';
/** Contains the signatures of a local header, a data descriptor and an end record. */
export const PHOTO_BYTES = Buffer.from(
  '\xff\xd8 PK\x03\x04 PK\x07\x08 PK\x05\x06 \xff\xd9',
  'latin1',
);

const ZIP_ENTRY_HEADER_BYTES = 46;

export function createMemoryFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'picked-file',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    release: async () => undefined,
  };
}

/** Overwrites fields of the central directory's entry for `name`. */
export function patchZipEntry(zip, name, { flags, compressionMethod, unpackedBytes }) {
  const entry = zip.subarray(zip.lastIndexOf(name) - ZIP_ENTRY_HEADER_BYTES);
  if (flags !== undefined) entry.writeUInt16LE(flags, 8);
  if (compressionMethod !== undefined) entry.writeUInt16LE(compressionMethod, 10);
  if (unpackedBytes !== undefined) entry.writeUInt32LE(unpackedBytes, 24);
}

/** The parsed JSON of a backup of `store`. */
export function readBackupJson(store) {
  return toBackupJson(readSnapshot(store));
}

export function toBackupJson(snapshot) {
  const chunks = writeBackupJson(snapshot, '2025-03-15T09:00:00.000Z');
  return JSON.parse(Buffer.concat([...chunks]).toString());
}
