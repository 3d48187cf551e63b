import type { Assignment, LedgerRecord } from '../../ledger/bank/bank-import';
import type { StatementLine } from './statement-line';

/** How a line's payer was recognised. */
export type PayerEvidence = 'name' | 'learned';

export type MatchReason =
  | `${PayerEvidence}_and_amount`
  | `${PayerEvidence}_only`
  | 'similar_name'
  | 'amount_only'
  | 'deposit_wording'
  | 'payee_and_amount'
  | 'payee_only'
  | 'payee_of_several'
  | 'similar_payee';

export type Verdict =
  | { status: 'ticked' | 'suggested'; assignment: Assignment; reason: MatchReason }
  | { status: 'ambiguous'; tenancyIds: readonly string[] }
  /** `isOnlyCandidate`: neither the line nor the record could have been paired otherwise. */
  | { status: 'recorded'; record: LedgerRecord; isOnlyCandidate: boolean }
  /** Without `isSameText`, the earlier file worded the line differently. */
  | { status: 'imported'; record: LedgerRecord; isSameText: boolean }
  | { status: 'unmatched' };

export interface LineMatch {
  line: StatementLine;
  verdict: Verdict;
}
