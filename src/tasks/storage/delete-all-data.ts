import type { Services } from '../../ports/services';
import { disableReminders } from '../reminders';
import { DATABASE_NAME } from './ledger-database';
import { clearMarker, hasMarker, type Marker, setMarker } from './markers';
import { deleteCopiesExcept } from './safety-copy-files';

/** Set from the user's confirmation until everything else is deleted. */
const MARKER: Marker = 'deletion-requested';

/** Has the next `openLedger` delete everything, so that an interrupted deletion is resumed. */
export async function requestDeletion({ files }: Services): Promise<void> {
  try {
    await setMarker(files, MARKER);
  } catch {
    // A full disk refuses even an empty file.
    await deleteCopiesExcept(files, []);
    await setMarker(files, MARKER);
  }
}

/** The database must be closed. Deleting its file leaves no rows in free pages or a journal. */
export async function completeRequestedDeletion(services: Services): Promise<void> {
  const { databases, files } = services;
  if (!(await hasMarker(files, MARKER))) return;

  // A reminder holds no record, so a notifier failure must not stop the deletion.
  await disableReminders(services).catch(console.warn);
  await databases.deleteDatabaseFile(DATABASE_NAME);
  await files.deleteAllExcept(MARKER);
  await files.clearCache();
  await clearMarker(files, MARKER);
}
