import { hash } from 'node:crypto';

import { generateLedger } from '../../dev/sample-data/generate-ledger';
import { createPhotoFileName, getPhotoPath } from '../../src/ledger/expenses/photo-files';
import { createBill } from '../../src/store/commands/expenses';
import { deleteUnit } from '../../src/store/commands/units';
import { enableForeignKeys } from '../../src/store/migrate';
import { listUnits } from '../../src/store/queries/units';
import { runCommand } from '../../src/store/run-command';
import { runQuery } from '../../src/store/run-query';
import { readSnapshot } from '../../src/store/snapshot';
import { pickBackup, restoreBackup } from '../../src/tasks/backup/import-backup';
import { readDatabaseImage } from '../../src/tasks/storage/database-image';
import { maintainStorage } from '../../src/tasks/storage/maintain-storage';
import {
  readSafetyCopy,
  restoreSafetyCopy,
  runWithSafetyCopy,
} from '../../src/tasks/storage/safety-copies';
import { listCopies } from '../../src/tasks/storage/safety-copy-files';
import { createBillFields } from '../support/test-ledger';

/** Each resolves to `run`, which performs the action, and to the snapshot expected after it. */
export const ACTION_PLANNERS = {
  write: async ({ services, store }, random) => {
    const id = services.createId();
    const photoName = createPhotoFileName(id);
    await services.files.writeFile(getPhotoPath(photoName), [Buffer.from(photoName)]);
    const shape = { seed: random.nextInteger(1, 1e6), unitCount: 1, yearCount: 1 };
    const write = (target) =>
      runCommand(
        { ...target, createId: createIdSequence(id) },
        addUnitWithHistory,
        shape,
        photoName,
      );
    return { run: () => write(store), expected: await predictSnapshot({ services, store }, write) };
  },
  'daily copy': async (context) => ({
    run: () => maintainStorage(context, { shouldUpdateDailyCopy: true }),
    expected: readSnapshot(context.store),
  }),
  deletion: async (context, random) => {
    const unit = random.pickItem(runQuery(context.store, listUnits));
    const write = (target) => runCommand(target, deleteUnit, unit.id);
    return {
      run: () => runWithSafetyCopy(context, 'unit-deletion', () => write(context.store)),
      expected: await predictSnapshot(context, write),
    };
  },
  import: async (context) => {
    const backup = await pickBackup(context.services);
    return {
      run: () => runWithSafetyCopy(context, 'restore', () => restoreBackup(context, backup)),
      expected: backup.snapshot,
    };
  },
  restore: async (context, random) => {
    const copy = random.pickItem(await listCopies(context.services.files));
    return {
      run: () => restoreSafetyCopy(context, copy),
      expected: await readSafetyCopy(context.services, copy),
    };
  },
};

/** A digest of every field of every record, whatever the order of the keys. */
export function digestSnapshot({ settings, ...lists }) {
  const sortKeys = (object) =>
    Object.keys(object)
      .sort()
      .map((key) => [key, object[key]]);
  return hash('sha1', JSON.stringify(sortKeys(lists).map(([, records]) => records.map(sortKeys))));
}

/** Applies `write` to a temporary copy of the ledger. */
async function predictSnapshot({ services, store }, write) {
  const image = await services.databases.serializeDatabase(store.connection);
  return readDatabaseImage(services, image, (copy) => {
    enableForeignKeys(copy);
    write(copy);
    return readSnapshot(copy);
  });
}

function addUnitWithHistory(context, shape, photoName) {
  generateLedger(context, shape);
  const [unit] = listUnits(context);
  createBill(context, createBillFields({ unitIds: [unit.id], photoFileNames: [photoName] }));
}

function createIdSequence(prefix) {
  let idCount = 0;
  return () => `${prefix}-${(idCount += 1)}`;
}
