import type { Sign } from '../values/amount';
import { isNegative, isPositive, type NumberColumn } from './number-columns';
import { filterByRole, type Column } from './profile-columns';
import { getShare } from './statistics';
import { parseDirectionMarker, parseTransactionType } from './vocabulary';

/** One direction for each row; `null` where the row does not show it. */
export type RowSigns = (Sign | null)[];

const CREDIT_AFFIX = /\+|cr\b/i;

/** The directions that something other than a minus in `column` gives, or `null` if nothing does. */
export function findRowSigns(column: NumberColumn, columns: readonly Column[]): RowSigns | null {
  const markerSigns = readMarkerColumn(columns.filter(({ index }) => index !== column.index));
  if (!column.values.some(isNegative)) {
    return markerSigns ?? readCreditAffixes(column) ?? readTransactionTypes(columns);
  }
  if (!markerSigns || !column.values.some(isPositive)) return markerSigns;
  // Amounts of both signs need markers only where debits are positive, as in a card file.
  const debitValues = column.values.filter((_, index) => markerSigns[index] === -1);
  return getShare(debitValues, isPositive) > 0.5 ? markerSigns : null;
}

export function hasBothSigns(signs: RowSigns): boolean {
  return signs.includes(1) && signs.includes(-1);
}

function readMarkerColumn(columns: readonly Column[]): RowSigns | null {
  const markerColumns = columns.filter((column) => column.contentType === 'marker');
  for (const { role, header, cells } of [...filterByRole(columns, 'direction'), ...markerColumns]) {
    // Card statements mark credits and leave debits blank.
    if (cells.includes('CR') && cells.every((cell) => cell === 'CR' || cell === '')) {
      return cells.map((cell) => (cell === 'CR' ? 1 : -1));
    }
    const signs = cells.map((cell) => parseDirectionMarker(cell) ?? parseTransactionType(cell));
    if (hasBothSigns(signs) || (role === 'direction' && signs.some(Boolean))) return signs;
    // A constant value may mean something else: C for "cleared", or "Credit" as the account type.
    const isTransactionType = role === 'type' && !/account|card/i.test(header);
    if (isTransactionType && cells.every((cell) => cell.length > 1)) return signs;
  }
  return null;
}

/** Where some amounts end in CR or start with a plus and none is negative, the rest are debits. */
function readCreditAffixes({ cells }: Column): RowSigns | null {
  const signs = cells.map((cell) => (CREDIT_AFFIX.test(cell) ? 1 : -1));
  return signs.includes(1) ? signs : null;
}

function readTransactionTypes(columns: readonly Column[]): RowSigns | null {
  const signLists = filterByRole(columns, 'type').map(({ cells }) =>
    cells.map(parseTransactionType),
  );
  return signLists.find(hasBothSigns) ?? null;
}
