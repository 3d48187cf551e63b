import type { Services } from '../ports/services';
import { readDatabaseImage } from './database-image';
import type { TaskContext } from './task-context';

/** An empty file. It outlasts a restart, after which the quick check could miss the same damage. */
const MARKER_FILE_NAME = 'damage-detected';

export function markAsDamaged({ files }: Services): Promise<void> {
  return files.writeFile(MARKER_FILE_NAME, []);
}

/** After `markAsDamaged`, rejects until the database passes the full integrity check. */
export async function verifyIfMarkedAsDamaged({ services, store }: TaskContext): Promise<void> {
  if ((await services.files.openFile(MARKER_FILE_NAME)) === null) return;

  const image = await services.databases.serializeDatabase(store.connection);
  await readDatabaseImage(services, image, () => undefined);
  await services.files.deleteFile(MARKER_FILE_NAME);
}
