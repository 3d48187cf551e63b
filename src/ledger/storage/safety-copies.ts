import { countDaysBetween, getLocalDate, isIsoDate, type IsoDate } from '../dates/dates';
import type { LedgerSummary } from './ledger-summary';

export const DAILY_COPY_COUNT = 7;
export const COPY_RETENTION_DAYS = 30;

/** For every dialog that confirms an action before which a safety copy is made. */
export const SAFETY_COPY_NOTE = `A safety copy is kept for ${COPY_RETENTION_DAYS} days. You can restore it in Settings.`;

export const COPY_REASON_LABELS = {
  daily: 'Daily copy',
  restore: 'Before a restore',
  migration: 'Before an app update',
  'unit-deletion': 'Before deleting a unit',
  'tenancy-deletion': 'Before deleting a tenancy',
  /** The database that a recovery replaced. It is unverified, and it never expires. */
  quarantine: "File that couldn't be opened",
};

export type CopyReason = keyof typeof COPY_REASON_LABELS;

export interface SafetyCopy {
  /** Orders the copies, also when the phone's clock was set back. */
  sequenceNumber: number;
  reason: CopyReason;
  createdAtMs: number;
  /** For a daily copy, the day of the latest change that it holds. Otherwise null. */
  changeDate: IsoDate | null;
}

export type RecordCounts = Pick<LedgerSummary, 'unitCount' | 'paymentCount' | 'expenseCount'>;

const FILE_NAME_PATTERN = /^(\d+)_([a-z-]+)_(\d+)(?:_([\d-]+))?\./;

/** The name of the copy's files without an extension, such as "3_restore_1742040000000". */
export function formatCopyName(copy: SafetyCopy): string {
  const name = `${copy.sequenceNumber}_${copy.reason}_${copy.createdAtMs}`;
  return copy.changeDate === null ? name : `${name}_${copy.changeDate}`;
}

/** Returns null unless `fileName` is a result of `formatCopyName` with any extension. */
export function parseCopyFileName(fileName: string): SafetyCopy | null {
  const [, sequenceNumber, reason = '', createdAtMs, changeDate = ''] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!isCopyReason(reason)) return null;
  return {
    sequenceNumber: Number(sequenceNumber),
    reason,
    createdAtMs: Number(createdAtMs),
    changeDate: isIsoDate(changeDate) ? changeDate : null,
  };
}

/** `copies` must be sorted newest first. Of one day's daily copies, only the newest is retained. */
export function selectRetainedCopies(copies: readonly SafetyCopy[], today: IsoDate): SafetyCopy[] {
  const dailyCopies = copies
    .filter((copy) => copy.reason === 'daily')
    .filter((copy) => copy === copies.find(({ changeDate }) => changeDate === copy.changeDate))
    .slice(0, DAILY_COPY_COUNT);

  return copies.filter((copy) => {
    if (copy.reason === 'quarantine') return true;
    if (copy.reason === 'daily') return dailyCopies.includes(copy);
    const ageDays = countDaysBetween(getLocalDate(new Date(copy.createdAtMs)), today);
    return ageDays <= COPY_RETENTION_DAYS;
  });
}

function isCopyReason(text: string): text is CopyReason {
  return Object.hasOwn(COPY_REASON_LABELS, text);
}
