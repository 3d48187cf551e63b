import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { generateLedger } from '../../dev/sample-data/generate-ledger';
import { createRandom } from '../../dev/sample-data/random';
import { addDays } from '../../src/ledger/dates/dates';
import { listPhotoFileNames } from '../../src/ledger/storage/ledger-summary';
import { readSnapshot } from '../../src/store/snapshot';
import { shareBackup } from '../../src/tasks/backup/export-backup';
import { openLedger } from '../../src/tasks/storage/open-ledger';
import { readSafetyCopy } from '../../src/tasks/storage/safety-copies';
import { createStoredLedger } from '../support/stored-ledger';
import { createFilledPhone } from '../support/test-phone';
import { bundleScript } from './bundle-script';
import { ACTION_PLANNERS, digestSnapshot } from './killed-process-actions';
import { selectTrialSize, TRIAL_SEED } from './trial-size';

/** A kill that arrives between two actions is checked too, but not counted. */
const KILL_COUNT = selectTrialSize({ quick: 5, full: 200 });
const ACTIONS = Object.keys(ACTION_PLANNERS);
const START_DATE = '2025-03-15';
/** Enough for safety copies to expire within a few launches. */
const DAYS_BETWEEN_LAUNCHES = 11;

const lastDurationsMs = new Map();

/** Kills the child at `durationFraction` of the time that `action` last took. Returns its log. */
async function runUntilKilled(scriptPath, options, { action, durationFraction }) {
  const child = spawn(process.execPath, [scriptPath, JSON.stringify(options)], {
    env: process.env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const events = [];
  for await (const line of createInterface({ input: child.stdout })) {
    const event = JSON.parse(line);
    events.push(event);
    if (event.type === 'confirmed') {
      lastDurationsMs.set(event.action, event.durationMs);
    } else if (event.action === action && lastDurationsMs.has(action)) {
      setTimeout(() => child.kill('SIGKILL'), lastDurationsMs.get(action) * durationFraction);
    }
  }
  expect(await exit).toEqual([null, 'SIGKILL']);
  return events;
}

async function readIntactLedger(services) {
  const store = await openLedger(services);
  const { connection } = store;
  expect(connection.getAllSync('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(connection.getAllSync('PRAGMA foreign_key_check')).toEqual([]);
  const snapshot = readSnapshot(store);
  connection.closeSync();
  return snapshot;
}

async function expectCompleteState(ledger, snapshot, allowedDigests) {
  expect(allowedDigests).toContain(digestSnapshot(snapshot));
  expect(await ledger.listPhotos()).toEqual(expect.arrayContaining(listPhotoFileNames(snapshot)));
}

async function writeBackupFile() {
  const source = await createFilledPhone({ today: START_DATE });
  source.run(generateLedger, { seed: TRIAL_SEED + 1, unitCount: 2, yearCount: 3 });
  return join(source.services.dataDirectory, (await shareBackup(source)).path);
}

test(`no confirmed write is lost and no action is half done after ${KILL_COUNT} kills`, async () => {
  const scriptPath = await bundleScript(join(__dirname, 'killed-process-child.ts'));
  const backupPath = await writeBackupFile();
  const random = createRandom(TRIAL_SEED);
  const ledger = await createStoredLedger({ today: START_DATE });
  const { services } = ledger;
  ledger.run(generateLedger, { seed: TRIAL_SEED, unitCount: 5, yearCount: 3 });
  const confirmedDigests = [digestSnapshot(readSnapshot(ledger.store))];
  ledger.close();

  const copySnapshots = [];
  const kills = [];
  for (let launchIndex = 0; kills.length < KILL_COUNT; launchIndex += 1) {
    const options = {
      dataDirectory: services.dataDirectory,
      backupPath,
      today: addDays(START_DATE, launchIndex * DAYS_BETWEEN_LAUNCHES),
      seed: random.nextInteger(1, 1e6),
    };
    const events = await runUntilKilled(scriptPath, options, {
      action: ACTIONS[kills.length % ACTIONS.length],
      durationFraction: random.nextInteger(0, 100) / 100,
    });
    const lastEvent = events.at(-1);
    const hasJournal = existsSync(`${ledger.databasePath}-journal`);
    if (lastEvent.type === 'started') kills.push({ action: lastEvent.action, hasJournal });
    const confirmations = events.filter((event) => event.type === 'confirmed');
    confirmedDigests.push(...confirmations.map((event) => event.digest));

    const snapshot = await readIntactLedger(services);
    await expectCompleteState(ledger, snapshot, [confirmedDigests.at(-1), lastEvent.digest]);
    confirmedDigests.push(digestSnapshot(snapshot));
    for (const copy of await ledger.listCopies()) {
      copySnapshots[copy.sequenceNumber] ??= await readSafetyCopy(services, copy);
      await expectCompleteState(ledger, copySnapshots[copy.sequenceNumber], confirmedDigests);
    }
  }

  const countsByAction = ACTIONS.map(
    (action) => `${action} ${kills.filter((kill) => kill.action === action).length}`,
  );
  const journalCount = kills.filter((kill) => kill.hasJournal).length;
  console.info(`Kills: ${countsByAction.join(', ')}; ${journalCount} within a transaction`);
});
