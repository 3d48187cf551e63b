import type { IsoDate } from '../../../ledger/dates/dates';
import type { AmountReading, RowAmount } from './amount-readings';
import type { CellValue, NumberColumn } from './number-columns';
import type { RowSigns } from './row-signs';

export interface BalanceCheck {
  matchCount: number;
  /** The rows whose balance is not the previous balance plus the amounts since. */
  mismatchIndexes: number[];
}

export interface RunningBalance {
  checkAll: (reading: AmountReading) => BalanceCheck;
  /** Checks only the first rows, which is enough to compare readings. */
  checkSample: (reading: AmountReading) => BalanceCheck;
  /** For each column and row order, the direction in which each row's amount moved the balance. */
  listRowSigns: (reading: AmountReading) => RowSigns[];
}

/** The offset from a row to the one before it in time: -1 in a file that is oldest first. */
type PreviousRowOffset = -1 | 1;

const SAMPLE_ROW_COUNT = 200;

/** Any of `balanceColumns` may be the balance, stated after each amount or before it. */
export function createRunningBalance(
  balanceColumns: readonly NumberColumn[],
  dates: readonly (IsoDate | null)[],
): RunningBalance {
  const offsets = listPreviousRowOffsets(dates);
  const listSeries = (reading: AmountReading) =>
    balanceColumns
      .filter((column) => !reading.columns.includes(column))
      .flatMap((column) => offsets.map((offset) => ({ balances: column.values, offset })));

  function findBestCheck(reading: AmountReading, amounts: readonly RowAmount[]): BalanceCheck {
    let bestCheck: BalanceCheck = { matchCount: 0, mismatchIndexes: [] };
    for (const isBeforeAmount of [false, true]) {
      for (const { balances, offset } of listSeries(reading)) {
        const check = compareBalances(amounts, balances, offset, isBeforeAmount);
        if (check.matchCount > bestCheck.matchCount) bestCheck = check;
      }
      if (isReconciled(bestCheck)) break;
    }
    return bestCheck;
  }

  return {
    checkAll: (reading) => findBestCheck(reading, reading.amounts),
    checkSample: (reading) => findBestCheck(reading, reading.amounts.slice(0, SAMPLE_ROW_COUNT)),
    listRowSigns: (reading) =>
      listSeries(reading).map(({ balances, offset }) =>
        deriveSigns(reading.amounts, balances, offset),
      ),
  };
}

/** A majority suffices, since a filtered or merged export has gaps. */
export function isReconciled({ matchCount, mismatchIndexes }: BalanceCheck): boolean {
  return matchCount > mismatchIndexes.length;
}

function listPreviousRowOffsets(dates: readonly (IsoDate | null)[]): PreviousRowOffset[] {
  const firstDate = dates.find(Boolean);
  const lastDate = dates.findLast(Boolean);
  if (!firstDate || !lastDate || firstDate === lastDate) return [-1, 1];
  return [firstDate < lastDate ? -1 : 1];
}

/** Some banks give a balance only once a day, so amounts accumulate between balances. */
function compareBalances(
  amounts: readonly RowAmount[],
  balances: readonly CellValue[],
  offset: PreviousRowOffset,
  isBeforeAmount: boolean,
): BalanceCheck {
  const check: BalanceCheck = { matchCount: 0, mismatchIndexes: [] };
  let previousBalance: number | null = null;
  let change = 0;
  for (let step = 0; step < amounts.length; step++) {
    const index = offset === -1 ? step : amounts.length - 1 - step;
    const amount = amounts[index];
    const statedBalance = balances[index];
    if (typeof amount !== 'number') {
      previousBalance = null;
      continue;
    }
    change += amount;
    if (typeof statedBalance !== 'number') continue;

    const balance = isBeforeAmount ? statedBalance + amount : statedBalance;
    if (previousBalance !== null) {
      if (balance !== previousBalance + change) check.mismatchIndexes.push(index);
      else if (change !== 0) check.matchCount++;
    }
    previousBalance = balance;
    change = 0;
  }
  return check;
}

function deriveSigns(
  amounts: readonly RowAmount[],
  balances: readonly CellValue[],
  offset: PreviousRowOffset,
): RowSigns {
  return amounts.map((amount, index) => {
    const balance = balances[index];
    const previousBalance = balances[index + offset];
    if (typeof balance !== 'number' || typeof previousBalance !== 'number') return null;
    if (Math.abs(balance - previousBalance) !== amount) return null;
    return balance < previousBalance ? -1 : 1;
  });
}
