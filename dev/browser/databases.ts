import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../../src/ports/database';
import type { FileStorage, ReadableFile } from '../../src/ports/files';
import { toReadableFile } from './readable-file';

// expo-sqlite has no call that reads a damaged database. On the web it stores each database in a
// randomly named file of this directory, after a header that starts with the database's path.
const POOL_DIRECTORY = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

export function createDatabases(dataDirectoryName: string, files: FileStorage): Databases {
  // expo-sqlite has no directories on the web, so the directory name is a prefix.
  const resolveName = (name: string): string => `${dataDirectoryName}-${name}`;

  async function deleteDatabaseFile(name: string): Promise<void> {
    await deleteDatabaseAsync(resolveName(name));
    await deleteDatabaseAsync(`${resolveName(name)}-journal`);
  }

  return {
    openDatabase: (name) => openDatabaseAsync(resolveName(name)),
    // A synchronous result is capped at 1 MiB. The worker runs one call at a time, so this is safe.
    serializeDatabase: (connection) => connection.serializeAsync(),
    deserializeDatabase: (image) => deserializeDatabaseAsync(image),
    openDatabaseFile: (name) => findPoolFile(resolveName(name)),
    moveDatabaseFile: async (name, path) => {
      const file = await findPoolFile(resolveName(name));
      if (file === null) throw new Error(`No database named "${name}"`);
      await files.writeFile(path, file.readChunks());
      await deleteDatabaseFile(name);
    },
    deleteDatabaseFile,
  };
}

async function findPoolFile(name: string): Promise<ReadableFile | null> {
  const root = await navigator.storage.getDirectory();
  const poolDirectory = await root.getDirectoryHandle(POOL_DIRECTORY);
  for await (const entryName of poolDirectory.keys()) {
    const file = await (await poolDirectory.getFileHandle(entryName)).getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) {
      return toReadableFile(new File([file.slice(POOL_HEADER_BYTES)], name));
    }
  }
  return null;
}
