import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSQLiteMigration } from 'drizzle-kit/api';

import { generateLedger } from '../../dev/sample-data/generate-ledger';
import { readSnapshot, replaceSnapshot } from '../../src/store/snapshot';
import { openLedger } from '../../src/tasks/storage/open-ledger';
import { addMigration, createStoredLedger } from '../support/stored-ledger';
import { dumpTables } from '../support/test-ledger';
import { createFilledPhone } from '../support/test-phone';
import { selectTrialSize, TRIAL_SEED } from './trial-size';

/** Generated in addition to the three units of `createFilledPhone`. */
const SHAPE = selectTrialSize({
  quick: { unitCount: 2, yearCount: 2 },
  full: { unitCount: 17, yearCount: 10 },
});

const snapshotPaths = globSync(join(__dirname, '../../src/store/migrations/meta/*_snapshot.json'));
const readSchema = () => JSON.parse(readFileSync(snapshotPaths.sort().at(-1), 'utf8'));

const foreignKeys = Object.values(readSchema().tables).flatMap((table) =>
  Object.values(table.foreignKeys),
);
const PARENT_TABLES = [...new Set(foreignKeys.map((foreignKey) => foreignKey.tableTo))];

/** SQLite cannot add a constraint to a table, so drizzle-kit copies, drops and renames it. */
function generateRebuild(tableName) {
  const schema = readSchema();
  const constraint = { name: 'id_not_empty', value: `"${tableName}"."id" <> ''` };
  schema.tables[tableName].checkConstraints[constraint.name] = constraint;
  return generateSQLiteMigration(readSchema(), schema);
}

async function createFilledFile() {
  const ledger = await createStoredLedger();
  replaceSnapshot(ledger.store, readSnapshot((await createFilledPhone()).store));
  ledger.run(generateLedger, { seed: TRIAL_SEED, ...SHAPE });
  const tables = ledger.dumpTables();
  ledger.close();
  return { services: ledger.services, tables };
}

afterEach(() => jest.restoreAllMocks());

test.each(PARENT_TABLES)('every row survives a migration that rebuilds %s', async (tableName) => {
  const { services, tables } = await createFilledFile();
  const statements = await generateRebuild(tableName);
  expect(statements).toContain(`DROP TABLE \`${tableName}\`;`);
  for (const { tableFrom } of foreignKeys) expect(tables[tableFrom]).not.toHaveLength(0);
  addMigration(statements);

  const store = await openLedger(services);

  expect(dumpTables(store)).toEqual(tables);
});

test('deletes cascade again after a rebuild', async () => {
  const { services } = await createFilledFile();
  addMigration(await generateRebuild('units'));
  const store = await openLedger(services);

  store.connection.execSync('DELETE FROM units');

  expect(dumpTables(store)).toMatchObject({
    tenancies: [],
    charges: [],
    payments: [],
    expenses: [],
  });
});
