import { html } from 'hono/html';

import { type Block, type LayoutContext, sumBlockHeights, type TableFrame } from './block';
import {
  type ColumnLayout,
  formatCell,
  getRowStyle,
  layOutColumns,
  listRowColumns,
} from './columns';
import type { Column, Html, Row, Table } from './content';
import { renderHeadingText } from './heading';
import {
  COLUMN_GAP,
  getTextHeight,
  PLAIN_TABLE_PADDING,
  RULE_WIDTH,
  TEXT_STYLES,
} from './stylesheet';
import { wrapText } from './text-metrics';

/** A taller row is divided, so that it can continue on the next page. */
const MAX_LINES_PER_BLOCK = 12;
/** A table whose rows are at most this tall in total is never split. */
const MAX_UNBREAKABLE_HEIGHT = 140;

const FRAME_HEIGHT = getTextHeight(TEXT_STYLES.tableTitle) + getTextHeight(TEXT_STYLES.headerRow);

export function layOutTable(table: Table, context: LayoutContext): Block[] {
  const layout = layOutColumns(table, context);
  const frame = createFrame(table, layout, context);
  const blocks = table.rows.flatMap((row, index) =>
    layOutRow(row, layout, context, isKeptWithNextRow(table.rows, index)),
  );
  const isUnbreakable = sumBlockHeights(blocks) <= MAX_UNBREAKABLE_HEIGHT;

  return blocks.map((block, index) => ({
    ...block,
    keepWithNext: index < blocks.length - 1 && (isUnbreakable || block.keepWithNext),
    table: { frame, isFirstRow: index === 0 },
  }));
}

/** No page ends with a table's first row or a group row, or starts with a total or a detail row. */
function isKeptWithNextRow(rows: readonly Row[], index: number): boolean {
  if (index === 0 || rows[index]?.variant === 'group') return true;
  const nextVariant = rows[index + 1]?.variant;
  return nextVariant === 'total' || nextVariant === 'detail';
}

function layOutRow(
  row: Row,
  layout: ColumnLayout,
  { region }: LayoutContext,
  keepWithNext: boolean,
): Block[] {
  const rowStyle = getRowStyle(row);
  const style = { ...rowStyle, fontSize: rowStyle.fontSize * layout.fontScale };
  const cells = listRowColumns(layout.columns, row).map(({ type, width, span = 1 }, index) => {
    const text = formatCell(row.cells[index], region);
    return { type, span, lines: type === 'text' ? wrapText(text, width, style) : [text] };
  });
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));

  const blocks: Block[] = [];
  for (let start = 0; start < lineCount; start += MAX_LINES_PER_BLOCK) {
    const end = Math.min(start + MAX_LINES_PER_BLOCK, lineCount);
    const className = `${row.variant ?? 'row'}${start > 0 ? ' overflow' : ''}`;
    const cellMarkup = cells.map(({ type, span, lines }) =>
      renderCell(lines.slice(start, end).join(''), type, span),
    );
    blocks.push({
      markup: html`<tr class="${className}">
        ${cellMarkup}
      </tr>`,
      height: RULE_WIDTH + getTextHeight(style, end - start),
      keepWithNext: keepWithNext && end === lineCount,
    });
  }
  return blocks;
}

function renderCell(text: string, type: Column['type'], columnSpan: number): Html {
  const lines = text.split('\n').map((line, index) => (index === 0 ? line : html`<br />${line}`));
  return html`<td class="${type}" colspan="${columnSpan}">${lines}</td>`;
}

function createFrame(
  { title, caption }: Table,
  { columns, fontScale }: ColumnLayout,
  { width }: LayoutContext,
): TableFrame {
  const style = `--font-scale: ${fontScale.toFixed(3)}`;
  const columnGroup = html`<colgroup>
    ${columns.map((column, index) => {
      const percent = (100 * (column.width + (index === 0 ? 0 : COLUMN_GAP))) / width;
      return html`<col style="width: ${percent.toFixed(2)}%" />`;
    })}
  </colgroup>`;

  if (title === undefined) {
    return {
      height: PLAIN_TABLE_PADDING,
      renderTable: (rows) =>
        html`<table class="plain" style="${style}">
          ${columnGroup}
          <tbody>
            ${rows}
          </tbody>
        </table>`,
    };
  }
  const headings = columns.map(({ type, heading }) => html`<th class="${type}">${heading}</th>`);
  return {
    height: FRAME_HEIGHT,
    renderTable: (rows, isContinued) => html`
      <h3 class="split">${renderHeadingText({ title, caption }, isContinued)}</h3>
      <table style="${style}">
        ${columnGroup}
        <thead>
          <tr>
            ${headings}
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    `,
  };
}
