import type { Choose } from '../statement-source';
import {
  getUsualSign,
  negateReading,
  readMarked,
  readSigned,
  readSplit,
  subtractFees,
  type AmountReading,
} from './amount-readings';
import { isNegative, isPositive, type NumberColumn } from './number-columns';
import { filterByRole, type Column } from './profile-columns';
import { isReconciled, type CheckBalance } from './running-balance';
import { findMaxima, getShare } from './statistics';
import { parseDirectionMarker } from './vocabulary';

/** The share of rows to which unlabelled columns must give an amount, relative to the best. */
const MIN_RELATIVE_COVERAGE = 0.8;

/** Decides which columns hold the amounts: by header, then by running balance, then by asking. */
export function selectAmountReading(
  columns: readonly Column[],
  numberColumns: readonly NumberColumn[],
  checkBalance: CheckBalance,
  choose: Choose,
): AmountReading | null {
  const labelledReadings = listLabelledReadings(columns, numberColumns);
  const readings =
    labelledReadings.length > 0 ? labelledReadings : listUnlabelledReadings(columns, numberColumns);
  if (readings.length === 0) return null;

  const choices = narrowReadings(readings, checkBalance).map((reading) => ({
    answer: reading.columns.map((column) => column.index + 1).join('+'),
    label: reading.label,
    value: reading,
  }));
  const reading = choose('amountColumns', choices);
  const [feeColumn] = filterByRole(numberColumns, 'fee');
  return feeColumn ? applyFees(reading, feeColumn, checkBalance) : reading;
}

function listLabelledReadings(
  columns: readonly Column[],
  numberColumns: readonly NumberColumn[],
): AmountReading[] {
  const [debitColumn] = filterByRole(numberColumns, 'debit');
  const [creditColumn] = filterByRole(numberColumns, 'credit');
  if (debitColumn && creditColumn && [debitColumn, creditColumn].some(hasAmounts)) {
    return [readSplit(debitColumn, creditColumn)];
  }

  // "Payments" beside "Deposits" is a debit column, whatever its header says.
  const loneColumn = filterByRole(numberColumns, 'debit', 'credit').find(hasAmounts);
  const partnerColumn = filterByRole(numberColumns, 'unknown', 'amount', 'fee').find(
    (column) => loneColumn && hasAmounts(column) && areExclusive([loneColumn, column]),
  );
  if (loneColumn && partnerColumn) {
    return loneColumn.role === 'debit'
      ? [readSplit(loneColumn, partnerColumn)]
      : [readSplit(partnerColumn, loneColumn)];
  }

  const amountColumns = filterByRole(numberColumns, 'amount', 'direction').filter(hasAmounts);
  if (amountColumns.length === 0) return loneColumn ? [readOneDirection(loneColumn)] : [];
  if (amountColumns.length > 1 && areExclusive(amountColumns))
    return [readSigned(...amountColumns)];
  return amountColumns.map((column) => readSingleColumn(column, columns));
}

function listUnlabelledReadings(
  columns: readonly Column[],
  numberColumns: readonly NumberColumn[],
): AmountReading[] {
  const candidates = filterByRole(numberColumns, 'unknown').filter(hasAmounts);
  const splitReadings = candidates.flatMap((first, index) =>
    candidates
      .slice(index + 1)
      .filter((second) => areExclusive([first, second]))
      .map((second) => readSplit(first, second)),
  );
  const singleReadings = candidates
    .filter((column) => !splitReadings.some((reading) => reading.columns.includes(column)))
    .map((column) => readSingleColumn(column, columns));
  return [...splitReadings, ...singleReadings];
}

function narrowReadings(allReadings: AmountReading[], checkBalance: CheckBalance): AmountReading[] {
  if (allReadings.length === 1) return allReadings;
  const minCoverage = Math.max(...allReadings.map(getCoverage)) * MIN_RELATIVE_COVERAGE;
  let readings = allReadings.filter((reading) => getCoverage(reading) >= minCoverage);

  readings = findMaxima(readings, (reading) => {
    const checks = [reading, negateReading(reading)].map(checkBalance).filter(isReconciled);
    return Math.max(0, ...checks.map((check) => check.matchCount));
  });
  // Beside gross and fee columns, the net amount is what reached the account.
  readings = findMaxima(readings, ({ label }) => Number(/\bnet(?:to)?\b/i.test(label)));
  readings = findMaxima(readings, (reading) => Number(!reading.columns.some(isCounter)));

  const keys = readings.map((reading) => reading.amounts.join());
  return readings.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

/** A marker column gives the direction, unless the amounts carry signs that say more. */
function readSingleColumn(column: NumberColumn, columns: readonly Column[]): AmountReading {
  const markerColumn =
    filterByRole(columns, 'direction').find((other) => other.cells.some(parseDirectionMarker)) ??
    columns.find(isMarkerColumn);
  if (!markerColumn || markerColumn.index === column.index) return readSigned(column);

  const hasBothSigns = column.values.some(isNegative) && column.values.some(isPositive);
  const isMarkerComplete = markerColumn.cells.every(parseDirectionMarker);
  if (hasBothSigns && !(isMarkerComplete && hasBothMarkers(markerColumn)))
    return readSigned(column);
  return readMarked(column, markerColumn);
}

/** A constant single letter may mean anything, such as C for "cleared". */
function isMarkerColumn(column: Column): boolean {
  if (column.contentType !== 'marker') return false;
  if (hasBothMarkers(column)) return true;
  const isTransactionType = column.role === 'type' && !/account|card/i.test(column.header);
  return isTransactionType && column.cells.every((cell) => cell.length > 1);
}

function hasBothMarkers({ cells }: Column): boolean {
  return [1, -1].every((sign) => cells.some((cell) => parseDirectionMarker(cell) === sign));
}

function readOneDirection(column: NumberColumn): AmountReading {
  const reading: AmountReading = { ...readSigned(column), kind: 'split' };
  const expectedSign = column.role === 'debit' ? -1 : 1;
  return getUsualSign(column.values) === expectedSign ? reading : negateReading(reading);
}

/** Only the balance can tell whether the amounts already include the fees. */
function applyFees(
  reading: AmountReading,
  feeColumn: NumberColumn,
  checkBalance: CheckBalance,
): AmountReading {
  const netReading = subtractFees(reading, feeColumn);
  const gain = checkBalance(netReading).matchCount - checkBalance(reading).matchCount;
  // A fee on the oldest row alone is beyond the balance; directly after the amount, it is extra.
  const followsAmount = reading.columns.some((column) => column.index === feeColumn.index - 1);
  const isExtraByPosition = gain === 0 && followsAmount && isReconciled(checkBalance(reading));
  return gain > 0 || isExtraByPosition ? netReading : reading;
}

function hasAmounts({ values }: NumberColumn): boolean {
  return values.some((value) => isPositive(value) || isNegative(value));
}

function areExclusive(columns: readonly NumberColumn[]): boolean {
  return (columns[0]?.values ?? []).every(
    (_, index) => columns.filter((column) => column.values[index]).length <= 1,
  );
}

/** A row number or a constant code: unlabelled bare integers that step by at most one. */
function isCounter({ role, cells }: Column): boolean {
  return (
    role === 'unknown' &&
    cells.every(
      (cell, index) =>
        /^\d+$/.test(cell) && Math.abs(Number(cell) - Number(cells[index - 1] ?? cell)) <= 1,
    )
  );
}

function getCoverage({ amounts }: AmountReading): number {
  return getShare(amounts, (amount) => isPositive(amount) || isNegative(amount));
}
