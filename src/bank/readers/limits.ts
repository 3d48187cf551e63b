import { UserError } from '../../ledger/user-error';

const MAX_MEGABYTES = 10;

/** Each is far above any real statement, and bounds the time and memory that a file can cost. */
const MAX_COUNTS = {
  lines: 1_500_000,
  tags: 1_500_000,
  rows: 250_000,
  cells: 2_000_000,
};

/** Separate from reading, so that a caller can refuse a file before loading it into memory. */
export function assertStatementSize(byteCount: number): void {
  if (byteCount > MAX_MEGABYTES * 2 ** 20) throw createTooLargeError(`is over ${MAX_MEGABYTES} MB`);
}

export function assertWithinLimit(itemName: keyof typeof MAX_COUNTS, count: number): void {
  const maxCount = MAX_COUNTS[itemName];
  if (count > maxCount) {
    throw createTooLargeError(`has over ${maxCount.toLocaleString('en')} ${itemName}`);
  }
}

/** `predicate` completes the sentence "This file …". */
function createTooLargeError(predicate: string): UserError {
  return new UserError(`This file ${predicate}. Download a statement for fewer months instead.`);
}
