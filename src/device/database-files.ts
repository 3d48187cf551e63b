import type { DatabaseFiles } from '../ports/database';
import type { FileStorage } from '../ports/files';

/** A journal is part of its database, and must never be left beside a different one. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** For databases that are in the root directory of `files`. */
export function createDatabaseFiles(
  files: FileStorage,
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>,
): DatabaseFiles {
  return {
    openDatabaseFile: (name) => files.openFile(name),
    moveDatabaseFile: async (name, path) => {
      for (const suffix of FILE_SUFFIXES) {
        if ((await files.openFile(name + suffix)) !== null) {
          await moveFile(name + suffix, path + suffix);
        }
      }
    },
    deleteDatabaseFile: async (name) => {
      for (const suffix of FILE_SUFFIXES) await files.deleteFile(name + suffix);
    },
  };
}
