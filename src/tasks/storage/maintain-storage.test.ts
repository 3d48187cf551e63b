import { createStoredLedger, editRootPage } from '../../../test/support/stored-ledger';
import { deleteBill } from '../../store/commands/expenses';
import { deleteUnit } from '../../store/commands/units';
import { maintainStorage } from './maintain-storage';
import { runWithSafetyCopy } from './safety-copies';
import { getImagePath } from './safety-copy-files';

let ledger;

beforeEach(async () => {
  ledger = await createStoredLedger({ today: '2025-03-01' });
});

const listUnitCounts = async () => (await ledger.listCopies()).map((copy) => copy.counts.unitCount);

describe('the daily copy', () => {
  test('is not made before the first change', async () => {
    await maintainStorage(ledger);

    expect(await ledger.listCopies()).toEqual([]);
  });

  test('is made once on a day with changes', async () => {
    ledger.addUnit();
    await maintainStorage(ledger);
    ledger.addUnit();

    await maintainStorage(ledger);

    expect(await listUnitCounts()).toEqual([1]);
  });

  test('is not made on a day without changes', async () => {
    ledger.addUnit();
    await maintainStorage(ledger);
    ledger.setToday('2025-03-02');

    await maintainStorage(ledger);

    expect(await ledger.listCopies()).toHaveLength(1);
  });

  test('is replaced when an update is requested', async () => {
    ledger.addUnit();
    await maintainStorage(ledger);
    ledger.addUnit();

    await maintainStorage(ledger, { shouldUpdateDailyCopy: true });

    expect(await listUnitCounts()).toEqual([2]);
  });

  test("made a day late, does not count as the next day's", async () => {
    ledger.addUnit();
    ledger.setToday('2025-03-02');
    await maintainStorage(ledger);
    ledger.addUnit();

    await maintainStorage(ledger);

    expect(await listUnitCounts()).toEqual([2, 1]);
  });

  test('displaces the oldest of seven', async () => {
    for (let day = 1; day <= 8; day += 1) {
      ledger.setToday(`2025-03-0${day}`);
      ledger.addUnit();
      await maintainStorage(ledger);
    }

    expect(await listUnitCounts()).toEqual([8, 7, 6, 5, 4, 3, 2]);
  });

  test('is not replaced by a database whose index disagrees with its table', async () => {
    ledger.addExpense({ unitIds: [ledger.addUnit()], date: '2025-01-15' });
    await maintainStorage(ledger);
    const copies = await ledger.listCopies();
    editRootPage(ledger.databasePath, 'expenses_by_date', (page) =>
      page.write('2024', page.indexOf('2025-01-15')),
    );

    const maintenance = maintainStorage(ledger, { shouldUpdateDailyCopy: true });

    await expect(maintenance).rejects.toMatchObject({ problem: 'damaged' });
    expect(await ledger.listCopies()).toEqual(copies);
  });
});

test('the files of an interrupted copy are deleted', async () => {
  const { files } = ledger.services;
  await files.writeFile('safety-copies/1_restore_1740830400000.json', []);

  await maintainStorage(ledger);

  expect(await files.listFiles('safety-copies')).toEqual([]);
});

describe('a photo', () => {
  let unitId;
  let billId;

  beforeEach(async () => {
    unitId = ledger.addUnit();
    billId = await ledger.addExpenseWithPhoto(unitId, 'a.jpg');
  });

  test('is deleted once nothing refers to it', async () => {
    ledger.run(deleteBill, billId);

    await maintainStorage(ledger);

    expect(await ledger.listPhotos()).toEqual([]);
  });

  test.each([
    ['2025-03-31', ['a.jpg']],
    ['2025-04-01', []],
  ])('lasts as long as the safety copy that refers to it: %s', async (today, expectedPhotos) => {
    await runWithSafetyCopy(ledger, 'unit-deletion', () => ledger.run(deleteUnit, unitId));
    ledger.setToday(today);

    await maintainStorage(ledger);

    expect(await ledger.listPhotos()).toEqual(expectedPhotos);
  });

  test('is kept while the manifest of a copy is unreadable', async () => {
    await runWithSafetyCopy(ledger, 'unit-deletion', () => ledger.run(deleteUnit, unitId));
    const [copy] = await ledger.listCopies();
    await ledger.services.files.writeFile(getImagePath(copy).replace('.db', '.json'), []);

    await maintainStorage(ledger);

    expect(await ledger.listPhotos()).toEqual(['a.jpg']);
  });
});

test('a full disk does not keep expired copies from being deleted', async () => {
  const unitId = ledger.addUnit();
  await runWithSafetyCopy(ledger, 'unit-deletion', () => ledger.run(deleteUnit, unitId));
  ledger.setToday('2025-04-01');
  jest.spyOn(ledger.services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(maintainStorage(ledger)).rejects.toThrow('ENOSPC');

  expect(await ledger.listCopies()).toEqual([]);
});
