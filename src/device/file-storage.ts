import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../ports/files';
import { deleteIfExists, runAsync, toReadableFile, writeChunks } from './file-io';

/** Where the native modules leave their copies, inside the system's cache directory. */
const MODULE_CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'expo-sharing-tmp',
];

export function createFileStorage(dataDirectory: Directory): FileStorage {
  // Not in the cache directory: the system may purge that, and a move out of it may be a copy.
  const stagingDirectory = new Directory(dataDirectory, '.staging');

  return {
    writeFile: async (path, chunks) => {
      const destination = new File(dataDirectory, path);
      const stagedFile = new File(stagingDirectory, randomUUID());
      try {
        stagedFile.create({ intermediates: true });
        await writeChunks(stagedFile, chunks);
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        await stagedFile.move(destination, { overwrite: true });
      } catch (error) {
        deleteIfExists(stagedFile);
        throw error;
      }
    },
    openFile: (path) =>
      runAsync(() => {
        const file = new File(dataDirectory, path);
        return file.exists ? toReadableFile(file) : null;
      }),
    listFiles: (path) => runAsync(() => listFileNames(new Directory(dataDirectory, path))),
    deleteFile: (path) => runAsync(() => deleteIfExists(new File(dataDirectory, path))),
    // The directory itself stays: it carries the attribute that keeps it out of iCloud.
    deleteAllExcept: (fileName) =>
      runAsync(() => {
        for (const entry of dataDirectory.list()) {
          if (entry.name !== fileName) entry.delete();
        }
      }),
    getImageUri: (path) => runAsync(() => new File(dataDirectory, path).uri),
    clearCache: () =>
      runAsync(() => {
        deleteIfExists(stagingDirectory);
        for (const name of MODULE_CACHE_DIRECTORIES) {
          deleteIfExists(new Directory(Paths.cache, name));
        }
        for (const entry of listInboxEntries()) entry.delete();
      }),
  };
}

/**
 * iOS copies each picked document to tmp/<bundle id>-Inbox. expo-document-picker copies it from
 * there to the cache directory, and leaves the first copy. Android has no such directory.
 */
function listInboxEntries(): (File | Directory)[] {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
    );
}

function listFileNames(directory: Directory): string[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => file.name);
}
