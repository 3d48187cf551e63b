import { learnParties } from '../../bank/matching/learn-parties';
import { matchStatement } from '../../bank/matching/match-statement';
import { buildReview, type Decision, type Review } from '../../bank/matching/review';
import type { ImportLedger } from '../../ledger/bank/bank-import';
import { saveImport } from '../../store/commands/bank-import';
import type { CommandContext } from '../../store/run-command';
import type { OpenedStatement } from './open-statement';

export type Reviewer = (decisions: ReadonlyMap<string, Decision>) => Review;

/** Matches once. The returned function applies the user's decisions to that result. */
export function createReviewer({ transactions }: OpenedStatement, ledger: ImportLedger): Reviewer {
  const matches = matchStatement(transactions, ledger);
  return (decisions) => buildReview(matches, decisions, ledger);
}

/** The one command that saves a review, so that it is one transaction with one Undo. */
export function saveReview(
  context: CommandContext,
  { answers }: OpenedStatement,
  review: Review,
): void {
  saveImport(context, { entries: review.entries, answers, ...learnParties(review) });
}
