import type { ImageFiles } from '../../src/device/photo-compression';

/** In a browser, the image picker and the manipulator return object URLs instead of files. */
export const objectUrlImageFiles: ImageFiles = {
  readBytes: async (uri) => {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
