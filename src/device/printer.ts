import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { FileStorage } from '../ports/files';
import type { Printer, PrintJob } from '../ports/printer';
import { deleteIfExists, readChunks } from './file-io';

/** expo-print has no timeout of its own. */
const PRINT_TIMEOUT_MS = 90_000;

export function createPrinter(files: FileStorage): Printer {
  // Concurrent jobs hang Android's WebView.
  let previousJob = Promise.resolve();
  return {
    printToFile: (job) => {
      const currentJob = previousJob.then(() => runPrintJob(files, job));
      previousJob = currentJob.catch(() => undefined);
      return currentJob;
    },
  };
}

async function runPrintJob(files: FileStorage, job: PrintJob): Promise<void> {
  const { uri } = await pTimeout(printToFileAsync(getPrintOptions(job)), {
    milliseconds: PRINT_TIMEOUT_MS,
  });
  const cachedPdf = new File(uri);
  try {
    await files.writeFile(job.outputPath, readChunks(cachedPdf));
  } finally {
    deleteIfExists(cachedPdf);
  }
}

// Android ignores `margins`, and iOS would add an `@page` margin to them from version 18.2.
function getPrintOptions({ html, page: { width, height, margin } }: PrintJob): FilePrintOptions {
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`),
    width,
    height,
    // The default follows the system font size, which would overflow the pages.
    textZoom: 100,
  };
}
