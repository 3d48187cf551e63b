import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';

/** Whether `cells` hold a date and, in another cell, an amount. */
export function hasDateAndAmount(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountText(cell));
}

export function hasOnlyText(cells: readonly string[]): boolean {
  return !cells.some((cell) => isDateText(cell) || isAmountText(cell));
}
