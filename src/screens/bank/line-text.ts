import type { MatchReason } from '../../bank/matching/line-match';
import type { ReviewLine } from '../../bank/matching/review';
import {
  type ExpenseEntry,
  getImportTenancy,
  type ImportEntry,
  type ImportLedger,
  type ImportTenancy,
  isInterestMissing,
} from '../../ledger/bank/bank-import';
import { formatChargeName } from '../../ledger/charges/charge-name';
import { formatDate, formatDayAndMonth } from '../../ledger/dates/date-format';
import { EXPENSE_CATEGORY_LABELS, formatCount } from '../../ledger/labels';
import type { MinorUnits } from '../../ledger/money/money';
import type { Allocation } from '../../ledger/payments/allocation';

export type FormatAmount = (amountMinor: MinorUnits) => string;

const MAX_TITLE_LENGTH = 80;
const MAX_NAMED_CHARGES = 3;

const REASON_TEXTS: Record<MatchReason, string> = {
  name_and_amount: 'Name and amount match',
  learned_and_amount: 'Payer confirmed before, and the amount matches',
  name_only: 'The name matches, but this is not the amount due',
  learned_only: 'Payer confirmed before, but this is not the amount due',
  similar_name: 'The amount matches, but the name is not certain',
  amount_only: 'Only the amount matches',
  deposit_wording: 'The description says that it is a deposit',
  payee_and_amount: 'Same payee and amount as last time',
  payee_only: 'Payee confirmed before, at another amount',
  payee_of_several: 'Payee confirmed before, for more than one expense',
  similar_payee: 'Similar to a payee confirmed before',
};

const TYPE_LABELS = { rent: 'Rent', payment: 'Rent', deposit: 'Deposit', refund: 'Refund' };

export function formatLineTitle({ description }: { description: string }): string {
  if (description.length > MAX_TITLE_LENGTH) return `${description.slice(0, MAX_TITLE_LENGTH)}…`;
  return description || 'No description';
}

export function formatTenancyLabel({ tenantName, unitName }: ImportTenancy): string {
  return `${tenantName} · ${unitName}`;
}

/** What the line is, or would be, in the ledger. */
export function describeTarget(
  { assignment, verdict }: ReviewLine,
  ledger: ImportLedger,
): { title: string; subtitle: string } | null {
  const target = assignment ?? ('record' in verdict ? verdict.record : null);
  if (target === null) return null;
  if (target.type !== 'expense') {
    const { tenantName, unitName } = getImportTenancy(ledger, target.tenancyId);
    return { title: tenantName, subtitle: `${TYPE_LABELS[target.type]} · ${unitName}` };
  }
  const units = ledger.units.filter(({ id }) => target.unitIds.includes(id));
  return {
    title: EXPENSE_CATEGORY_LABELS[target.category],
    subtitle: units.map(({ name }) => name).join(' · '),
  };
}

/** Why the line is offered as it is, then what saving it does. */
export function explainLine(
  reviewLine: ReviewLine,
  ledger: ImportLedger,
  formatAmount: FormatAmount,
): string {
  const { assignment, entry } = reviewLine;
  const sentences = [describeReason(reviewLine)];
  if (entry?.type === 'rent') {
    sentences.push(
      describeAllocations(entry.allocations, getImportTenancy(ledger, entry.tenancyId)),
    );
  }
  if (entry?.type === 'expense') sentences.push(...describeExpense(entry, formatAmount));
  if (assignment && isInterestMissing(assignment)) {
    sentences.push('Tick it to enter the interest part');
  }
  return sentences.flatMap((sentence) => (sentence === null ? [] : `${sentence}.`)).join(' ');
}

/** "20 payments, 1 expense", or null where `entries` add no record. */
export function formatEntryCounts(entries: readonly ImportEntry[]): string | null {
  const nouns = { rent: 'payment', deposit: 'deposit', expense: 'expense' };
  const counts = Object.entries(nouns).flatMap(([type, noun]) => {
    const count = entries.filter((entry) => entry.type === type).length;
    return count === 0 ? [] : formatCount(count, noun);
  });
  return counts.join(', ') || null;
}

function describeReason({ verdict, assignment, isOverruled }: ReviewLine): string | null {
  const isOfferedAssignment = 'assignment' in verdict && verdict.assignment === assignment;
  if (isOverruled && !isOfferedAssignment) {
    return assignment === null ? 'Left out' : 'Assigned by you';
  }

  switch (verdict.status) {
    case 'ticked':
    case 'suggested':
      return REASON_TEXTS[verdict.reason];
    case 'ambiguous':
      return `Fits ${verdict.tenancyIds.length} tenants equally. Choose which one paid`;
    case 'recorded': {
      const { record } = verdict;
      const hasBounced = record.type === 'payment' && record.bounced;
      return `Already recorded${hasBounced ? ' as bounced' : ''}, dated ${formatDate(record.date)}`;
    }
    case 'imported':
      return verdict.isSameText
        ? 'Already imported'
        : 'Already imported, from a file that worded it differently';
    case 'unmatched':
      return null;
  }
}

function describeAllocations(allocations: readonly Allocation[], tenancy: ImportTenancy): string {
  const names = tenancy.openCharges
    .filter(({ id }) => allocations.some(({ chargeId }) => chargeId === id))
    .map((charge) => formatChargeName(charge, tenancy.frequency));
  if (names.length === 0) return 'Kept as credit, since nothing is owed';
  return `Goes to ${names.length > MAX_NAMED_CHARGES ? `the ${names.length} oldest charges` : names.join(', ')}`;
}

function describeExpense(entry: ExpenseEntry, formatAmount: FormatAmount): (string | null)[] {
  const { category, amountMinor, replacedOccurrence } = entry;
  return [
    category === 'mortgage_interest' ? `Records ${formatAmount(amountMinor)} of interest` : null,
    replacedOccurrence &&
      `Replaces the repeating ${formatAmount(replacedOccurrence.amountMinor)} of ${formatDayAndMonth(replacedOccurrence.date)}`,
  ];
}
