import { Directory, Paths } from 'expo-file-system';

/**
 * The directory of the database and of every stored file. On iOS its absolute path changes with
 * each app update, so only paths relative to it may be stored.
 */
export function getDataDirectory(name: string): Directory {
  return new Directory(Paths.document, name);
}
