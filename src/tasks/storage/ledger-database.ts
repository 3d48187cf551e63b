import { Mutex } from 'async-mutex';

import type { Services } from '../../ports/services';
import { createStore, type Store } from '../../store/store';

export const DATABASE_NAME = 'ledger.db';

/**
 * Held while a safety copy, an export or the photos of a restore are written or deleted, so that
 * none of them overlaps another or follows a deletion of all data. Not reentrant.
 */
export const storageMutex = new Mutex();

/** Opens the ledger's file without reading it. */
export async function openStore(services: Services): Promise<Store> {
  return createStore(await services.databases.openDatabase(DATABASE_NAME), services);
}

/** Waits for a safety copy, an export or a restore that is in progress. */
export function closeStore({ connection }: Store): Promise<void> {
  return storageMutex.runExclusive(() => connection.closeSync());
}
