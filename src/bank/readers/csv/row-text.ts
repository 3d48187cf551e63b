import type { BankTransaction } from '../../statement';
import { collapseWhitespace, joinDescription } from '../../text';
import { filterByRole, type Column } from './profile-columns';
import { parseDirectionMarker } from './vocabulary';

type RowText = Pick<BankTransaction, 'description' | 'counterparty'>;

const MAX_MARKER_LENGTH = 'CREDIT'.length;
const WORD = /[a-z\u00c0-\uffff]{3}/i;
const LETTER = /[a-z\u00c0-\uffff]/i;
const IBAN = /^[A-Z]{2}\d\d[A-Z\d ]{11,}$/;

/**
 * Columns are selected by header and cells by their own content, never by comparing columns, so
 * that a transaction has the same description in two overlapping files.
 */
export function createTextReader(
  columns: readonly Column[],
): (rowIndex: number, isMoneyIn: boolean) => RowText {
  const payerColumns = listPartyColumns(columns, 'payer', 'payee');
  const payeeColumns = listPartyColumns(columns, 'payee', 'payer');
  const descriptionColumns = filterByRole(columns, 'description');
  const textColumns = columns.filter(({ contentType }) => ['text', 'marker'].includes(contentType));
  const unknownColumns = filterByRole(textColumns, 'unknown');
  const typeColumns = filterByRole(textColumns, 'type');

  return (rowIndex, isMoneyIn) => {
    const name = listTextCells(isMoneyIn ? payerColumns : payeeColumns, rowIndex).find(mayBeName);
    const memos = listTextCells(descriptionColumns, rowIndex);
    if (name !== undefined) {
      return {
        description: joinDescription([name, ...memos]),
        counterparty: collapseWhitespace(name),
      };
    }

    // Without a name, the payer may be in any column that has no known header.
    const parts = [...memos, ...listTextCells(unknownColumns, rowIndex).filter(mayBeName)];
    if (!parts.some((part) => WORD.test(part))) parts.push(...listTextCells(typeColumns, rowIndex));
    return { description: joinDescription(parts), counterparty: null };
  };
}

/** A lone "Payee" column names the other party in both directions. */
function listPartyColumns(
  columns: readonly Column[],
  role: 'payer' | 'payee',
  oppositeRole: 'payer' | 'payee',
): Column[] {
  const hasCounterparty = columns.some((column) => column.role === 'counterparty');
  const partyColumns = [
    ...filterByRole(columns, role),
    ...filterByRole(columns, hasCounterparty ? 'counterparty' : 'name'),
  ];
  if (partyColumns.length === 0) return filterByRole(columns, oppositeRole);
  // Of "payer/payee" followed by "payee/payer", the first is the account holder.
  const twoWayColumns = partyColumns.filter((column) => column.header.includes('/'));
  return twoWayColumns.length > 1 ? twoWayColumns.slice(1) : partyColumns;
}

/** The row's non-empty cells in `columns`, without direction markers. */
function listTextCells(columns: readonly Column[], rowIndex: number): string[] {
  return columns.map((column) => column.cells[rowIndex] ?? '').filter(isText);
}

function mayBeName(cell: string): boolean {
  return LETTER.test(cell) && !IBAN.test(cell);
}

function isText(cell: string): boolean {
  return cell.length > MAX_MARKER_LENGTH || (cell !== '' && parseDirectionMarker(cell) === null);
}
