import { MINOR_UNITS_PER_MAJOR } from '../../../ledger/money/money';
import type { Choose } from '../statement-source';
import { mapAmounts, negateReading, subtractFees, type AmountReading } from './amount-readings';
import { listCandidateReadings } from './candidate-readings';
import { isNegative, isPositive, type NumberColumn } from './number-columns';
import { filterByRole, type Column } from './profile-columns';
import { isReconciled, type RunningBalance } from './running-balance';
import { findMaxima, getShare, takeSample } from './statistics';

/** The share of rows to which a reading must give an amount, relative to the best reading. */
const MIN_RELATIVE_COVERAGE = 0.6;

/** Decides which columns hold the amounts: by header, then by running balance, then by asking. */
export function selectAmountReading(
  columns: readonly Column[],
  numberColumns: readonly NumberColumn[],
  balance: RunningBalance,
  choose: Choose,
): AmountReading | null {
  const readings = listCandidateReadings(columns, numberColumns);
  if (readings.length === 0) return null;

  const choices = narrowReadings(readings, balance).map((reading) => ({
    answer: reading.columns.map((column) => column.index + 1).join('+'),
    label: reading.label,
    value: reading,
  }));
  const reading = choose('amountColumns', choices);
  const [feeColumn] = filterByRole(numberColumns, 'fee');
  return feeColumn ? applyFees(reading, feeColumn, balance) : reading;
}

/** Some banks write 850.00 as 85000, which only the size of the numbers betrays. */
export function resolveAmountUnit(reading: AmountReading, choose: Choose): AmountReading {
  const cells = reading.columns.flatMap((column) => takeSample(column.cells)).filter(Boolean);
  const mayBeMinorUnits =
    cells.every((cell) => /^-?\d+$/.test(cell)) &&
    (getShare(cells, (cell) => /\d{5}/.test(cell)) > 1 / 3 ||
      /cent|pence|minor/i.test(reading.label));
  if (!mayBeMinorUnits) return reading;

  const minorReading = mapAmounts(reading, (amount) => Math.round(amount / MINOR_UNITS_PER_MAJOR));
  return choose('amountUnit', [
    { answer: 'minor', label: '85000 means 850.00', value: minorReading },
    { answer: 'major', label: '85000 means 85,000.00', value: reading },
  ]);
}

function narrowReadings(allReadings: AmountReading[], balance: RunningBalance): AmountReading[] {
  if (allReadings.length === 1) return allReadings;
  const minCoverage = Math.max(...allReadings.map(getCoverage)) * MIN_RELATIVE_COVERAGE;
  let readings = allReadings.filter((reading) => getCoverage(reading) >= minCoverage);

  readings = findMaxima(readings, (reading) => {
    const checks = [reading, negateReading(reading)].map(balance.checkSample).filter(isReconciled);
    return Math.max(0, ...checks.map((check) => check.matchCount));
  });
  // Beside gross and fee columns, the net amount is what reached the account.
  readings = findMaxima(readings, ({ label }) => Number(/\bnet(?:to)?\b/i.test(label)));
  readings = findMaxima(readings, (reading) =>
    Number(reading.kind === 'split' && hasCents(reading)),
  );
  if (readings.some((reading) => hasCents(reading) && reading.amounts.some(isNegative))) {
    readings = readings.filter((reading) => !reading.columns.some(isCodeColumn));
  }
  // An amount precedes the balance, which is rarely the only one of the two to be negative.
  const hasDebits = readings.map((reading) => reading.amounts.some(isNegative));
  if (hasDebits.lastIndexOf(true) === 0) return readings.slice(0, 1);

  const keys = readings.map((reading) => reading.amounts.map(Number).join());
  return readings.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

/** Only the balance can tell whether the amounts already include the fees. */
function applyFees(
  reading: AmountReading,
  feeColumn: NumberColumn,
  balance: RunningBalance,
): AmountReading {
  const netReading = subtractFees(reading, feeColumn);
  const grossCheck = balance.checkAll(reading);
  const gain = balance.checkAll(netReading).matchCount - grossCheck.matchCount;
  // The balance cannot check the oldest row. A fee column directly after the amount is extra.
  const followsAmount = reading.columns.some((column) => column.index === feeColumn.index - 1);
  return gain > 0 || (gain === 0 && followsAmount && isReconciled(grossCheck))
    ? netReading
    : reading;
}

function hasCents({ columns }: AmountReading): boolean {
  return columns.every(({ cells }) => cells.some((cell) => /[.,]\d/.test(cell)));
}

/** Unlabelled, unsigned integers: row numbers, cheque numbers, card digits. */
function isCodeColumn({ role, cells }: Column): boolean {
  return role === 'unknown' && !cells.some((cell) => /[-+.,]\d/.test(cell));
}

function getCoverage({ amounts }: AmountReading): number {
  return getShare(amounts, (amount) => isPositive(amount) || isNegative(amount));
}
