import { mkdir } from '@dr.pogodin/react-native-fs';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DEMO_UNITS } from '../dev/sample-data/demo-units';
import { listFilePaths } from './native/expo-file-system';
import { renderDevEntry, renderReleaseEntry } from './native/render-entry';

test('the release entry opens its database in the directory that it excludes from iCloud', async () => {
  await renderReleaseEntry();
  await screen.findByRole('button', { name: 'Add unit' });

  expect(listFilePaths(Paths.document)).toContain('ledger/ledger.db');
  expect(mkdir.mock.calls).toEqual(
    Platform.select({
      ios: [[`${decodeURI(Paths.document.uri)}ledger/`, { NSURLIsExcludedFromBackupKey: true }]],
      android: [],
    }),
  );
});

test('the dev entry keeps the demo ledger in a directory of its own', async () => {
  process.env.EXPO_PUBLIC_DEMO = '1';

  await renderDevEntry();
  await screen.findByText(DEMO_UNITS[0].name);

  expect(Paths.document.list().map((directory) => directory.name)).toEqual(['demo']);
});
