import { assertWithinLimit } from '../limits';
import { isAmountText } from '../values/amount';
import { parseCurrency } from '../values/currency';
import { expandSerialDate, isDateText } from '../values/date';
import type { AlignedTable } from './align-rows';
import { DATE_ROLES, getHeaderRole, type HeaderRole } from './header-roles';
import { getShare, takeSample } from './statistics';
import { parseDirectionMarker, UNBOOKED_STATUS } from './vocabulary';

type ContentType = 'empty' | 'date' | 'number' | 'marker' | 'currency' | 'text';

export interface Column {
  index: number;
  header: string;
  role: HeaderRole;
  contentType: ContentType;
  /** One cell for each row of the table. */
  cells: string[];
}

/** Leaves room for damaged cells and footer text. */
const MIN_TYPE_SHARE = 0.5;
const MIN_MARKER_SHARE = 0.8;
const DATE_ROLE_PRIORITY: readonly HeaderRole[] = [
  'bookingDate',
  'date',
  'unknown',
  'secondaryDate',
];
const PLACEHOLDER = /^(?:[£$€]? ?[-–—]*|n\/?a|null|none)$/i;

export function profileColumns({ headers, rows, typicalCellCount }: AlignedTable): Column[] {
  const columnCount = Math.max(headers.length, typicalCellCount);
  // Short rows under a wide header would otherwise expand far beyond the file's size.
  assertWithinLimit('cells', columnCount * rows.length);
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headers[index] ?? '';
    const role = getHeaderRole(header);
    const rawCells = rows.map((row) => (row.isMisaligned ? '' : (row.cells[index] ?? '')));
    const cells = DATE_ROLES.includes(role) ? rawCells.map(expandSerialDate) : rawCells;
    // Sampling after the filter finds the only deposit in a long column of blanks.
    const contentType = detectContentType(takeSample(cells.filter(Boolean)));
    return { index, header, role, contentType, cells };
  });
}

export function findBookingDateColumn(columns: readonly Column[]): Column | undefined {
  const holdsDates = ({ role, contentType, cells }: Column): boolean =>
    contentType === 'date' || (role !== 'unknown' && takeSample(cells).some(isDateText));
  const rankedColumns = DATE_ROLE_PRIORITY.flatMap((role) => filterByRole(columns, role));
  const dateColumns = rankedColumns.filter(holdsDates);
  return (
    dateColumns.find((column) => !isSortCode(column) && isMostlyFilled(column)) ??
    dateColumns[0] ??
    columns.find((column) => column.contentType === 'date')
  );
}

export function filterByRole<Item extends Column>(
  columns: readonly Item[],
  ...roles: HeaderRole[]
): Item[] {
  return columns.filter((column) => roles.includes(column.role));
}

/** The column's name in a question. */
export function describeColumn({ header, index }: Column): string {
  return header === '' ? `Column ${index + 1}` : `“${header}”`;
}

export function isBlankCell(cell: string): boolean {
  return cell === '' || PLACEHOLDER.test(cell);
}

/** A settlement date may be given for only a few kinds of transaction. */
function isMostlyFilled({ cells }: Column): boolean {
  return getShare(takeSample(cells), Boolean) >= MIN_TYPE_SHARE;
}

/** A UK sort code such as 20-11-22 reads as a date. */
function isSortCode({ role, cells }: Column): boolean {
  return (
    role === 'unknown' &&
    cells.every((cell) => cell === cells[0] && /^'?\d\d-\d\d-\d\d$/.test(cell))
  );
}

function detectContentType(sample: readonly string[]): ContentType {
  const values = sample.filter((cell) => !isBlankCell(cell) && !UNBOOKED_STATUS.test(cell));
  if (values.length === 0) return 'empty';
  if (getShare(values, isDateText) >= MIN_TYPE_SHARE) return 'date';
  if (getShare(values, isAmountText) >= MIN_TYPE_SHARE) return 'number';
  if (getShare(values, (cell) => parseCurrency(cell) !== null) >= MIN_TYPE_SHARE) return 'currency';
  const markerShare = getShare(values, (cell) => parseDirectionMarker(cell) !== null);
  return markerShare >= MIN_MARKER_SHARE ? 'marker' : 'text';
}
