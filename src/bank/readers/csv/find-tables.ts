import { createWrongFormatError } from '../refusals';
import { DATE_ROLES, getHeaderRole, normalizeHeader, type HeaderRole } from './header-roles';
import type { Row } from './parse-rows';
import { hasDateAndAmount, hasOnlyText } from './row-content';
import { SUMMARY_LABEL } from './vocabulary';

export interface Table {
  /** Empty where the file has no header row. */
  headers: string[];
  rows: Row[];
}

const MAX_TABLE_COUNT = 20;
const MAX_PREAMBLE_ROW_COUNT = 200;
/** A title block may hold a few dates beside amounts; more than this are transactions. */
const MAX_DATED_PREAMBLE_ROW_COUNT = 3;
/** Finding a row's roles is costly, and a file of prose has nothing but candidates. */
const MAX_HEADER_CANDIDATE_COUNT = 500;
const AMOUNT_ROLES: readonly HeaderRole[] = ['amount', 'debit', 'credit', 'direction'];
const PENDING_TITLE = /^(?:(?:pending|scheduled|uncleared) transactions|vorgemerkte ums\S+):?$/i;

/** One table for each distinct header row: a file may list several accounts, or repeat its header. */
export function findTables(rows: readonly Row[]): Table[] {
  const headerRows = findHeaderRows(rows);
  const preamble: Table = { headers: [], rows: [] };
  const tables = new Map<string, Table>();
  let table = preamble;
  for (const row of removePendingSections(rows, headerRows)) {
    if (!headerRows.has(row)) {
      table.rows.push(row);
      continue;
    }
    const key = describeHeaders(row.cells);
    table = tables.get(key) ?? { headers: row.cells, rows: [] };
    tables.set(key, table);
    if (tables.size > MAX_TABLE_COUNT) {
      throw createWrongFormatError(`This file holds over ${MAX_TABLE_COUNT} different tables.`);
    }
  }

  if (tables.size === 0) return findUnlabelledTable(preamble.rows);
  const datedRows = preamble.rows.filter((row) => isTransactionLike(row));
  const hasLeadingTable = datedRows.length > MAX_DATED_PREAMBLE_ROW_COUNT;
  return [...(hasLeadingTable ? findUnlabelledTable(preamble.rows) : []), ...tables.values()];
}

export function describeHeaders(headers: readonly string[]): string {
  return headers.map(normalizeHeader).filter(Boolean).join('|');
}

/** A pending section runs from its title to the title or the header of the next section. */
function removePendingSections(rows: readonly Row[], headerRows: ReadonlySet<Row>): Row[] {
  let titleIndex: number | null = null;
  return rows.filter((row, index) => {
    if (PENDING_TITLE.test(row.cells[0] ?? '') && countFilledCells(row) === 1) {
      titleIndex = index;
    } else if (titleIndex !== null && hasOnlyText(row.cells)) {
      const isSectionHeader = index === titleIndex + 1 && headerRows.has(row);
      if (!isSectionHeader) titleIndex = null;
      return true;
    }
    return titleIndex === null;
  });
}

function findHeaderRows(rows: readonly Row[]): Set<Row> {
  const candidates = rows.filter((row) => hasOnlyText(row.cells) && countFilledCells(row) > 1);
  return new Set(candidates.slice(0, MAX_HEADER_CANDIDATE_COUNT).filter(isHeaderRow));
}

function isHeaderRow({ cells }: Row): boolean {
  const roles = cells.map(getHeaderRole);
  return (
    roles.some((role) => DATE_ROLES.includes(role)) &&
    roles.some((role) => AMOUNT_ROLES.includes(role))
  );
}

/** For a file with no header, or with one in words that `getHeaderRole` does not know. */
function findUnlabelledTable(rows: Row[]): Table[] {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const firstRow =
    leadingRows.find(isTransactionLike) ?? leadingRows.find((row) => hasDateAndAmount(row.cells));
  if (!firstRow) return [];

  // Earlier rows that fill as many cells are the header, or damaged rows that must be reported.
  const minCellCount = Math.min(countFilledCells(firstRow), 3);
  const rowsAbove = rows.slice(0, rows.indexOf(firstRow));
  const boundaryIndex = rowsAbove.findLastIndex(
    (row) => hasOnlyText(row.cells) || countFilledCells(row) < minCellCount,
  );
  const boundaryRow = rows[boundaryIndex];
  const isHeader = boundaryRow !== undefined && countFilledCells(boundaryRow) >= minCellCount;
  return [{ headers: isHeader ? boundaryRow.cells : [], rows: rows.slice(boundaryIndex + 1) }];
}

function isTransactionLike({ cells }: Row): boolean {
  return hasDateAndAmount(cells) && !SUMMARY_LABEL.test(cells[0] ?? '');
}

function countFilledCells({ cells }: Row): number {
  return cells.filter(Boolean).length;
}
