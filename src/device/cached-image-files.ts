import { File } from 'expo-file-system';

import { deleteIfExists } from './file-io';
import type { ImageFiles } from './photo-compression';

/** The image picker and the manipulator write their files to the system's cache directory. */
export const cachedImageFiles: ImageFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => deleteIfExists(new File(uri)),
};
