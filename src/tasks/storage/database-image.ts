import type { Services } from '../../ports/services';
import { DatabaseError } from '../../store/database-error';
import { verifyIntegrity } from '../../store/integrity';
import { applyMigrations, getSchemaStatus, hasSettings } from '../../store/migrate';
import { createStore, type Store } from '../../store/store';

/**
 * Opens `image` in memory, checks it in full, migrates it to the current schema and passes it to
 * `read`. Neither `image` nor any file changes. Rejects with a `DatabaseError` if a step fails.
 */
export async function readDatabaseImage<Result>(
  services: Services,
  image: Uint8Array,
  read: (store: Store) => Result,
): Promise<Result> {
  if (image.length === 0) throw new DatabaseError('missing', 'image has a length of 0');

  const store = createStore(await services.databases.deserializeDatabase(image), services);
  try {
    await verifyIntegrity(store);
    if (getSchemaStatus(store) !== 'current') {
      await applyMigrations(store).catch((cause: unknown) => {
        throw new DatabaseError('migration-failed', 'Migration of the image failed', { cause });
      });
    }
    if (!hasSettings(store)) throw new DatabaseError('missing', 'image has no settings row');
    return read(store);
  } finally {
    store.connection.closeSync();
  }
}
