import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';
import type { AlignedTable } from './align-rows';
import { getHeaderRole, type HeaderRole } from './header-roles';
import { hasDateAndAmount, hasOnlyText } from './row-content';
import {
  BALANCE_LABEL,
  BARE_BALANCE_LABEL,
  LABEL_KEYWORD,
  PENDING_DESCRIPTION,
  SUMMARY_LABEL,
  UNBOOKED_STATUS,
} from './vocabulary';

const STATUS_ROLES: readonly HeaderRole[] = ['status', 'bookingDate', 'date'];
const PARTY_ROLES: readonly HeaderRole[] = ['payer', 'payee', 'counterparty', 'name'];

/** Removes the rows that are known not to be transactions: notes, totals, balances, pending rows. */
export function removeNonTransactions(table: AlignedTable): AlignedTable {
  const roles = table.headers.map(getHeaderRole);
  const statusIndexes = findIndexes(roles, STATUS_ROLES);
  const partyIndexes = findIndexes(roles, PARTY_ROLES);

  const rows = table.rows.filter(({ cells }) => {
    if (statusIndexes.some((index) => UNBOOKED_STATUS.test(cells[index] ?? ''))) return false;
    if (cells.some((cell) => PENDING_DESCRIPTION.test(cell))) return false;
    if (isNote(cells, table.typicalCellCount)) return false;
    return !(LABEL_KEYWORD.test(cells.join(' ')) && isSummaryRow(cells, partyIndexes));
  });
  return { ...table, rows };
}

/** A title, a footnote or a wrapped description: a row that has neither a date nor an amount. */
function isNote(cells: readonly string[], typicalCellCount: number): boolean {
  if (!hasOnlyText(cells)) return false;
  // Digits in two cells of a full row may be a date and an amount that are both damaged.
  return cells.length < typicalCellCount || cells.filter((cell) => /\d/.test(cell)).length < 2;
}

function isSummaryRow(cells: readonly string[], partyIndexes: readonly number[]): boolean {
  const labelIndex = cells.findIndex((cell) => BALANCE_LABEL.test(cell));
  // A tenant may well give "Closing balance" as the reference of a real payment.
  if (labelIndex >= 0) return partyIndexes.every((index) => index === labelIndex || !cells[index]);

  const textCells = cells.filter((cell) => /[a-z]{4}/i.test(cell) && !isDateText(cell));
  if (textCells.length === 1 && BARE_BALANCE_LABEL.test(textCells[0] ?? '')) return true;

  const hasDamagedValue = cells.some(
    (cell) => /^\d/.test(cell) && !isAmountText(cell) && !isDateText(cell),
  );
  return (
    !hasDateAndAmount(cells) && !hasDamagedValue && cells.some((cell) => SUMMARY_LABEL.test(cell))
  );
}

function findIndexes(roles: readonly HeaderRole[], matchingRoles: readonly HeaderRole[]): number[] {
  return roles.flatMap((role, index) => (matchingRoles.includes(role) ? index : []));
}
