import { unzipSync, zipSync } from 'fflate';

import { createRandom } from '../../dev/sample-data/random';
import { LIST_NAMES } from '../../src/ledger/storage/snapshot';
import { UserError } from '../../src/ledger/user-error';
import { catchUpLedger } from '../../src/store/commands/catch-up';
import { getDashboard } from '../../src/store/queries/dashboard';
import { getYearReport } from '../../src/store/queries/year-report';
import { readSnapshot } from '../../src/store/snapshot';
import { restoreBackup } from '../../src/tasks/backup/import-backup';
import { createMemoryFile, PHOTO_BYTES, PHOTO_NAME } from '../support/backup-files';
import { createFilledPhone } from '../support/test-phone';
import { selectTrialSize, TRIAL_SEED, TRIAL_TIMEOUT_MS } from './trial-size';

jest.setTimeout(TRIAL_TIMEOUT_MS);

// Four kinds of damage make 10,000 backups at full size.
const BACKUPS_PER_KIND = selectTrialSize({ quick: 50, full: 2500 });
const BOUNDARY_VALUES = [
  ...[null, true, false, [], {}, 0, -1, 0.5, 29, 3600, 999_999_999, 1e21],
  ...['', ' ', '\0', '\ud800', 'x'.repeat(501), '../a.jpg', '__proto__', 'constructor'],
  ...['2025-02-30', '1899-12-31', '2020-02-29', '2199-12-31', 'weekly', 'ended', 'closing_rent'],
];

let random;
let phone;
let zip;
let jsonBytes;

beforeEach(async () => {
  random = createRandom(TRIAL_SEED);
  phone = await createFilledPhone();
  zip = await phone.exportBackup();
  jsonBytes = Buffer.from(unzipSync(zip)['backup.json']);
});

function damageBytes(bytes) {
  // Half of the damage goes to the last 300 bytes, which hold a zip's central directory.
  const firstIndex = random.nextBoolean(0.5) ? 0 : bytes.length - 300;
  const start = random.nextInteger(firstIndex, bytes.length - 1);
  const length = random.nextInteger(1, 64);
  const [head, tail] = [bytes.subarray(0, start), bytes.subarray(start)];
  const damagedTails = {
    truncated: [],
    bitFlipped: [Buffer.of(tail[0] ^ (1 << random.nextInteger(0, 7))), tail.subarray(1)],
    overwritten: [Buffer.alloc(length, random.pickItem([0, 0xff])), tail.subarray(length)],
    removed: [tail.subarray(length)],
    repeated: [tail.subarray(0, length), tail],
  };
  return Buffer.concat([head, ...random.pickItem(Object.values(damagedTails))]);
}

function damageRecord(bytes) {
  const json = JSON.parse(bytes);
  const list = random.pickItem([[json.settings], ...LIST_NAMES.map((name) => json[name])]);
  const record = random.pickItem(list);
  const key = random.pickItem(Object.keys(record));
  const applyDamage = random.pickItem([
    () => Object.assign(record, { [key]: random.pickItem(BOUNDARY_VALUES) }),
    () => Object.assign(record, { [key]: random.pickItem(list)[key] }),
    () => delete record[key],
    () => list.splice(list.indexOf(record), 1),
    () => list.push({ ...record, id: random.nextBoolean(0.5) ? record.id : 'copy' }),
  ]);
  applyDamage();
  return JSON.stringify(json);
}

/** Yields the backups that pass the checks. Any error other than a refusal fails the trial. */
async function* pickDamagedBackups(createContent) {
  let refusalCount = 0;
  for (let count = 0; count < BACKUPS_PER_KIND; count += 1) {
    const tablesBefore = phone.dumpTables();
    try {
      yield await phone.pickBackupFile(createMemoryFile(createContent()));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      expect(phone.dumpTables()).toEqual(tablesBefore);
      refusalCount += 1;
    }
  }
  expect(refusalCount).toBeGreaterThan(0);
}

test.each([
  ['bytes', damageBytes],
  ['records', damageRecord],
])('JSON with damaged %s is refused, or restores to a working ledger', async (_name, damage) => {
  for await (const backup of pickDamagedBackups(() => damage(jsonBytes))) {
    await restoreBackup(phone, backup);
    const restored = readSnapshot(phone.store);
    for (const name of LIST_NAMES) {
      expect(restored[name]).toHaveLength(backup.snapshot[name].length);
    }

    expect(() => {
      phone.run(catchUpLedger);
      phone.query(getDashboard, 2025);
      phone.query(getYearReport, 2025);
    }).not.toThrow();
  }
});

test.each([
  ['stored', () => zip],
  ['deflated', () => Buffer.from(zipSync(unzipSync(zip)))],
])('a damaged %s zip is refused, or its content is intact', async (_name, getIntactZip) => {
  const intactZip = getIntactZip();
  const { snapshot } = await phone.pickBackupFile(createMemoryFile(intactZip));

  for await (const backup of pickDamagedBackups(() => damageBytes(intactZip))) {
    expect(backup.snapshot).toEqual(snapshot);
    expect(Buffer.from(await backup.photoReaders.get(PHOTO_NAME)())).toEqual(PHOTO_BYTES);
  }
});
