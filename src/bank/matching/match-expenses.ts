import type { PayeeGroup } from '../../ledger/bank/bank-import';
import { compareDates } from '../../ledger/dates/dates';
import { negateAmount } from '../../ledger/money/money';
import type { MatchReason, Verdict } from './line-match';
import { createPartyFinder, type PartyMatch, selectClosestMatches } from './party';
import type { StatementLine } from './statement-line';
import { splitWords } from './words';

/** Matches money out to the payees that the user has confirmed before. */
export function matchExpenseLines(
  lines: readonly StatementLine[],
  payees: readonly PayeeGroup[],
): Map<StatementLine, Verdict> {
  const verdicts = new Map<StatementLine, Verdict>();
  if (payees.length === 0) return verdicts;

  const findPayees = createPartyFinder(payees);
  for (const line of lines) {
    if (line.amountMinor >= 0) continue;
    const matches = findPayees(splitWords(line.description));
    if (matches.length > 0) verdicts.set(line, matchPayee(line, matches));
  }
  return verdicts;
}

/** One payee may have several `matches`: an insurer with a policy for each unit. */
function matchPayee(line: StatementLine, matches: readonly PartyMatch<PayeeGroup>[]): Verdict {
  const certainMatches = matches.filter((match) => match.isCertain);
  const isCertain = certainMatches.length > 0;
  const latestFirst = selectClosestMatches(isCertain ? certainMatches : matches)
    .map(({ party }) => party)
    .sort((first, second) => compareDates(second.lastSeenOn, first.lastSeenOn));
  const sameAmount = latestFirst.filter(
    ({ amountMinor }) => amountMinor === negateAmount(line.amountMinor),
  );
  const payee = sameAmount[0] ?? latestFirst[0];
  if (payee === undefined) return { status: 'unmatched' };

  const { unitIds, category, replacesOccurrence } = payee;
  const reason = isCertain ? getReason(sameAmount.length) : 'similar_payee';
  const isTicked = reason === 'payee_and_amount' && category !== 'mortgage_interest';
  return {
    status: isTicked ? 'ticked' : 'suggested',
    assignment: { type: 'expense', unitIds, category, interestMinor: null, replacesOccurrence },
    reason,
  };
}

function getReason(sameAmountCount: number): MatchReason {
  if (sameAmountCount === 0) return 'payee_only';
  return sameAmountCount === 1 ? 'payee_and_amount' : 'payee_of_several';
}
