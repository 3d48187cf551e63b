import { UserError } from '../../ledger/user-error';

export interface Failure {
  ok: false;
  /** Written for the user. */
  message: string;
}

export const SAVE_FAILED_MESSAGE = "Couldn't save. Try again.";

export function toFailure(error: unknown, fallbackMessage: string): Failure {
  if (error instanceof UserError) return { ok: false, message: error.message };
  console.warn(error);
  return { ok: false, message: fallbackMessage };
}
