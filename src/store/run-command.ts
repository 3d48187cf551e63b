import { recordChangeDate } from './change-dates';
import { createRowWriter, type RowChange, type RowWriter } from './row-writer';
import { createQueryContext, type QueryContext } from './run-query';
import { LOCAL_TABLES } from './snapshot-tables';
import type { Store } from './store';
import { runTransaction, type Synchronous } from './transaction';

export interface CommandContext extends QueryContext {
  /** The current instant as an ISO 8601 timestamp. */
  now: string;
  createId: () => string;
  rows: RowWriter;
}

/** A named write. A command may call other commands with the same context. */
export type Command<Args extends unknown[], Result> = (
  context: CommandContext,
  ...args: Args
) => Synchronous<Result>;

export interface CommandResult<Result> {
  result: Result;
  /** Pass these to `revertChanges` to undo the command. */
  changes: readonly RowChange[];
}

/** Runs `command` in one transaction. If it throws, nothing is written. */
export function runCommand<Args extends unknown[], Result>(
  store: Store,
  command: Command<Args, Result>,
  ...args: Args
): CommandResult<Result> {
  const changes: RowChange[] = [];
  const context: CommandContext = {
    ...createQueryContext(store),
    now: store.getCurrentTime().toISOString(),
    createId: store.createId,
    rows: createRowWriter(store, changes),
  };
  const result = runTransaction<Result>(store, () => {
    const commandResult = command(context, ...args);
    if (changes.some(({ table }) => !LOCAL_TABLES.has(table))) recordChangeDate(store);
    return commandResult;
  });
  return { result, changes };
}
