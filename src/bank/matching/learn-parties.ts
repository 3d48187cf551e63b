import {
  type Assignment,
  type ConfirmedImport,
  type ExpenseTarget,
  getImportTenancy,
  type PayeeDraft,
  type PayerDraft,
} from '../../ledger/bank/bank-import';
import type { LearnedParty } from '../../ledger/bank/learned-records';
import { groupBy } from '../../ledger/group-by';
import { extractParty, isSameParty, mergeParties } from './party';
import type { Review, ReviewLine } from './review';

/** The payers and payees that saving the review adds or updates. */
export function learnParties({
  lines,
  ledger,
}: Review): Pick<ConfirmedImport, 'payers' | 'payees'> {
  const seenPayers: PayerDraft[] = [];
  const seenPayees: PayeeDraft[] = [];
  for (const reviewLine of lines) {
    const assignment = findConfirmedAssignment(reviewLine);
    if (assignment?.type === 'expense') {
      const { unitIds, category, replacesOccurrence } = assignment;
      const party = extractParty(reviewLine.line);
      if (party) {
        seenPayees.push({ ...party, groupId: null, unitIds, category, replacesOccurrence });
      }
    } else if (assignment !== null) {
      const { tenancyId } = assignment;
      const party = extractParty(reviewLine.line, getImportTenancy(ledger, tenancyId).tenantName);
      if (party) seenPayers.push({ ...party, id: null, tenancyId });
    }
  }
  return {
    payers: mergeDrafts<PayerDraft>(ledger.payers, seenPayers, 'id', (payer) => payer.tenancyId),
    payees: mergeDrafts<PayeeDraft>(ledger.payees, seenPayees, 'groupId', getTargetKey),
  };
}

function findConfirmedAssignment({ verdict, assignment, entry }: ReviewLine): Assignment | null {
  if (entry === null) return null;
  if (entry.type !== 'link') return assignment;

  // Among equal amounts, a line may have been linked to the wrong tenant's record.
  if (verdict.status !== 'recorded' || !verdict.isOnlyCandidate) return null;
  const { record } = entry;
  if (record.type === 'refund') return null;
  if (record.type !== 'expense') return { type: 'rent', tenancyId: record.tenancyId };
  const { unitIds, category } = record;
  return { type: 'expense', unitIds, category, interestMinor: null, replacesOccurrence: true };
}

/** Merges each seen party into a known one of the same target. Returns the changed and new ones. */
function mergeDrafts<Draft extends LearnedParty>(
  knownParties: readonly Draft[],
  seenParties: readonly Draft[],
  idField: keyof Draft,
  getTarget: (draft: Draft) => string,
): Draft[] {
  const draftsByTarget: Map<string, Draft[]> = groupBy(knownParties, getTarget);
  for (const seen of seenParties) {
    const drafts = draftsByTarget.get(getTarget(seen)) ?? [];
    const known = drafts.find((draft) => isSameParty(draft, seen));
    const merged = known
      ? { ...seen, ...mergeParties(known, seen), [idField]: known[idField] }
      : seen;
    draftsByTarget.set(getTarget(seen), [...drafts.filter((draft) => draft !== known), merged]);
  }
  const unchangedParties = new Set(knownParties);
  return [...draftsByTarget.values()].flat().filter((draft) => !unchangedParties.has(draft));
}

function getTargetKey({ category, unitIds }: ExpenseTarget): string {
  return `${category} ${[...unitIds].sort().join(' ')}`;
}
