import type { IsoDate } from '../../ledger/dates/dates';
import { collapseWhitespace, joinDescription } from '../text';
import { assertWithinLimit } from './limits';
import { createTruncatedFileError, createWrongFormatError, describeInvalidField } from './refusals';
import { createRecordReader, type RecordResult, type StatementSource } from './statement-source';
import { listDecimalMarks, parseBankAmount, type DecimalMark } from './values/amount';
import { createDateParser } from './values/date';
import { listDateOrders } from './values/date-order';

interface QifRecord {
  lineNumber: number;
  /** The first value of each one-letter field code. */
  fields: Partial<Record<string, string>>;
  isTerminated: boolean;
}

/** Account types are localised, so the sections to skip are listed rather than those to read. */
const NON_TRANSACTION_SECTION =
  /^!(?:account|type: ?(?:cat|class|tag|memorized|security|prices|invst|port|invitem|template))/i;
const SECTION_HEADER = /^!(?:account|type)/i;

export function openQif(text: string): StatementSource {
  const records = splitRecords(text);
  if (records.length === 0 && /^!type: ?invst/im.test(text)) {
    throw createWrongFormatError('This file lists investments, not a bank account.');
  }
  if (isTruncated(records, text)) throw createTruncatedFileError();

  const dateTexts = records.map(({ fields }) => fields.D ?? '');
  return {
    layoutSignature: `qif:${describeDateForm(dateTexts[0] ?? '')}`,
    createReader(choose) {
      const parseDate = createDateParser(choose('dateOrder', listDateOrders(dateTexts)));
      const decimalMark = choose('decimalMark', listDecimalMarks(records.map(getAmountText)));
      return createRecordReader(records, (record) => readRecord(record, parseDate, decimalMark));
    },
  };
}

function splitRecords(text: string): QifRecord[] {
  const records: QifRecord[] = [];
  let record: QifRecord | undefined;
  let isSectionSkipped = false;

  text.split('\n').forEach((paddedLine, lineIndex) => {
    const line = paddedLine.trim();
    const code = line.charAt(0);
    if (code === '^' || code === '!') {
      if (record) record.isTerminated = true;
      record = undefined;
      if (SECTION_HEADER.test(line)) isSectionSkipped = NON_TRANSACTION_SECTION.test(line);
    } else if (code >= 'A' && code <= 'Z' && !isSectionSkipped) {
      // A second date starts a new record, so that a missing caret loses no transaction.
      if (!record || (record.fields.D !== undefined && /^D ?\d/.test(line))) {
        record = { lineNumber: lineIndex + 1, fields: {}, isTerminated: false };
        records.push(record);
        assertWithinLimit('rows', records.length);
      }
      record.fields[code] ??= line.slice(1).trim();
    }
  });
  return records;
}

/** Some exporters omit the final caret, so its absence alone does not prove truncation. */
function isTruncated(records: readonly QifRecord[], text: string): boolean {
  const lastRecord = records.at(-1);
  if (!lastRecord || lastRecord.isTerminated) return false;
  return getAmountText(lastRecord) === '' || /\n[TU].*$/.test(text);
}

function readRecord(
  record: QifRecord,
  parseDate: (text: string) => IsoDate | null,
  decimalMark: DecimalMark,
): RecordResult {
  const { lineNumber } = record;
  const { D: dateText = '', P: payee = '', M: memo = '' } = record.fields;
  if (/^opening balance$/i.test(payee)) return null;

  const date = parseDate(dateText);
  if (!date) return { lineNumber, cause: describeInvalidField('date', dateText) };
  const amount = parseBankAmount(getAmountText(record), decimalMark);
  if (!amount) return { lineNumber, cause: describeInvalidField('amount', getAmountText(record)) };

  const counterparty = collapseWhitespace(payee) || null;
  return { date, ...amount, description: joinDescription([payee, memo]), counterparty };
}

function getAmountText({ fields }: QifRecord): string {
  return fields.T ?? fields.U ?? '';
}

/** QIF has no header, so the form of its dates is all that tells one exporter from another. */
function describeDateForm(dateText: string): string {
  return dateText.replace(/\d{4}/, 'y').replace(/ ?\d+/g, 'n');
}
