import { getDefaultSettings } from '../ledger/default-settings';
import type { Services } from '../ports/services';
import { migrateStore } from '../store/migrate';
import { createStore, type Store } from '../store/store';

const DATABASE_NAME = 'ledger.db';

export async function openLedger(services: Services): Promise<Store> {
  const connection = await services.databases.openDatabase(DATABASE_NAME);
  const store = createStore(connection, services);
  await migrateStore(store, getDefaultSettings(services.region));
  return store;
}
