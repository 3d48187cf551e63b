import type { ReadableFile } from '../ports/files';
import { BYTES_PER_MEGABYTE, MAX_JSON_BYTES } from './format';
import { type BackupDocument, parseDocument } from './parse-document';
import { parseJson } from './parse-json';
import { createBackupError, createNotABackupError } from './refusals';
import { resolveArchiveLayout } from './zip/archive-layout';
import { listZipEntries, readZipEntry } from './zip/zip-reader';

export interface Backup extends BackupDocument {
  /** Keyed by the photo's file name. A reader works for as long as the backup file exists. */
  photoReaders: ReadonlyMap<string, () => Promise<Uint8Array>>;
}

const PREFIX_BYTES = 1024;
const ZIP_PREFIX = 'PK';

/**
 * Reads a backup, as a zip or as bare JSON according to its content, and checks all of it.
 * Throws a `UserError` that names the first fault.
 */
export async function readBackup(
  file: ReadableFile,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  if (file.sizeBytes === 0) throw createBackupError('The file is empty');
  const prefix = await readPrintablePrefix(file);
  if (prefix.startsWith(ZIP_PREFIX)) return readZipBackup(file, onProgress);
  if (!prefix.startsWith('{')) throw createNotABackupError();

  if (file.sizeBytes > MAX_JSON_BYTES) {
    throw createBackupError(`It is larger than ${MAX_JSON_BYTES / BYTES_PER_MEGABYTE} MB`);
  }
  return { ...parseDocument(parseJson(await file.readBytes())), photoReaders: new Map() };
}

/** Keeps printable ASCII only, which drops whitespace, a byte order mark and UTF-16's NUL bytes. */
async function readPrintablePrefix(file: ReadableFile): Promise<string> {
  const bytes = await file.readRange(0, Math.min(PREFIX_BYTES, file.sizeBytes));
  return String.fromCharCode(...bytes).replace(/[^!-~]/g, '');
}

async function readZipBackup(
  file: ReadableFile,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const entries = await listZipEntries(file);
  const { jsonEntry, photoEntries } = resolveArchiveLayout(entries, file.sizeBytes);
  const backupDocument = parseDocument(parseJson(await readZipEntry(file, jsonEntry)));

  const photoReaders = new Map<string, () => Promise<Uint8Array>>();
  for (const [fileName, entry] of photoEntries) {
    const readPhoto = (): Promise<Uint8Array> => readZipEntry(file, entry);
    // Verifies the checksum now, and discards the bytes, so that one photo is in memory at a time.
    await readPhoto();
    photoReaders.set(fileName, readPhoto);
    onProgress?.(photoReaders.size / photoEntries.size);
  }
  return { ...backupDocument, photoReaders };
}
