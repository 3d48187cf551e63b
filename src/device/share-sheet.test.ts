import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getDataDirectory } from './data-directory';
import { createShareSheet } from './share-sheet';

const dataDirectory = getDataDirectory('ledger');
let shareSheet;

beforeEach(() => {
  shareSheet = createShareSheet(dataDirectory);
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['a.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ['a.csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
  ['a.json', { mimeType: 'application/json', UTI: 'public.json' }],
  ['a.zip', { mimeType: 'application/zip', UTI: 'public.zip-archive' }],
  ['a.db', { mimeType: 'application/octet-stream' }],
])('shares %s with the type that matches its extension', async (path, expectedOptions) => {
  await shareSheet.shareFile(path);

  expect(shareAsync).toHaveBeenCalledWith(`${dataDirectory.uri}${path}`, expectedOptions);
});

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });

  await shareSheet.shareText('Rent is due');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Rent is due' });
});

test('a double tap opens one sheet', async () => {
  await Promise.all([shareSheet.shareFile('a.pdf'), shareSheet.shareFile('a.pdf')]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed share can be retried at once', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no activity'));
  await expect(shareSheet.shareFile('a.pdf')).rejects.toThrow('no activity');

  await shareSheet.shareFile('a.pdf');

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('a share that never settles does not block later ones', async () => {
  jest.useFakeTimers();
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  shareSheet.shareFile('a.pdf');
  jest.advanceTimersByTime(5000);

  await shareSheet.shareFile('a.pdf');

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
