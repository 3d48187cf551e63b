import type { Services } from '../ports/services';
import { DATABASE_NAME } from './ledger-database';
import { disableReminders } from './reminders';
import { deleteCopiesExcept } from './safety-copy-files';

/** An empty file that exists from the user's confirmation until everything else is deleted. */
const MARKER_FILE_NAME = 'deletion-requested';

/** Has the next `openLedger` delete everything, so that an interrupted deletion is resumed. */
export async function requestDeletion({ files }: Services): Promise<void> {
  try {
    await files.writeFile(MARKER_FILE_NAME, []);
  } catch {
    // A full disk refuses even an empty file.
    await deleteCopiesExcept(files, []);
    await files.writeFile(MARKER_FILE_NAME, []);
  }
}

/** The database must be closed. Deleting its file leaves no rows in free pages or a journal. */
export async function completeRequestedDeletion(services: Services): Promise<void> {
  const { databases, files } = services;
  if ((await files.openFile(MARKER_FILE_NAME)) === null) return;

  // A reminder holds no record, so a notifier failure must not stop the deletion.
  await disableReminders(services).catch(console.warn);
  await databases.deleteDatabaseFile(DATABASE_NAME);
  await files.deleteAllExcept(MARKER_FILE_NAME);
  await files.clearCache();
  await files.deleteFile(MARKER_FILE_NAME);
}
