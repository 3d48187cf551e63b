import { UserError } from '../ledger/user-error';

export interface Failure {
  ok: false;
  /** Written for the user. */
  message: string;
}

export function toFailure(error: unknown, fallbackMessage: string): Failure {
  if (error instanceof UserError) return { ok: false, message: error.message };
  console.warn(error);
  return { ok: false, message: fallbackMessage };
}
