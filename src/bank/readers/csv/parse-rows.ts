import Papa from 'papaparse';

import { createTooLargeError, createTruncatedFileError, createWrongFormatError } from '../refusals';
import { countLineBreaks } from '../values/text';
import { hasDateAndAmount } from './row-content';

export interface Row {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_COUNT = 300_000;
const MAX_COLUMN_COUNT = 200;
const DETECTION_LENGTH = 32_768;
const DETECTION_ROW_COUNT = 60;
/** Excel's `="0123"` text wrapper, and quotes that the parser left in place. */
const QUOTED_CELL = /^=?"([^"]*)"$|^'([^']*)'$/;

/** Splits `text` into rows of trimmed cells, without the blank rows. */
export function parseRows(text: string): Row[] {
  if (countLineBreaks(text) > MAX_LINE_COUNT) throw createTooLargeError('has too many lines');
  const delimiter = detectDelimiter(text.slice(0, DETECTION_LENGTH));
  const rows: Row[] = [];
  let lineNumber = 1;
  for (const rawCells of parseCells(removePaddingBeforeQuotes(text, delimiter), delimiter)) {
    if (rawCells.length > MAX_COLUMN_COUNT) {
      throw createWrongFormatError(`Line ${lineNumber} has over ${MAX_COLUMN_COUNT} columns.`);
    }
    const rowText = rawCells.join('');
    if (rowText.trim() !== '') rows.push({ lineNumber, cells: rawCells.map(cleanCell) });
    lineNumber += 1 + countLineBreaks(rowText);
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

function parseCells(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  if (errors.every((error) => error.code === 'MissingQuotes') && !text.endsWith('\n')) {
    throw createTruncatedFileError();
  }
  return parseWithMalformedQuotes(text, delimiter);
}

/** A malformed quote absorbs the cells and rows after it, so such a row is redone line by line. */
function parseWithMalformedQuotes(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let rowStartIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (errors.length === 0) {
        rows.push(data);
      } else {
        const lines = text.slice(rowStartIndex, meta.cursor).replace(/\n$/, '').split('\n');
        for (const line of lines) rows.push(parseMalformedLine(line, delimiter));
      }
      rowStartIndex = meta.cursor;
    },
  });
  return rows;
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

function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  const lastCharacter = cell[cell.length - 1];
  if (lastCharacter !== '"' && lastCharacter !== "'") return cell;
  return cell.replace(QUOTED_CELL, '$1$2').trim();
}
