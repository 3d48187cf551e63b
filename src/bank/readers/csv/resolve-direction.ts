import type { Choice, Choose } from '../statement-source';
import type { Sign } from '../values/amount';
import { negateReading, readMarked, type AmountReading } from './amount-readings';
import { isNegative, isPositive } from './number-columns';
import { describeColumn, filterByRole, type Column } from './profile-columns';
import { hasBothSigns } from './row-signs';
import { isReconciled, type RunningBalance } from './running-balance';
import { getShare, takeSample } from './statistics';
import { CARD_CREDIT, CARD_HEADER, CARD_REPAYMENT, INCOME, SPENDING } from './vocabulary';

interface SampleRow {
  text: string;
  magnitudeMinor: number;
}

interface DirectionEvidence {
  /** Samples of the rows that the reading makes positive and negative. */
  positiveRows: SampleRow[];
  negativeRows: SampleRow[];
  positiveShare: number;
  /** 1 where the running balance follows the reading, -1 where it follows its negation. */
  balanceSign: Sign | null;
  hasCardHeader: boolean;
}

/** Purchases are at least this share of a card's rows, even in a month with refunds. */
const MIN_CARD_PURCHASE_SHARE = 0.8;
const MIN_INCOME_WORD_SHARE = 1 / 3;
/** Nearly all rents reach this amount, and most card purchases do not. */
const MIN_RENT_MINOR = 15_000;
const MIN_RENT_SIZED_SHARE = 0.75;

/** Card issuers write purchases as positive, and unlabelled columns come in either order. */
export function resolveDirection(
  reading: AmountReading,
  columns: readonly Column[],
  balance: RunningBalance,
  choose: Choose,
): AmountReading {
  if (isDirectionExplicit(reading)) return reading;
  const balanceReading = readUnsignedByBalance(reading, balance);
  if (balanceReading) return balanceReading;

  const evidence = collectEvidence(reading, columns, balance);
  const sign =
    reading.kind === 'split' ? inferSplitSign(reading, evidence) : inferSignedSign(evidence);
  if (sign === null) return choose('direction', listDirectionChoices(reading));
  return sign === 1 ? reading : negateReading(reading);
}

function isDirectionExplicit({ kind, columns }: AmountReading): boolean {
  if (kind === 'split') return filterByRole(columns, 'debit', 'credit').length > 0;
  return kind === 'marked';
}

function readUnsignedByBalance(
  reading: AmountReading,
  balance: RunningBalance,
): AmountReading | null {
  const [column, secondColumn] = reading.columns;
  if (!column || secondColumn || column.values.some(isNegative)) return null;
  const signs = balance
    .listRowSigns(reading)
    .find((rowSigns) => hasBothSigns(rowSigns) && getShare(rowSigns, Boolean) > 0.5);
  return signs ? readMarked(column, signs) : null;
}

/** The answers differ by kind, so that one remembered for a pair never applies to one column. */
function listDirectionChoices(reading: AmountReading): Choice<AmountReading>[] {
  const negatedReading = negateReading(reading);
  if (reading.kind !== 'split') {
    return [
      { answer: 'in', label: 'Positive amounts are money in', value: reading },
      { answer: 'out', label: 'Positive amounts are money out', value: negatedReading },
    ];
  }
  const [firstName = ''] = reading.columns.map(describeColumn);
  return [
    { answer: 'out-first', label: `${firstName} is money out`, value: reading },
    { answer: 'in-first', label: `${firstName} is money in`, value: negatedReading },
  ];
}

function inferSplitSign({ columns }: AmountReading, evidence: DirectionEvidence): Sign | null {
  const [isFirstNegative, isSecondNegative] = columns.map(
    ({ values }) => values.some(isNegative) && !values.some(isPositive),
  );
  if (isFirstNegative && !isSecondNegative) return 1;
  const repaymentSign = findRepaymentSign(evidence);
  if (repaymentSign !== null) return repaymentSign;
  // A card's balance rises with spending, so the balance alone confirms only the usual order.
  if (evidence.balanceSign === 1) return 1;
  return evidence.balanceSign === -1 && isIncome(evidence.negativeRows) ? -1 : null;
}

function inferSignedSign(evidence: DirectionEvidence): Sign | null {
  const { positiveRows, negativeRows, positiveShare, balanceSign, hasCardHeader } = evidence;
  const isMostlyPositive = positiveShare >= 0.5;
  const repaymentSign = findRepaymentSign(evidence);
  if (repaymentSign === 1) return 1;
  // A bank account's payment to a card may carry the card issuer's wording too.
  if (repaymentSign === -1 && isMostlyPositive) return isIncome(positiveRows) ? null : -1;
  if (repaymentSign === -1 && negativeRows.every(mayBeCardCredit)) return null;

  if (balanceSign === -1) return negativeRows.length === 0 ? -1 : null;
  if (!isMostlyPositive) return 1;
  if (hasCardHeader) return null;
  if (balanceSign === 1) return 1;
  const isUnsignedSpending =
    negativeRows.length === 0 && positiveRows.some(({ text }) => SPENDING.test(text));
  const mayBeCard = positiveShare >= MIN_CARD_PURCHASE_SHARE || negativeRows.every(mayBeCardCredit);
  return isUnsignedSpending || (mayBeCard && !isIncome(positiveRows)) ? null : 1;
}

function findRepaymentSign({ positiveRows, negativeRows }: DirectionEvidence): Sign | null {
  const isRepayment = ({ text }: SampleRow): boolean => CARD_REPAYMENT.test(text);
  if (positiveRows.some(isRepayment)) return 1;
  return negativeRows.some(isRepayment) ? -1 : null;
}

function mayBeCardCredit({ text }: SampleRow): boolean {
  return (CARD_CREDIT.test(text) || INCOME.test(text)) && !SPENDING.test(text);
}

function isIncome(rows: readonly SampleRow[]): boolean {
  return (
    getShare(rows, ({ text }) => INCOME.test(text)) >= MIN_INCOME_WORD_SHARE ||
    getShare(rows, (row) => row.magnitudeMinor >= MIN_RENT_MINOR) >= MIN_RENT_SIZED_SHARE
  );
}

function collectEvidence(
  reading: AmountReading,
  columns: readonly Column[],
  balance: RunningBalance,
): DirectionEvidence {
  const rowIndexes = reading.amounts.map((_, index) => index);
  const positiveIndexes = rowIndexes.filter((index) => isPositive(reading.amounts[index]));
  const negativeIndexes = rowIndexes.filter((index) => isNegative(reading.amounts[index]));
  const getSampleRow = (index: number): SampleRow => ({
    text: columns.map(({ cells }) => cells[index]).join(' '),
    magnitudeMinor: Math.abs(Number(reading.amounts[index])),
  });
  return {
    positiveRows: takeSample(positiveIndexes).map(getSampleRow),
    negativeRows: takeSample(negativeIndexes).map(getSampleRow),
    positiveShare: positiveIndexes.length / (positiveIndexes.length + negativeIndexes.length),
    balanceSign: findBalanceSign(reading, balance),
    hasCardHeader: columns.some((column) => CARD_HEADER.test(column.header)),
  };
}

function findBalanceSign(reading: AmountReading, balance: RunningBalance): Sign | null {
  if (isReconciled(balance.checkSample(reading))) return 1;
  return isReconciled(balance.checkSample(negateReading(reading))) ? -1 : null;
}
