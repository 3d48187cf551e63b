import type { FileStorage } from '../../src/ports/files';
import type { ShareSheet } from '../../src/ports/share-sheet';
import { downloadFile, downloadStoredFile } from './download';

export function createShareSheet(files: FileStorage): ShareSheet {
  return {
    shareFile: (path) => downloadStoredFile(files, path),
    shareText: (text) => {
      downloadFile('message.txt', text);
      return Promise.resolve();
    },
  };
}
