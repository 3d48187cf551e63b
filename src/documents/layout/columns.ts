import { formatAmount } from '../../ledger/money-format';
import type { Region } from '../../ledger/region';
import type { LayoutContext } from './block';
import type { Cell, Column, Row, Table } from './content';
import { COLUMN_GAP, TEXT_STYLES, type TextStyle } from './stylesheet';
import { estimateTextWidth } from './text-metrics';

/** With these minimums, the columns of ordinary figures line up from one table to the next. */
const MIN_CONTENT_WIDTHS: Record<Column['type'], number> = {
  text: 90,
  label: 0,
  date: 58,
  amount: 55,
};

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
  const measured = table.columns.map((column, index) => ({
    ...column,
    width: Math.max(
      MIN_CONTENT_WIDTHS[column.type],
      estimateTextWidth(column.heading, TEXT_STYLES.headerRow),
      column.type === 'text' ? 0 : measureWidestCell(table.rows, index, region),
    ),
  }));
  const availableWidth = width - COLUMN_GAP * (measured.length - 1);
  const requiredWidth = sumWidths(measured);
  const fontScale = Math.min(1, availableWidth / requiredWidth);
  const textColumnCount = measured.filter((column) => column.type === 'text').length;
  const extraWidth = Math.max(0, availableWidth - requiredWidth) / textColumnCount;

  const columns = measured.map((column) => ({
    ...column,
    width: column.width * fontScale + (column.type === 'text' ? extraWidth : 0),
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
    .map((row) => estimateTextWidth(formatCell(row.cells[columnIndex], region), getRowStyle(row)))
    .reduce((widest, width) => Math.max(widest, width), 0);
}

function sumWidths(columns: readonly SizedColumn[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}
