import {
  createMemoryFile,
  PHOTO_BYTES,
  PHOTO_NAME,
  readBackupJson,
} from '../../../test/support/backup-files';
import { createFilledPhone, createTestPhone } from '../../../test/support/test-phone';
import { PHOTO_DIRECTORY } from '../../ledger/expenses/photo-files';
import { findChangeDates } from '../../store/change-dates';
import { readSnapshot } from '../../store/snapshot';

const OTHER_PHOTO_BYTES = Buffer.from('another photo');

let zipBackup;
let jsonBackup;

beforeAll(async () => {
  const source = await createFilledPhone();
  zipBackup = await source.exportBackup();
  jsonBackup = JSON.stringify(readBackupJson(source.store));
});

describe('picking', () => {
  test('a cancelled picker gives no backup', async () => {
    const phone = await createTestPhone();
    expect(await phone.pickBackupFile(null)).toBeNull();
  });

  test("the picker's copy of a refused file is released", async () => {
    const phone = await createTestPhone();
    const file = { ...createMemoryFile('%PDF'), release: jest.fn(async () => undefined) };
    await expect(phone.pickBackupFile(file)).rejects.toThrow();
    expect(file.release).toHaveBeenCalled();
  });

  test('bare JSON reports and omits the photos that the phone lacks', async () => {
    const phone = await createTestPhone();
    const backup = await phone.pickBackupFile(createMemoryFile(jsonBackup));
    expect(backup).toMatchObject({ missingPhotoCount: 1, snapshot: { expensePhotos: [] } });
  });

  test('bare JSON keeps the photos that the phone has', async () => {
    const phone = await createFilledPhone();
    const backup = await phone.pickBackupFile(createMemoryFile(jsonBackup));
    expect(backup.snapshot.expensePhotos).toEqual(JSON.parse(jsonBackup).expensePhotos);
  });
});

describe('restoring', () => {
  test('a new phone receives the photos', async () => {
    const phone = await createTestPhone();
    await phone.importBackup(zipBackup);
    expect(await phone.readPhoto(PHOTO_NAME)).toEqual(PHOTO_BYTES);
  });

  test('a photo that the phone already has is not stored twice', async () => {
    const phone = await createFilledPhone();
    await phone.importBackup(zipBackup);
    expect(await phone.services.files.listFiles(PHOTO_DIRECTORY)).toEqual([PHOTO_NAME]);
  });

  test('two different photos of one name are both kept', async () => {
    const phone = await createTestPhone();
    await phone.writePhoto(PHOTO_NAME, OTHER_PHOTO_BYTES);
    await phone.importBackup(zipBackup);

    const [restoredPhoto] = readSnapshot(phone.store).expensePhotos;
    expect(await phone.readPhoto(restoredPhoto.fileName)).toEqual(PHOTO_BYTES);
    expect(await phone.readPhoto(PHOTO_NAME)).toEqual(OTHER_PHOTO_BYTES);
  });

  test('the imported file counts as the last backup', async () => {
    const phone = await createFilledPhone({ today: '2025-06-01' });
    await phone.importBackup(jsonBackup);

    expect(readSnapshot(phone.store).settings.lastBackupAt).toBe(JSON.parse(jsonBackup).createdAt);
    expect(findChangeDates(phone.store).firstSinceBackup).toBeNull();
  });

  test('a failed photo write changes no record', async () => {
    const phone = await createTestPhone();
    phone.addUnit();
    const tablesBefore = phone.dumpTables();
    jest.spyOn(phone.services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(phone.importBackup(zipBackup)).rejects.toThrow('ENOSPC');
    expect(phone.dumpTables()).toEqual(tablesBefore);
  });

  test('a failure after the last insert changes no record', async () => {
    const phone = await createFilledPhone();
    const tablesBefore = phone.dumpTables();
    phone.store.connection.execSync(
      "CREATE TRIGGER fail BEFORE UPDATE ON settings BEGIN SELECT RAISE(ABORT, 'injected'); END",
    );

    await expect(phone.importBackup(zipBackup)).rejects.toThrow('injected');
    expect(phone.dumpTables()).toEqual(tablesBefore);
  });
});
