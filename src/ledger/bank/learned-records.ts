import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { ExpenseCategory } from '../records';

/** The user's answer to a question about a statement file, reused for files of the same layout. */
export interface LayoutAnswer {
  id: string;
  layoutSignature: string;
  topic: string;
  answer: string;
  /** The text of the chosen option. */
  label: string;
  /** The file for which the question was asked. */
  fileName: string;
}

/** What a confirmed statement line taught about its payer or payee. */
export interface LearnedParty {
  /** The space-separated words that identify the party. */
  nameWords: string;
  /** Space-separated words, such as a policy number, that tell one party's payments apart. */
  referenceWords: string | null;
  /** The unsigned amount of the latest confirmed line. */
  amountMinor: MinorUnits;
  /** The date of the latest confirmed line. */
  lastSeenOn: IsoDate;
}

export interface LearnedPayer extends LearnedParty {
  id: string;
  tenancyId: string;
}

export interface LearnedPayee extends LearnedParty {
  id: string;
  /** Shared by the rows of a bill that is split over several units. */
  groupId: string;
  unitId: string;
  category: ExpenseCategory;
  /** Whether this payee's expenses replace a repeating expense's occurrences. */
  replacesOccurrence: boolean;
}
