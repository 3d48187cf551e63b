import { getDefaultSettings } from '../../ledger/settings/default-settings';
import type { Services } from '../../ports/services';
import { DatabaseError } from '../../store/database-error';
import {
  applyMigrations,
  enableForeignKeys,
  getSchemaStatus,
  hasSettings,
  migrateStore,
} from '../../store/migrate';
import { enlargePageCache, type Store } from '../../store/store';
import type { TaskContext } from '../task-context';
import { verifyIfMarkedAsDamaged } from './damage-marker';
import { completeRequestedDeletion } from './delete-all-data';
import { closeStore, openStore } from './ledger-database';
import { runWithSafetyCopy } from './safety-copies';
import { listCopies } from './safety-copy-files';
import { deleteTemporaryFiles } from './temporary-files';

/** After a rejection the file is closed and unchanged; `getDatabaseProblem` classifies the error. */
export async function openLedger(services: Services): Promise<Store> {
  await completeRequestedDeletion(services);
  await deleteTemporaryFiles(services.files).catch(console.warn);
  const store = await openStore(services);
  try {
    await prepareLedger({ services, store });
    return store;
  } catch (error) {
    await closeStore(store);
    throw error;
  }
}

async function prepareLedger(context: TaskContext): Promise<void> {
  const { store } = context;
  const schemaStatus = getSchemaStatus(store);
  if (schemaStatus === 'outdated') {
    // Making the copy also migrates it in memory, so a failing migration never reaches the file.
    await runWithSafetyCopy(context, 'migration', () => applyMigrations(store));
  }
  if (schemaStatus === 'empty' || !hasSettings(store)) await createLedger(context);
  await verifyIfMarkedAsDamaged(context);
  enableForeignKeys(store);
  enlargePageCache(store);
}

async function createLedger({ services, store }: TaskContext): Promise<void> {
  const copies = await listCopies(services.files);
  if (copies.length > 0) {
    throw new DatabaseError('missing', `The database is empty, but ${copies.length} copies exist`);
  }
  await migrateStore(store, getDefaultSettings(services.region));
}
