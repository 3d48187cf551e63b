import type { AssessedCharge } from '../charges/charge-status';
import { countDaysBetween, type IsoDate } from '../dates/dates';
import { type Currency, MAX_AMOUNT, type MinorUnits } from '../money/money';
import type { Allocation } from '../payments/allocation';
import type { ExpenseCategory, RepeatInterval, Tenancy, Unit } from '../records';
import type { LayoutAnswer, LearnedPayee, LearnedPayer } from './learned-records';

/** A record may be dated this many days before or after its statement line. */
export const MAX_RECORD_DISTANCE_DAYS = 5;
/** Beyond this, a former tenant's last charge would be the "nearest" one to every later line. */
export const MAX_CHARGE_DISTANCE_DAYS = 31;
export const MAX_OCCURRENCE_DISTANCE_DAYS: Record<RepeatInterval, number> = {
  monthly: 15,
  quarterly: 45,
  yearly: 45,
};

export interface ImportTenancy extends Tenancy {
  unitName: string;
  hasDeposit: boolean;
  /** Oldest first, future charges included. */
  openCharges: AssessedCharge[];
  /** Takes a payment as credit when no charge is open. */
  lastChargeId: string;
}

export interface ExpenseTarget {
  unitIds: readonly string[];
  category: ExpenseCategory;
}

/** A charge's due date, between those of its tenancy's adjacent rent charges. */
export interface DueDates {
  previousDueDate: IsoDate | null;
  dueDate: IsoDate;
  nextDueDate: IsoDate | null;
}

interface RecordFields {
  /** A `receiptId`, a deposit's id or a `billId`. */
  id: string;
  date: IsoDate;
  /** The sum of all parts, negative for money out. */
  amountMinor: MinorUnits;
  bankLineKey: string | null;
}

/** A sum of money in the ledger that a statement line can be linked to. */
export type LedgerRecord = RecordFields &
  (
    | { type: 'payment'; tenancyId: string; bounced: boolean; chargeDueDates: DueDates[] }
    | { type: 'refund' | 'deposit'; tenancyId: string }
    | ({ type: 'expense'; repeatInterval: RepeatInterval | null } & ExpenseTarget)
  );

/** An occurrence of a repeating expense that no statement line is linked to. */
export interface Occurrence extends ExpenseTarget {
  /** The `billId` of a generated occurrence, or the `seriesId` of one that is still to come. */
  id: string;
  isGenerated: boolean;
  interval: RepeatInterval;
  date: IsoDate;
  amountMinor: MinorUnits;
}

export type PayeeGroup = Omit<LearnedPayee, 'id' | 'unitId'> & ExpenseTarget;

/** The part of the ledger, in one currency, against which a statement is matched. */
export interface ImportLedger {
  today: IsoDate;
  currency: Currency;
  units: Unit[];
  tenancies: ImportTenancy[];
  records: LedgerRecord[];
  occurrences: Occurrence[];
  payers: LearnedPayer[];
  payees: PayeeGroup[];
}

export interface ExpenseAssignment extends ExpenseTarget {
  type: 'expense';
  /** For mortgage interest, the part of the line to record. Null until the user has typed it. */
  interestMinor: MinorUnits | null;
  replacesOccurrence: boolean;
}

/** What a statement line is to be recorded as. */
export type Assignment = { type: 'rent' | 'deposit'; tenancyId: string } | ExpenseAssignment;

interface EntryFields {
  bankLineKey: string;
  date: IsoDate;
  /** Unsigned. */
  amountMinor: MinorUnits;
}

export interface ExpenseEntry extends EntryFields, ExpenseTarget {
  type: 'expense';
  note: string | null;
  replacedOccurrence: Occurrence | null;
}

/** The write that one statement line causes. */
export type ImportEntry =
  | (EntryFields & { type: 'rent'; tenancyId: string; allocations: Allocation[] })
  | (EntryFields & { type: 'deposit'; tenancyId: string })
  | (EntryFields & { type: 'link'; record: LedgerRecord })
  | ExpenseEntry;

export type AnswerDraft = Omit<LayoutAnswer, 'id'>;
/** With an id, it replaces the stored payer. */
export type PayerDraft = Omit<LearnedPayer, 'id'> & { id: string | null };
/** With a `groupId`, it replaces the stored group. */
export type PayeeDraft = Omit<PayeeGroup, 'groupId'> & { groupId: string | null };

/** Everything that confirming a statement writes. */
export interface ConfirmedImport {
  entries: readonly ImportEntry[];
  payers: readonly PayerDraft[];
  payees: readonly PayeeDraft[];
  answers: readonly AnswerDraft[];
}

export function getImportTenancy({ tenancies }: ImportLedger, tenancyId: string): ImportTenancy {
  const tenancy = tenancies.find(({ id }) => id === tenancyId);
  if (tenancy === undefined) throw new Error(`No tenancy with id "${tenancyId}"`);
  return tenancy;
}

/** Whether a record can hold a line's signed amount. */
export function isRecordableAmount(amountMinor: MinorUnits): boolean {
  return amountMinor !== 0 && Math.abs(amountMinor) <= MAX_AMOUNT;
}

export function isInterestMissing(assignment: Assignment): boolean {
  return (
    assignment.type === 'expense' &&
    assignment.category === 'mortgage_interest' &&
    assignment.interestMinor === null
  );
}

/** Whether an expense paid on `date` can be the bill that `occurrence` stands for. */
export function canReplaceOccurrence(
  occurrence: Occurrence,
  { unitIds, category }: ExpenseTarget,
  date: IsoDate,
): boolean {
  return (
    occurrence.category === category &&
    occurrence.unitIds.some((unitId) => unitIds.includes(unitId)) &&
    Math.abs(countDaysBetween(occurrence.date, date)) <=
      MAX_OCCURRENCE_DISTANCE_DAYS[occurrence.interval]
  );
}
