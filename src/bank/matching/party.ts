import type { LearnedParty } from '../../ledger/bank/learned-records';
import { groupBy } from '../../ledger/group-by';
import { getAbsoluteAmount } from '../../ledger/money/money';
import type { StatementLine } from './statement-line';
import { MONTHS, STOP_WORDS } from './stop-words';
import { isInitial, isNameWord, splitWords } from './words';

// Together these keep the stored text within `MAX_NOTE_LENGTH`.
const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;

const MIN_REFERENCE_LENGTH = 3;
const YEAR = /^20\d\d$/;
/** A line that has a party's leading words, but not all of them, is similar to it. */
const LEADING_WORD_COUNT = 2;

export interface PartyMatch<Party> {
  party: Party;
  nameWords: readonly string[];
  /** False where the line is only similar to the party. */
  isCertain: boolean;
  /** Whether the line has any of the party's reference words. */
  hasKnownReference: boolean;
  /** Whether one of those words has digits, as a claim or policy number does. */
  hasKnownNumber: boolean;
  /** How many of the party's name and reference words the line has. */
  sharedWordCount: number;
}

/**
 * Describes the line's payer or payee. Null where the line has only dates, numbers and stop words.
 * `tenantName` is that of the tenancy to which the line was assigned.
 */
export function extractParty(line: StatementLine, tenantName = ''): LearnedParty | null {
  const words = splitWords(line.description);
  const nameWords = selectNameWords(line, words, tenantName);
  const name = joinWords(nameWords);
  if (name === null || nameWords.every(isInitial)) return null;
  return {
    nameWords: name,
    referenceWords: joinWords(
      words.filter((word) => !nameWords.includes(word) && isReference(word)),
    ),
    amountMinor: getAbsoluteAmount(line.amountMinor),
    lastSeenOn: line.date,
  };
}

/** Returns a function that finds `parties` among the words of a line. */
export function createPartyFinder<Party extends LearnedParty>(
  parties: readonly Party[],
): (words: readonly string[]) => PartyMatch<Party>[] {
  const entries = parties.map((party) => ({
    party,
    nameWords: party.nameWords.split(' '),
    referenceWords: party.referenceWords?.split(' ') ?? [],
  }));
  const entriesByFirstWord = groupBy(entries, (entry) => entry.nameWords[0]);

  return (words) => {
    const matches: PartyMatch<Party>[] = [];
    const isInLine = (word: string): boolean => words.includes(word);
    words.forEach((word, wordIndex) => {
      const candidates = entriesByFirstWord.get(word);
      if (candidates === undefined || words.indexOf(word) < wordIndex) return;
      for (const { party, nameWords, referenceWords } of candidates) {
        if (!nameWords.slice(0, LEADING_WORD_COUNT).every(isInLine)) continue;
        const nameWordCount = nameWords.filter(isInLine).length;
        const sharedReferences = referenceWords.filter(isInLine);
        matches.push({
          party,
          nameWords,
          isCertain: nameWordCount === nameWords.length,
          hasKnownReference: sharedReferences.length > 0,
          hasKnownNumber: !sharedReferences.every(isNameWord),
          sharedWordCount: nameWordCount + sharedReferences.length,
        });
      }
    });
    return matches;
  };
}

/** Of one party's several matches, those that agree best: by number first, then by words. */
export function selectClosestMatches<Party>(
  matches: readonly PartyMatch<Party>[],
): readonly PartyMatch<Party>[] {
  if (matches.length <= 1) return matches;
  const numberedMatches = matches.filter((match) => match.hasKnownNumber);
  const candidates = numberedMatches.length > 0 ? numberedMatches : matches;
  const maxWordCount = Math.max(...candidates.map((match) => match.sharedWordCount));
  return candidates.filter((match) => match.sharedWordCount === maxWordCount);
}

/** At most one word may differ: with more, only a bank's own wording might be left in common. */
export function isSameParty(known: LearnedParty, seen: LearnedParty): boolean {
  if (known.nameWords === seen.nameWords) return true;
  const knownWords = known.nameWords.split(' ');
  const sharedWords = listSharedWords(known.nameWords, seen);
  return (
    sharedWords.length >= Math.max(knownWords.length - 1, LEADING_WORD_COUNT) &&
    knownWords.slice(0, LEADING_WORD_COUNT).every((word) => sharedWords.includes(word))
  );
}

/** Keeps the words that both have; the others are references that change from line to line. */
export function mergeParties(known: LearnedParty, seen: LearnedParty): LearnedParty {
  const latest = seen.lastSeenOn >= known.lastSeenOn ? seen : known;
  return {
    nameWords: listSharedWords(known.nameWords, seen).join(' '),
    referenceWords: joinWords(listSharedWords(known.referenceWords, seen)) ?? latest.referenceWords,
    amountMinor: latest.amountMinor,
    lastSeenOn: latest.lastSeenOn,
  };
}

function selectNameWords(
  line: StatementLine,
  words: readonly string[],
  tenantName: string,
): string[] {
  const counterpartyWords = splitWords(line.counterparty ?? '').filter(isNameWord);
  // Some banks put the kind of transfer where the payer belongs, and the payer in the memo.
  const minWordCount = line.amountMinor > 0 ? LEADING_WORD_COUNT : 1;
  if (counterpartyWords.length >= minWordCount) return counterpartyWords;

  const nameWords = words.filter(isNameWord);
  if (nameWords.length === 0 || !nameWords.every(isInitial)) return nameWords;
  // In "T May", the surname is a stop word.
  const tenantWords = splitWords(tenantName);
  return words.filter((word) => isInitial(word) || tenantWords.includes(word));
}

function listSharedWords(
  text: string | null,
  { nameWords, referenceWords }: LearnedParty,
): string[] {
  const partyWords = [...nameWords.split(' '), ...(referenceWords?.split(' ') ?? [])];
  return text?.split(' ').filter((word) => partyWords.includes(word)) ?? [];
}

/** Dates such as "2026" and "01jan26" are shared by unrelated payments. */
function isReference(word: string): boolean {
  return (
    word.length >= MIN_REFERENCE_LENGTH &&
    !YEAR.test(word) &&
    !STOP_WORDS.has(word) &&
    !MONTHS.has(word.replace(/\d/g, ''))
  );
}

function joinWords(words: readonly string[]): string | null {
  const storedWords = [...new Set(words)].filter(({ length }) => length <= MAX_WORD_LENGTH);
  return storedWords.slice(0, MAX_WORD_COUNT).join(' ') || null;
}
