import { getTableColumns, getTableName } from 'drizzle-orm';

import { generateLedger } from '../../dev/sample-data/generate-ledger';
import { createRandom } from '../../dev/sample-data/random';
import { RECORD_FORMATS, SETTINGS_FIELDS } from '../../src/backup/record-formats';
import { RENT_FREQUENCIES } from '../../src/ledger/records';
import { LIST_NAMES } from '../../src/ledger/storage/snapshot';
import { updateSettings } from '../../src/store/commands/settings';
import { settings, SETTINGS_ROW_ID } from '../../src/store/schema';
import { LIST_TABLES, LOCAL_TABLES } from '../../src/store/snapshot-tables';
import { UK_TAX_YEAR } from '../support/test-ledger';
import { createFilledPhone, createTestPhone } from '../support/test-phone';
import { selectTrialSize, TRIAL_SEED, TRIAL_TIMEOUT_MS } from './trial-size';

jest.setTimeout(TRIAL_TIMEOUT_MS);

const BACKED_UP_TABLES = [
  // The single settings row has a constant id.
  { table: settings, fields: { ...SETTINGS_FIELDS, id: SETTINGS_ROW_ID } },
  ...LIST_NAMES.map((name) => ({ table: LIST_TABLES[name], fields: RECORD_FORMATS[name].fields })),
].map((entry) => ({ ...entry, tableName: getTableName(entry.table) }));

const random = createRandom(TRIAL_SEED);
const randomShapes = Array.from({ length: selectTrialSize({ quick: 3, full: 100 }) }, () => ({
  seed: random.nextInteger(1, 1_000_000),
  unitCount: random.nextInteger(1, 6),
  yearCount: random.nextInteger(1, 3),
}));
const largeShapes = selectTrialSize({
  quick: [],
  full: [{ seed: TRIAL_SEED, unitCount: 200, yearCount: 10 }],
});

function listNames({ connection }, query) {
  return connection
    .getAllSync(query)
    .map(({ name }) => name)
    .sort();
}

/** In insertion order, and without `last_backup_at`, which a restore sets to the file's time. */
function readBackedUpRows({ connection }) {
  return BACKED_UP_TABLES.map(({ tableName }) =>
    connection
      .getAllSync(`SELECT * FROM ${tableName} ORDER BY rowid`)
      .map(({ last_backup_at: _lastBackupAt, ...row }) => row),
  );
}

async function restoreOnAnotherPhone(source) {
  const target = await createFilledPhone();
  await target.importBackup(await source.exportBackup());
  return target;
}

test('every table is backed up or listed as local to the phone', async () => {
  const { store } = await createTestPhone();
  const knownNames = [
    '__drizzle_migrations',
    ...[...LOCAL_TABLES].map(getTableName),
    ...BACKED_UP_TABLES.map(({ tableName }) => tableName),
  ];
  const tableNames = listNames(store, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(tableNames).toEqual(knownNames.sort());
});

test.each(BACKED_UP_TABLES)(
  'every column of $tableName is backed up',
  async ({ table, tableName, fields }) => {
    const { store } = await createTestPhone();
    const backedUpNames = Object.keys(fields).map((key) => getTableColumns(table)[key].name);
    const columnNames = listNames(store, `PRAGMA table_info(${tableName})`);
    expect(columnNames).toEqual(backedUpNames.sort());
  },
);

test('a ledger with a row in every table is restored identically', async () => {
  const source = await createFilledPhone();
  const target = await restoreOnAnotherPhone(source);

  expect(readBackedUpRows(source.store)).not.toContainEqual([]);
  expect(readBackedUpRows(target.store)).toEqual(readBackedUpRows(source.store));
});

test.each([...randomShapes, ...largeShapes])(
  '$unitCount units over $yearCount years from seed $seed are restored identically',
  async (shape) => {
    const source = await createTestPhone();
    source.run(updateSettings, { ...UK_TAX_YEAR, graceDays: 3, defaultCurrency: 'CAD' });
    source.run(generateLedger, { ...shape, frequencies: RENT_FREQUENCIES });
    const target = await restoreOnAnotherPhone(source);

    expect(readBackedUpRows(target.store)).toEqual(readBackedUpRows(source.store));
  },
);
