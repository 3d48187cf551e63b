import assert from 'node:assert/strict';

import { parseDocument } from '../../../src/backup/parse-document';
import { executeCommand } from '../../../src/state/runtime/command-hook';
import { SAVE_FAILED_MESSAGE } from '../../../src/state/runtime/failure';
import { catchUpLedger } from '../../../src/store/commands/catch-up';
import { createQueryContext } from '../../../src/store/run-query';
import { readSnapshot } from '../../../src/store/snapshot';
import { toBackupJson } from '../../support/backup-files';
import { MODEL_COMMANDS } from '../model/commands';
import { createModel, RefusalError } from '../model/state';
import {
  assertSameDashboard,
  assertSamePacket,
  assertSameRunningBalance,
  assertSameUnitDetail,
  assertSameYearReport,
} from './compare-figures';
import { assertSameRecords } from './compare-records';
import { isUndoable } from './trial-ledger';

const UNDO_PROBABILITY = 0.15;
const LATE_UNDO_PROBABILITY = 0.2;
const PACKET_PROBABILITY = 0.05;

/**
 * Runs random commands on `ledger` and on the model, and compares the two after each one. Returns
 * one `[commandName, outcome]` for each command and each Undo.
 */
export function runAgainstModel(ledger, commandCount) {
  const { random, runtime, store } = ledger;
  const events = [];
  let model = createModel(ledger.getToday());
  let snapshot = readSnapshot(store);
  model.units = snapshot.units.map((unit) => ({ ...unit }));

  function compareWithModel() {
    snapshot = readSnapshot(store);
    assertSameRecords(model, snapshot);
    assertSameFigures(ledger, model);
    assert.deepEqual(store.connection.getAllSync('PRAGMA foreign_key_check'), []);
    parseDocument(toBackupJson(snapshot));
  }

  function runStep({ command, args }) {
    model.today = ledger.getToday();
    const previousModel = model;
    const previousSnapshot = snapshot;
    const isUndone = isUndoable(command) && random.nextBoolean(UNDO_PROBABILITY);
    const previousTables = isUndone ? ledger.dumpTables() : null;

    const outcome = executeCommand(runtime, command, ...args);
    const { nextModel, refusal } = applyToModel(model, command, args);
    assert.notEqual(outcome.message, SAVE_FAILED_MESSAGE);
    assert.equal(
      outcome.ok,
      !refusal,
      `Only one of the two refused: ${outcome.message ?? refusal}`,
    );
    events.push([command.name, outcome.ok ? 'saved' : 'refused']);
    if (!outcome.ok) return assert.deepEqual(readSnapshot(store), previousSnapshot);

    model = nextModel;
    compareWithModel();
    if (!isUndone) return;
    if (random.nextBoolean(LATE_UNDO_PROBABILITY)) {
      return undoOnAnotherDay(command, outcome, previousModel);
    }

    assert.equal(outcome.undo().ok, true);
    assert.deepEqual(ledger.dumpTables(), previousTables);
    events.push([command.name, 'undone']);
    model = previousModel;
    snapshot = readSnapshot(store);
  }

  function undoOnAnotherDay(command, outcome, previousModel) {
    const { changeCount } = runtime.state;
    ledger.moveClock();
    runStep({ command: catchUpLedger, args: [] });
    // A catch-up that writes withdraws the offer to undo.
    if (runtime.state.changeCount !== changeCount) return;

    assert.equal(outcome.undo().ok, true);
    events.push([command.name, 'undone']);
    model = { ...previousModel, today: ledger.getToday() };
    MODEL_COMMANDS.catchUpLedger(model);
    compareWithModel();
  }

  for (let stepIndex = 0; stepIndex < commandCount; stepIndex += 1) {
    const step = ledger.prepareNextCommand(snapshot);
    try {
      runStep(step);
    } catch (cause) {
      const call = `${step.command.name}(${JSON.stringify(step.args).slice(1, -1).slice(0, 600)})`;
      throw new Error(`Step ${stepIndex} failed on ${ledger.getToday()}: ${call}`, { cause });
    }
  }
  return events;
}

/** Leaves `model` unchanged. */
function applyToModel(model, command, args) {
  const nextModel = structuredClone(model);
  try {
    MODEL_COMMANDS[command.name](nextModel, ...args);
    return { nextModel };
  } catch (error) {
    if (error instanceof RefusalError) return { refusal: error.message };
    throw error;
  }
}

/** Compares a random tax year, and within it a random unit and tenancy in detail. */
function assertSameFigures({ random, store }, model) {
  const startYear = Number(model.today.slice(0, 4)) + random.pickItem([-2, -1, -1, 0, 0, 1]);
  const subjects = [createQueryContext(store), model, startYear];
  assertSameDashboard(...subjects);
  assertSameYearReport(...subjects);
  if (model.units.length > 0) assertSameUnitDetail(...subjects, random.pickItem(model.units));
  if (model.tenancies.length > 0) {
    assertSameRunningBalance(...subjects, random.pickItem(model.tenancies));
  }
  if (random.nextBoolean(PACKET_PROBABILITY)) assertSamePacket(...subjects);
}
