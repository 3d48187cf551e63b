import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createPhotoPicker } from '../../src/device/photo-picker';
import type { Services } from '../../src/ports/services';
import { DateInput } from './date-input';
import { createFilePicker } from './file-picker';
import { createFileStorage } from './file-storage';
import { objectUrlImageFiles } from './image-files';
import { createPrinter } from './printer';
import { getBrowserRegion } from './region';
import { createShareSheet } from './share-sheet';

export function createBrowserServices(dataDirectoryName: string): Services {
  const files = createFileStorage(dataDirectoryName);
  return {
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    region: getBrowserRegion(),
    // expo-sqlite has no directories on the web, so the directory name is a prefix.
    databases: { openDatabase: (name) => openDatabaseAsync(`${dataDirectoryName}-${name}`) },
    files,
    filePicker: createFilePicker(files),
    photoPicker: createPhotoPicker(objectUrlImageFiles),
    shareSheet: createShareSheet(files),
    printer: createPrinter(files),
    playHaptic: () => undefined,
    DatePicker: DateInput,
  };
}
