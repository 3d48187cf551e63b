import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, FileStorage, PickedFile } from '../../src/ports/files';
import { downloadStoredFile } from './download';
import { toReadableFile } from './readable-file';

export function createFilePicker(files: FileStorage): FilePicker {
  return {
    pickFile,
    saveToDirectory: async (path) => {
      await downloadStoredFile(files, path);
      return 'saved';
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (asset?.file === undefined) return null;
  return {
    ...toReadableFile(asset.file),
    release: () => {
      URL.revokeObjectURL(asset.uri);
      return Promise.resolve();
    },
  };
}
