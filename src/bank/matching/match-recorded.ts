import {
  type DueDates,
  type LedgerRecord,
  MAX_CHARGE_DISTANCE_DAYS,
  MAX_RECORD_DISTANCE_DAYS,
} from '../../ledger/bank/bank-import';
import { getEpochDay, type IsoDate } from '../../ledger/dates/dates';
import { groupBy } from '../../ledger/group-by';
import type { Verdict } from './line-match';
import { type Pair, selectPairs } from './pairing';
import type { IdentifyPayer } from './payer-identity';
import { rankRecordOwner } from './record-owner';
import type { StatementLine } from './statement-line';

/** Windows are indexed by amount and by bucket, so that equal rents are not compared all to all. */
const DAYS_PER_BUCKET = 32;

/** The epoch days, both inclusive, on which a line can be `record`. */
interface RecordWindow {
  record: LedgerRecord;
  startDay: number;
  endDay: number;
}

/** Finds the lines that the user has already recorded by hand. Each record answers one line. */
export function matchRecordedLines(
  lines: readonly StatementLine[],
  records: readonly LedgerRecord[],
  identifyPayer: IdentifyPayer,
): Map<StatementLine, Verdict> {
  const pairs = listPairs(lines, records, identifyPayer);
  const pairsByLine = groupBy(pairs, (pair) => pair.left);
  const pairsByRecord = groupBy(pairs, (pair) => pair.right);

  const verdicts = new Map<StatementLine, Verdict>();
  selectPairs(pairs).forEach((record, line) => {
    const isOnlyCandidate =
      pairsByLine.get(line)?.length === 1 && pairsByRecord.get(record)?.length === 1;
    verdicts.set(line, { status: 'recorded', record, isOnlyCandidate });
  });
  return verdicts;
}

function listPairs(
  lines: readonly StatementLine[],
  records: readonly LedgerRecord[],
  identifyPayer: IdentifyPayer,
): Pair<StatementLine, LedgerRecord>[] {
  const unlinkedRecords = records.filter((record) => record.bankLineKey === null);
  const recordsByAmount = groupBy(unlinkedRecords, (record) => record.amountMinor);
  const candidateLines = lines.filter((line) => recordsByAmount.has(line.amountMinor));

  const pairs: Pair<StatementLine, LedgerRecord>[] = [];
  groupBy(candidateLines, (line) => line.amountMinor).forEach((equalLines, amountMinor) => {
    const windowsByBucket = indexWindows(recordsByAmount.get(amountMinor) ?? []);
    for (const line of equalLines) {
      for (const record of findRecordsOnDay(windowsByBucket, line.epochDay)) {
        const rank = rankRecordOwner(record, identifyPayer(line));
        if (rank === null) continue;
        const distance = Math.abs(getEpochDay(record.date) - line.epochDay);
        pairs.push({ left: line, right: record, rank, distance });
      }
    }
  });
  return pairs;
}

function indexWindows(records: readonly LedgerRecord[]): Map<number, RecordWindow[]> {
  const entries = records.flatMap(listWindows).flatMap((recordWindow) => {
    const firstBucket = getBucket(recordWindow.startDay);
    const length = getBucket(recordWindow.endDay) - firstBucket + 1;
    return Array.from({ length }, (_, index) => ({ ...recordWindow, bucket: firstBucket + index }));
  });
  return groupBy(entries, (entry) => entry.bucket);
}

function findRecordsOnDay(
  windowsByBucket: ReadonlyMap<number, RecordWindow[]>,
  epochDay: number,
): Set<LedgerRecord> {
  const windows = windowsByBucket.get(getBucket(epochDay)) ?? [];
  return new Set(
    windows
      .filter(({ startDay, endDay }) => startDay <= epochDay && epochDay <= endDay)
      .map(({ record }) => record),
  );
}

function listWindows(record: LedgerRecord): RecordWindow[] {
  const day = getEpochDay(record.date);
  const dateWindow = {
    record,
    startDay: day - MAX_RECORD_DISTANCE_DAYS,
    endDay: day + MAX_RECORD_DISTANCE_DAYS,
  };
  // After a bounced payment, a later line for the same charge is the second attempt.
  if (record.type !== 'payment' || record.bounced) return [dateWindow];
  return [dateWindow, ...record.chargeDueDates.map((dates) => getChargeWindow(record, dates))];
}

/** The days to which this charge is due nearer than the rent charges before and after it. */
function getChargeWindow(record: LedgerRecord, dates: DueDates): RecordWindow {
  const dueDay = getEpochDay(dates.dueDate);
  const getRadius = (adjacentDueDate: IsoDate | null): number =>
    adjacentDueDate === null
      ? MAX_CHARGE_DISTANCE_DAYS
      : Math.min(Math.abs(getEpochDay(adjacentDueDate) - dueDay) / 2, MAX_CHARGE_DISTANCE_DAYS);
  return {
    record,
    startDay: dueDay - getRadius(dates.previousDueDate),
    endDay: dueDay + getRadius(dates.nextDueDate),
  };
}

function getBucket(epochDay: number): number {
  return Math.floor(epochDay / DAYS_PER_BUCKET);
}
