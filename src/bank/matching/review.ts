import {
  type Assignment,
  canReplaceOccurrence,
  type ExpenseAssignment,
  getImportTenancy,
  type ImportEntry,
  type ImportLedger,
  type ImportTenancy,
  isInterestMissing,
  isRecordableAmount,
  type Occurrence,
} from '../../ledger/bank/bank-import';
import { getEpochDay } from '../../ledger/dates/dates';
import { MAX_NOTE_LENGTH } from '../../ledger/limits';
import { getAbsoluteAmount, type MinorUnits } from '../../ledger/money/money';
import { truncateText } from '../text';
import type { LineMatch } from './line-match';
import { OpenCharges } from './open-charges';
import { selectPairs } from './pairing';
import type { StatementLine } from './statement-line';

/** What is chosen for a line. A null `assignment` leaves it out. */
export interface Decision {
  assignment: Assignment | null;
  isTicked: boolean;
}

interface DecidedLine extends LineMatch, Decision {
  /** Whether the user's decision replaces the verdict. */
  isOverruled: boolean;
  /** A line that a record is linked to is changed by editing or deleting that record. */
  isEditable: boolean;
}

export interface ReviewLine extends DecidedLine {
  /** What saving writes for this line. */
  entry: ImportEntry | null;
}

interface UnpaidTenancy {
  tenancy: ImportTenancy;
  balanceMinor: MinorUnits;
}

export interface Review {
  ledger: ImportLedger;
  lines: ReviewLine[];
  entries: ImportEntry[];
  /** What is due by today and will still be open after saving. */
  unpaidTenancies: UnpaidTenancy[];
}

/** Works out what saving would write. `decisions` holds the user's changes, by line key. */
export function buildReview(
  matches: readonly LineMatch[],
  decisions: ReadonlyMap<string, Decision>,
  ledger: ImportLedger,
): Review {
  const decidedLines = matches.map((match) => applyDecision(match, decisions.get(match.line.key)));
  const occurrencesByLine = pairOccurrences(decidedLines, ledger.occurrences);
  const openCharges = new OpenCharges();

  function createEntry({
    line,
    verdict,
    assignment,
    isTicked,
    isOverruled,
  }: DecidedLine): ImportEntry | null {
    const amountMinor = getAbsoluteAmount(line.amountMinor);
    const fields = { bankLineKey: line.key, date: line.date, amountMinor };
    if (verdict.status === 'recorded' && !isOverruled) {
      return { ...fields, type: 'link', record: verdict.record };
    }
    if (assignment === null || !isTicked) return null;

    switch (assignment.type) {
      case 'rent': {
        const tenancy = getImportTenancy(ledger, assignment.tenancyId);
        const allocations = openCharges.allocatePayment(tenancy, amountMinor);
        openCharges.deductPayment(tenancy, amountMinor);
        return { ...fields, type: 'rent', tenancyId: tenancy.id, allocations };
      }
      case 'deposit':
        return { ...fields, type: 'deposit', tenancyId: assignment.tenancyId };
      case 'expense':
        return {
          ...fields,
          type: 'expense',
          unitIds: assignment.unitIds,
          category: assignment.category,
          amountMinor: getExpenseAmount(line, assignment),
          note: truncateText(line.counterparty ?? line.description, MAX_NOTE_LENGTH) || null,
          replacedOccurrence: occurrencesByLine.get(line) ?? null,
        };
    }
  }

  const lines = decidedLines.map((decided) => ({ ...decided, entry: createEntry(decided) }));
  const today = getEpochDay(ledger.today);
  const unpaidTenancies = ledger.tenancies
    .map((tenancy) => ({ tenancy, balanceMinor: openCharges.sumBalances(tenancy, today) }))
    .filter(({ balanceMinor }) => balanceMinor > 0);
  return { ledger, lines, entries: lines.flatMap(({ entry }) => entry ?? []), unpaidTenancies };
}

function applyDecision({ line, verdict }: LineMatch, decision: Decision | undefined): DecidedLine {
  const isLinked = verdict.status === 'imported' && verdict.isSameText;
  const isEditable = !isLinked && isRecordableAmount(line.amountMinor);
  if (decision === undefined || !isEditable) {
    const assignment = 'assignment' in verdict ? verdict.assignment : null;
    const isTicked = verdict.status === 'ticked';
    return { line, verdict, assignment, isTicked, isOverruled: false, isEditable };
  }
  const { assignment } = decision;
  const isTicked = decision.isTicked && assignment !== null && !isInterestMissing(assignment);
  return { line, verdict, assignment, isTicked, isOverruled: true, isEditable };
}

/** Gives each occurrence to the expense that is closest to it in amount, then in date. */
function pairOccurrences(
  lines: readonly DecidedLine[],
  occurrences: readonly Occurrence[],
): Map<StatementLine, Occurrence> {
  const linkedRecordIds = new Set<string>();
  for (const { verdict, isOverruled } of lines) {
    if (verdict.status === 'recorded' && !isOverruled) linkedRecordIds.add(verdict.record.id);
  }
  const freeOccurrences = occurrences.filter(({ id }) => !linkedRecordIds.has(id));

  return selectPairs(
    lines.flatMap(({ line, assignment, isTicked }) => {
      if (!isTicked || assignment?.type !== 'expense' || !assignment.replacesOccurrence) return [];
      return freeOccurrences
        .filter((occurrence) => canReplaceOccurrence(occurrence, assignment, line.date))
        .map((occurrence) => ({
          left: line,
          right: occurrence,
          rank: Math.abs(occurrence.amountMinor - getExpenseAmount(line, assignment)),
          distance: Math.abs(getEpochDay(occurrence.date) - line.epochDay),
        }));
    }),
  );
}

function getExpenseAmount(line: StatementLine, { interestMinor }: ExpenseAssignment): MinorUnits {
  return interestMinor ?? getAbsoluteAmount(line.amountMinor);
}
