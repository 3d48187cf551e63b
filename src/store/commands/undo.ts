import type { RowChange } from '../row-writer';
import type { CommandContext } from '../run-command';
import { catchUpLedger } from './catch-up';

/** Undoes a command. Valid only while `changes` are the most recent ones. */
export function revertChanges(context: CommandContext, changes: readonly RowChange[]): void {
  const { rows } = context;
  for (const change of [...changes].reverse()) {
    switch (change.type) {
      case 'insert':
        rows.delete(change.table, change.id);
        break;
      case 'update':
        rows.update(change.table, change.previousRow.id, change.previousRow);
        break;
      case 'delete':
        rows.insert(change.table, change.previousRow);
        break;
    }
  }
  // The date may have changed since the command stopped a repeating expense or ended a tenancy.
  catchUpLedger(context);
}
