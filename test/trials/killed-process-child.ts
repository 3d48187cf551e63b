// Performs actions on a ledger until it is killed, and logs a JSON line before and after each.
import { readFileSync, writeSync } from 'node:fs';

import { createTestServices } from '../../dev/node/test-services';
import { createRandom } from '../../dev/sample-data/random';
import { openLedger } from '../../src/tasks/storage/open-ledger';
import { createMemoryFile } from '../support/backup-files';
import { ACTION_PLANNERS, digestSnapshot } from './killed-process-actions';

// Synchronous, so that no line is lost in a buffer. It throws once the parent has exited.
const logEvent = (event) => writeSync(process.stdout.fd, `${JSON.stringify(event)}\n`);

async function runActions({ dataDirectory, backupPath, today, seed }) {
  const filePicker = { pickFile: async () => createMemoryFile(readFileSync(backupPath)) };
  const services = createTestServices({ dataDirectory, today, filePicker });
  const context = { services, store: await openLedger(services) };
  // A small cache makes SQLite write to the file before the commit, as a large transaction does.
  context.store.connection.execSync('PRAGMA cache_size = 10');
  const random = createRandom(seed);

  while (true) {
    for (const [action, planAction] of Object.entries(ACTION_PLANNERS)) {
      const { run, expected } = await planAction(context, random);
      const digest = digestSnapshot(expected);
      logEvent({ type: 'started', action, digest });
      const startTime = performance.now();
      await run();
      logEvent({ type: 'confirmed', action, digest, durationMs: performance.now() - startTime });
    }
  }
}

runActions(JSON.parse(process.argv[2]));
