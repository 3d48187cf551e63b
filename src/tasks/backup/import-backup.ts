import { dequal } from 'dequal';

import { type Backup, readBackup } from '../../backup/read-backup';
import {
  createPhotoFileName,
  getPhotoPath,
  PHOTO_DIRECTORY,
} from '../../ledger/expenses/photo-files';
import { listPhotoFileNames } from '../../ledger/storage/ledger-summary';
import type { Services } from '../../ports/services';
import { replaceSnapshot } from '../../store/snapshot';
import type { ProgressListener, TaskContext } from '../task-context';
import { yieldToEventLoop } from '../yield-to-event-loop';

/** The transaction reports no progress, so its share of the work is a single step. */
const PHOTO_PROGRESS_FRACTION = 0.7;

/** A backup that passed every check. */
export interface PickedBackup extends Backup {
  /** Photos that are in neither the file nor this phone. `snapshot` omits their records. */
  missingPhotoCount: number;
  /** Deletes the picker's copy of the file. Call it after the restore, or instead of one. */
  release: () => Promise<void>;
}

/** Resolves to null when the user cancels the picker. It needs no database and writes nothing. */
export async function pickBackup(
  { filePicker, files }: Pick<Services, 'filePicker' | 'files'>,
  onProgress?: ProgressListener,
): Promise<PickedBackup | null> {
  const file = await filePicker.pickFile();
  if (file === null) return null;
  // The copy is in the system's cache, so a failure to delete it must not fail the import.
  const release = (): Promise<void> => file.release().catch(console.warn);
  try {
    const backup = await readBackup(file, onProgress);
    return { ...omitMissingPhotos(backup, await files.listFiles(PHOTO_DIRECTORY)), release };
  } catch (error) {
    await release();
    throw error;
  }
}

/**
 * "Replace my data". Photos are added first and none is overwritten, then one transaction replaces
 * the records. An interruption therefore leaves the old ledger or the new one, with all its photos.
 */
export async function restoreBackup(
  { services, store }: TaskContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const storedFileNames = await storePhotos(services, backup, (fraction) =>
    onProgress?.(fraction * PHOTO_PROGRESS_FRACTION),
  );
  onProgress?.(PHOTO_PROGRESS_FRACTION);
  await yieldToEventLoop();
  const expensePhotos = backup.snapshot.expensePhotos.map((photo) => ({
    ...photo,
    fileName: storedFileNames.get(photo.fileName) ?? photo.fileName,
  }));
  replaceSnapshot(store, { ...backup.snapshot, expensePhotos }, backup.createdAt ?? undefined);
}

function omitMissingPhotos(
  backup: Backup,
  storedFileNames: readonly string[],
): Omit<PickedBackup, 'release'> {
  const availableNames = new Set([...storedFileNames, ...backup.photoReaders.keys()]);
  const { snapshot } = backup;
  const expensePhotos = snapshot.expensePhotos.filter(({ fileName }) =>
    availableNames.has(fileName),
  );
  const missingNames = listPhotoFileNames(snapshot).filter((name) => !availableNames.has(name));
  return {
    ...backup,
    snapshot: { ...snapshot, expensePhotos },
    missingPhotoCount: missingNames.length,
  };
}

/** Maps each photo's name in the backup to its name on this phone. */
async function storePhotos(
  services: Services,
  { photoReaders }: Backup,
  onProgress: ProgressListener,
): Promise<Map<string, string>> {
  const storedFileNames = new Map<string, string>();
  for (const [fileName, readPhoto] of photoReaders) {
    storedFileNames.set(fileName, await storePhoto(services, fileName, await readPhoto()));
    onProgress(storedFileNames.size / photoReaders.size);
  }
  return storedFileNames;
}

/** Returns `fileName`, or a new name when a different photo already has that one. */
async function storePhoto(
  { files, createId }: Services,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const existingFile = await files.openFile(getPhotoPath(fileName));
  if (existingFile !== null && dequal(await existingFile.readBytes(), bytes)) return fileName;

  const storedFileName = existingFile === null ? fileName : createPhotoFileName(createId());
  await files.writeFile(getPhotoPath(storedFileName), [bytes]);
  return storedFileName;
}
