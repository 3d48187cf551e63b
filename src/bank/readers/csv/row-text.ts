import type { BankTransaction } from '../../statement';
import { collapseWhitespace, joinDescription } from '../values/text';
import { filterByRole, type Column } from './profile-columns';

type RowText = Pick<BankTransaction, 'description' | 'counterparty'>;

const LETTER = /[a-z\u00c0-\uffff]/i;

/**
 * Columns are selected by header and cells by their own content, never by comparing columns, so
 * that a transaction has the same description in two overlapping files.
 */
export function createTextReader(
  columns: readonly Column[],
): (rowIndex: number, isMoneyIn: boolean) => RowText {
  const payerColumns = listPartyColumns(columns, 'payer', 'payee');
  const payeeColumns = listPartyColumns(columns, 'payee', 'payer');
  const typeColumns = filterByRole(columns, 'type');
  const descriptionColumns = columns.filter(
    ({ role, contentType }) =>
      role === 'description' || (role === 'unknown' && ['text', 'marker'].includes(contentType)),
  );

  return (rowIndex, isMoneyIn) => {
    const name = findFilledCell(isMoneyIn ? payerColumns : payeeColumns, rowIndex);
    const parts = [name];
    for (const { role, cells } of descriptionColumns) {
      const cell = cells[rowIndex];
      if (cell && (role === 'description' || LETTER.test(cell))) parts.push(cell);
    }
    return {
      description:
        joinDescription(parts) || collapseWhitespace(findFilledCell(typeColumns, rowIndex)),
      counterparty: name === '' ? null : collapseWhitespace(name),
    };
  };
}

/** A lone "Payee" column names the other party in both directions. */
function listPartyColumns(
  columns: readonly Column[],
  role: 'payer' | 'payee',
  oppositeRole: 'payer' | 'payee',
): Column[] {
  const partyColumns = [...filterByRole(columns, role), ...filterByRole(columns, 'counterparty')];
  if (partyColumns.length === 0) return filterByRole(columns, oppositeRole);
  // Of "payer/payee" followed by "payee/payer", the first is the account holder.
  const twoWayColumns = partyColumns.filter((column) => column.header.includes('/'));
  return twoWayColumns.length > 1 ? twoWayColumns.slice(1) : partyColumns;
}

function findFilledCell(columns: readonly Column[], rowIndex: number): string {
  return columns.find((column) => column.cells[rowIndex])?.cells[rowIndex] ?? '';
}
