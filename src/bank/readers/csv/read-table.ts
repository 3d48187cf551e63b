import { describeInvalidField } from '../refusals';
import type { Choose, RecordResult } from '../statement-source';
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

export interface TableReader {
  warnings: string[];
  readRow: (row: AlignedRow, rowIndex: number) => RecordResult;
}

const MISALIGNED_CAUSE = 'The row does not line up with the columns.';

/** Settles the dates, then the amount columns, then the direction. */
export function createTableReader(
  rows: readonly AlignedRow[],
  columns: readonly Column[],
  fileDateTexts: readonly string[],
  choose: Choose,
): TableReader {
  const dateTexts = findBookingDateColumn(columns)?.cells.map(removeTime);
  if (!dateTexts) return createFailingReader('No column holds dates with a day, month and year.');
  const dateOrder = choose('dateOrder', listDateOrders(dateTexts, fileDateTexts));
  const dates = dateTexts.map(createDateParser(dateOrder));

  const numberColumns = parseNumberColumns(columns, choose);
  const balance = createRunningBalance(filterByRole(numberColumns, 'balance', 'unknown'), dates);
  const selectedReading = selectAmountReading(columns, numberColumns, balance, choose);
  if (!selectedReading) return createFailingReader('No column holds amounts.');
  const directedReading = resolveDirection(selectedReading, columns, balance, choose);
  const reading = resolveAmountUnit(directedReading, choose);

  const readText = createTextReader(columns);
  const readCurrency = createCurrencyReader(columns, reading);
  return {
    warnings: describeBalanceGaps(balance.checkAll(directedReading), rows),
    readRow({ lineNumber, isMisaligned }, rowIndex) {
      if (isMisaligned) return { lineNumber, cause: MISALIGNED_CAUSE };
      const date = dates[rowIndex];
      if (!date)
        return { lineNumber, cause: describeInvalidField('date', dateTexts[rowIndex] ?? '') };
      const amount = reading.amounts[rowIndex] ?? 0;
      if (typeof amount !== 'number') return { lineNumber, cause: amount.cause };

      const { description, counterparty } = readText(rowIndex, amount > 0);
      const currency = readCurrency(rowIndex);
      return { date, amountMinor: applySign(amount, 1), description, counterparty, currency };
    },
  };
}

function createFailingReader(cause: string): TableReader {
  return {
    warnings: [],
    readRow: ({ lineNumber, isMisaligned }) => ({
      lineNumber,
      cause: isMisaligned ? MISALIGNED_CAUSE : cause,
    }),
  };
}

function describeBalanceGaps(check: BalanceCheck, rows: readonly AlignedRow[]): string[] {
  const row = rows[check.mismatchIndexes[0] ?? -1];
  if (!row || !isReconciled(check)) return [];
  return [
    `The balance on line ${row.lineNumber} does not follow from the amounts. ` +
      'The file may be missing transactions, or hold more than one account.',
  ];
}
