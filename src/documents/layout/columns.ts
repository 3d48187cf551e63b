import { formatAmount } from '../../ledger/money/money-format';
import type { Region } from '../../ledger/settings/region';
import type { LayoutContext } from './block';
import type { Cell, Column, Row, Table } from './content';
import { COLUMN_GAP, TEXT_STYLES, type TextStyle } from './stylesheet';
import { estimateTextWidth } from './text-metrics';

/** With these minimums, the columns of ordinary figures line up from one table to the next. */
const MIN_WIDTHS: Record<Column['type'], number> = {
  text: 60,
  label: 0,
  date: 58,
  status: 86,
  amount: 52,
};
/** Text up to this width, such as the name of any rent period, stays on one line. */
const MAX_UNWRAPPED_TEXT_WIDTH = 130;

interface SizedColumn extends Column {
  /** Above 1 for columns that one row merges. */
  span?: number;
  /** Excludes the gap between columns. */
  width: number;
}

export interface ColumnLayout {
  columns: SizedColumn[];
  /** Below 1 when the figures are too long to fit at full size; they never wrap. */
  fontScale: number;
}

export function layOutColumns(table: Table, { width, region }: LayoutContext): ColumnLayout {
  const measured = table.columns.map((column, index) => {
    const contentWidth = Math.max(
      MIN_WIDTHS[column.type],
      estimateTextWidth(column.heading, TEXT_STYLES.headerRow),
      measureWidestCell(table.rows, index, region),
    );
    const wraps = column.type === 'text' && contentWidth > MAX_UNWRAPPED_TEXT_WIDTH;
    return { ...column, wraps, width: wraps ? MAX_UNWRAPPED_TEXT_WIDTH : Math.ceil(contentWidth) };
  });
  const availableWidth = width - COLUMN_GAP * (measured.length - 1);
  const fontScale = Math.min(1, availableWidth / sumWidths(measured));

  // Spare width goes to the columns that wrap or, when none does, to every text column.
  const wrapping = measured.filter((column) => column.wraps);
  const growing = wrapping.length > 0 ? wrapping : measured.filter(({ type }) => type === 'text');
  const extraWidth = Math.max(0, availableWidth - sumWidths(measured)) / growing.length;

  const columns = measured.map((column) => ({
    ...column,
    width: column.width * fontScale + (growing.includes(column) ? extraWidth : 0),
  }));
  return { columns, fontScale };
}

/** The table's columns, with those that the row's last cell spans merged into one. */
export function listRowColumns(
  columns: SizedColumn[],
  { cells, lastCellSpan }: Row,
): SizedColumn[] {
  if (lastCellSpan === undefined) return columns;
  const start = cells.length - 1;
  const end = start + lastCellSpan;
  const width = sumWidths(columns.slice(start, end)) + COLUMN_GAP * (lastCellSpan - 1);
  const merged: SizedColumn = { heading: '', type: 'text', span: lastCellSpan, width };
  return [...columns.slice(0, start), merged, ...columns.slice(end)];
}

export function formatCell(cell: Cell | undefined, region: Region): string {
  return typeof cell === 'number' ? formatAmount(cell, region) : (cell ?? '');
}

export function getRowStyle(row: Row): TextStyle {
  return TEXT_STYLES[row.variant ?? 'row'];
}

function measureWidestCell(rows: readonly Row[], columnIndex: number, region: Region): number {
  return rows
    .filter((row) => row.lastCellSpan === undefined || columnIndex < row.cells.length - 1)
    .map((row) => estimateTextWidth(formatCell(row.cells[columnIndex], region), getRowStyle(row)))
    .reduce((widest, width) => Math.max(widest, width), 0);
}

function sumWidths(columns: readonly SizedColumn[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}
