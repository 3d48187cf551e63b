import { unzipSync } from 'fflate';

import { PHOTO_NAME } from '../../../test/support/backup-files';
import { createFilledPhone, createTestPhone } from '../../../test/support/test-phone';
import { getSettings } from '../../store/queries/settings';
import { TEMPORARY_DIRECTORY } from '../storage/temporary-files';
import { saveBackupToDirectory, shareBackup } from './export-backup';

test('a ledger without photos is shared as a dated JSON file', async () => {
  const phone = await createTestPhone({ today: '2025-03-15' });
  await shareBackup(phone);
  expect(phone.services.recorded.sharedPaths).toEqual([
    'temporary/rent-ledger-backup-20250315.json',
  ]);
});

test('a zip holds the JSON, and the photo of a shared expense once', async () => {
  const phone = await createFilledPhone();
  const entries = unzipSync(await phone.exportBackup());
  expect(Object.keys(entries)).toEqual(['backup.json', `photos/${PHOTO_NAME}`]);
});

test('a lost photo file does not prevent the backup', async () => {
  const phone = await createFilledPhone();
  await phone.services.files.deleteFile(`photos/${PHOTO_NAME}`);
  expect(Object.keys(unzipSync(await phone.exportBackup()))).toEqual(['backup.json']);
});

test('a backup made despite an empty photo file can be imported', async () => {
  const phone = await createFilledPhone();
  await phone.writePhoto(PHOTO_NAME, new Uint8Array());
  await expect(phone.importBackup(await phone.exportBackup())).resolves.toBeUndefined();
});

test('sharing alone does not count as a backup', async () => {
  const phone = await createTestPhone();
  await shareBackup(phone);
  expect(getSettings(phone.store).lastBackupAt).toBeNull();
});

test('saving to a directory counts as a backup', async () => {
  const phone = await createTestPhone();
  await saveBackupToDirectory(phone);
  expect(getSettings(phone.store).lastBackupAt).not.toBeNull();
});

test('a cancelled directory picker does not count as a backup', async () => {
  const phone = await createTestPhone({ filePicker: { saveToDirectory: async () => 'cancelled' } });
  await saveBackupToDirectory(phone);
  expect(getSettings(phone.store).lastBackupAt).toBeNull();
});

test('saving to a directory leaves no temporary file', async () => {
  const phone = await createTestPhone();
  await saveBackupToDirectory(phone);
  expect(await phone.services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
