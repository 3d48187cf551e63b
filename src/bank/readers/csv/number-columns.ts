import type { Choose } from '../statement-source';
import { listDecimalMarks, parseBankAmount } from '../values/amount';
import type { HeaderRole } from './header-roles';
import { isBlankCell, type Column } from './profile-columns';
import { takeSample } from './statistics';

/** Minor units; `null` for a blank cell, and the cell's text where it is not an amount. */
export type CellValue = number | string | null;

export interface NumberColumn extends Column {
  values: CellValue[];
}

const MONEY_ROLES: readonly HeaderRole[] = ['amount', 'debit', 'credit', 'balance', 'fee'];
const MAX_UNLABELLED_COLUMN_COUNT = 8;
/** Account and reference numbers: long runs of digits, or digits with a leading zero. */
const IDENTIFIER = /^'?(?:\d{7,}|0\d+)$/;

/** Parses every column that could hold money. */
export function parseNumberColumns(columns: readonly Column[], choose: Choose): NumberColumn[] {
  const unlabelledColumns = columns.filter(isUnlabelledMoney).slice(0, MAX_UNLABELLED_COLUMN_COUNT);
  const moneyColumns = columns.filter(
    (column) => isLabelledMoney(column) || unlabelledColumns.includes(column),
  );
  const texts = ([] as string[]).concat(...moneyColumns.map((column) => column.cells));
  const decimalMark = choose('decimalMark', listDecimalMarks(texts));

  const parseCell = (cell: string): CellValue => {
    if (cell === '') return null;
    return parseBankAmount(cell, decimalMark)?.amountMinor ?? (isBlankCell(cell) ? null : cell);
  };
  return moneyColumns.map((column) => ({ ...column, values: column.cells.map(parseCell) }));
}

export function isPositive(value: unknown): boolean {
  return typeof value === 'number' && value > 0;
}

export function isNegative(value: unknown): boolean {
  return typeof value === 'number' && value < 0;
}

function isLabelledMoney({ role, contentType, cells }: Column): boolean {
  if (role === 'direction') return contentType === 'number';
  if (!MONEY_ROLES.includes(role) || contentType === 'date') return false;
  return (
    contentType === 'empty' || takeSample(cells.filter(Boolean)).some((cell) => /\d/.test(cell))
  );
}

function isUnlabelledMoney({ role, contentType, cells }: Column): boolean {
  if (role !== 'unknown' || contentType !== 'number') return false;
  return cells.some((cell) => cell !== '' && !IDENTIFIER.test(cell));
}
