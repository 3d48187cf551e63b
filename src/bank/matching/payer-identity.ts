import type { ImportLedger, ImportTenancy } from '../../ledger/bank/bank-import';
import type { LearnedPayer } from '../../ledger/bank/learned-records';
import { countDaysBetween, type IsoDate } from '../../ledger/dates/dates';
import type { PayerEvidence } from './line-match';
import { createNameFinder, type NameMatch } from './name-finder';
import { createPartyFinder, type PartyMatch, selectClosestMatches } from './party';
import type { StatementLine } from './statement-line';
import { isNameWord, splitWords } from './words';

/** A tenant may pay a deposit or the first rent this long before moving in. */
const MAX_DAYS_BEFORE_LEASE = 60;

export interface PayerIdentity {
  /** The tenancies that the line's text points to. Empty for an unknown payer. */
  tenancies: readonly ImportTenancy[];
  evidence: PayerEvidence;
  /** The tenancies whose name or payer the line only resembles. */
  similarTenancies: readonly ImportTenancy[];
  /** Whether the line cannot belong to any other tenancy. */
  isExclusive: boolean;
  /** The confirmed payer, where the line was identified by that payer alone. */
  payer: PartyMatch<LearnedPayer> | null;
}

export type IdentifyPayer = (line: StatementLine) => PayerIdentity;

type PayerMatch = PartyMatch<LearnedPayer & { tenancy: ImportTenancy }>;

const UNKNOWN_PAYER: PayerIdentity = {
  tenancies: [],
  evidence: 'name',
  similarTenancies: [],
  isExclusive: false,
  payer: null,
};

/** The returned function caches its results, since several passes ask about one line. */
export function createPayerIdentifier({ tenancies, payers }: ImportLedger): IdentifyPayer {
  const tenanciesById = new Map(tenancies.map((tenancy) => [tenancy.id, tenancy]));
  const findNames = createNameFinder(tenancies);
  const findPayers = createPartyFinder(
    payers.flatMap((payer) => {
      const tenancy = tenanciesById.get(payer.tenancyId);
      return tenancy ? [{ ...payer, tenancy }] : [];
    }),
  );

  const identitiesByLine = new Map<StatementLine, PayerIdentity>();
  return (line) => {
    let identity = identitiesByLine.get(line);
    if (identity === undefined) {
      const words = splitWords(line.description);
      identity = resolveIdentity(line, words, findNames(words), findPayers(words));
      identitiesByLine.set(line, identity);
    }
    return identity;
  };
}

function resolveIdentity(
  line: StatementLine,
  words: readonly string[],
  nameMatches: readonly NameMatch[],
  payerMatches: readonly PayerMatch[],
): PayerIdentity {
  if (nameMatches.length === 0 && payerMatches.length === 0) return UNKNOWN_PAYER;

  const names = nameMatches.filter((name) => name.strength !== 'weak');
  const payers = selectClosestMatches(payerMatches.filter((payer) => isSamePayer(payer, words)));
  if (names.length === 0 && payers.length === 0) {
    const similar = [...nameMatches, ...payerMatches.map(({ party }) => party)];
    return { ...UNKNOWN_PAYER, similarTenancies: listTenancies(similar, line.date) };
  }

  // A name beside the payer's own says for whom the payment is, as a housing office writes it.
  const otherNames = names.filter((name) => !payers.some((payer) => isOwnName(name, payer)));
  if (otherNames.length > 0) {
    const tenancies = listTenancies(otherNames, line.date);
    return { ...UNKNOWN_PAYER, tenancies, isExclusive: true };
  }
  return resolveLearnedPayer(line, nameMatches, payers);
}

/** `payers` holds one match for each tenancy for which the line's payer was confirmed. */
function resolveLearnedPayer(
  line: StatementLine,
  nameMatches: readonly NameMatch[],
  payers: readonly PayerMatch[],
): PayerIdentity {
  const parties = payers.map(({ party }) => party);
  const ownNames = nameMatches.filter((name) => name.strength !== 'weak');
  const mentionedNames = nameMatches.filter((name) =>
    payers.every((payer) => !isOwnName(name, payer) && !payer.hasKnownReference),
  );

  // Confirming "J Smith" for John ruled out the other J Smiths of that time, but no later one.
  const namesakes = ownNames.filter(
    ({ strength, tenancy }) =>
      strength === 'full' || parties.every((party) => party.lastSeenOn < tenancy.leaseStart),
  );
  const isUsualAmount = parties.some(
    ({ amountMinor, tenancy }) =>
      line.amountMinor === amountMinor || line.amountMinor === tenancy.rentMinor,
  );
  return {
    tenancies: listTenancies([...parties, ...namesakes], line.date),
    evidence: 'learned',
    similarTenancies: listTenancies(mentionedNames, line.date),
    isExclusive: ownNames.length > 0 || isUsualAmount,
    payer: ownNames.length === 0 ? (payers[0] ?? null) : null,
  };
}

/** A payer known by one word, such as "Carter", is not every line's "J Carter". */
function isSamePayer({ isCertain, nameWords }: PayerMatch, words: readonly string[]): boolean {
  if (nameWords.length > 1) return isCertain;
  return words.every((word) => nameWords.includes(word) || !isNameWord(word));
}

function isOwnName(name: NameMatch, { nameWords }: PayerMatch): boolean {
  return name.words.every((word) => nameWords.includes(word) || !isNameWord(word));
}

/** The distinct tenancies of `matches`. One that cannot be paying yields to one that can. */
function listTenancies(
  matches: readonly { tenancy: ImportTenancy }[],
  date: IsoDate,
): ImportTenancy[] {
  const tenancies = [...new Set(matches.map((match) => match.tenancy))];
  if (tenancies.length <= 1) return tenancies;
  const paying = tenancies.filter((tenancy) => canBePaying(tenancy, date));
  return paying.length > 0 ? paying : tenancies;
}

function canBePaying({ leaseStart, leaseEnd, openCharges }: ImportTenancy, date: IsoDate): boolean {
  if (countDaysBetween(date, leaseStart) > MAX_DAYS_BEFORE_LEASE) return false;
  return leaseEnd === null || date <= leaseEnd || openCharges.length > 0;
}
