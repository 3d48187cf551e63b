import { UserError } from '../ledger/user-error';

const MAX_QUOTED_LENGTH = 60;

export function createNotABackupError(): UserError {
  return new UserError(
    'This file isn\'t a Rent Ledger backup. Choose a file that was made with "Export backup".',
  );
}

/** `fault` is a sentence without its full stop. */
export function createBackupError(fault: string): UserError {
  return new UserError(
    `This backup can't be imported. ${fault}. Nothing on this phone has changed. Try another backup.`,
  );
}

export function createNewerVersionError(): UserError {
  return new UserError(
    'This backup was made by a newer version of Rent Ledger. Update the app, then import it again.',
  );
}

/** A value from the file as JSON, truncated to fit in a message. */
export function quoteValue(value: unknown): string {
  const json = JSON.stringify(value);
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}
