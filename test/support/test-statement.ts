import { getImportLedger } from '../../src/store/queries/import-ledger';
import { createReviewer, saveReview } from '../../src/tasks/bank/import-statement';

export function createTransaction(date, amountMinor, description, fields = {}) {
  return { date, amountMinor, description, counterparty: null, currency: null, ...fields };
}

export function createExpenseAssignment(unitIds, fields = {}) {
  return {
    type: 'expense',
    unitIds,
    category: 'insurance',
    interestMinor: null,
    replacesOccurrence: true,
    ...fields,
  };
}

/**
 * Matches GBP `transactions` against a test ledger. For each line, `assignLine` returns an
 * assignment to tick, null to leave it out, or undefined to accept the verdict.
 */
export function reviewTransactions(ledger, transactions, assignLine = () => undefined) {
  const dates = transactions.map(({ date }) => date).sort();
  const importLedger = ledger.query(getImportLedger, 'GBP', dates[0], dates.at(-1));
  const buildReview = createReviewer({ transactions }, importLedger);

  const decisions = new Map();
  for (const reviewLine of buildReview(decisions).lines) {
    const assignment = assignLine(reviewLine);
    if (assignment !== undefined) {
      decisions.set(reviewLine.line.key, { assignment, isTicked: true });
    }
  }
  return buildReview(decisions);
}

/** Reviews `transactions` as `reviewTransactions` does, and saves the result. */
export function importTransactions(ledger, transactions, assignLine) {
  const review = reviewTransactions(ledger, transactions, assignLine);
  ledger.run(saveReview, { answers: [] }, review);
  return review;
}

/** Oldest line first. */
export function listVerdicts(ledger, transactions) {
  return reviewTransactions(ledger, transactions).lines.map(({ verdict }) => verdict);
}

export function listStatuses(ledger, transactions) {
  return listVerdicts(ledger, transactions).map(({ status }) => status);
}

export function getVerdict(ledger, ...transactionFields) {
  return listVerdicts(ledger, [createTransaction(...transactionFields)])[0];
}
