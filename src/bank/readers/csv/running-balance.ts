import type { AmountReading } from './amount-readings';
import type { NumberColumn } from './number-columns';
import { findMaxima } from './statistics';

export type RowOrder = 'oldest-first' | 'newest-first';

export interface BalanceCheck {
  matchCount: number;
  /** The rows whose balance is not the previous balance plus the amounts since. */
  mismatchIndexes: number[];
}

export type CheckBalance = (reading: AmountReading) => BalanceCheck;

const NO_CHECK: BalanceCheck = { matchCount: 0, mismatchIndexes: [] };

/** Checks a reading against whichever of `balanceColumns` and `rowOrders` fit it best. */
export function createBalanceChecker(
  balanceColumns: readonly NumberColumn[],
  rowOrders: readonly RowOrder[],
): CheckBalance {
  const cache = new WeakMap<AmountReading, BalanceCheck>();
  return (reading) => {
    const cachedCheck = cache.get(reading);
    if (cachedCheck) return cachedCheck;
    const checks = balanceColumns
      .filter((column) => !reading.columns.includes(column))
      .flatMap((column) => rowOrders.map((order) => compareBalances(reading, column, order)));
    const check = findMaxima(checks, ({ matchCount }) => matchCount)[0] ?? NO_CHECK;
    cache.set(reading, check);
    return check;
  };
}

/** A majority suffices, since a filtered or merged export has gaps. */
export function isReconciled({ matchCount, mismatchIndexes }: BalanceCheck): boolean {
  return matchCount > mismatchIndexes.length;
}

/** Some banks give a balance only once a day, so amounts accumulate between balances. */
function compareBalances(
  { amounts }: AmountReading,
  { values: balances }: NumberColumn,
  order: RowOrder,
): BalanceCheck {
  const check: BalanceCheck = { matchCount: 0, mismatchIndexes: [] };
  let previousBalance: number | null = null;
  let change = 0;
  for (let step = 0; step < amounts.length; step++) {
    const index = order === 'oldest-first' ? step : amounts.length - 1 - step;
    const amount = amounts[index];
    const balance = balances[index];
    if (typeof amount === 'number') change += amount;
    if (typeof balance !== 'number') continue;

    if (previousBalance !== null && typeof amount === 'number') {
      if (balance !== previousBalance + change) check.mismatchIndexes.push(index);
      else if (change !== 0) check.matchCount++;
    }
    previousBalance = balance;
    change = 0;
  }
  return check;
}
