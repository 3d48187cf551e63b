import Papa from 'papaparse';

import type { ProgressListener } from '../../statement';
import { countOccurrences } from '../../text';
import { assertWithinLimit } from '../limits';
import { createTruncatedFileError, createWrongFormatError } from '../refusals';
import { hasDateAndAmount } from './row-content';

export interface Row {
  lineNumber: number;
  cells: string[];
}

interface RawRow {
  /** The source of the row, its line break included. */
  text: string;
  cells: string[];
  errors: Papa.ParseError[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_COLUMN_COUNT = 200;
/** In characters. It is also the limit for one line. */
const CHUNK_LENGTH = 100_000;
const DETECTION_LENGTH = 32_768;
const DETECTION_ROW_COUNT = 60;
/** Excel's `="0123"` text wrapper, and quotes that the parser left in place. */
const QUOTED_CELL = /^=?"([^"]*)"$|^'([^']*)'$/;

/** Splits `sourceText` into rows of trimmed cells, without the blank rows. */
export async function parseRows(sourceText: string, onProgress: ProgressListener): Promise<Row[]> {
  const delimiter = detectDelimiter(sourceText.slice(0, DETECTION_LENGTH));
  assertWithinLimit('cells', countOccurrences(sourceText, delimiter));
  const text = removePaddingBeforeQuotes(sourceText, delimiter);

  const rows: Row[] = [];
  let lineNumber = 1;
  let parsedLength = 0;
  while (parsedLength < text.length) {
    if (parsedLength > 0) await onProgress(parsedLength / text.length);
    for (const rawRow of parseChunk(text, parsedLength, delimiter)) {
      repairQuotes(rawRow, delimiter).forEach((rawCells, lineOffset) => {
        const row = createRow(lineNumber + lineOffset, rawCells);
        if (row.cells.some(Boolean)) rows.push(row);
      });
      lineNumber += countOccurrences(rawRow.text, '\n');
      parsedLength += rawRow.text.length;
    }
    assertWithinLimit('rows', lineNumber - 1);
  }
  return rows;
}

/** Papa's own detection counts fields only, which title rows and decimal commas mislead. */
function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => {
    const { data } = Papa.parse<string[]>(removePaddingBeforeQuotes(sample, delimiter), {
      delimiter,
      newline: '\n',
      preview: DETECTION_ROW_COUNT,
    });
    const dataRowCount = data.filter((cells) => hasDateAndAmount(cells.map(cleanCell))).length;
    return { delimiter, dataRowCount, cellCount: data.flat().length };
  });
  scores.sort((a, b) => b.dataRowCount - a.dataRowCount || b.cellCount - a.cellCount);
  return scores[0]?.delimiter ?? ',';
}

/** The whole rows that lie within `CHUNK_LENGTH` characters of `startIndex`: at least one. */
function parseChunk(text: string, startIndex: number, delimiter: string): RawRow[] {
  const isLastChunk = startIndex + CHUNK_LENGTH >= text.length;
  const endIndex = isLastChunk
    ? text.length
    : text.lastIndexOf('\n', startIndex + CHUNK_LENGTH) + 1;
  if (endIndex <= startIndex) throw createWrongFormatError('A line of this file is far too long.');

  const chunk = text.slice(startIndex, endIndex);
  const rows: RawRow[] = [];
  let rowStartIndex = 0;
  // Papa would strip a leading byte order mark, and its cursor would then be off by one.
  Papa.parse<string[]>(chunk.replace(/^\ufeff/, ' '), {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({ text: chunk.slice(rowStartIndex, meta.cursor), cells: data, errors });
      rowStartIndex = meta.cursor;
    },
  });
  // The chunk may end inside a quoted cell of several lines.
  return isLastChunk || rows.length === 1 ? rows : rows.slice(0, -1);
}

/** A malformed quote absorbs the cells and rows after it, so such a row is redone line by line. */
function repairQuotes({ text, cells, errors }: RawRow, delimiter: string): string[][] {
  if (errors.length === 0) return [cells];
  if (errors.every((error) => error.code === 'MissingQuotes') && !text.endsWith('\n')) {
    throw createTruncatedFileError();
  }
  return text.split('\n').map((line) => parseMalformedLine(line, delimiter));
}

function parseMalformedLine(line: string, delimiter: string): string[] {
  if (line.includes('"')) {
    const innerQuote = new RegExp(`([^${delimiter}])"(?=[^${delimiter}])`, 'g');
    const { data, errors } = Papa.parse<string[]>(line.replace(innerQuote, "$1'"), { delimiter });
    if (data[0] && errors.length === 0) return data[0];
  }
  return line.replaceAll('"', '').split(delimiter);
}

/** Papa recognises a quote only directly after the delimiter. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
}

function createRow(lineNumber: number, rawCells: readonly string[]): Row {
  if (rawCells.length > MAX_COLUMN_COUNT) {
    throw createWrongFormatError(`Line ${lineNumber} has over ${MAX_COLUMN_COUNT} columns.`);
  }
  return { lineNumber, cells: rawCells.map(cleanCell) };
}

function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  const lastCharacter = cell[cell.length - 1];
  if (lastCharacter !== '"' && lastCharacter !== "'") return cell;
  return cell.replace(QUOTED_CELL, '$1$2').trim();
}
