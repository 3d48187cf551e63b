import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { PrintJob } from '../../src/ports/printer';
import type { Services } from '../../src/ports/services';
import { createNodeDatabases } from './databases';
import { createNodeFileStorage } from './file-storage';
import { createTestNotifier } from './notifier';

export interface TestServices extends Services {
  /** The absolute path of the directory that holds the databases and files. */
  dataDirectory: string;
  /** What the app passed to the stand-ins, oldest first. */
  recorded: {
    printJobs: PrintJob[];
    sharedPaths: string[];
    sharedTexts: string[];
    savedPaths: string[];
  };
}

interface TestServicesOptions extends Partial<Services> {
  /** Fixes the clock at local noon of this `YYYY-MM-DD` date. */
  today?: string;
  /** Defaults to a new temporary directory, which Jest removes after the run. */
  dataDirectory?: string;
}

/** Services for Node: real SQLite files and real files, with recording stand-ins for the rest. */
export function createTestServices({
  today = '2025-03-15',
  dataDirectory = mkdtempSync(join(tmpdir(), 'rent-ledger-')),
  ...overrides
}: TestServicesOptions = {}): TestServices {
  const files = createNodeFileStorage(dataDirectory);
  const recorded: TestServices['recorded'] = {
    printJobs: [],
    sharedPaths: [],
    sharedTexts: [],
    savedPaths: [],
  };

  return {
    dataDirectory,
    recorded,
    getCurrentTime: () => new Date(`${today}T12:00`),
    createId: randomUUID,
    region: { countryCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
    databases: createNodeDatabases(dataDirectory, files),
    files,
    filePicker: {
      pickFile: () => Promise.resolve(null),
      saveToDirectory: (path) => recordCall(recorded.savedPaths, path).then(() => 'saved'),
    },
    photoPicker: { canUseCamera: true, pickPhoto: () => Promise.resolve({ status: 'cancelled' }) },
    shareSheet: {
      shareFile: (path) => recordCall(recorded.sharedPaths, path),
      shareText: (text) => recordCall(recorded.sharedTexts, text),
    },
    printer: {
      // The output file holds the HTML itself.
      printToFile: async (job) => {
        await recordCall(recorded.printJobs, job);
        await files.writeFile(job.outputPath, [Buffer.from(job.html)]);
      },
    },
    notifier: createTestNotifier(),
    playHaptic: () => undefined,
    DatePicker: () => null,
    ...overrides,
  };
}

function recordCall<Argument>(calls: Argument[], argument: Argument): Promise<void> {
  calls.push(argument);
  return Promise.resolve();
}
