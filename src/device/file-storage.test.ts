import { File, Paths } from 'expo-file-system';

import { listFilePaths, writeTestFile } from '../../test/native/expo-file-system';
import { getDataDirectory } from './data-directory';
import { createFileStorage } from './file-storage';

const dataDirectory = getDataDirectory('ledger');
const files = createFileStorage(dataDirectory);

const encodeChunks = (...texts) => texts.map((text) => new TextEncoder().encode(text));
const readText = (path) => new File(dataDirectory, path).text();

function* failAfterFirstChunk() {
  yield* encodeChunks('partial');
  throw new Error('source failed');
}

describe('writeFile', () => {
  test('joins the chunks in new parent directories', async () => {
    await files.writeFile('exports/2025/a.txt', encodeChunks('one ', '', 'two'));

    expect(await readText('exports/2025/a.txt')).toBe('one two');
  });

  test('leaves no bytes of a longer previous version', async () => {
    writeTestFile(dataDirectory, 'a.txt', 'a long previous version');

    await files.writeFile('a.txt', encodeChunks('short'));

    expect(await readText('a.txt')).toBe('short');
  });

  test('keeps the previous version when the source fails', async () => {
    writeTestFile(dataDirectory, 'a.txt', 'previous');

    await expect(files.writeFile('a.txt', failAfterFirstChunk())).rejects.toThrow('source failed');

    expect(await readText('a.txt')).toBe('previous');
  });

  test('leaves no staged file when the source fails', async () => {
    await expect(files.writeFile('a.txt', failAfterFirstChunk())).rejects.toThrow('source failed');

    expect(listFilePaths(dataDirectory)).toEqual([]);
  });
});

describe('openFile', () => {
  test('resolves to null for a missing file', async () => {
    expect(await files.openFile('missing.txt')).toBeNull();
  });

  test('reads a range of bytes', async () => {
    writeTestFile(dataDirectory, 'range.bin', Uint8Array.of(0, 1, 2, 3, 4));
    const file = await files.openFile('range.bin');

    expect([...(await file.readRange(1, 3))]).toEqual([1, 2, 3]);
  });

  test('streams a large file in bounded chunks', async () => {
    writeTestFile(dataDirectory, 'large.bin', new Uint8Array(600 * 1024));
    const file = await files.openFile('large.bin');

    const chunks = await Array.fromAsync(file.readChunks());

    expect(chunks.map((chunk) => chunk.length / 1024)).toEqual([256, 256, 88]);
  });
});

describe('listFiles', () => {
  test('omits subdirectories', async () => {
    writeTestFile(dataDirectory, 'photos/a.jpg', '');
    writeTestFile(dataDirectory, 'photos/nested/b.jpg', '');

    expect(await files.listFiles('photos')).toEqual(['a.jpg']);
  });

  test('treats a missing directory as empty', async () => {
    expect(await files.listFiles('photos')).toEqual([]);
  });
});

test('deleteFile ignores a missing file', async () => {
  await expect(files.deleteFile('missing.txt')).resolves.toBeUndefined();
});

test('deleteAllExcept also deletes subdirectories', async () => {
  for (const path of ['kept', 'a.db', 'photos/a.jpg']) writeTestFile(dataDirectory, path, '');

  await files.deleteAllExcept('kept');

  expect(listFilePaths(dataDirectory)).toEqual(['kept']);
});

describe('clearCache', () => {
  test('removes the copies of the pickers and the printer', async () => {
    for (const path of ['DocumentPicker/a.csv', 'ImagePicker/b.jpg', 'Print/c.pdf']) {
      writeTestFile(Paths.cache, path, '');
    }

    await files.clearCache();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  test("removes the system's own copy of a picked document", async () => {
    const copy = writeTestFile(Paths.document.parentDirectory, 'tmp/app-Inbox/statement.csv', '');

    await files.clearCache();

    expect(copy.exists).toBe(false);
  });

  test('removes an interrupted write and keeps stored files', async () => {
    writeTestFile(dataDirectory, '.staging/interrupted', '');
    writeTestFile(dataDirectory, 'photos/a.jpg', '');

    await files.clearCache();

    expect(listFilePaths(dataDirectory)).toEqual(['photos/a.jpg']);
  });
});
