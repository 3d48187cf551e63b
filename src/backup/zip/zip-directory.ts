import { strFromU8 } from 'fflate';

import type { ReadableFile } from '../../ports/files';
import { MAX_ZIP_DIRECTORY_BYTES, MAX_ZIP_ENTRY_COUNT } from '../format';
import { createBackupError } from '../refusals';

// fflate's streaming reader ends an entry at the first bytes that resemble a signature, and its
// other readers need the whole archive in memory. Offsets follow PKWARE's APPNOTE, section 4.3.

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  packedBytes: number;
  unpackedBytes: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  sizeBytes: number;
  offset: number;
}

const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const END_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_END_SIGNATURE = 0x06064b50;
/** The Zip64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 76;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Marks a 32-bit field whose value is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ORDER = ['unpackedBytes', 'packedBytes', 'headerOffset'] as const;

/** Reads the central directory. Throws a `RangeError` when it is malformed. */
export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[]> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(file);
  if (entryCount > MAX_ZIP_ENTRY_COUNT || sizeBytes > MAX_ZIP_DIRECTORY_BYTES) {
    throw createBackupError('The zip holds more files than a backup can have');
  }

  const view = await readView(file, offset, sizeBytes);
  const entries: ZipEntry[] = [];
  let position = 0;
  while (position < sizeBytes) {
    if (view.getUint32(position, true) !== ENTRY_SIGNATURE) {
      throw new RangeError(`No central directory entry at offset ${offset + position}`);
    }
    const nameStart = position + ENTRY_HEADER_BYTES;
    const extraStart = nameStart + view.getUint16(position + 28, true);
    const commentStart = extraStart + view.getUint16(position + 30, true);
    const entry = {
      name: decodeEntryName(sliceView(view, nameStart, extraStart)),
      isEncrypted: (view.getUint16(position + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(position + 10, true),
      checksum: view.getInt32(position + 16, true),
      packedBytes: view.getUint32(position + 20, true),
      unpackedBytes: view.getUint32(position + 24, true),
      headerOffset: view.getUint32(position + 42, true),
    };
    applyZip64Fields(entry, sliceView(view, extraStart, commentStart));
    entries.push(entry);
    position = commentStart + view.getUint16(position + 32, true);
  }
  if (entries.length !== entryCount) {
    throw new RangeError(`Expected ${entryCount} zip entries, found ${entries.length}`);
  }
  return entries;
}

export async function readView(
  file: ReadableFile,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  if (offset + byteCount > file.sizeBytes) {
    throw new RangeError(`${byteCount} bytes at offset ${offset} exceed size ${file.sizeBytes}`);
  }
  const bytes = await file.readRange(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function toBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

/** Windows PowerShell writes "\" as the separator. */
export function decodeEntryName(view: DataView): string {
  return strFromU8(toBytes(view)).replaceAll('\\', '/');
}

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  const maxTailBytes = ZIP64_END_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
  const tailBytes = Math.min(file.sizeBytes, maxTailBytes);
  const tail = await readView(file, file.sizeBytes - tailBytes, tailBytes);

  let end = tailBytes - END_RECORD_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end -= 1;
  if (end < 0) throw new RangeError(`No zip end record in the last ${tailBytes} bytes`);

  const zip64End = end - ZIP64_END_BYTES;
  if (zip64End >= 0 && tail.getUint32(zip64End, true) === ZIP64_END_SIGNATURE) {
    return {
      entryCount: getUint64(tail, zip64End + 32),
      sizeBytes: getUint64(tail, zip64End + 40),
      offset: getUint64(tail, zip64End + 48),
    };
  }
  return {
    entryCount: tail.getUint16(end + 10, true),
    sizeBytes: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true),
  };
}

function applyZip64Fields(entry: ZipEntry, extraFields: DataView): void {
  const markedKeys = ZIP64_FIELD_ORDER.filter((key) => entry[key] === ZIP64_MARKER);
  if (markedKeys.length === 0) return;

  let position = 0;
  while (extraFields.getUint16(position, true) !== ZIP64_EXTRA_FIELD_ID) {
    position += 4 + extraFields.getUint16(position + 2, true);
  }
  for (const [index, key] of markedKeys.entries()) {
    entry[key] = getUint64(extraFields, position + 4 + index * 8);
  }
}

function sliceView(view: DataView, start: number, end: number): DataView {
  if (end > view.byteLength) throw new RangeError(`End ${end} exceeds length ${view.byteLength}`);
  return new DataView(view.buffer, view.byteOffset + start, end - start);
}

function getUint64(view: DataView, position: number): number {
  return Number(view.getBigUint64(position, true));
}
