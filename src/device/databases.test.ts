import { listFilePaths, writeTestFile } from '../../test/native/expo-file-system';
import { getDataDirectory } from './data-directory';
import { createDatabases } from './databases';
import { createFileStorage } from './file-storage';

const dataDirectory = getDataDirectory('ledger');
const databases = createDatabases(dataDirectory, createFileStorage(dataDirectory));

beforeEach(() => {
  writeTestFile(dataDirectory, 'a.db', 'database');
  writeTestFile(dataDirectory, 'a.db-journal', 'journal');
});

test('moveDatabaseFile moves the journal too, into a new directory', async () => {
  await databases.moveDatabaseFile('a.db', 'copies/b.db');

  expect(listFilePaths(dataDirectory)).toEqual(['copies/b.db', 'copies/b.db-journal']);
});

test('deleteDatabaseFile deletes the journal too', async () => {
  await databases.deleteDatabaseFile('a.db');

  expect(listFilePaths(dataDirectory)).toEqual([]);
});
