import { catchUpLedger } from '../../store/commands/catch-up';
import { executeCommand, publishLedgerChange } from './command-hook';
import { invalidateQueries, type Runtime } from './runtime';

/** Writes what has fallen due, and has the focused screen read again with the current date. */
export function refreshLedger(runtime: Runtime): void {
  // A failure loses nothing: the next refresh writes the same records.
  executeCommand(runtime, catchUpLedger);
  invalidateQueries(runtime);
}

/** Call after a restore has replaced every record. */
export function publishLedgerReplacement(runtime: Runtime): void {
  runtime.state.selectedStartYear = null;
  refreshLedger(runtime);
  publishLedgerChange(runtime);
}
