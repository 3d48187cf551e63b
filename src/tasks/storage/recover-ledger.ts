// A recovery requires a closed database, and leaves the new one closed.
import type { Backup } from '../../backup/read-backup';
import { PHOTO_DIRECTORY } from '../../ledger/expenses/photo-files';
import { getDefaultSettings } from '../../ledger/settings/default-settings';
import type { SafetyCopy } from '../../ledger/storage/safety-copies';
import { UserError } from '../../ledger/user-error';
import type { ReadableFile } from '../../ports/files';
import type { Services } from '../../ports/services';
import { applyMigrations, migrateStore } from '../../store/migrate';
import { replaceSnapshot } from '../../store/snapshot';
import type { Store } from '../../store/store';
import { restoreBackup } from '../backup/import-backup';
import type { ProgressListener } from '../task-context';
import { closeStore, DATABASE_NAME, openStore } from './ledger-database';
import { readSafetyCopy } from './safety-copies';
import { getImagePath, writeCopy } from './safety-copy-files';
import { shareTemporaryFile } from './temporary-files';

const SHARED_FILE_NAME = 'rent-ledger.db';

export async function recoverFromSafetyCopy(services: Services, copy: SafetyCopy): Promise<void> {
  const snapshot = await readSafetyCopy(services, copy);
  await replaceDatabase(services, async (store) => {
    await applyMigrations(store);
    replaceSnapshot(store, snapshot);
  });
}

export function recoverFromBackup(
  services: Services,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  return replaceDatabase(services, async (store) => {
    await applyMigrations(store);
    await restoreBackup({ services, store }, backup, onProgress);
  });
}

export function startEmptyLedger(services: Services): Promise<void> {
  const defaultSettings = getDefaultSettings(services.region);
  return replaceDatabase(services, (store) => migrateStore(store, defaultSettings));
}

export async function shareDatabaseFile(services: Services): Promise<void> {
  await shareUnchangedFile(services, await services.databases.openDatabaseFile(DATABASE_NAME));
}

export async function shareCopyFile(services: Services, copy: SafetyCopy): Promise<void> {
  await shareUnchangedFile(services, await services.files.openFile(getImagePath(copy)));
}

async function shareUnchangedFile(services: Services, file: ReadableFile | null): Promise<void> {
  if (file === null) throw new UserError('There is no file to share.');
  await shareTemporaryFile(services, SHARED_FILE_NAME, file.readChunks());
}

/**
 * `fillStore` must write the settings row in its last transaction. Until then `openLedger` reports
 * the ledger as missing, so an interrupted recovery leads back to the recovery screen.
 */
async function replaceDatabase(
  services: Services,
  fillStore: (store: Store) => Promise<void>,
): Promise<void> {
  await quarantineDatabase(services);
  const store = await openStore(services);
  try {
    await fillStore(store).finally(() => closeStore(store));
  } catch (error) {
    await services.databases.deleteDatabaseFile(DATABASE_NAME);
    throw error;
  }
}

async function quarantineDatabase(services: Services): Promise<void> {
  const { databases, files } = services;
  const file = await databases.openDatabaseFile(DATABASE_NAME);
  if (file === null || file.sizeBytes === 0) return;

  await writeCopy(services, {
    reason: 'quarantine',
    changeDate: null,
    // The file cannot be read, so it may refer to any photo that is stored now.
    manifest: { counts: null, photoFileNames: await files.listFiles(PHOTO_DIRECTORY) },
    writeImage: (path) => databases.moveDatabaseFile(DATABASE_NAME, path),
  });
}
