import { countDaysBetween, type IsoDate } from '../../ledger/dates/dates';
import { BACKUP_REMINDER_DAYS } from '../../ledger/limits';
import { findChangeDates } from '../change-dates';
import type { QueryContext } from '../run-query';

/** The date of the oldest change that no backup holds, once it is old enough for a reminder. */
export function findOverdueChangeDate({ store, today }: QueryContext): IsoDate | null {
  const changeDate = findChangeDates(store)?.firstSinceBackup ?? null;
  if (changeDate === null) return null;
  return countDaysBetween(changeDate, today) >= BACKUP_REMINDER_DAYS ? changeDate : null;
}
