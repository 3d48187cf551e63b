import { prepareOnce, type Store } from './store';

/** Rejects a promise at compile time: the transaction would commit before the awaited writes. */
export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

// drizzle's own transaction() leaks two statements per call and masks the first error.
const getTransactionStatements = prepareOnce(({ connection }) => ({
  begin: connection.prepareSync('BEGIN IMMEDIATE'),
  commit: connection.prepareSync('COMMIT'),
  rollback: connection.prepareSync('ROLLBACK'),
}));

export function runTransaction<Result>(store: Store, write: () => Synchronous<Result>): Result {
  const { begin, commit, rollback } = getTransactionStatements(store);
  begin.executeSync([]);
  try {
    const result = write();
    commit.executeSync([]);
    return result;
  } catch (error) {
    try {
      rollback.executeSync([]);
    } catch {
      // SQLite has already rolled back after SQLITE_FULL or an I/O error; report the cause.
    }
    throw error;
  }
}
