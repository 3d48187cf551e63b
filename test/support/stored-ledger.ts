import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createTestServices } from '../../dev/node/test-services';
import { getPhotoPath, PHOTO_DIRECTORY } from '../../src/ledger/expenses/photo-files';
import { getDatabaseProblem } from '../../src/store/database-error';
import migrations from '../../src/store/migrations/migrations';
import { DATABASE_NAME } from '../../src/tasks/storage/ledger-database';
import { openLedger } from '../../src/tasks/storage/open-ledger';
import { listCopiesWithCounts } from '../../src/tasks/storage/safety-copy-files';
import { createTestLedger, dumpTables } from './test-ledger';

const PAGE_BYTES = 4096;

/** A test ledger in the file that `openLedger` opens. It is also a `TaskContext`. */
export async function createStoredLedger({ today = '2025-03-15' } = {}) {
  const services = createTestServices({ getCurrentTime: () => ledger.store.getCurrentTime() });
  const databasePath = join(services.dataDirectory, DATABASE_NAME);
  const ledger = await createTestLedger({ today, connection: openNodeConnection(databasePath) });

  return {
    ...ledger,
    services,
    databasePath,
    close: () => ledger.store.connection.closeSync(),
    listCopies: () => listCopiesWithCounts(services.files),
    listPhotos: () => services.files.listFiles(PHOTO_DIRECTORY),
    addExpenseWithPhoto: async (unitId, fileName) => {
      await services.files.writeFile(getPhotoPath(fileName), [Buffer.from(fileName)]);
      return ledger.addExpense({ unitIds: [unitId], photoFileNames: [fileName] });
    },
  };
}

/** Opens and closes the ledger. Resolves to `{ tables }`, or to `{ problem }` if it is refused. */
export async function tryOpenLedger(services) {
  let store;
  try {
    store = await openLedger(services);
  } catch (error) {
    return { problem: getDatabaseProblem(error) };
  }
  const tables = dumpTables(store);
  store.connection.closeSync();
  return { tables };
}

/** Passes the root page of a table or index to `editPage`, then writes it back. */
export function editRootPage(databasePath, name, editPage) {
  const connection = openNodeConnection(databasePath);
  const [{ rootpage }] = connection.getAllSync('SELECT * FROM sqlite_master WHERE name = ?', [
    name,
  ]);
  connection.closeSync();

  const bytes = readFileSync(databasePath);
  editPage(bytes.subarray((rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
  writeFileSync(databasePath, bytes);
}

/** Simulates a release with one more migration, until `jest.restoreAllMocks()`. */
export function addMigration(statements) {
  const { entries } = migrations.journal;
  const entry = { ...entries.at(-1), idx: entries.length, when: entries.at(-1).when + 1 };
  jest.replaceProperty(migrations.journal, 'entries', [...entries, entry]);
  jest.replaceProperty(migrations, 'migrations', {
    ...migrations.migrations,
    [`m${String(entry.idx).padStart(4, '0')}`]: statements.join('--> statement-breakpoint\n'),
  });
}

/** Returns services whose file and database calls all reject after `callCount` have succeeded. */
export function interruptAfter(services, callCount) {
  let remainingCount = callCount;
  const limitCalls = (port) =>
    new Proxy(port, {
      get: (target, name) =>
        remainingCount-- > 0 ? target[name] : () => Promise.reject(new Error('Interrupted')),
    });
  return {
    ...services,
    files: limitCalls(services.files),
    databases: limitCalls(services.databases),
  };
}
