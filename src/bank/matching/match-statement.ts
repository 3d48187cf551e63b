import { type ImportLedger, isRecordableAmount } from '../../ledger/bank/bank-import';
import type { BankTransaction } from '../statement';
import type { LineMatch, Verdict } from './line-match';
import { matchExpenseLines } from './match-expenses';
import { matchImportedLines } from './match-imported';
import { matchRecordedLines } from './match-recorded';
import { matchRentLines } from './match-rent';
import { createPayerIdentifier } from './payer-identity';
import { createStatementLines } from './statement-line';

const UNMATCHED: Verdict = { status: 'unmatched' };

/**
 * Decides what to offer for each transaction, and returns the lines oldest first. `transactions`
 * must be in the currency of `ledger`.
 */
export function matchStatement(
  transactions: readonly BankTransaction[],
  ledger: ImportLedger,
): LineMatch[] {
  const lines = createStatementLines(transactions);
  const identifyPayer = createPayerIdentifier(ledger);

  const imported = matchImportedLines(lines, ledger.records, identifyPayer);
  const newLines = lines.filter(
    (line) => !imported.has(line) && isRecordableAmount(line.amountMinor),
  );
  const recorded = matchRecordedLines(newLines, ledger.records, identifyPayer);
  const unrecordedLines = newLines.filter((line) => !recorded.has(line));
  const rents = matchRentLines(unrecordedLines, ledger.tenancies, identifyPayer);
  const expenses = matchExpenseLines(unrecordedLines, ledger.payees);

  return lines.map((line) => ({
    line,
    verdict:
      imported.get(line) ??
      recorded.get(line) ??
      rents.get(line) ??
      expenses.get(line) ??
      UNMATCHED,
  }));
}
