import { strFromU8, strToU8, unzipSync } from 'fflate';

import { createTestServices } from '../../../dev/node/test-services';
import { createTestLedger } from '../../../test/support/test-ledger';
import { shareYearPhotos } from './share-year-photos';

let ledger, services, unitId;

beforeEach(async () => {
  ledger = await createTestLedger();
  services = createTestServices();
  unitId = ledger.addUnit();
});

/** Each photo's content is its stored file name. */
async function addExpenseWithPhotos(photoFileNames, fields = {}) {
  for (const fileName of photoFileNames) {
    await services.files.writeFile(`photos/${fileName}`, [strToU8(fileName)]);
  }
  ledger.addExpense({ unitIds: [unitId], photoFileNames, ...fields });
}

const sharePhotos = () =>
  shareYearPhotos({ services, store: ledger.store }, { startYear: 2025, label: '2025' }, jest.fn());

async function readSharedZip() {
  const zip = await services.files.openFile(services.recorded.sharedPaths[0]);
  const entries = Object.entries(unzipSync(await zip.readBytes()));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test("shares that year's photos, named by date, unit and amount", async () => {
  await addExpenseWithPhotos(['a.jpg']);
  await addExpenseWithPhotos(['b.jpg'], { date: '2024-12-31' });

  await sharePhotos();

  expect(await readSharedZip()).toEqual({ '2025-01-15-flat-1-250.00-GBP.jpg': 'a.jpg' });
});

test('numbers the photos whose names would be equal', async () => {
  await addExpenseWithPhotos(['a.jpg', 'b.jpg']);
  await addExpenseWithPhotos(['c.jpg'], { unitIds: [ledger.addUnit({ name: 'FLAT 1' })] });

  await sharePhotos();

  expect(await readSharedZip()).toEqual({
    '2025-01-15-flat-1-250.00-GBP.jpg': 'a.jpg',
    '2025-01-15-flat-1-250.00-GBP-2.jpg': 'b.jpg',
    '2025-01-15-flat-1-250.00-GBP-3.jpg': 'c.jpg',
  });
});

test("keeps path characters of a unit's name out of the entry name", async () => {
  await addExpenseWithPhotos(['a.jpg'], {
    unitIds: [ledger.addUnit({ name: '../Café 2/B: "?"' })],
  });

  await sharePhotos();

  expect(Object.keys(await readSharedZip())).toEqual(['2025-01-15-café-2-b-250.00-GBP.jpg']);
});

test("gives each unit's share of a shared expense its own copy", async () => {
  const unitIds = [unitId, ledger.addUnit({ name: 'Flat 2' })];
  await addExpenseWithPhotos(['a.jpg'], { unitIds, amountMinor: 1000_01 });

  await sharePhotos();

  expect(await readSharedZip()).toEqual({
    '2025-01-15-flat-1-500.01-GBP.jpg': 'a.jpg',
    '2025-01-15-flat-2-500.00-GBP.jpg': 'a.jpg',
  });
});

test('reports how many files are missing', async () => {
  await addExpenseWithPhotos(['a.jpg', 'b.jpg']);
  await services.files.deleteFile('photos/a.jpg');

  expect(await sharePhotos()).toEqual({ missingCount: 1 });
});

test('shares nothing when every file is missing', async () => {
  ledger.addExpense({ unitIds: [unitId], photoFileNames: ['a.jpg'] });

  await expect(sharePhotos()).rejects.toThrow('not on this phone');
  expect(services.recorded.sharedPaths).toEqual([]);
});
