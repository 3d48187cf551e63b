import type { ProgressListener } from '../../statement';
import { createTruncatedFileError, createWrongFormatError } from '../refusals';
import type { RecordReader, RecordResult, StatementSource } from '../statement-source';
import { alignRows } from './align-rows';
import { removeNonTransactions } from './filter-rows';
import { describeHeaders, findTables } from './find-tables';
import { parseRows, type Row } from './parse-rows';
import { profileColumns, type Column } from './profile-columns';
import { createTableReader } from './read-table';
import { isLastRowTruncated } from './truncation';

const NUMERIC_DATES = /\b\d\d?[-/]\d\d?[-/]\d{4}\b/g;

export async function openCsv(
  text: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const allRows = await parseRows(text, onProgress);
  const tables = findTables(allRows)
    .map(alignRows)
    .map(removeNonTransactions)
    .map((table) => ({ rows: table.rows, columns: profileColumns(table) }));
  // A list of export filters above the transactions can look like a header.
  const firstTable = tables.find(({ rows }) => rows.length > 0) ?? tables[0];
  if (!firstTable) {
    throw createWrongFormatError('No row of this file has both a date and an amount.');
  }

  const lastTable = tables.find(
    ({ rows }) => rows.at(-1)?.lineNumber === allRows.at(-1)?.lineNumber,
  );
  if (lastTable && !text.endsWith('\n') && isLastRowTruncated(lastTable.rows)) {
    throw createTruncatedFileError();
  }

  const dateColumns = tables
    .flatMap((table) => table.columns)
    .filter((column) => column.contentType === 'date' && column.role !== 'ignored');
  const fileDateTexts = listTitleDates(allRows, firstTable.rows[0]).concat(
    ...dateColumns.map((column) => column.cells),
  );

  return {
    layoutSignature: `csv:${describeLayout(firstTable.columns)}`,
    createReader(choose) {
      const readers = tables.map(({ rows, columns }) =>
        createTableReader(rows, columns, fileDateTexts, choose),
      );
      return {
        recordCount: readers.reduce((count, reader) => count + reader.recordCount, 0),
        warnings: readers.flatMap((reader) => reader.warnings),
        records: chainRecords(readers),
      };
    },
  };
}

function* chainRecords(readers: readonly RecordReader[]): Generator<RecordResult> {
  for (const { records } of readers) yield* records;
}

/** The statement period in a title row can prove the date order. */
function listTitleDates(allRows: readonly Row[], firstDataRow: Row | undefined): string[] {
  const titleRows = firstDataRow ? allRows.slice(0, allRows.indexOf(firstDataRow)) : [];
  return titleRows.flatMap((row) => row.cells.join(' ').match(NUMERIC_DATES) ?? []);
}

/** A debit or credit column may be empty in one month's file, so empty counts as numeric. */
function describeLayout(columns: readonly Column[]): string {
  return (
    describeHeaders(columns.map((column) => column.header)) ||
    columns.map(({ contentType }) => (contentType === 'empty' ? 'number' : contentType)).join('|')
  );
}
