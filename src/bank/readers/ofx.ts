import { parseSync } from 'ofx-js';

import type { IsoDate } from '../../ledger/dates/dates';
import { collapseWhitespace, joinDescription } from '../text';
import { selectNodes, selectText, splitRecords, type MarkupFragment } from './markup';
import { createTruncatedFileError, describeInvalidField } from './refusals';
import type { RecordResult, StatementSource } from './statement-source';
import { listDecimalMarks, parseBankAmount, type DecimalMark } from './values/amount';
import { createDateParser } from './values/date';

interface OfxRecord extends MarkupFragment {
  currency: string | null;
}

const RECORD_START_TAG = /<STMTTRN\s*>/;
/** A field's value runs to the next tag or comment. Any other `<` is part of it. */
const USED_FIELD =
  /<(?:DTPOSTED|TRNAMT|NAME|EXTDNAME|MEMO)>[^<]*(?:(?:<!\[CDATA\[.{0,500}?]]>|<(?!\/?[A-Z][A-Z\d._]{0,40} ?\/?>|!--))[^<]*){0,20}/g;
const MAX_FIELD_COUNT = 20;
const RECORDS_PER_BATCH = 250;
const PENDING_TYPE = /<TRNTYPE>\s*HOLD/;
const CDATA_SECTION = /<!\[CDATA\[(.{0,500}?)]]>/g;
const DEFAULT_CURRENCY = /<CURDEF>\s*([A-Z]{3})/;
/** Unlike ORIGCURRENCY, CURRENCY means that the amount has not been converted. */
const RECORD_CURRENCY = /<CURRENCY>[^]{0,100}?<CURSYM>\s*([A-Z]{3})/;
const INVESTMENT_WARNING = 'Investment trades and income in this file were left out.';

export function openOfx(sourceText: string): StatementSource {
  const text = sourceText.includes('<ofx')
    ? sourceText.replace(/<\/?\w+/g, (tag) => tag.toUpperCase())
    : sourceText;
  if (text.lastIndexOf('</OFX>') < text.lastIndexOf('<STMTTRN>') || !text.includes('</OFX>')) {
    throw createTruncatedFileError();
  }

  const records = listRecords(text);
  return {
    layoutSignature: `ofx:${/<BANKID>\s*(\w+)/.exec(text)?.[1] ?? ''}`,
    createReader(choose) {
      const decimalMark = choose('decimalMark', listDecimalMarks(listAmountEvidence(text)));
      return {
        recordCount: records.length,
        warnings: text.includes('<INVTRAN>') ? [INVESTMENT_WARNING] : [],
        records: readRecords(records, decimalMark),
      };
    },
  };
}

// Below, `includes` guards each pattern, since it scans a record many times faster.

/** A file may hold several accounts, each of which starts with its own currency. */
function listRecords(text: string): OfxRecord[] {
  const records: OfxRecord[] = [];
  let accountCurrency = findAccountCurrency(text.slice(0, text.search(RECORD_START_TAG)));
  for (const fragment of splitRecords(text, RECORD_START_TAG)) {
    const content = fragment.content.split('</STMTTRN>', 1)[0] ?? '';
    const ownCurrency = content.includes('<CURRENCY>') ? RECORD_CURRENCY.exec(content)?.[1] : null;
    records.push({
      lineNumber: fragment.lineNumber,
      content,
      currency: ownCurrency ?? accountCurrency,
    });
    accountCurrency = findAccountCurrency(fragment.content) ?? accountCurrency;
  }
  return records;
}

/** The currency of the last account that starts in `text`. */
function findAccountCurrency(text: string): string | null {
  if (!text.includes('<CURDEF>')) return null;
  return DEFAULT_CURRENCY.exec(text.slice(text.lastIndexOf('<CURDEF>')))?.[1] ?? null;
}

/** In OFX a point is always decimal, so only a file with commas in its amounts needs inference. */
function listAmountEvidence(text: string): string[] {
  if (!/<TRNAMT>[^<,]*,/.test(text)) return [];
  return Array.from(text.matchAll(/<TRNAMT>([^<]*)/g), (match) => match[1] ?? '');
}

function* readRecords(
  records: readonly OfxRecord[],
  decimalMark: DecimalMark,
): Generator<RecordResult> {
  const parseDate = createDateParser('year-first');
  for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_BATCH) {
    const batch = records.slice(startIndex, startIndex + RECORDS_PER_BATCH);
    const { OFX } = parseSync(`<OFX>${batch.map(sanitizeRecord).join('')}</OFX>`);
    const nodes = selectNodes(OFX, 'STMTTRN');
    yield* batch.map((record, index) => readRecord(record, nodes[index], parseDate, decimalMark));
  }
}

/**
 * Reduces a record to well-formed XML of the used fields. Given SGML, ofx-js throws on an empty
 * element and on CDATA, recurses without a limit, and takes exponential time in a tag's length.
 */
function sanitizeRecord({ content }: OfxRecord): string {
  const fields = content.match(USED_FIELD)?.slice(0, MAX_FIELD_COUNT) ?? [];
  return `<STMTTRN>${fields.map(sanitizeField).join('')}</STMTTRN>`;
}

function sanitizeField(field: string): string {
  const nameEndIndex = field.indexOf('>');
  const name = field.slice(1, nameEndIndex);
  let value = field.slice(nameEndIndex + 1);
  if (value.includes('<')) value = value.replace(CDATA_SECTION, '$1').replaceAll('<', '&lt;');
  return `<${name}>${value}</${name}>`;
}

function readRecord(
  { lineNumber, content, currency }: OfxRecord,
  node: unknown,
  parseDate: (text: string) => IsoDate | null,
  decimalMark: DecimalMark,
): RecordResult {
  if (content.includes('HOLD') && PENDING_TYPE.test(content)) return null;

  const dateText = selectText(node, 'DTPOSTED');
  const date = parseDate(/^\d{8}/.exec(dateText)?.[0] ?? dateText);
  if (!date) return { lineNumber, cause: describeInvalidField('date', dateText) };
  const amountText = selectText(node, 'TRNAMT');
  const amount = parseBankAmount(amountText, decimalMark);
  if (!amount) return { lineNumber, cause: describeInvalidField('amount', amountText) };

  const name = selectText(node, 'EXTDNAME') || selectText(node, 'NAME');
  const description = joinDescription([name, selectText(node, 'MEMO')]);
  return {
    date,
    amountMinor: amount.amountMinor,
    description,
    counterparty: collapseWhitespace(name) || null,
    currency,
  };
}
