import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';
import type { AlignedTable } from './align-rows';
import { getHeaderRole, type HeaderRole } from './header-roles';
import { hasDateAndAmount } from './parse-rows';
import { BALANCE_LABEL, PENDING_DESCRIPTION, SUMMARY_LABEL, UNBOOKED_STATUS } from './vocabulary';

const STATUS_ROLES: readonly HeaderRole[] = ['status', 'bookingDate', 'date'];
const PARTY_ROLES: readonly HeaderRole[] = ['payer', 'payee', 'counterparty'];
/** Every label that `isLabelledRow` looks for contains one of these, and few transactions do. */
const LABEL_KEYWORD = /balance|forward|saldo|solde|kontostand|tota|sum|yhteens|pending/i;

/** Removes the rows that are known not to be transactions: notes, totals, balances, pending rows. */
export function removeNonTransactions(table: AlignedTable): AlignedTable {
  const roles = table.headers.map(getHeaderRole);
  const statusIndexes = findIndexes(roles, STATUS_ROLES);
  const partyIndexes = findIndexes(roles, PARTY_ROLES);

  const rows = table.rows.filter(({ cells }) => {
    if (statusIndexes.some((index) => UNBOOKED_STATUS.test(cells[index] ?? ''))) return false;
    if (isNote(cells)) return false;
    return !(LABEL_KEYWORD.test(cells.join(' ')) && isLabelledRow(cells, partyIndexes));
  });
  return { ...table, rows };
}

/** A title, a footnote or a wrapped description: a row that has neither a date nor an amount. */
function isNote(cells: readonly string[]): boolean {
  return !cells.some((cell) => /^\d+[-/.]\d/.test(cell) || isAmountText(cell) || isDateText(cell));
}

function isLabelledRow(cells: readonly string[], partyIndexes: readonly number[]): boolean {
  if (cells.some((cell) => PENDING_DESCRIPTION.test(cell))) return true;

  const labelIndex = cells.findIndex((cell) => BALANCE_LABEL.test(cell));
  // A tenant may well give "Closing balance" as the reference of a real payment.
  if (labelIndex >= 0) return partyIndexes.every((index) => index === labelIndex || !cells[index]);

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
