import type { CommandContext } from '../run-command';
import { extendRollingTenancies } from './renewals';
import { recordDueOccurrences } from './repeating-expenses';

/** Writes what the passing of time has made due. Running it again changes nothing. */
export function catchUpLedger(context: CommandContext): void {
  extendRollingTenancies(context);
  recordDueOccurrences(context);
}
