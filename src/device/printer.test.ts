import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { listFilePaths, writeTestFile } from '../../test/native/expo-file-system';
import { getDataDirectory } from './data-directory';
import { createFileStorage } from './file-storage';
import { createPrinter } from './printer';

const JOB = {
  html: '<head></head><body>Packet</body>',
  page: { width: 595, height: 842, margin: 36 },
  outputPath: 'packets/packet.pdf',
};

const dataDirectory = getDataDirectory('ledger');
let printer;

beforeEach(() => {
  jest.useFakeTimers();
  printer = createPrinter(createFileStorage(dataDirectory));
});

test("applies the margin once, through the platform's own mechanism", async () => {
  await printer.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: JOB.html, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: {
        html: '<head><style>@page { margin: 36pt; }</style></head><body>Packet</body>',
        textZoom: 100,
      },
    }),
  });
});

test('moves the PDF from the cache to outputPath', async () => {
  await printer.printToFile(JOB);

  expect(listFilePaths(dataDirectory)).toEqual([JOB.outputPath]);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('keeps an earlier PDF when printing fails', async () => {
  const earlierPdf = writeTestFile(dataDirectory, JOB.outputPath, 'earlier');
  printToFileAsync.mockRejectedValueOnce(new Error('render failed'));

  await expect(printer.printToFile(JOB)).rejects.toThrow('render failed');

  expect(await earlierPdf.text()).toBe('earlier');
});

describe('when a job hangs', () => {
  let outcomes;

  beforeEach(() => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    outcomes = Promise.allSettled([printer.printToFile(JOB), printer.printToFile(JOB)]);
  });

  test('the next job waits', async () => {
    await jest.advanceTimersByTimeAsync(1000);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  test('it times out and the next job runs', async () => {
    await jest.runAllTimersAsync();

    expect(await outcomes).toMatchObject([
      { reason: { name: 'TimeoutError' } },
      { status: 'fulfilled' },
    ]);
  });
});
