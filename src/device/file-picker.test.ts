import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { setNextPickedFile } from '../../test/native/expo-document-picker';
import { listFilePaths, pickedDirectory, writeTestFile } from '../../test/native/expo-file-system';
import { getDataDirectory } from './data-directory';
import { createFilePicker } from './file-picker';

const dataDirectory = getDataDirectory('ledger');
const filePicker = createFilePicker(dataDirectory);

describe('pickFile', () => {
  test('offers files of every type', async () => {
    await filePicker.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('resolves to null when the user cancels', async () => {
    expect(await filePicker.pickFile()).toBeNull();
  });

  test('reports the original name, not that of the cached copy', async () => {
    setNextPickedFile('statement.csv', 'a,b');

    expect(await filePicker.pickFile()).toMatchObject({ name: 'statement.csv', sizeBytes: 3 });
  });

  test('release deletes the cached copy', async () => {
    setNextPickedFile('statement.csv', 'a,b');
    const file = await filePicker.pickFile();

    await file.release();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});

describe('saveToDirectory', () => {
  const BACKUP_PATH = 'exports/backup.json';

  beforeEach(() => {
    writeTestFile(dataDirectory, BACKUP_PATH, 'new');
  });

  test('copies the file under its own name', async () => {
    expect(await filePicker.saveToDirectory(BACKUP_PATH)).toBe('saved');

    expect(await new File(pickedDirectory, 'backup.json').text()).toBe('new');
  });

  test('never overwrites an earlier file of that name', async () => {
    const earlierFile = writeTestFile(pickedDirectory, 'backup.json', 'earlier');

    await filePicker.saveToDirectory(BACKUP_PATH);

    expect(await earlierFile.text()).toBe('earlier');
    expect(await new File(pickedDirectory, 'backup-2.json').text()).toBe('new');
  });

  test('rejects and deletes a copy that does not read back the same', async () => {
    jest.spyOn(File.prototype, 'digest').mockResolvedValueOnce('corrupt');

    await expect(filePicker.saveToDirectory(BACKUP_PATH)).rejects.toThrow('does not match');

    expect(listFilePaths(pickedDirectory)).toEqual([]);
  });

  test("recognizes the platform's cancellation error", async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));

    expect(await filePicker.saveToDirectory(BACKUP_PATH)).toBe('cancelled');
  });

  test('rethrows any other error of the picker', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('no activity'));

    await expect(filePicker.saveToDirectory(BACKUP_PATH)).rejects.toThrow('no activity');
  });
});
