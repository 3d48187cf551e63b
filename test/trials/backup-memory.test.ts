import { execFileSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { generateLedger } from '../../dev/sample-data/generate-ledger';
import {
  BYTES_PER_MEGABYTE,
  MAX_JSON_BYTES,
  MAX_JSON_VALUE_COUNT,
  MAX_RECORD_COUNT,
} from '../../src/backup/format';
import { patchZipEntry } from '../support/backup-files';
import { createTestPhone } from '../support/test-phone';
import { bundleScript } from './bundle-script';
import { selectTrialSize, TRIAL_SEED, TRIAL_TIMEOUT_MS } from './trial-size';

const HEAP_LIMIT_MEGABYTES = 64;
const PHOTO_SIZE_BYTES = 200 * 1024;
// With fewer photos, the code that the JIT compiler adds meanwhile outweighs them.
const PHOTO_COUNT = selectTrialSize({ quick: 80, full: 200 });
const BOMB_BYTES = selectTrialSize({ quick: 160, full: 1024 }) * BYTES_PER_MEGABYTE;

jest.setTimeout(TRIAL_TIMEOUT_MS);

let scriptPath;

beforeAll(async () => {
  scriptPath = await bundleScript(join(__dirname, 'backup-process.ts'));
});

function importUnderHeapLimit(content) {
  const path = join(mkdtempSync(join(tmpdir(), 'backup-')), 'picked-file');
  writeFileSync(path, content);
  const flags = [`--max-heap-size=${HEAP_LIMIT_MEGABYTES}`, '--expose-gc', '--no-warnings'];
  return JSON.parse(execFileSync(process.execPath, [...flags, scriptPath, path]));
}

function createZipBomb(declaredBytes) {
  const deflated = deflateRawSync(Buffer.alloc(BOMB_BYTES));
  const zip = Buffer.from(zipSync({ 'backup.json': deflated }, { level: 0 }));
  patchZipEntry(zip, 'backup.json', { compressionMethod: 8, unpackedBytes: declaredBytes });
  return zip;
}

async function createPhotoBackup(photoCount) {
  const phone = await createTestPhone();
  const photoFileNames = Array.from({ length: photoCount }, (_, index) => `${index}.jpg`);
  for (const name of photoFileNames) {
    await phone.writePhoto(name, Buffer.alloc(PHOTO_SIZE_BYTES, name));
  }
  phone.addExpense({ unitIds: [phone.addUnit()], photoFileNames });
  return phone.exportBackup();
}

test.each([
  ['too many bytes', () => Buffer.alloc(MAX_JSON_BYTES + 1, '{'), 'larger than 128 MB'],
  [
    'too many records',
    () => `{"units":[${'{},'.repeat(10 * MAX_RECORD_COUNT)}{}]}`,
    'more records',
  ],
  [
    'too many values',
    () => `{"units":[${'0,'.repeat(2 * MAX_JSON_VALUE_COUNT)}0]}`,
    'more records',
  ],
  ['deep nesting', () => `{"units":${'['.repeat(10_000_000)}`, 'nested too deeply'],
  ['a zip bomb', () => createZipBomb(BOMB_BYTES), 'is too large'],
  ['a zip bomb that understates its size', () => createZipBomb(1000), 'is damaged'],
])('a file with %s is refused within the heap limit', (_name, createContent, expected) => {
  expect(importUnderHeapLimit(createContent()).refusal).toContain(expected);
});

test('20 units over 10 years are restored and backed up within the heap limit', async () => {
  const phone = await createTestPhone();
  phone.run(generateLedger, { seed: TRIAL_SEED, unitCount: 20, yearCount: 10 });
  const backup = await phone.exportBackup();

  expect(importUnderHeapLimit(backup).exportedBytes).toBeGreaterThanOrEqual(backup.length);
});

test('each further photo retains less than 2% of its size in memory', async () => {
  const baseline = importUnderHeapLimit(await createPhotoBackup(PHOTO_COUNT));
  const tenfold = importUnderHeapLimit(await createPhotoBackup(10 * PHOTO_COUNT));

  const addedBytes = tenfold.peakRetainedBytes - baseline.peakRetainedBytes;
  expect(addedBytes / (9 * PHOTO_COUNT)).toBeLessThan(0.02 * PHOTO_SIZE_BYTES);
});
