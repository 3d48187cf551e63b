import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { openNodeConnection } from '../../../dev/node/sqlite-connection';
import { createTestServices } from '../../../dev/node/test-services';
import {
  addMigration,
  createStoredLedger,
  editRootPage,
  tryOpenLedger,
} from '../../../test/support/stored-ledger';
import { recordBackup } from '../../store/change-dates';
import { catchUpLedger } from '../../store/commands/catch-up';
import { updateSettings } from '../../store/commands/settings';
import { readCachedFlags, writeCachedFlags } from '../../store/flag-cache';
import { runCommand } from '../../store/run-command';
import { readSnapshot, replaceSnapshot } from '../../store/snapshot';
import { markAsDamaged } from './damage-marker';
import { maintainStorage } from './maintain-storage';
import { openLedger } from './open-ledger';

const ADD_COLUMN = 'ALTER TABLE units ADD floor integer';

let ledger;
let tables;

beforeEach(async () => {
  ledger = await createStoredLedger();
  ledger.addTenancy({ rolling: true });
  ledger.run(catchUpLedger);
  tables = ledger.dumpTables();
  await maintainStorage(ledger);
  ledger.close();
});

afterEach(() => jest.restoreAllMocks());

function executeSql(source) {
  const connection = openNodeConnection(ledger.databasePath);
  connection.execSync(source);
  connection.closeSync();
}

async function expectRefusalWithoutWrite(problem) {
  const bytes = readFileSync(ledger.databasePath);
  expect(await tryOpenLedger(ledger.services)).toEqual({ problem });
  expect(readFileSync(ledger.databasePath).equals(bytes)).toBe(true);
}

describe('a healthy database', () => {
  test('is created on the first launch', async () => {
    const opened = await tryOpenLedger(createTestServices());

    expect(opened.tables).toMatchObject({ units: [], settings: [{ default_currency: 'GBP' }] });
  });

  test('opens with foreign keys on', async () => {
    const { connection } = await openLedger(ledger.services);

    expect(connection.getAllSync('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('launches without the migrator or a check when nothing is to be written', async () => {
    const connection = openNodeConnection(ledger.databasePath);
    jest.spyOn(ledger.services.databases, 'openDatabase').mockResolvedValue(connection);
    const spies = ['prepareSync', 'getAllSync'].map((name) => jest.spyOn(connection, name));

    runCommand(await openLedger(ledger.services), catchUpLedger);

    expect(spies.flatMap((spy) => spy.mock.calls).join()).not.toMatch(/CREATE|_check/);
  });

  test('is only unavailable while another connection locks it', async () => {
    const otherConnection = openNodeConnection(ledger.databasePath);
    otherConnection.execSync('BEGIN EXCLUSIVE');
    expect(await tryOpenLedger(ledger.services)).toEqual({ problem: 'unavailable' });

    otherConnection.closeSync();

    expect(await tryOpenLedger(ledger.services)).toEqual({ tables });
  });
});

describe('a database that cannot be opened', () => {
  test.each([
    ['overwritten', 'damaged', (path) => writeFileSync(path, 'not SQLite'.repeat(1000))],
    ['truncated', 'damaged', (path) => truncateSync(path, statSync(path).size / 2)],
    ['emptied', 'missing', (path) => truncateSync(path, 0)],
    ['without a version', 'damaged', () => executeSql('DROP TABLE __drizzle_migrations')],
    [
      'newer',
      'newer-release',
      () => executeSql('UPDATE __drizzle_migrations SET created_at = created_at + 1'),
    ],
  ])('%s: is reported as %s and left unchanged', async (_name, problem, changeFile) => {
    changeFile(ledger.databasePath);

    await expectRefusalWithoutWrite(problem);
  });

  test('deleted: is reported as missing while safety copies exist', async () => {
    rmSync(ledger.databasePath);

    expect(await tryOpenLedger(ledger.services)).toEqual({ problem: 'missing' });
  });

  test('stays refused after damage that only the full check finds', async () => {
    executeSql('PRAGMA ignore_check_constraints = ON; UPDATE units SET due_day = 99');
    await markAsDamaged(ledger.services);

    await expectRefusalWithoutWrite('damaged');
  });

  test('opens after a false report of damage', async () => {
    await markAsDamaged(ledger.services);

    expect(await tryOpenLedger(ledger.services)).toEqual({ tables });
  });
});

describe('damage in a page that a write does not touch', () => {
  test.each([
    ['a command', (store) => runCommand(store, updateSettings, { graceDays: 3 })],
    ['the catch-up', (store) => runCommand(store, catchUpLedger)],
    ['the flag cache', (store) => writeCachedFlags(store, readCachedFlags(store))],
    ['the backup date', (store) => recordBackup(store, '2025-03-15T12:00:00.000Z')],
    ['a restore', (store) => replaceSnapshot(store, readSnapshot(store))],
  ])('is found before %s writes', async (_name, write) => {
    editRootPage(ledger.databasePath, 'packet_exports', (page) => page.fill(0xff));
    const bytes = readFileSync(ledger.databasePath);
    ledger.setToday('2027-01-01');
    const store = await openLedger(ledger.services);

    expect(() => write(store)).toThrow('Integrity check failed');

    expect(readFileSync(ledger.databasePath).equals(bytes)).toBe(true);
  });
});

describe('a pending migration', () => {
  test('is preceded by one safety copy', async () => {
    addMigration([ADD_COLUMN]);

    await tryOpenLedger(ledger.services);
    const opened = await tryOpenLedger(ledger.services);

    expect(opened.tables.units).toMatchObject([{ floor: null }]);
    expect(await ledger.listCopies()).toMatchObject([{ reason: 'migration' }, { reason: 'daily' }]);
  });

  test('does not run when the safety copy fails', async () => {
    addMigration([ADD_COLUMN]);
    jest.spyOn(ledger.services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expectRefusalWithoutWrite('unavailable');
  });

  test.each([
    ['has a failing statement', [ADD_COLUMN, 'DROP TABLE unknown']],
    ['violates a foreign key', ['DELETE FROM units']],
  ])('leaves the file unchanged if it %s', async (_name, statements) => {
    addMigration(statements);

    await expectRefusalWithoutWrite('migration-failed');
  });
});

test('a launch deletes the temporary files of the previous one', async () => {
  const { services, close } = await createStoredLedger();
  await services.files.writeFile('temporary/backup.zip', [Buffer.from('zip')]);
  jest.spyOn(services.files, 'clearCache');
  close();

  await tryOpenLedger(services);

  expect(await services.files.listFiles('temporary')).toEqual([]);
  expect(services.files.clearCache).toHaveBeenCalled();
});
