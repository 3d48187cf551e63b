import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { createDatabaseFiles } from '../../src/device/database-files';
import type { Databases } from '../../src/ports/database';
import type { FileStorage } from '../../src/ports/files';
import { openNodeConnection, openNodeImage } from './sqlite-connection';

export function createNodeDatabases(dataDirectory: string, files: FileStorage): Databases {
  const resolvePath = (path: string): string => join(dataDirectory, path);

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await mkdir(dirname(resolvePath(destinationPath)), { recursive: true });
    await rename(resolvePath(sourcePath), resolvePath(destinationPath));
  }

  return {
    ...createDatabaseFiles(files, moveFile),
    openDatabase: (name) => Promise.try(() => openNodeConnection(resolvePath(name))),
    serializeDatabase: (connection) => Promise.try(() => connection.serializeSync()),
    deserializeDatabase: (image) => Promise.try(() => openNodeImage(image)),
  };
}
