import type { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../ports/database';

export function createDatabases(dataDirectory: Directory): Databases {
  return {
    // expo-sqlite accepts a file URI, and creates the directory if it is missing.
    openDatabase: (name) => openDatabaseAsync(name, {}, dataDirectory.uri),
  };
}
