import type { Row } from './parse-rows';

const AMOUNT_WITH_CENTS = /^\D{0,4}[\d., ]*[.,]\d\d$/;
/** With fewer earlier rows than this, a shared number of decimals may be chance. */
const MIN_ROWS_TO_PROVE_FORMAT = 2;

/** Whether the last of `rows`, which no line break ends, stops short of all the rows before it. */
export function isLastRowTruncated(rows: readonly Row[]): boolean {
  const earlierRows = rows.slice(0, -1);
  const cells = rows.at(-1)?.cells ?? [];
  if (earlierRows.length === 0) return false;
  if (earlierRows.every((row) => row.cells.length > cells.length)) {
    return earlierRows.some((row) => row.cells.slice(cells.length).some(Boolean));
  }

  const lastIndex = cells.length - 1;
  return (
    earlierRows.length >= MIN_ROWS_TO_PROVE_FORMAT &&
    !AMOUNT_WITH_CENTS.test(cells[lastIndex] ?? '') &&
    earlierRows.every((row) => AMOUNT_WITH_CENTS.test(row.cells[lastIndex] ?? ''))
  );
}
