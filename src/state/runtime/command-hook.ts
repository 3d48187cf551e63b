import { useCallback } from 'react';

import { revertChanges } from '../../store/commands/undo';
import { type Command, runCommand } from '../../store/run-command';
import { type Failure, SAVE_FAILED_MESSAGE, toFailure } from './failure';
import { invalidateQueries, type Runtime, useRuntime } from './runtime';

export type CommandOutcome<Result> =
  { ok: true; result: Result; undo: () => CommandOutcome<unknown> } | Failure;

/** Runs `command` and refreshes the focused screen. It never throws. */
export function executeCommand<Args extends unknown[], Result>(
  runtime: Runtime,
  command: Command<Args, Result>,
  ...args: Args
): CommandOutcome<Result> {
  let committed;
  try {
    committed = runCommand<Args, Result>(runtime.store, command, ...args);
  } catch (error) {
    runtime.session.reportError(error);
    return toFailure(error, SAVE_FAILED_MESSAGE);
  }

  const { result, changes } = committed;
  if (changes.length > 0) publishLedgerChange(runtime);
  return { ok: true, result, undo: () => executeCommand(runtime, revertChanges, changes) };
}

/** Call after every write to ledger records. */
export function publishLedgerChange(runtime: Runtime): void {
  // The toast holds the only Undo, and an Undo is invalid once another write has followed it.
  runtime.state.toast = null;
  runtime.state.changeCount += 1;
  invalidateQueries(runtime);
}

/** Wraps `command` in a hook that returns a stable function to execute it. */
export function createCommandHook<Args extends unknown[], Result>(
  command: Command<Args, Result>,
): () => (...args: Args) => CommandOutcome<Result> {
  return function useCommand() {
    const runtime = useRuntime();
    return useCallback(
      (...args: Args) => executeCommand<Args, Result>(runtime, command, ...args),
      [runtime],
    );
  };
}
