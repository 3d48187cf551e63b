import { mkdir } from '@dr.pogodin/react-native-fs';
import type { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Keeps `directory` and its contents out of iCloud; `allowBackup` in app.json covers Android.
 * Only the release entry may import this module, because Expo Go lacks react-native-fs.
 */
export async function excludeFromCloudBackup(directory: Directory): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // mkdir also sets the attribute on a directory that already exists.
  await mkdir(decodeURI(directory.uri), { NSURLIsExcludedFromBackupKey: true });
}
