import type { Services } from '../../ports/services';
import type { TaskContext } from '../task-context';
import { readDatabaseImage } from './database-image';
import { clearMarker, hasMarker, type Marker, setMarker } from './markers';

/** Outlasts a restart, after which the quick check could miss the same damage. */
const MARKER: Marker = 'damage-detected';

export function markAsDamaged({ files }: Services): Promise<void> {
  return setMarker(files, MARKER);
}

/** After `markAsDamaged`, rejects until the database passes the full integrity check. */
export async function verifyIfMarkedAsDamaged({ services, store }: TaskContext): Promise<void> {
  if (!(await hasMarker(services.files, MARKER))) return;

  const image = await services.databases.serializeDatabase(store.connection);
  await readDatabaseImage(services, image, () => undefined);
  await clearMarker(services.files, MARKER);
}
