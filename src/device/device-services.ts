import { randomUUID } from 'expo-crypto';
import type { Directory } from 'expo-file-system';

import type { Services } from '../ports/services';
import { cachedImageFiles } from './cached-image-files';
import { createDatabases } from './databases';
import { NativeDatePicker } from './date-picker';
import { createFilePicker } from './file-picker';
import { createFileStorage } from './file-storage';
import { playHaptic } from './haptics';
import { createNotifier } from './notifier';
import { createPhotoPicker } from './photo-picker';
import { createPrinter } from './printer';
import { getDeviceRegion } from './region';
import { createShareSheet } from './share-sheet';

export function createDeviceServices(dataDirectory: Directory): Services {
  const files = createFileStorage(dataDirectory);
  return {
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    region: getDeviceRegion(),
    databases: createDatabases(dataDirectory, files),
    files,
    filePicker: createFilePicker(dataDirectory),
    photoPicker: createPhotoPicker(cachedImageFiles),
    shareSheet: createShareSheet(dataDirectory),
    printer: createPrinter(files),
    notifier: createNotifier(),
    playHaptic,
    DatePicker: NativeDatePicker,
  };
}
