import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';
import type { Table } from './find-tables';
import type { Row } from './parse-rows';
import { findMaxima, findMode, takeSample } from './statistics';

export interface AlignedRow extends Row {
  /** The cells are shifted against the columns in a way that cannot be repaired safely. */
  isMisaligned?: boolean;
}

export interface AlignedTable {
  headers: string[];
  rows: AlignedRow[];
  /** The number of cells in a typical transaction row. */
  typicalCellCount: number;
}

const NUMBER_HEAD = /^[-+(]?[£$€]?-?\d{1,6}$/;
const NUMBER_TAIL = /^(?:\d{3}(?:\.\d\d?)?|\d\d)\)?$/;

/** Repairs rows in which an unquoted delimiter has split the description. */
export function alignRows({ headers, rows }: Table): AlignedTable {
  const datedRows = takeSample(rows).filter((row) => row.cells.some(isDateText));
  const fittingRows = datedRows.filter((row) => !row.cells.slice(headers.length).some(Boolean));
  const modelRows = fittingRows.length > 0 ? fittingRows : datedRows;
  const typicalCellCount = findMode(modelRows.map((row) => row.cells.length)) ?? headers.length;
  const typicalRows = modelRows.filter((row) => row.cells.length === typicalCellCount);
  const textIndex = findFreeTextIndex(typicalRows, typicalCellCount);
  const columnCount = Math.max(typicalCellCount, headers.findLastIndex(Boolean) + 1);
  const exceedsHeaders = headers.length > 0 && fittingRows.length === 0;

  const alignedRows = rows.map((row): AlignedRow => {
    const { cells } = row;
    if (cells.length < typicalCellCount) {
      // Without headers, a row of half the usual length is something else, such as a balance.
      const isStub = headers.length === 0 && cells.length * 2 <= typicalCellCount;
      return { ...row, isMisaligned: isStub || isAmountText(cells[textIndex] ?? '') };
    }
    const surplusCount = cells.length - columnCount;
    if (surplusCount <= 0 && !exceedsHeaders) return row;
    if (hasSplitNumber(cells)) return { ...row, isMisaligned: true };
    return surplusCount > 0 ? mergeTextCells(row, textIndex, surplusCount) : row;
  });
  return { headers, rows: alignedRows, typicalCellCount };
}

/** The column with the most varied text, or -1 where no column holds text. */
function findFreeTextIndex(rows: readonly Row[], columnCount: number): number {
  const indexes = Array.from({ length: columnCount }, (_, index) => index);
  const countLetters = (index: number): number =>
    [...new Set(rows.map((row) => row.cells[index] ?? ''))]
      .filter((cell) => !isDateText(cell))
      .join('')
      .replace(/[^a-z]+/gi, '').length;
  return findMaxima([-1, ...indexes], countLetters)[0] ?? -1;
}

function hasSplitNumber(cells: readonly string[]): boolean {
  return cells.some(
    (cell, index) =>
      NUMBER_HEAD.test(cell) && NUMBER_TAIL.test(cells[index + 1] ?? '') && !isDateText(cell),
  );
}

/** Surplus cells that do not continue the text are trailing ones, which shift nothing. */
function mergeTextCells(row: Row, textIndex: number, surplusCount: number): Row {
  const endIndex = textIndex + 1 + surplusCount;
  const firstSurplusCell = row.cells[textIndex + 1] ?? '';
  const hasTrailingValue = row.cells.slice(-surplusCount).some(isAmountText);
  const continuesText = firstSurplusCell !== '' && !isAmountText(firstSurplusCell);
  if (textIndex < 0 || (!continuesText && !hasTrailingValue)) return row;

  const text = row.cells.slice(textIndex, endIndex).join(', ');
  return { ...row, cells: [...row.cells.slice(0, textIndex), text, ...row.cells.slice(endIndex)] };
}
