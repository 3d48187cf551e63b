import { basename, dirname } from 'node:path';

import { createNodeFileStorage } from '../../dev/node/file-storage';
import { UserError } from '../../src/ledger/user-error';
import { shareBackup } from '../../src/tasks/backup/export-backup';
import { restoreBackup } from '../../src/tasks/backup/import-backup';
import { createTestPhone } from '../support/test-phone';

// A child process of the memory trial: it imports the given file, exports the ledger again, and
// prints the outcome as JSON. It needs --expose-gc.

const PHOTOS_PER_SAMPLE = 10;

let photoCount = 0;
let peakRetainedBytes = 0;

function sampleMemory() {
  photoCount += 1;
  if (photoCount % PHOTOS_PER_SAMPLE !== 0) return;
  // Buffers are freed in the background; the second collection waits for that.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  peakRetainedBytes = Math.max(peakRetainedBytes, heapUsed + arrayBuffers);
}

async function importAndExport(path) {
  const phone = await createTestPhone();
  const file = await createNodeFileStorage(dirname(path)).openFile(basename(path));
  try {
    const pickedFile = { ...file, release: async () => undefined };
    await restoreBackup(phone, await phone.pickBackupFile(pickedFile, sampleMemory), sampleMemory);
  } catch (error) {
    if (error instanceof UserError) return { refusal: error.message };
    throw error;
  }
  const backupFile = await shareBackup(phone, sampleMemory);
  const { sizeBytes } = await phone.services.files.openFile(backupFile.path);
  return { exportedBytes: sizeBytes, peakRetainedBytes };
}

importAndExport(process.argv[2]).then((outcome) => console.log(JSON.stringify(outcome)));
