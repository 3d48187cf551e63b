import type { FileStorage } from '../ports/files';
import type { Services } from '../ports/services';

/** Holds at most one file: the latest one that was written only to be shared. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * Empties the temporary directory and returns the path for `fileName` in it. A file is deleted
 * only when the next one is written, since the receiving app may read it after the share resolves.
 */
export async function prepareTemporaryPath(files: FileStorage, fileName: string): Promise<string> {
  for (const previousName of await files.listFiles(TEMPORARY_DIRECTORY)) {
    await files.deleteFile(`${TEMPORARY_DIRECTORY}/${previousName}`);
  }
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

export async function shareTemporaryFile(
  { files, shareSheet }: Pick<Services, 'files' | 'shareSheet'>,
  fileName: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const path = await prepareTemporaryPath(files, fileName);
  await files.writeFile(path, chunks);
  await shareSheet.shareFile(path);
}
