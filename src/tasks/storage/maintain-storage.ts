import { getLocalDate } from '../../ledger/dates/dates';
import { selectRetainedCopies } from '../../ledger/storage/safety-copies';
import { findChangeDates } from '../../store/change-dates';
import { getDatabaseProblem } from '../../store/database-error';
import { verifyStructureOnce } from '../../store/integrity';
import { deleteUnusedPhotos } from '../photos/photos';
import type { TaskContext } from '../task-context';
import { storageMutex } from './ledger-database';
import { createSafetyCopy } from './safety-copies';
import { deleteCopiesExcept, listCopies, readManifest } from './safety-copy-files';

interface MaintenanceOptions {
  /** Replaces the daily copy of the latest day with changes, if that day already has one. */
  shouldUpdateDailyCopy?: boolean;
}

/** Makes the daily copy if one is due, then deletes expired copies and unreferenced photos. */
export function maintainStorage(
  context: TaskContext,
  { shouldUpdateDailyCopy = false }: MaintenanceOptions = {},
): Promise<void> {
  return storageMutex.runExclusive(async () => {
    verifyStructureOnce(context.store);
    const changeDate = findChangeDates(context.store)?.latest;
    const copies = await listCopies(context.services.files);
    const hasDailyCopy = copies.some((copy) => copy.changeDate === changeDate);
    if (changeDate !== undefined && (shouldUpdateDailyCopy || !hasDailyCopy)) {
      await createSafetyCopy(context, 'daily').catch(async (error: unknown) => {
        // On a full disk this frees space for the next run. After damage, every copy stays.
        if (getDatabaseProblem(error) === 'unavailable') await deleteExpiredFiles(context);
        throw error;
      });
    }
    await deleteExpiredFiles(context);
  });
}

async function deleteExpiredFiles(context: TaskContext): Promise<void> {
  const { files, getCurrentTime } = context.services;
  const copies = selectRetainedCopies(await listCopies(files), getLocalDate(getCurrentTime()));
  await deleteCopiesExcept(files, copies);

  const manifests = await Promise.all(copies.map((copy) => readManifest(files, copy)));
  // A copy without a manifest may refer to any photo.
  if (manifests.every((manifest) => manifest !== null)) {
    const photoFileNames = manifests.flatMap((manifest) => manifest.photoFileNames);
    await deleteUnusedPhotos(context, photoFileNames);
  }
}
