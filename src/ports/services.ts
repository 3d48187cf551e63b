import type { Region } from '../ledger/settings/region';
import type { AdSlot } from './ad-slot';
import type { Databases } from './database';
import type { DatePicker } from './date-picker';
import type { FilePicker, FileStorage } from './files';
import type { FlagSource } from './flag-source';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { ShareSheet } from './share-sheet';

/** Everything that the app needs from its platform. An entry point passes it to `createApp`. */
export interface Services {
  getCurrentTime: () => Date;
  /** Returns a new UUID. */
  createId: () => string;
  region: Region;
  databases: Databases;
  files: FileStorage;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  printer: Printer;
  notifier: Notifier;
  /** Plays a light haptic. It never throws. */
  playHaptic: () => void;
  DatePicker: DatePicker;
  flagSource?: FlagSource;
  AdSlot?: AdSlot;
}
