import { findCurrency } from '../values/currency';
import { readMarked, readSigned, readSplit, type AmountReading } from './amount-readings';
import { isNegative, isPositive, type NumberColumn } from './number-columns';
import { filterByRole, type Column } from './profile-columns';
import { findRowSigns } from './row-signs';

/** The readings that the headers suggest or, failing that, all that the content allows. */
export function listCandidateReadings(
  columns: readonly Column[],
  numberColumns: readonly NumberColumn[],
): AmountReading[] {
  const splitReading = findLabelledSplit(numberColumns);
  if (splitReading) return [splitReading];

  const amountColumns = filterByRole(numberColumns, 'amount', 'direction').filter(hasAmounts);
  if (amountColumns.length > 1 && areExclusive(amountColumns)) {
    return [readExclusive(amountColumns)];
  }
  if (amountColumns.length > 0) return amountColumns.map((column) => readSingle(column, columns));

  const loneColumn = filterByRole(numberColumns, 'debit', 'credit').find(hasAmounts);
  if (!loneColumn) return listUnlabelledReadings(columns, numberColumns);
  const signs = loneColumn.values.map(() => (loneColumn.role === 'debit' ? -1 : 1));
  return [readMarked(loneColumn, signs)];
}

function findLabelledSplit(numberColumns: readonly NumberColumn[]): AmountReading | null {
  const [labelledDebit] = filterByRole(numberColumns, 'debit');
  const [labelledCredit] = filterByRole(numberColumns, 'credit');
  // "Payments" beside "Deposits" is a debit column, and beside "Withdrawals" a credit column.
  const findPartner = (column: NumberColumn | undefined): NumberColumn | undefined =>
    filterByRole(numberColumns, 'unknown', 'amount', 'fee').find(
      (partner) => column && [column, partner].every(hasAmounts) && areExclusive([column, partner]),
    );
  const debitColumn = labelledDebit ?? findPartner(labelledCredit);
  const creditColumn = labelledCredit ?? findPartner(labelledDebit);
  if (!debitColumn || !creditColumn || ![debitColumn, creditColumn].some(hasAmounts)) return null;
  return readSplit(debitColumn, creditColumn);
}

/** Unless they differ by currency, two amount columns of which a row fills one are out and in. */
function readExclusive(columns: NumberColumn[]): AmountReading {
  const [first, second, third] = columns;
  const isPair =
    first && second && !third && findCurrency(first.header) === findCurrency(second.header);
  return isPair ? readSplit(first, second) : readSigned(...columns);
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
    .map((column) => {
      const reading = readSingle(column, columns);
      return (reading.kind === 'signed' && splitWithEmptyNeighbour(column, columns)) || reading;
    });
  return [...splitReadings, ...singleReadings];
}

/** In a month without deposits, a debit and credit pair is one column beside an empty one. */
function splitWithEmptyNeighbour(
  column: NumberColumn,
  columns: readonly Column[],
): AmountReading | null {
  const [neighbour, secondNeighbour] = filterByRole(columns, 'unknown').filter(
    ({ index, contentType }) => contentType === 'empty' && Math.abs(index - column.index) === 1,
  );
  if (!neighbour || secondNeighbour || column.values.some(isNegative)) return null;
  const emptyColumn = { ...neighbour, values: neighbour.cells.map(() => null) };
  return neighbour.index > column.index
    ? readSplit(column, emptyColumn)
    : readSplit(emptyColumn, column);
}

function readSingle(column: NumberColumn, columns: readonly Column[]): AmountReading {
  const signs = findRowSigns(column, columns);
  return signs ? readMarked(column, signs) : readSigned(column);
}

function hasAmounts({ values }: NumberColumn): boolean {
  return values.some((value) => isPositive(value) || isNegative(value));
}

function areExclusive(columns: readonly NumberColumn[]): boolean {
  return (columns[0]?.values ?? []).every(
    (_, index) => columns.filter((column) => column.values[index]).length <= 1,
  );
}
