import { type Directory, File } from 'expo-file-system';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../ports/database';
import type { FileStorage } from '../ports/files';
import { createDatabaseFiles } from './database-files';
import { runAsync } from './file-io';

export function createDatabases(dataDirectory: Directory, files: FileStorage): Databases {
  // Within one volume both platforms rename the file, which is atomic and needs no free space.
  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const destination = new File(dataDirectory, destinationPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(dataDirectory, sourcePath).move(destination);
  }

  return {
    ...createDatabaseFiles(files, moveFile),
    // expo-sqlite accepts a file URI, and creates the directory if it is missing.
    openDatabase: (name) => openDatabaseAsync(name, {}, dataDirectory.uri),
    // serializeAsync shares the connection with another thread, so it could see half a transaction.
    serializeDatabase: (connection) => runAsync(() => connection.serializeSync()),
    deserializeDatabase: (image) => deserializeDatabaseAsync(image),
  };
}
