import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { createMemoryFile } from '../../../test/support/backup-files';
import {
  createStoredLedger,
  interruptAfter,
  tryOpenLedger,
} from '../../../test/support/stored-ledger';
import { createFilledPhone } from '../../../test/support/test-phone';
import { applyMigrations } from '../../store/migrate';
import { closeStore, openStore } from './ledger-database';
import { maintainStorage } from './maintain-storage';
import { openLedger } from './open-ledger';
import {
  recoverFromBackup,
  recoverFromSafetyCopy,
  shareDatabaseFile,
  startEmptyLedger,
} from './recover-ledger';
import { getImagePath } from './safety-copy-files';

/** A truncated database. Its only safety copy predates an expense with a photo. */
async function createDamagedLedger() {
  const ledger = await createStoredLedger();
  const unitId = ledger.addUnit();
  ledger.addTenancy({ unitId });
  await maintainStorage(ledger);
  const copiedTables = ledger.dumpTables();
  const [copy] = await ledger.listCopies();
  await ledger.addExpenseWithPhoto(unitId, 'a.jpg');
  ledger.close();
  truncateSync(ledger.databasePath, 10_000);
  return { ...ledger, copy, copiedTables, damagedBytes: readFileSync(ledger.databasePath) };
}

const resolvePath = ({ dataDirectory }, path) => join(dataDirectory, path);

test('a safety copy replaces the damaged database', async () => {
  const { services, copy, copiedTables } = await createDamagedLedger();

  await recoverFromSafetyCopy(services, copy);

  expect(await tryOpenLedger(services)).toEqual({ tables: copiedTables });
});

test('a backup replaces the damaged database', async () => {
  const { services } = await createDamagedLedger();
  const source = await createFilledPhone();
  const backup = await source.pickBackupFile(createMemoryFile(await source.exportBackup()));

  await recoverFromBackup(services, backup);

  const { tables } = await tryOpenLedger(services);
  expect(tables).toEqual({ ...source.dumpTables(), settings: [expect.anything()] });
});

test('an empty ledger opens although safety copies exist', async () => {
  const { services } = await createDamagedLedger();

  await startEmptyLedger(services);

  expect(await tryOpenLedger(services)).toMatchObject({ tables: { units: [] } });
});

test('the damaged file is quarantined byte for byte', async () => {
  const { services, copy, damagedBytes, listCopies } = await createDamagedLedger();

  await recoverFromSafetyCopy(services, copy);

  const [quarantined] = await listCopies();
  expect(readFileSync(resolvePath(services, getImagePath(quarantined)))).toEqual(damagedBytes);
});

test('the photos of a quarantined file are kept', async () => {
  const { services, copy, listPhotos } = await createDamagedLedger();
  await recoverFromSafetyCopy(services, copy);

  await maintainStorage({ services, store: await openLedger(services) });

  expect(await listPhotos()).toEqual(['a.jpg']);
});

test('the damaged file is shared byte for byte', async () => {
  const { services, damagedBytes } = await createDamagedLedger();

  await shareDatabaseFile(services);

  const [sharedPath] = services.recorded.sharedPaths;
  expect(readFileSync(resolvePath(services, sharedPath))).toEqual(damagedBytes);
});

test('a damaged safety copy is refused before the database is moved', async () => {
  const { services, copy, databasePath, damagedBytes } = await createDamagedLedger();
  truncateSync(resolvePath(services, getImagePath(copy)), 10_000);

  await expect(recoverFromSafetyCopy(services, copy)).rejects.toThrow('This copy is damaged');

  expect(readFileSync(databasePath)).toEqual(damagedBytes);
});

test('an interruption at any storage call leads back to recovery', async () => {
  for (let callCount = 0, isComplete = false; !isComplete; callCount += 1) {
    const { services, copy } = await createDamagedLedger();

    const recovery = recoverFromSafetyCopy(interruptAfter(services, callCount), copy);
    isComplete = await recovery.then(
      () => true,
      () => false,
    );

    const { problem } = await tryOpenLedger(services);
    expect(isComplete ? [undefined] : ['damaged', 'missing']).toContain(problem);
  }
});

test('an interruption between the schema and the records leads back to recovery', async () => {
  const { services, databasePath } = await createDamagedLedger();
  truncateSync(databasePath, 0);
  const store = await openStore(services);
  await applyMigrations(store);
  await closeStore(store);

  expect(await tryOpenLedger(services)).toEqual({ problem: 'missing' });
});
