import { describeInvalidField } from '../refusals';
import {
  type Choose,
  createRecordReader,
  type RecordReader,
  type RecordResult,
} from '../statement-source';
import { applySign } from '../values/amount';
import { createDateParser, removeTime } from '../values/date';
import { listDateOrders } from '../values/date-order';
import type { AlignedRow } from './align-rows';
import { parseNumberColumns } from './number-columns';
import { filterByRole, findBookingDateColumn, type Column } from './profile-columns';
import { resolveDirection } from './resolve-direction';
import { createCurrencyReader } from './row-currency';
import { createTextReader } from './row-text';
import { createRunningBalance, isReconciled, type BalanceCheck } from './running-balance';
import { resolveAmountUnit, selectAmountReading } from './select-amounts';

const MISALIGNED_CAUSE = 'The row does not line up with the columns.';
const NO_DATES_CAUSE = 'No column holds dates with a day, month and year.';

/** Settles the dates, then the amount columns, then the direction. */
export function createTableReader(
  rows: readonly AlignedRow[],
  columns: readonly Column[],
  fileDateTexts: readonly string[],
  choose: Choose,
): RecordReader {
  const dateColumn = findBookingDateColumn(columns);
  if (!dateColumn) return createFailingReader(rows, NO_DATES_CAUSE);
  const dateTexts = dateColumn.cells.map(removeTime);
  const dateOrder = choose('dateOrder', listDateOrders(dateTexts, fileDateTexts));
  const dates = dateTexts.map(createDateParser(dateOrder));

  const numberColumns = parseNumberColumns(columns, choose);
  const balance = createRunningBalance(filterByRole(numberColumns, 'balance', 'unknown'), dates);
  const selectedReading = selectAmountReading(columns, numberColumns, balance, choose);
  if (!selectedReading) return createFailingReader(rows, 'No column holds amounts.');
  const directedReading = resolveDirection(selectedReading, columns, balance, choose);
  const reading = resolveAmountUnit(directedReading, choose);

  const readText = createTextReader(columns);
  const readCurrency = createCurrencyReader(columns, reading);

  function readRow({ lineNumber, isMisaligned }: AlignedRow, rowIndex: number): RecordResult {
    if (isMisaligned) return { lineNumber, cause: MISALIGNED_CAUSE };
    const date = dates[rowIndex];
    if (!date) {
      return { lineNumber, cause: describeInvalidField('date', dateTexts[rowIndex] ?? '') };
    }
    const amount = reading.amounts[rowIndex] ?? 0;
    if (typeof amount !== 'number') return { lineNumber, cause: amount.cause };

    const { description, counterparty } = readText(rowIndex, amount > 0);
    const currency = readCurrency(rowIndex);
    return { date, amountMinor: applySign(amount, 1), description, counterparty, currency };
  }

  const warnings = describeBalanceGaps(balance.checkAll(directedReading), rows);
  return { ...createRecordReader(rows, readRow), warnings };
}

function createFailingReader(rows: readonly AlignedRow[], cause: string): RecordReader {
  return createRecordReader(rows, ({ lineNumber, isMisaligned }) => ({
    lineNumber,
    cause: isMisaligned ? MISALIGNED_CAUSE : cause,
  }));
}

function describeBalanceGaps(check: BalanceCheck, rows: readonly AlignedRow[]): string[] {
  const row = rows[check.mismatchIndexes[0] ?? -1];
  if (!row || !isReconciled(check)) return [];
  return [
    `The balance on line ${row.lineNumber} does not follow from the amounts. ` +
      'The file may be missing transactions, or hold more than one account.',
  ];
}
