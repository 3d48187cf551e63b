import { Inflate, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '../../ports/files';
import { createBackupError, quoteValue } from '../refusals';
import {
  decodeEntryName,
  readView,
  readZipDirectory,
  toBytes,
  type ZipEntry,
} from './zip-directory';

const LOCAL_HEADER_BYTES = 30;
const STORED = 0;
const DEFLATED = 8;
/** Deflate expands about 1,000 times at most, so one step yields no more than about 16 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;
/** Input without output. A stored block, of up to 64 KB, is output only once it is complete. */
const MAX_PENDING_BYTES = 128 * 1024;

export async function listZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const entries = await refuseMalformedZip(
    readZipDirectory(file),
    'The zip is cut short or damaged',
  );
  if (entries.some((entry) => entry.isEncrypted)) {
    throw createBackupError('The zip is protected by a password');
  }
  if (entries.some((entry) => ![STORED, DEFLATED].includes(entry.compressionMethod))) {
    throw createBackupError("The zip uses a kind of compression that this app can't unpack");
  }
  return entries;
}

/** Returns the verified content. The caller must have checked the entry's declared sizes. */
export function readZipEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const fault = `The file ${quoteValue(entry.name)} in the zip is damaged`;
  return refuseMalformedZip(unpackEntry(file, entry), fault);
}

/** A `RangeError` means malformed content. Any other error is a failure to read the file. */
async function refuseMalformedZip<Result>(
  reading: Promise<Result>,
  fault: string,
): Promise<Result> {
  try {
    return await reading;
  } catch (error) {
    throw error instanceof RangeError ? createBackupError(fault) : error;
  }
}

async function unpackEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER_BYTES);
  const nameOffset = entry.headerOffset + LOCAL_HEADER_BYTES;
  const nameBytes = header.getUint16(26, true);
  const dataOffset = nameOffset + nameBytes + header.getUint16(28, true);

  // The checksum does not cover the name, but the archive holds the name twice.
  const localName = decodeEntryName(await readView(file, nameOffset, nameBytes));
  if (localName !== entry.name) {
    throw new RangeError(`Local name "${localName}" differs from "${entry.name}"`);
  }

  const packed = toBytes(await readView(file, dataOffset, entry.packedBytes));
  const content =
    entry.compressionMethod === STORED ? packed : inflateBounded(packed, entry.unpackedBytes);
  // Zeroed sizes and checksum describe a valid empty file, so a backup never holds one.
  if (content.length === 0) throw new RangeError(`Entry "${entry.name}" is empty`);
  if (computeChecksum(content) !== entry.checksum) {
    throw new RangeError(`CRC-32 mismatch in "${entry.name}"`);
  }
  return content;
}

/** Stops as soon as the output exceeds `maxBytes`. */
function inflateBounded(packed: Uint8Array, maxBytes: number): Uint8Array {
  const output = new Uint8Array(maxBytes);
  let outputBytes = 0;
  let pendingBytes = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputBytes);
    outputBytes += chunk.length;
    pendingBytes = chunk.length > 0 ? 0 : pendingBytes + INFLATE_STEP_BYTES;
  });
  try {
    for (let offset = 0; offset < packed.length; offset += INFLATE_STEP_BYTES) {
      const end = offset + INFLATE_STEP_BYTES;
      inflater.push(packed.subarray(offset, end), end >= packed.length);
      // After the end of the stream, fflate buffers further input in quadratic time.
      if (pendingBytes > MAX_PENDING_BYTES) break;
    }
  } catch (cause) {
    throw new RangeError(`Not a deflate stream of at most ${maxBytes} bytes`, { cause });
  }
  return output.subarray(0, outputBytes);
}

/** fflate exposes its CRC-32 only through a zip entry. */
function computeChecksum(content: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(content, true);
  return entry.crc;
}
