import type { BankTransaction } from '../../statement';
import { collapseWhitespace, joinDescription } from '../values/text';
import { filterByRole, type Column } from './profile-columns';
import { parseDirectionMarker } from './vocabulary';

type RowText = Pick<BankTransaction, 'description' | 'counterparty'>;

const MAX_MARKER_LENGTH = 'CREDIT'.length;
const WORD = /[a-z\u00c0-\uffff]{3}/i;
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
  const descriptionColumns = filterByRole(columns, 'description');
  const fallbackColumns = filterByRole(columns, 'unknown', 'type').filter(
    ({ contentType }) => contentType === 'text' || contentType === 'marker',
  );

  return (rowIndex, isMoneyIn) => {
    const [name = ''] = listTextCells(isMoneyIn ? payerColumns : payeeColumns, rowIndex);
    let description = joinDescription([name].concat(listTextCells(descriptionColumns, rowIndex)));
    if (!WORD.test(description)) {
      const otherCells = listTextCells(fallbackColumns, rowIndex).filter((cell) =>
        LETTER.test(cell),
      );
      description = joinDescription([description].concat(otherCells));
    }
    return { description, counterparty: name === '' ? null : collapseWhitespace(name) };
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

/** The row's non-empty cells in `columns`, without direction markers. */
function listTextCells(columns: readonly Column[], rowIndex: number): string[] {
  return columns.map((column) => column.cells[rowIndex] ?? '').filter(isText);
}

function isText(cell: string): boolean {
  return cell.length > MAX_MARKER_LENGTH || (cell !== '' && parseDirectionMarker(cell) === null);
}
