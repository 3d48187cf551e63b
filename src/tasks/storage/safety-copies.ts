import type { CopyReason, SafetyCopy } from '../../ledger/storage/safety-copies';
import type { LedgerSnapshot } from '../../ledger/storage/snapshot';
import { UserError } from '../../ledger/user-error';
import type { Services } from '../../ports/services';
import { findChangeDates } from '../../store/change-dates';
import { type DatabaseProblem, getDatabaseProblem } from '../../store/database-error';
import { listReferencedPhotoNames } from '../../store/queries/photos';
import { countRecords } from '../../store/queries/record-counts';
import { getSettings } from '../../store/queries/settings';
import { runQuery } from '../../store/run-query';
import { readSnapshot, replaceSnapshot } from '../../store/snapshot';
import type { TaskContext } from '../task-context';
import { readDatabaseImage } from './database-image';
import { storageMutex } from './ledger-database';
import { getImagePath, writeCopy } from './safety-copy-files';

const COPY_FAILED_MESSAGE =
  "Couldn't make a safety copy, so nothing was changed. Check that the phone has free space, then try again.";

const UNUSABLE_COPY_MESSAGES: Record<Exclude<DatabaseProblem, 'unavailable'>, string> = {
  damaged: 'This copy is damaged. Choose another one.',
  missing: 'This copy is empty. Choose another one.',
  'migration-failed': "This version of the app can't open this copy. Choose another one.",
  'newer-release': 'This copy is from a newer version of the app. Update the app to restore it.',
};

/** Makes a safety copy, then runs `action`. If the copy fails, `action` does not run. */
export function runWithSafetyCopy<Result>(
  context: TaskContext,
  reason: CopyReason,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  return storageMutex.runExclusive(async () => {
    await createSafetyCopy(context, reason).catch((cause: unknown) => {
      throw new UserError(COPY_FAILED_MESSAGE, { cause });
    });
    return action();
  });
}

/**
 * Writes a copy only after opening it as a restore would, so a damaged database never displaces a
 * good copy. The caller must hold `storageMutex`.
 */
export async function createSafetyCopy(
  { services, store }: TaskContext,
  reason: CopyReason,
): Promise<void> {
  const image = await services.databases.serializeDatabase(store.connection);
  const { latestChangeDate, ...manifest } = await readDatabaseImage(services, image, (copy) => ({
    latestChangeDate: findChangeDates(copy)?.latest ?? null,
    counts: countRecords(copy),
    photoFileNames: runQuery(copy, listReferencedPhotoNames),
  }));
  await writeCopy(services, {
    reason,
    changeDate: reason === 'daily' ? latestChangeDate : null,
    manifest,
    writeImage: (path) => services.files.writeFile(path, [image]),
  });
}

/** Reads the records of `copy` in the current schema, whichever schema it was made with. */
export async function readSafetyCopy(
  services: Services,
  copy: SafetyCopy,
): Promise<LedgerSnapshot> {
  const file = await services.files.openFile(getImagePath(copy));
  if (file === null) throw new UserError('This copy is no longer kept. Choose another one.');
  try {
    return await readDatabaseImage(services, await file.readBytes(), readSnapshot);
  } catch (error) {
    const problem = getDatabaseProblem(error);
    // No `cause` is attached: it would be taken for damage to the ledger's own database.
    throw problem === 'unavailable' ? error : new UserError(UNUSABLE_COPY_MESSAGES[problem]);
  }
}

/** Replaces the records and settings in one transaction. The date of the last backup stays. */
export async function restoreSafetyCopy(context: TaskContext, copy: SafetyCopy): Promise<void> {
  const { services, store } = context;
  const snapshot = await readSafetyCopy(services, copy);
  await runWithSafetyCopy(context, 'restore', () => {
    const { lastBackupAt } = getSettings(store);
    replaceSnapshot(store, { ...snapshot, settings: { ...snapshot.settings, lastBackupAt } });
  });
}
