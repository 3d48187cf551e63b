import type { ReadableFile } from '../../src/ports/files';
import { toReadableFile } from './readable-file';

// expo-sqlite has no call that reads a damaged database. On the web it stores each database in a
// randomly named file of this directory, after a header that starts with the database's path.
export const POOL_DIRECTORY = 'expo-sqlite';
export const POOL_HEADER_BYTES = 4096;

export async function findPoolFile(name: string): Promise<ReadableFile | null> {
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
