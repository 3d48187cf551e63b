import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../../src/ports/database';
import type { FileStorage } from '../../src/ports/files';
import { findPoolFile } from './database-pool';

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
