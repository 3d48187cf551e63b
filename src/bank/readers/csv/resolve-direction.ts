import type { Choose } from '../statement-source';
import type { Sign } from '../values/amount';
import { negateReading, type AmountReading } from './amount-readings';
import { isNegative, isPositive } from './number-columns';
import { describeColumn, type Column } from './profile-columns';
import { isReconciled, type CheckBalance } from './running-balance';
import { getShare, takeSample } from './statistics';
import { CARD_CREDIT, CARD_HEADER, CARD_REPAYMENT, INCOME, SPENDING } from './vocabulary';

interface DirectionEvidence {
  /** Samples of the text of the rows that the reading makes positive and negative. */
  positiveTexts: string[];
  negativeTexts: string[];
  isMostlyPositive: boolean;
  /** 1 where the running balance follows the reading, -1 where it follows its negation. */
  balanceSign: Sign | null;
  hasCardHeader: boolean;
}

const MIN_INCOME_SHARE = 1 / 3;

/** Card issuers write purchases as positive, and unlabelled columns come in either order. */
export function resolveDirection(
  reading: AmountReading,
  columns: readonly Column[],
  checkBalance: CheckBalance,
  choose: Choose,
): AmountReading {
  if (isDirectionExplicit(reading)) return reading;

  const evidence = collectEvidence(reading, columns, checkBalance);
  const sign =
    reading.kind === 'split' ? inferSplitSign(reading, evidence) : inferSignedSign(evidence);
  if (sign !== null) return sign === 1 ? reading : negateReading(reading);

  const [, creditColumn] = reading.kind === 'split' ? reading.columns : [];
  const subject = creditColumn ? `${describeColumn(creditColumn)} is` : 'Positive amounts are';
  return choose('direction', [
    { answer: 'in', label: `${subject} money in`, value: reading },
    { answer: 'out', label: `${subject} money out`, value: negateReading(reading) },
  ]);
}

function isDirectionExplicit({ kind, columns }: AmountReading): boolean {
  if (kind === 'split') return columns.some((column) => column.role !== 'unknown');
  return kind === 'marked';
}

function inferSplitSign({ columns }: AmountReading, evidence: DirectionEvidence): Sign | null {
  const repaymentSign = findRepaymentSign(evidence);
  if (repaymentSign !== null) return repaymentSign;
  // A card's balance rises with spending, so the balance alone confirms only the usual order.
  if (evidence.balanceSign === 1) return 1;
  if (evidence.balanceSign === -1 && isIncome(evidence.negativeTexts)) return -1;

  const [isFirstNegative, isSecondNegative] = columns.map(({ values }) => !values.some(isPositive));
  return isFirstNegative && !isSecondNegative ? 1 : null;
}

function inferSignedSign(evidence: DirectionEvidence): Sign | null {
  const { positiveTexts, negativeTexts, isMostlyPositive, balanceSign, hasCardHeader } = evidence;
  const repaymentSign = findRepaymentSign(evidence);
  if (repaymentSign === 1) return 1;
  // A bank account's payment to a card may carry the card issuer's wording too.
  if (repaymentSign === -1 && isMostlyPositive) return isIncome(positiveTexts) ? null : -1;

  if (balanceSign === -1) return isIncome(positiveTexts) ? 1 : null;
  if (!isMostlyPositive) return 1;
  if (hasCardHeader) return null;
  if (balanceSign === 1) return 1;
  if (negativeTexts.length === 0) {
    return isIncome(positiveTexts) && !positiveTexts.some((text) => SPENDING.test(text)) ? 1 : null;
  }
  const mayBeCredits = negativeTexts.every((text) => CARD_CREDIT.test(text) || INCOME.test(text));
  return mayBeCredits && !isIncome(positiveTexts) ? null : 1;
}

function findRepaymentSign({ positiveTexts, negativeTexts }: DirectionEvidence): Sign | null {
  if (positiveTexts.some(isCardRepayment)) return 1;
  return negativeTexts.some(isCardRepayment) ? -1 : null;
}

function isCardRepayment(text: string): boolean {
  return CARD_REPAYMENT.test(text);
}

function isIncome(texts: readonly string[]): boolean {
  return getShare(texts, (text) => INCOME.test(text)) >= MIN_INCOME_SHARE;
}

function collectEvidence(
  reading: AmountReading,
  columns: readonly Column[],
  checkBalance: CheckBalance,
): DirectionEvidence {
  const rowIndexes = reading.amounts.map((_, index) => index);
  const positiveIndexes = rowIndexes.filter((index) => isPositive(reading.amounts[index]));
  const negativeIndexes = rowIndexes.filter((index) => isNegative(reading.amounts[index]));
  const getRowText = (index: number): string => columns.map(({ cells }) => cells[index]).join(' ');
  return {
    positiveTexts: takeSample(positiveIndexes).map(getRowText),
    negativeTexts: takeSample(negativeIndexes).map(getRowText),
    isMostlyPositive: positiveIndexes.length >= negativeIndexes.length,
    balanceSign: findBalanceSign(reading, checkBalance),
    hasCardHeader: columns.some((column) => CARD_HEADER.test(column.header)),
  };
}

function findBalanceSign(reading: AmountReading, checkBalance: CheckBalance): Sign | null {
  if (isReconciled(checkBalance(reading))) return 1;
  return isReconciled(checkBalance(negateReading(reading))) ? -1 : null;
}
