import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import { addMigration, createStoredLedger } from '../../../test/support/stored-ledger';
import { dumpTables } from '../../../test/support/test-ledger';
import { recordBackup } from '../../store/change-dates';
import { deleteUnit } from '../../store/commands/units';
import { getDatabaseProblem } from '../../store/database-error';
import { getSettings } from '../../store/queries/settings';
import { openLedger } from './open-ledger';
import { restoreSafetyCopy, runWithSafetyCopy } from './safety-copies';
import { getImagePath } from './safety-copy-files';

let ledger;
let unitId;

beforeEach(async () => {
  ledger = await createStoredLedger();
  unitId = ledger.addUnit();
  const [charge] = ledger.listCharges(ledger.addTenancy({ unitId }));
  ledger.addPayment(charge, { amountMinor: 2000_00, excess: 'spread' });
});

afterEach(() => jest.restoreAllMocks());

async function deleteUnitWithCopy() {
  await runWithSafetyCopy(ledger, 'unit-deletion', () => ledger.run(deleteUnit, unitId));
  const [copy] = await ledger.listCopies();
  return copy;
}

function truncateCopy(copy, byteCount) {
  truncateSync(join(ledger.services.dataDirectory, getImagePath(copy)), byteCount);
}

describe('runWithSafetyCopy', () => {
  test('lists the copy with the counts from before the action', async () => {
    expect(await deleteUnitWithCopy()).toMatchObject({
      reason: 'unit-deletion',
      counts: { unitCount: 1, paymentCount: 1, expenseCount: 0 },
    });
  });

  test('does not run the action when the copy fails', async () => {
    jest.spyOn(ledger.services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(deleteUnitWithCopy()).rejects.toThrow("Couldn't make a safety copy");

    expect(ledger.dumpTables().units).toHaveLength(1);
  });
});

describe('restoreSafetyCopy', () => {
  test('brings back every row', async () => {
    const tables = ledger.dumpTables();

    await restoreSafetyCopy(ledger, await deleteUnitWithCopy());

    expect(ledger.dumpTables()).toEqual(tables);
  });

  test('can be reverted with the copy that it makes', async () => {
    const copy = await deleteUnitWithCopy();
    ledger.addUnit({ name: 'Flat 2' });
    const tables = ledger.dumpTables();
    await restoreSafetyCopy(ledger, copy);

    const [copyBeforeRestore] = await ledger.listCopies();
    await restoreSafetyCopy(ledger, copyBeforeRestore);

    expect(ledger.dumpTables()).toEqual(tables);
  });

  test('keeps the date of the last backup', async () => {
    const copy = await deleteUnitWithCopy();
    recordBackup(ledger.store, '2025-03-15T13:00:00.000Z');

    await restoreSafetyCopy(ledger, copy);

    expect(getSettings(ledger.store).lastBackupAt).toBe('2025-03-15T13:00:00.000Z');
  });

  test('migrates a copy from an older schema', async () => {
    const copy = await deleteUnitWithCopy();
    ledger.close();
    addMigration(["UPDATE units SET address_label = 'migrated'"]);
    const store = await openLedger(ledger.services);

    await restoreSafetyCopy({ services: ledger.services, store }, copy);

    expect(dumpTables(store).units).toMatchObject([{ id: unitId, address_label: 'migrated' }]);
  });

  test.each([
    [10_000, 'This copy is damaged'],
    [0, 'This copy is empty'],
  ])('refuses a copy truncated to %i bytes, and changes nothing', async (byteCount, message) => {
    const copy = await deleteUnitWithCopy();
    truncateCopy(copy, byteCount);
    const tables = ledger.dumpTables();

    await expect(restoreSafetyCopy(ledger, copy)).rejects.toThrow(message);

    expect(ledger.dumpTables()).toEqual(tables);
  });

  test('does not report a damaged copy as damage to the ledger', async () => {
    const copy = await deleteUnitWithCopy();
    truncateCopy(copy, 10_000);

    expect(await restoreSafetyCopy(ledger, copy).catch(getDatabaseProblem)).toBe('unavailable');
  });
});
