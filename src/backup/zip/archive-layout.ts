import { getPhotoPath, isPhotoFileName } from '../../ledger/expenses/photo-files';
import { getMaxUnpackedBytes, MAX_JSON_BYTES, MAX_PHOTO_BYTES } from '../format';
import { createBackupError, createNotABackupError, quoteValue } from '../refusals';
import type { ZipEntry } from './zip-directory';

export interface ArchiveLayout {
  jsonEntry: ZipEntry;
  /** Keyed by the photo's file name. */
  photoEntries: ReadonlyMap<string, ZipEntry>;
}

/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
/** Files that macOS and Windows add when a directory is zipped. */
const METADATA_PATH_PATTERN = /(^|\/)(\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;

/** Checks the names and declared sizes of a zip's entries, before anything is unpacked. */
export function resolveArchiveLayout(
  allEntries: readonly ZipEntry[],
  archiveBytes: number,
): ArchiveLayout {
  const entries = allEntries.filter(isContentEntry);
  const jsonEntry = entries.find(({ name }) => name.toLowerCase().endsWith('.json'));
  if (jsonEntry === undefined) throw createNotABackupError();

  const unsafeEntry = allEntries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name));
  if (unsafeEntry !== undefined) throw createEntryError(unsafeEntry, 'has an unsafe name');
  assertEntrySize(jsonEntry, MAX_JSON_BYTES);

  // A backup that was unpacked and zipped again has its files inside a directory.
  const rootDirectory = jsonEntry.name.slice(0, jsonEntry.name.lastIndexOf('/') + 1);
  const otherEntries = entries.filter((entry) => entry !== jsonEntry);
  const photoEntries = indexPhotoEntries(otherEntries, rootDirectory);

  const unpackedBytes = entries.reduce((total, entry) => total + getEntryBytes(entry), 0);
  if (unpackedBytes > getMaxUnpackedBytes(archiveBytes)) {
    throw createBackupError('The zip is too large when unpacked');
  }
  return { jsonEntry, photoEntries };
}

function isContentEntry({ name, unpackedBytes }: ZipEntry): boolean {
  const isDirectory = name.endsWith('/') && unpackedBytes === 0;
  return !isDirectory && !METADATA_PATH_PATTERN.test(name);
}

function indexPhotoEntries(
  entries: readonly ZipEntry[],
  rootDirectory: string,
): Map<string, ZipEntry> {
  const photoEntries = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const fileName = entry.name.slice(entry.name.lastIndexOf('/') + 1);
    if (!isPhotoFileName(fileName) || entry.name !== rootDirectory + getPhotoPath(fileName)) {
      throw createEntryError(entry, "doesn't belong in a backup");
    }
    if (photoEntries.has(fileName)) throw createEntryError(entry, 'appears twice');
    assertEntrySize(entry, MAX_PHOTO_BYTES);
    photoEntries.set(fileName, entry);
  }
  return photoEntries;
}

/** In a damaged archive, either size can be the larger one. */
function getEntryBytes({ packedBytes, unpackedBytes }: ZipEntry): number {
  return Math.max(packedBytes, unpackedBytes);
}

function assertEntrySize(entry: ZipEntry, maxBytes: number): void {
  if (getEntryBytes(entry) > maxBytes) throw createEntryError(entry, 'is too large');
}

function createEntryError({ name }: ZipEntry, fault: string): Error {
  return createBackupError(`The file ${quoteValue(name)} in the zip ${fault}`);
}
