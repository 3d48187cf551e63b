import { UserError } from '../../ledger/user-error';
import type { UnreadableRow } from '../statement';

const MAX_QUOTED_LENGTH = 40;

export const UNKNOWN_DIRECTION_CAUSE = 'Nothing shows whether it is money in or money out.';

export function createWrongFormatError(cause: string): UserError {
  return new UserError(
    `${cause} Download the transactions from your bank as CSV, OFX, QIF or CAMT.053 instead.`,
  );
}

export function createTruncatedFileError(): UserError {
  return new UserError('This file is cut off before its end. Download it from your bank again.');
}

export function createNoTransactionsError(firstUnreadableRow?: UnreadableRow): UserError {
  if (!firstUnreadableRow) {
    return new UserError(
      'This file has no completed transactions. Download a statement for dates that have some.',
    );
  }
  const { lineNumber, cause } = firstUnreadableRow;
  return createWrongFormatError(`No row of this file could be read. Line ${lineNumber}: ${cause}`);
}

/** The `cause` of a row whose `field` holds the unparseable `text`. */
export function describeInvalidField(field: 'date' | 'amount', text: string): string {
  if (text === '') return `The ${field} is missing.`;
  return `The ${field} “${text.slice(0, MAX_QUOTED_LENGTH)}” could not be read.`;
}
