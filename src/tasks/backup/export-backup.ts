import { JSON_ENTRY_NAME } from '../../backup/format';
import { writeBackupJson } from '../../backup/write-json';
import { writeZip, type ZipInput } from '../../backup/zip/zip-writer';
import { formatCompactDate } from '../../ledger/dates/date-format';
import { getLocalDate } from '../../ledger/dates/dates';
import { getPhotoPath } from '../../ledger/expenses/photo-files';
import { listPhotoFileNames } from '../../ledger/storage/ledger-summary';
import type { FileStorage } from '../../ports/files';
import { recordBackup } from '../../store/change-dates';
import { readSnapshot } from '../../store/snapshot';
import { createTemporaryFile } from '../storage/temporary-files';
import type { ProgressListener, TaskContext } from '../task-context';
import { yieldToEventLoop } from '../yield-to-event-loop';

interface BackupFile {
  path: string;
  createdAt: string;
}

/**
 * Opens the share sheet on a new backup. A cancelled share resolves like a finished one, so the
 * caller asks the user before it passes `createdAt` to `recordBackup`.
 */
export async function shareBackup(
  context: TaskContext,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const backupFile = await writeBackupFile(context, onProgress);
  await context.services.shareSheet.shareFile(backupFile.path);
  return backupFile;
}

/** Saves a new backup in a directory that the user picks, and records it once it is verified. */
export async function saveBackupToDirectory(
  context: TaskContext,
  onProgress?: ProgressListener,
): Promise<'saved' | 'cancelled'> {
  const { filePicker, files } = context.services;
  const { path, createdAt } = await writeBackupFile(context, onProgress);
  try {
    const outcome = await filePicker.saveToDirectory(path);
    if (outcome === 'saved') recordBackup(context.store, createdAt);
    return outcome;
  } finally {
    await files.deleteFile(path);
  }
}

async function writeBackupFile(
  { services: { files }, store }: TaskContext,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  await yieldToEventLoop();
  const now = store.getCurrentTime();
  const createdAt = now.toISOString();
  const snapshot = readSnapshot(store);
  const jsonChunks = writeBackupJson(snapshot, createdAt);
  const photoFileNames = listPhotoFileNames(snapshot);
  const isZip = photoFileNames.length > 0;

  const stem = `rent-ledger-backup-${formatCompactDate(getLocalDate(now))}`;
  const fileName = `${stem}.${isZip ? 'zip' : 'json'}`;
  const chunks = isZip
    ? writeZip(openZipInputs(files, jsonChunks, photoFileNames, onProgress), now)
    : jsonChunks;
  return {
    path: await createTemporaryFile(files, fileName, (path) => files.writeFile(path, chunks)),
    createdAt,
  };
}

async function* openZipInputs(
  files: FileStorage,
  jsonChunks: Iterable<Uint8Array>,
  photoFileNames: readonly string[],
  onProgress?: ProgressListener,
): AsyncGenerator<ZipInput> {
  yield { name: JSON_ENTRY_NAME, chunks: jsonChunks };
  for (const [index, path] of photoFileNames.map(getPhotoPath).entries()) {
    const photo = await files.openFile(path);
    // A lost photo must not prevent a backup of everything else. The import reports it.
    if (photo !== null && photo.sizeBytes > 0) yield { name: path, chunks: photo.readChunks() };
    onProgress?.((index + 1) / photoFileNames.length);
  }
}
