import type { ImportTenancy } from '../../ledger/bank/bank-import';
import { groupBy } from '../../ledger/group-by';
import type { MatchReason, Verdict } from './line-match';
import { OpenCharges } from './open-charges';
import type { IdentifyPayer, PayerIdentity } from './payer-identity';
import type { StatementLine } from './statement-line';

/** Not "deposit" alone, which many banks write for any money in. */
const DEPOSIT_WORDING =
  /\b(?:(?:security|tenancy|damage|holding) deposit|rental bond|(?:miet)?kaution|waarborgsom|fianza)\b/i;

/**
 * Matches money in to tenancies: first the lines that point to one tenancy, then those that point
 * to several, then the rest. Each ticked line lowers what its tenancy has open for the next.
 */
export function matchRentLines(
  lines: readonly StatementLine[],
  tenancies: readonly ImportTenancy[],
  identifyPayer: IdentifyPayer,
): Map<StatementLine, Verdict> {
  const openCharges = new OpenCharges();
  const linesByPayerType = groupByPayerType(
    lines.filter((line) => line.amountMinor > 0),
    identifyPayer,
  );

  const verdicts = new Map<StatementLine, Verdict>();
  const lastTickedDays = new Map<string, number>();
  for (const payerType of ['single', 'shared'] as const) {
    linesByPayerType.get(payerType)?.forEach((line) => {
      const verdict = matchKnownPayer(line, identifyPayer(line), openCharges);
      verdicts.set(line, verdict);
      if (verdict.status === 'ticked' && verdict.assignment.type === 'rent') {
        lastTickedDays.set(verdict.assignment.tenancyId, line.epochDay);
      }
    });
  }

  const entriesByAmount = indexExactAmounts(tenancies, openCharges);
  linesByPayerType.get('uncertain')?.forEach((line) => {
    const fitting = entriesByAmount
      .get(line.amountMinor)
      ?.map((entry) => entry.tenancy)
      .filter((tenancy) => {
        // A later ticked line takes the oldest charge, and leaves its own open in exchange.
        const day = Math.max(line.epochDay, lastTickedDays.get(tenancy.id) ?? line.epochDay);
        return openCharges.isExactAmount(tenancy, line.amountMinor, day);
      });
    verdicts.set(line, matchUncertainPayer(identifyPayer(line), fitting ?? []));
  });
  return verdicts;
}

function groupByPayerType(
  lines: readonly StatementLine[],
  identifyPayer: IdentifyPayer,
): Map<'single' | 'shared' | 'uncertain', StatementLine[]> {
  const payersWithNumbers = new Set<string>();
  for (const { payer } of lines.map(identifyPayer)) {
    if (payer?.hasKnownNumber) payersWithNumbers.add(payer.party.nameWords);
  }

  return groupBy(lines, (line) => {
    const { tenancies, similarTenancies, payer } = identifyPayer(line);
    // A housing office's first payment for a new tenant has a new claim number or a new surname.
    const hasNewNumber =
      payer?.hasKnownNumber === false && payersWithNumbers.has(payer.party.nameWords);
    const hasOtherName =
      similarTenancies.length > 0 &&
      !similarTenancies.some((tenancy) => tenancies.includes(tenancy));
    if (tenancies.length === 0 || hasNewNumber || hasOtherName) return 'uncertain';
    return tenancies.length === 1 ? 'single' : 'shared';
  });
}

function matchKnownPayer(
  { amountMinor, epochDay, description }: StatementLine,
  { tenancies, evidence }: PayerIdentity,
  openCharges: OpenCharges,
): Verdict {
  // A deposit often equals one month's rent.
  const newTenancy = tenancies.find(({ hasDeposit }) => !hasDeposit);
  if (newTenancy && DEPOSIT_WORDING.test(description)) {
    const assignment = { type: 'deposit', tenancyId: newTenancy.id } as const;
    return { status: 'suggested', assignment, reason: 'deposit_wording' };
  }

  const fitting = tenancies.filter((candidate) =>
    openCharges.isExactAmount(candidate, amountMinor, epochDay),
  );
  const tenancy = fitting[0];
  if (tenancy === undefined) return suggestTenancies(tenancies, `${evidence}_only`);

  // The amount alone cannot tell two J Smiths apart: one's part payment may be the other's rent.
  const isPayerCertain =
    evidence === 'learned' ||
    tenancies.every(({ tenantName }) => tenantName === tenancy.tenantName);
  if (fitting.length > 1 || !isPayerCertain) return suggestTenancies(fitting, 'similar_name');

  openCharges.deductPayment(tenancy, amountMinor);
  const assignment = { type: 'rent', tenancyId: tenancy.id } as const;
  return { status: 'ticked', assignment, reason: `${evidence}_and_amount` };
}

function matchUncertainPayer(
  { tenancies, similarTenancies }: PayerIdentity,
  fitting: readonly ImportTenancy[],
): Verdict {
  if (fitting.length === 0) return suggestTenancies(tenancies, 'learned_only');
  const similar = fitting.filter((tenancy) => similarTenancies.includes(tenancy));
  return similar.length > 0
    ? suggestTenancies(similar, 'similar_name')
    : suggestTenancies(fitting, 'amount_only');
}

function suggestTenancies(tenancies: readonly ImportTenancy[], reason: MatchReason): Verdict {
  const tenancyIds = tenancies.map((tenancy) => tenancy.id);
  const tenancyId = tenancyIds[0];
  if (tenancyId === undefined) return { status: 'unmatched' };
  if (tenancyIds.length > 1) return { status: 'ambiguous', tenancyIds };
  return { status: 'suggested', assignment: { type: 'rent', tenancyId }, reason };
}

function indexExactAmounts(
  tenancies: readonly ImportTenancy[],
  openCharges: OpenCharges,
): Map<number, { tenancy: ImportTenancy }[]> {
  const entries = tenancies.flatMap((tenancy) =>
    Array.from(openCharges.listExactAmounts(tenancy), (amountMinor) => ({ tenancy, amountMinor })),
  );
  return groupBy(entries, (entry) => entry.amountMinor);
}
