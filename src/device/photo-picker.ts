import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '../ports/photo-picker';
import { compressPhoto, type ImageFiles } from './photo-compression';

const ANDROID_10_API_LEVEL = 29;

export function createPhotoPicker(imageFiles: ImageFiles): PhotoPicker {
  return {
    // Before Android 10, the camera also requires WRITE_EXTERNAL_STORAGE, which the app blocks.
    canUseCamera: Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL,

    pickPhoto: async (source) => {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'permission_denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: ['images'], quality: 1 });
      const original = assets?.[0];
      if (original === undefined) return { status: 'cancelled' };

      try {
        return { status: 'picked', jpeg: await compressPhoto(original, imageFiles) };
      } finally {
        imageFiles.deleteFile(original.uri);
      }
    },
  };
}
