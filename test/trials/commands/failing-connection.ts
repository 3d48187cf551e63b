import { openNodeConnection } from '../../../dev/node/sqlite-connection';

/** An in-memory database on which one chosen execution of a prepared statement throws. */
export function openFailingConnection() {
  const connection = openNodeConnection();
  let remainingCount = Infinity;
  let failedSource = null;
  let rollsBack = false;

  function countExecution(source) {
    remainingCount -= 1;
    if (remainingCount >= 0) return;
    remainingCount = Infinity;
    failedSource = source;
    // The savepoint opens a transaction if there is none, so that ROLLBACK is always valid.
    if (rollsBack) connection.execSync('SAVEPOINT failure; ROLLBACK');
    throw new Error('disk I/O error');
  }

  function prepareSync(source) {
    const methods = Object.entries(connection.prepareSync(source)).map(([name, execute]) => [
      name,
      (parameters) => {
        countExecution(source);
        return execute(parameters);
      },
    ]);
    return Object.fromEntries(methods);
  }

  return {
    connection: { ...connection, prepareSync },
    /**
     * Runs `action` with a failure at its statement of index `statementIndex`. After a real I/O
     * error SQLite may roll back by itself, which `isRolledBack` imitates.
     */
    runWithFailure({ statementIndex, isRolledBack }, action) {
      remainingCount = statementIndex;
      rollsBack = isRolledBack;
      failedSource = null;
      const outcome = action();
      remainingCount = Infinity;
      return { outcome, failedSource };
    },
  };
}
