import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';

const NUMERIC_CELL = /^[-+£$€]*\d[-\d/.,: ]*$/;

/** Whether `cells` hold a date and, in another cell, an amount. */
export function hasDateAndAmount(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountText(cell));
}

export function hasOnlyText(cells: readonly string[]): boolean {
  // The pattern alone settles nearly every transaction row, and parsing costs far more.
  if (cells.some((cell) => NUMERIC_CELL.test(cell))) return false;
  return !cells.some((cell) => /\d/.test(cell) && (isDateText(cell) || isAmountText(cell)));
}
