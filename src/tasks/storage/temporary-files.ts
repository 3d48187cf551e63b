import type { FileStorage } from '../../ports/files';
import type { Services } from '../../ports/services';
import { storageMutex } from './ledger-database';

/**
 * Holds the latest file that was written only to be shared. It stays until the next such file or
 * the next launch, since the receiving app may read it after the share resolves.
 */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Has `write` create `fileName` in the emptied temporary directory. Resolves to its path. */
export function createTemporaryFile(
  files: FileStorage,
  fileName: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  return storageMutex.runExclusive(async () => {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await emptyTemporaryDirectory(files);
    await write(path);
    return path;
  });
}

export async function shareTemporaryFile(
  { files, shareSheet }: Pick<Services, 'files' | 'shareSheet'>,
  fileName: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  await shareSheet.shareFile(
    await createTemporaryFile(files, fileName, (path) => files.writeFile(path, chunks)),
  );
}

/** Also deletes what a killed process left behind. No task may be using a file. */
export async function deleteTemporaryFiles(files: FileStorage): Promise<void> {
  await emptyTemporaryDirectory(files);
  await files.clearCache();
}

async function emptyTemporaryDirectory(files: FileStorage): Promise<void> {
  for (const fileName of await files.listFiles(TEMPORARY_DIRECTORY)) {
    await files.deleteFile(`${TEMPORARY_DIRECTORY}/${fileName}`);
  }
}
