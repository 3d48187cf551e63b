import { randomUUID } from 'expo-crypto';

import { createPhotoPicker } from '../../src/device/photo-picker';
import type { Services } from '../../src/ports/services';
import { createDatabases } from './databases';
import { DateInput } from './date-input';
import { createFilePicker } from './file-picker';
import { createFileStorage } from './file-storage';
import { objectUrlImageFiles } from './image-files';
import { createNotifier } from './notifier';
import { createPrinter } from './printer';
import { getBrowserRegion } from './region';
import { createShareSheet } from './share-sheet';

export function createBrowserServices(dataDirectoryName: string): Services {
  const files = createFileStorage(dataDirectoryName);
  return {
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    region: getBrowserRegion(),
    databases: createDatabases(dataDirectoryName, files),
    files,
    filePicker: createFilePicker(files),
    photoPicker: createPhotoPicker(objectUrlImageFiles),
    shareSheet: createShareSheet(files),
    printer: createPrinter(files),
    notifier: createNotifier(),
    playHaptic: () => undefined,
    DatePicker: DateInput,
  };
}
