import Papa from 'papaparse';

import { createTruncatedFileError, createWrongFormatError } from '../refusals';
import { isAmountText } from '../values/amount';
import { isDateText } from '../values/date';
import { countLineBreaks } from '../values/text';

export interface Row {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_COLUMN_COUNT = 200;
const DETECTION_LENGTH = 32_768;
const DETECTION_ROW_COUNT = 60;
/** Excel's `="0123"` text wrapper, and quotes that the parser left in place. */
const QUOTED_CELL = /^=?"([^"]*)"$|^'([^']*)'$/;

/** Splits `text` into rows of trimmed cells, without the blank rows. */
export function parseRows(text: string): Row[] {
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

/** Whether `cells` hold a date and, in another cell, an amount. */
export function hasDateAndAmount(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountText(cell));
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

  const hasUnclosedQuote = errors.some((error) => error.code === 'MissingQuotes');
  if (hasUnclosedQuote && errors.length === 1 && !text.endsWith('\n')) {
    throw createTruncatedFileError();
  }
  // A malformed quote can absorb the rows after it. Parsing line by line confines the damage.
  const malformedRows = [...new Set(errors.map(({ row }) => data[row ?? 0] ?? []))];
  if (!malformedRows.flat().some((cell) => cell.includes('\n'))) return data;
  return text.split('\n').map((line) => parseLine(line, delimiter));
}

function parseLine(line: string, delimiter: string): string[] {
  if (line.includes('"')) {
    const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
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
