import type { RowChange } from '../row-writer';
import type { CommandContext } from '../run-command';

/** Undoes a command. Valid only while `changes` are the most recent ones. */
export function revertChanges({ rows }: CommandContext, changes: readonly RowChange[]): void {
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
}
