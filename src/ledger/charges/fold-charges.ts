import type { IsoDate } from '../dates/dates';
import type { Charge } from '../records';

export interface FoldedLedger<Row> {
  /** The charges after the next one due, newest first. */
  later: Row[];
  /** The next charge due and all before it, newest first. */
  visible: Row[];
}

/** `charges` are ordered oldest first. */
export function foldLaterCharges<Row extends Pick<Charge, 'dueDate'>>(
  charges: readonly Row[],
  today: IsoDate,
): FoldedLedger<Row> {
  const nextIndex = charges.findIndex((charge) => charge.dueDate > today);
  const visibleCount = nextIndex === -1 ? charges.length : nextIndex + 1;
  return {
    later: charges.slice(visibleCount).reverse(),
    visible: charges.slice(0, visibleCount).reverse(),
  };
}
