import type { ImportTenancy } from '../../ledger/bank/bank-import';
import { groupBy } from '../../ledger/group-by';
import { CONJUNCTIONS, PARTICLES, SHORT_NAMES, STOP_WORDS, STREET_TYPES } from './stop-words';
import { listPersonNames, type PersonName } from './tenant-name';
import { isInitial, isNameWord } from './words';

export interface NameMatch {
  tenancy: ImportTenancy;
  /**
   * "full": given name and surname. "short": an initial, or a surname with no other name near it.
   * "weak": part of the name, in what may be someone else's.
   */
  strength: 'full' | 'short' | 'weak';
  /** The words of the line that belong to the name. */
  words: string[];
  score: number;
}

const SCORES = { exact: 4, longPrefix: 3, shortPrefix: 2, initial: 1 };
const MIN_PREFIX_LENGTH = 3;
const MIN_LONG_PREFIX_LENGTH = 5;
const MAX_NAME_SPAN = 4;

interface Person {
  tenancy: ImportTenancy;
  initials: string[];
  partMatches: PartMatch[];
}

/** A word of a line that stands for one part of a person's name. */
interface PartMatch {
  word: string;
  person: Person;
  partIndex: number;
  score: number;
}

/** The adjacent words of a line that match one person. `scores` is indexed by name part. */
interface NameSpan {
  scores: number[];
  words: string[];
  startIndex: number;
  endIndex: number;
}

/** Returns a function that finds the tenants' names among the words of a line. */
export function createNameFinder(
  tenancies: readonly ImportTenancy[],
): (words: readonly string[]) => readonly NameMatch[] {
  const partMatches = tenancies.flatMap((tenancy) =>
    listPersonNames(tenancy.tenantName).flatMap((name) => listPartMatches(tenancy, name)),
  );
  const index = groupBy(partMatches, (match) => match.word);

  function findNames(words: readonly string[]): NameMatch[] {
    const matches: NameMatch[] = [];
    words.forEach((word, wordIndex) => {
      index.get(word)?.forEach((anchor) => {
        const span = expandSpan(words, wordIndex, anchor);
        matches.push({
          tenancy: anchor.person.tenancy,
          strength: getStrength(span, words),
          words: span.words,
          score: sumScores(span),
        });
      });
    });
    return matches.filter((match) => !matches.some((other) => isOutranking(other, match)));
  }

  // A payer's lines differ only in their numbers, which affect no match unless a name has one.
  const matchesByText = new Map<string, NameMatch[]>();
  return (words) => {
    const text = words.map((word) => (/\d/.test(word) && !index.has(word) ? '#' : word)).join(' ');
    const matches = matchesByText.get(text) ?? findNames(words);
    matchesByText.set(text, matches);
    return matches;
  };
}

/** Banks truncate names, so each prefix of a part is indexed too. */
function listPartMatches(tenancy: ImportTenancy, name: PersonName): PartMatch[] {
  const initials = name.map(([spelling = '']) => spelling.charAt(0));
  const person: Person = { tenancy, initials, partMatches: [] };
  person.partMatches = name.flatMap((spellings, partIndex) => {
    const scoresByWord = new Map<string, number>();
    // A joined surname begins with an earlier part, which alone does not stand for it.
    const earlierSpellings = name.slice(0, partIndex).flat();
    for (const spelling of spellings) {
      for (let length = MIN_PREFIX_LENGTH; length < spelling.length; length++) {
        const prefix = spelling.slice(0, length);
        const score = length >= MIN_LONG_PREFIX_LENGTH ? SCORES.longPrefix : SCORES.shortPrefix;
        const isEarlierPart = earlierSpellings.some((earlier) => earlier.startsWith(prefix));
        if (!isEarlierPart && !STOP_WORDS.has(prefix)) scoresByWord.set(prefix, score);
      }
    }
    for (const spelling of spellings.filter(({ length }) => length > 1)) {
      // "May" and "Jan" are more often months than names.
      scoresByWord.set(spelling, STOP_WORDS.has(spelling) ? SCORES.longPrefix : SCORES.exact);
    }
    return Array.from(scoresByWord, ([word, score]) => ({ word, person, partIndex, score }));
  });
  return person.partMatches;
}

/** Collects the person's other name parts on both sides of the word at `anchorIndex`. */
function expandSpan(words: readonly string[], anchorIndex: number, anchor: PartMatch): NameSpan {
  const { person } = anchor;
  const scores = person.initials.map((_, partIndex) =>
    partIndex === anchor.partIndex ? anchor.score : 0,
  );
  const span = { scores, words: [anchor.word], startIndex: anchorIndex, endIndex: anchorIndex };

  for (const step of [-1, 1]) {
    let hasSkippedMiddleName = false;
    for (let distance = 1; distance <= MAX_NAME_SPAN && scores.includes(0); distance++) {
      const wordIndex = anchorIndex + step * distance;
      const word = words[wordIndex];
      if (word === undefined) break;

      const part =
        person.partMatches.find((match) => match.word === word && scores[match.partIndex] === 0) ??
        findInitial(person, scores, word, words[wordIndex - 1]);
      if (part !== undefined) {
        const isInTypedOrder = (part.partIndex - anchor.partIndex) * step > 0;
        if (hasSkippedMiddleName && (part.score === SCORES.initial || !isInTypedOrder)) break;
        scores[part.partIndex] = part.score;
        span.words.push(word);
        span[step < 0 ? 'startIndex' : 'endIndex'] = wordIndex;
      } else if (!isInitial(word) && !PARTICLES.has(word) && !CONJUNCTIONS.has(word)) {
        if (hasSkippedMiddleName || !isNameWord(word)) break;
        hasSkippedMiddleName = true;
      }
    }
  }
  return span;
}

/** Of "J A Smith" or "JA Smith", only the first initial counts: it is not Adam Smith. */
function findInitial(
  person: Person,
  scores: readonly number[],
  word: string,
  previousWord = '',
): PartMatch | undefined {
  const mayBeInitials = word.length <= 2 && isNameWord(word) && !SHORT_NAMES.has(word);
  if (!mayBeInitials || isInitial(previousWord)) return undefined;
  const partIndex = person.initials.findIndex(
    (initial, index) => scores[index] === 0 && word.startsWith(initial),
  );
  return partIndex < 0 ? undefined : { word, person, partIndex, score: SCORES.initial };
}

function getStrength(span: NameSpan, words: readonly string[]): NameMatch['strength'] {
  const isStreetName = STREET_TYPES.has(words[span.endIndex + 1] ?? '');
  if (isStreetName || sumScores(span) < SCORES.exact) return 'weak';
  if (span.scores.length === 1) return 'short';

  const givenNameScore = span.scores[0] ?? 0;
  const surnameScore = span.scores.at(-1) ?? 0;
  if (givenNameScore > 0 && surnameScore > SCORES.initial) {
    return givenNameScore > SCORES.initial ? 'full' : 'short';
  }

  // "Maria Garcia" is Maria Garcia Lopez, but "Maria Garcia Ruiz" is not.
  const isSingleWord = span.words.length === 1;
  if (isSingleWord && surnameScore === 0) return 'weak';
  const context = isSingleWord
    ? words
    : words.slice(Math.max(span.startIndex - 1, 0), span.endIndex + 2);
  return context.some((word) => !span.words.includes(word) && isNameWord(word)) ? 'weak' : 'short';
}

function sumScores({ scores }: NameSpan): number {
  return scores.reduce((sum, score) => sum + score, 0);
}

/** Where two names claim one word, the better match takes it. */
function isOutranking(match: NameMatch, other: NameMatch): boolean {
  return (
    match.score > other.score &&
    match.strength !== 'weak' &&
    match.words.some((word) => other.words.includes(word))
  );
}
