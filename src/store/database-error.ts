/** Why a database cannot be used. Only `unavailable` may pass by itself. */
export type DatabaseProblem =
  'damaged' | 'missing' | 'migration-failed' | 'newer-release' | 'unavailable';

export class DatabaseError extends Error {
  override name = 'DatabaseError';
  readonly problem: DatabaseProblem;

  constructor(problem: DatabaseProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}

// expo-sqlite passes on SQLite's message on every platform, but not always its result code.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/;

/** Classifies `error` by the first error in its chain of causes that is recognized. */
export function getDatabaseProblem(error: unknown): DatabaseProblem {
  if (error instanceof DatabaseError) return error.problem;
  if (CORRUPTION_PATTERN.test(String(error))) return 'damaged';
  const hasCause = typeof error === 'object' && error !== null && 'cause' in error;
  return hasCause ? getDatabaseProblem(error.cause) : 'unavailable';
}
