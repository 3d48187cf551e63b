import type { Services } from '../src/ports/services';
import { listUnits } from '../src/store/queries/units';
import { runCommand } from '../src/store/run-command';
import { runQuery } from '../src/store/run-query';
import { openLedger } from '../src/tasks/storage/open-ledger';
import { seedDemoLedger } from './sample-data/demo-ledger';

/** Returns services whose ledger, if it has no units, is seeded before the app opens it. */
export function withDemoLedger(services: Services): Services {
  // If the ledger cannot be opened, the app's own attempt reports that to the user.
  const seeding = seedIfEmpty(services).catch(console.error);
  return {
    ...services,
    databases: {
      ...services.databases,
      openDatabase: async (name) => {
        await seeding;
        return services.databases.openDatabase(name);
      },
    },
  };
}

async function seedIfEmpty(services: Services): Promise<void> {
  const store = await openLedger(services);
  try {
    if (runQuery(store, listUnits).length === 0) runCommand(store, seedDemoLedger);
  } finally {
    store.connection.closeSync();
  }
}
