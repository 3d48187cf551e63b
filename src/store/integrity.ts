import type { DatabaseConnection } from '../ports/database';
import { DatabaseError } from './database-error';
import { prepareOnce, type Store } from './store';

type CheckRow = Record<string, string>;

const verifiedConnections = new WeakSet<DatabaseConnection>();

const getQuickCheckStatement = prepareOnce(({ connection }) =>
  connection.prepareSync('PRAGMA quick_check(1)'),
);

/**
 * Throws unless every page and record is well formed. Every write calls this first; only the first
 * call on a connection reads the file, so that a launch with nothing to write does not wait for it.
 */
export function verifyStructureOnce(store: Store): void {
  const { connection } = store;
  if (verifiedConnections.has(connection)) return;

  // Evaluating the CHECK constraints would quadruple the time. `verifyIntegrity` covers them.
  connection.execSync('PRAGMA ignore_check_constraints = ON');
  try {
    assertOkResult(getQuickCheckStatement(store).executeSync<CheckRow>([]).getAllSync());
  } finally {
    connection.execSync('PRAGMA ignore_check_constraints = OFF');
  }
  verifiedConnections.add(connection);
}

/** Also checks indexes and constraints, off the JavaScript thread. For in-memory databases only. */
export async function verifyIntegrity({ connection }: Store): Promise<void> {
  const rows = await connection
    .getAllAsync<CheckRow>('PRAGMA integrity_check(1)')
    .catch((cause: unknown) => {
      // Without a file there is no lock or I/O error, so the content is at fault.
      throw new DatabaseError('damaged', 'integrity_check did not complete', { cause });
    });
  assertOkResult(rows);
  verifiedConnections.add(connection);
}

function assertOkResult(rows: CheckRow[]): void {
  const result = rows.flatMap((row) => Object.values(row)).join('\n');
  if (result !== 'ok') throw new DatabaseError('damaged', `Integrity check failed: ${result}`);
}
