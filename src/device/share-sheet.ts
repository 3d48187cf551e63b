import { File, type Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../ports/share-sheet';
import { getContentType } from './content-types';

/** Longer than a sheet takes to cover the screen. */
const DOUBLE_TAP_WINDOW_MS = 3000;

export function createShareSheet(dataDirectory: Directory): ShareSheet {
  let ignoreUntil = 0;

  // Android rejects overlapping shares. The guard expires because on iOS a sheet that fails to
  // present never settles its promise, which would block sharing until the next launch.
  async function presentOnce(presentSheet: () => Promise<unknown>): Promise<void> {
    if (performance.now() < ignoreUntil) return;
    ignoreUntil = performance.now() + DOUBLE_TAP_WINDOW_MS;
    try {
      await presentSheet();
    } finally {
      ignoreUntil = 0;
    }
  }

  return {
    shareFile: (path) =>
      presentOnce(() => {
        const file = new File(dataDirectory, path);
        return shareAsync(file.uri, getContentType(file));
      }),
    shareText: (text) => presentOnce(() => Share.share({ message: text })),
  };
}
