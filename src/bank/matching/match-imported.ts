import type { LedgerRecord } from '../../ledger/bank/bank-import';
import { groupBy } from '../../ledger/group-by';
import type { Verdict } from './line-match';
import { type Pair, selectPairs } from './pairing';
import type { IdentifyPayer } from './payer-identity';
import { OWNER_RANKS, rankRecordOwner } from './record-owner';
import { getKeyDateAndAmount, getKeyDescription, type StatementLine } from './statement-line';
import { isNameWord, splitWords } from './words';

/** Finds the lines that a record is already linked to. */
export function matchImportedLines(
  lines: readonly StatementLine[],
  records: readonly LedgerRecord[],
  identifyPayer: IdentifyPayer,
): Map<StatementLine, Verdict> {
  const recordsByKey = new Map<string, LedgerRecord>();
  for (const record of records) {
    if (record.bankLineKey !== null) recordsByKey.set(record.bankLineKey, record);
  }

  const verdicts = new Map<StatementLine, Verdict>();
  if (recordsByKey.size === 0) return verdicts;
  for (const line of lines) {
    const record = recordsByKey.get(line.key);
    if (record === undefined) continue;
    verdicts.set(line, { status: 'imported', record, isSameText: true });
    recordsByKey.delete(line.key);
  }

  const otherLines = lines.filter((line) => !verdicts.has(line));
  selectPairs(listRewordedPairs(otherLines, recordsByKey, identifyPayer)).forEach((record, line) =>
    verdicts.set(line, { status: 'imported', record, isSameText: false }),
  );
  return verdicts;
}

/** Another format of the same statement has the same dates and amounts, but other descriptions. */
function listRewordedPairs(
  lines: readonly StatementLine[],
  recordsByKey: ReadonlyMap<string, LedgerRecord>,
  identifyPayer: IdentifyPayer,
): Pair<StatementLine, LedgerRecord>[] {
  const entriesByDateAndAmount = groupBy([...recordsByKey], ([key]) => getKeyDateAndAmount(key));
  const pairs: Pair<StatementLine, LedgerRecord>[] = [];
  for (const line of lines) {
    for (const [key, record] of entriesByDateAndAmount.get(getKeyDateAndAmount(line.key)) ?? []) {
      const rank = rankRecordOwner(record, identifyPayer(line));
      if (rank === null) continue;
      const words = splitWords(line.description);
      const importedWords = splitWords(getKeyDescription(key));
      if (rank !== OWNER_RANKS.same && areDifferentParties(words, importedWords)) continue;
      const sharedWordCount = words.filter((word) => importedWords.includes(word)).length;
      pairs.push({ left: line, right: record, rank, distance: -sharedWordCount });
    }
  }
  return pairs;
}

/** True where both texts name someone, and no name in one begins a name in the other. */
function areDifferentParties(
  firstWords: readonly string[],
  secondWords: readonly string[],
): boolean {
  const firstNames = listLongNameWords(firstWords);
  const secondNames = listLongNameWords(secondWords);
  if (firstNames.length === 0 || secondNames.length === 0) return false;
  return !firstNames.some((first) =>
    secondNames.some((second) => first.startsWith(second) || second.startsWith(first)),
  );
}

function listLongNameWords(words: readonly string[]): string[] {
  return words.filter((word) => word.length > 1 && isNameWord(word));
}
