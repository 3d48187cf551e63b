import { type MinorUnits, subtractAmounts, sumAmounts } from '../money/money';

/** The figures for one date range and one currency. */
export interface Totals {
  /** Charges due in the range, waived ones included. */
  dueMinor: MinorUnits;
  dueNotRentMinor: MinorUnits;
  /** The unpaid part of the waived charges due in the range. */
  waivedMinor: MinorUnits;
  /** Payments less refunds dated in the range. */
  collectedMinor: MinorUnits;
  collectedNotRentMinor: MinorUnits;
  /** What is overdue today on the charges due in the range. */
  arrearsMinor: MinorUnits;
  expensesMinor: MinorUnits;
  /** Collected minus expenses. */
  netMinor: MinorUnits;
}

/** The items must share one currency. */
export function sumTotals(items: readonly Totals[]): Totals {
  const sumField = (field: keyof Totals): MinorUnits =>
    sumAmounts(items, (totals) => totals[field]);
  return {
    dueMinor: sumField('dueMinor'),
    dueNotRentMinor: sumField('dueNotRentMinor'),
    waivedMinor: sumField('waivedMinor'),
    collectedMinor: sumField('collectedMinor'),
    collectedNotRentMinor: sumField('collectedNotRentMinor'),
    arrearsMinor: sumField('arrearsMinor'),
    expensesMinor: sumField('expensesMinor'),
    netMinor: sumField('netMinor'),
  };
}

export const ZERO_TOTALS = sumTotals([]);

/** How much the range adds to what tenants owe: due − waived − collected. */
export function getBalanceChange({ dueMinor, waivedMinor, collectedMinor }: Totals): MinorUnits {
  return subtractAmounts(subtractAmounts(dueMinor, waivedMinor), collectedMinor);
}
