import assert from 'node:assert/strict';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { executeCommand } from '../../src/state/runtime/command-hook';
import { toFailure } from '../../src/state/runtime/failure';
import { recordBackup } from '../../src/store/change-dates';
import { readSnapshot, replaceSnapshot } from '../../src/store/snapshot';
import { createFilledPhone } from '../support/test-phone';
import { openFailingConnection } from './commands/failing-connection';
import { GENERATORS } from './commands/generate-command';
import { COMMANDS_PER_LEDGER, createTrialLedger, isUndoable } from './commands/trial-ledger';
import { selectTrialSize, TRIAL_TIMEOUT_MS } from './trial-size';

const SAMPLES_PER_COMMAND = selectTrialSize({ quick: 1, full: 25 });
const FULL_DATABASE_COUNT = selectTrialSize({ quick: 3, full: 50 });
const BACKUP_CREATED_AT = '2025-03-15T09:00:00.000Z';

const SAVE_FAILURE = { ok: false, message: "Couldn't save. Try again." };

jest.setTimeout(TRIAL_TIMEOUT_MS);

let lastError;
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation((error) => {
    lastError = error;
  });
});
afterEach(() => jest.restoreAllMocks());

/** Compare states with `assert`, which is much faster than `expect` on thousands of rows. */
function readState({ dumpTables, store, runtime }) {
  return {
    ...dumpTables(),
    changeDates: store.connection.getAllSync('SELECT * FROM change_dates'),
    changeCount: runtime.state.changeCount,
  };
}

/** Reports a write that is not a command as `executeCommand` would. */
function attemptWrite(write) {
  try {
    write();
    return { ok: true };
  } catch (error) {
    return toFailure(error, SAVE_FAILURE.message);
  }
}

describe('a failure at each statement', () => {
  let failedSources;
  beforeEach(() => {
    failedSources = [];
  });

  async function createFailingLedger(ledgerIndex) {
    const { connection, runWithFailure } = openFailingConnection();
    return { ...(await createTrialLedger(ledgerIndex, connection)), runWithFailure };
  }

  /** Fails each statement of `action` in turn, up to its COMMIT. Returns the outcome of a retry. */
  function failEachStatement(ledger, action) {
    const initialState = readState(ledger);
    for (let statementIndex = 0; ; statementIndex += 1) {
      for (const isRolledBack of [true, false]) {
        const { outcome, failedSource } = ledger.runWithFailure(
          { statementIndex, isRolledBack },
          action,
        );
        assert.deepEqual(readState(ledger), initialState);
        // Only a command that refuses gets as far as its own ROLLBACK.
        if (failedSource === 'ROLLBACK') return outcome;
        expect(outcome).toEqual(SAVE_FAILURE);
        failedSources.push(failedSource);
      }
      if (failedSources.at(-1) === 'COMMIT') break;
    }
    const outcome = action();
    expect(outcome.ok).toBe(true);
    return outcome;
  }

  test('of each command and its Undo changes nothing, and a retry succeeds', async () => {
    const remainingCounts = new Map(GENERATORS.map(([command]) => [command, SAMPLES_PER_COMMAND]));

    for (let ledgerIndex = 0; Math.max(...remainingCounts.values()) > 0; ledgerIndex += 1) {
      expect(ledgerIndex).toBeLessThan(SAMPLES_PER_COMMAND * 20);
      const ledger = await createFailingLedger(ledgerIndex);
      for (let stepIndex = 0; stepIndex < COMMANDS_PER_LEDGER; stepIndex += 1) {
        const { command, args } = ledger.prepareNextCommand();
        const execute = () => executeCommand(ledger.runtime, command, ...args);
        const remainingCount = remainingCounts.get(command);
        const { changeCount } = ledger.runtime.state;
        const outcome = remainingCount > 0 ? failEachStatement(ledger, execute) : execute();
        if (remainingCount === 0 || ledger.runtime.state.changeCount === changeCount) continue;

        remainingCounts.set(command, remainingCount - 1);
        if (isUndoable(command)) failEachStatement(ledger, outcome.undo);
      }
    }

    const verbs = new Set(failedSources.map((source) => source.split(' ')[0].toUpperCase()));
    expect(verbs).toEqual(new Set(['BEGIN', 'SELECT', 'INSERT', 'UPDATE', 'DELETE', 'COMMIT']));
    console.info(`Failures: ${failedSources.length}, in ${GENERATORS.length} kinds of command`);
  });

  test.each([
    ['a restore', (store, snapshot) => replaceSnapshot(store, snapshot, BACKUP_CREATED_AT)],
    ['recording a backup', (store) => recordBackup(store, BACKUP_CREATED_AT)],
  ])('of %s changes nothing, and a retry succeeds', async (_, write) => {
    const ledger = await createFailingLedger(0);
    ledger.addPayment(ledger.listCharges(ledger.addTenancy())[0]);
    const snapshot = readSnapshot((await createFilledPhone()).store);

    failEachStatement(ledger, () => attemptWrite(() => write(ledger.store, snapshot)));

    expect(readSnapshot(ledger.store).settings.lastBackupAt).toBe(BACKUP_CREATED_AT);
  });
});

describe('in a full database', () => {
  /** SQLite raises a limit that is below the file's size to that size. */
  const setPageLimit = ({ store }, pageCount) =>
    store.connection.execSync(`PRAGMA max_page_count = ${pageCount}`);
  const UNLIMITED_PAGE_COUNT = 2 ** 30;

  function createFileLedger(ledgerIndex) {
    const connection = openNodeConnection(join(mkdtempSync(join(tmpdir(), 'full-')), 'ledger.db'));
    connection.execSync('PRAGMA synchronous = OFF');
    // With the smallest pages, small writes need a new page too.
    connection.execSync('PRAGMA page_size = 512');
    return createTrialLedger(ledgerIndex, connection);
  }

  /** Returns whether `action` ran out of space. If so, it is retried with space to spare. */
  function runWithoutFreeSpace(ledger, action) {
    const initialState = readState(ledger);
    setPageLimit(ledger, 1);
    const outcome = action();
    if (outcome.message !== SAVE_FAILURE.message) return false;

    expect(lastError.message).toBe('database or disk is full');
    assert.deepEqual(readState(ledger), initialState);
    setPageLimit(ledger, UNLIMITED_PAGE_COUNT);
    expect(action()).not.toEqual(SAVE_FAILURE);
    return true;
  }

  test('a command that does not fit changes nothing, and succeeds once there is space', async () => {
    const failedNames = [];

    for (let ledgerIndex = 0; ledgerIndex < FULL_DATABASE_COUNT; ledgerIndex += 1) {
      const ledger = await createFileLedger(ledgerIndex);
      for (let stepIndex = 0; stepIndex < COMMANDS_PER_LEDGER; stepIndex += 1) {
        const { command, args } = ledger.prepareNextCommand();
        const execute = () => executeCommand(ledger.runtime, command, ...args);
        if (runWithoutFreeSpace(ledger, execute)) failedNames.push(command.name);
      }
      expect(ledger.store.connection.getAllSync('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
    }

    expect(failedNames.length).toBeGreaterThan(FULL_DATABASE_COUNT * 3);
    console.info(
      `Out of space: ${failedNames.length}, in ${new Set(failedNames).size} kinds of command`,
    );
  });

  test('a restore that does not fit changes nothing', async () => {
    const ledger = await createFileLedger(0);
    ledger.addTenancy();
    const snapshot = readSnapshot((await createFilledPhone()).store);
    const restoreSnapshot = () => attemptWrite(() => replaceSnapshot(ledger.store, snapshot));

    expect(runWithoutFreeSpace(ledger, restoreSnapshot)).toBe(true);
  });
});
