import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { bundleScript } from './bundle-script';
import { GENERATORS } from './commands/generate-command';
import { COMMANDS_PER_LEDGER, isUndoable } from './commands/trial-ledger';
import { selectTrialSize, TRIAL_TIMEOUT_MS } from './trial-size';

const LEDGER_COUNT = selectTrialSize({ quick: 20, full: 1000 });
const PROCESS_COUNT = selectTrialSize({ quick: 1, full: 2 });
const MIN_SAVED_COUNT = selectTrialSize({ quick: 2, full: 300 });
const MIN_UNDONE_COUNT = selectTrialSize({ quick: 0, full: 50 });

const COMMANDS = GENERATORS.map(([command]) => command);

function readSources(pattern) {
  return globSync(join(__dirname, pattern))
    .filter((path) => !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

/** Child processes run the commands several times faster than Jest's sandbox does. */
async function runLedgers() {
  const scriptPath = await bundleScript(join(__dirname, 'commands/model-process.ts'));
  const ledgersPerProcess = LEDGER_COUNT / PROCESS_COUNT;
  const outputs = await Promise.all(
    Array.from({ length: PROCESS_COUNT }, (_, index) =>
      promisify(execFile)(
        process.execPath,
        [scriptPath, index * ledgersPerProcess, ledgersPerProcess],
        { maxBuffer: Infinity },
      ),
    ),
  );
  return outputs
    .flatMap(({ stdout }) => stdout.trim().split('\n'))
    .flatMap((line) => JSON.parse(line));
}

test('every command that src/state exposes has a generator', () => {
  const calls = readSources('../../src/state/**/*.ts').matchAll(
    /(?:createCommandHook\(|executeCommand\(\s*runtime,)\s*(\w+)/g,
  );
  // Undo takes its argument from the preceding command.
  const exposedNames = [...calls]
    .map(([, name]) => name)
    .filter((name) => name !== 'revertChanges');

  expect(exposedNames).toContain('recordPayment');
  expect(COMMANDS.map(({ name }) => name)).toEqual(expect.arrayContaining(exposedNames));
});

test('the model imports only its own files', () => {
  expect(readSources('model/*.ts')).not.toMatch(/from '(?!\.\/)/);
});

test(
  `${LEDGER_COUNT * COMMANDS_PER_LEDGER} random commands agree with the model`,
  async () => {
    const events = await runLedgers();

    const countEvents = (expectedOutcome, command) =>
      events.filter(
        ([name, outcome]) => outcome === expectedOutcome && (!command || name === command.name),
      ).length;
    const rareCommands = COMMANDS.filter(
      (command) =>
        countEvents('saved', command) < MIN_SAVED_COUNT ||
        (isUndoable(command) && countEvents('undone', command) < MIN_UNDONE_COUNT),
    );
    expect(rareCommands.map(({ name }) => name)).toEqual([]);
    const lowestCount = Math.min(...COMMANDS.map((command) => countEvents('saved', command)));
    console.info(
      `Commands: ${countEvents('saved')} saved (each of ${COMMANDS.length} kinds at least ${lowestCount} times), ${countEvents('refused')} refused, ${countEvents('undone')} undone`,
    );
  },
  TRIAL_TIMEOUT_MS,
);
