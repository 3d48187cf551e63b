import { parseSync } from 'ofx-js';

import type { IsoDate } from '../../ledger/dates';
import { selectNodes, selectText, splitElements, type MarkupFragment } from './markup';
import { createTruncatedFileError, describeInvalidField } from './refusals';
import type { RecordResult, StatementSource } from './statement-source';
import { listDecimalMarks, parseBankAmount, type DecimalMark } from './values/amount';
import { createDateParser } from './values/date';
import { collapseWhitespace, joinDescription } from './values/text';

interface OfxRecord extends MarkupFragment {
  currency: string | null;
}

const USED_FIELD = /<(?:DTPOSTED|TRNAMT|NAME|EXTDNAME|MEMO)>[^<]*/g;
const MAX_FIELD_COUNT = 20;
const PENDING_TYPE = /<TRNTYPE>\s*HOLD/;
const CDATA_SECTION = /<!\[CDATA\[(.{0,500}?)]]>/g;
const STRAY_ANGLE_BRACKET = /<(?!\/?[A-Z][A-Z\d._]{0,40} ?\/?>|!--)/g;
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

  const records = splitRecords(text);
  const parseDate = createDateParser('year-first');
  return {
    layoutSignature: `ofx:${/<BANKID>\s*(\w+)/.exec(text)?.[1] ?? ''}`,
    createReader(choose) {
      const decimalMark = choose('decimalMark', listDecimalMarks(listAmountEvidence(text)));
      return {
        recordCount: records.length,
        warnings: text.includes('<INVTRAN>') ? [INVESTMENT_WARNING] : [],
        readRecords(startIndex, endIndex) {
          const batch = records.slice(startIndex, endIndex);
          const { OFX } = parseSync(`<OFX>${batch.map(sanitizeRecord).join('')}</OFX>`);
          const nodes = selectNodes(OFX, 'STMTTRN');
          return batch.map((record, index) =>
            readRecord(record, nodes[index], parseDate, decimalMark),
          );
        },
      };
    },
  };
}

/** A file may hold several accounts, each of which starts with its own currency. */
function splitRecords(text: string): OfxRecord[] {
  const file = { lineNumber: 1, content: text };
  const accounts = splitElements(file, '(?:CC|INV)?STMTRS');
  return (accounts.length > 1 ? accounts : [file]).flatMap((account) => {
    const defaultCurrency = DEFAULT_CURRENCY.exec(account.content)?.[1] ?? null;
    return splitElements(account, 'STMTTRN').map(({ lineNumber, content }) => ({
      lineNumber,
      content,
      currency: RECORD_CURRENCY.exec(content)?.[1] ?? defaultCurrency,
    }));
  });
}

/** In OFX a point is always decimal, so only a file with commas in its amounts needs inference. */
function listAmountEvidence(text: string): string[] {
  if (!/<TRNAMT>[^<,]*,/.test(text)) return [];
  return Array.from(text.matchAll(/<TRNAMT>([^<]*)/g), (match) => match[1] ?? '');
}

/**
 * Reduces a record to well-formed XML of the used fields. Given SGML, ofx-js throws on an empty
 * element and on CDATA, recurses without a limit, and takes exponential time in a tag's length.
 */
function sanitizeRecord({ content }: OfxRecord): string {
  const fields = content
    .replace(CDATA_SECTION, (_section, data: string) => data.replaceAll('<', '&lt;'))
    .replace(STRAY_ANGLE_BRACKET, '&lt;')
    .match(USED_FIELD);
  return `<STMTTRN>${fields?.slice(0, MAX_FIELD_COUNT).map(appendEndTag).join('') ?? ''}</STMTTRN>`;
}

function appendEndTag(field: string): string {
  return `${field}</${field.slice(1, field.indexOf('>'))}>`;
}

function readRecord(
  { lineNumber, content, currency }: OfxRecord,
  node: unknown,
  parseDate: (text: string) => IsoDate | null,
  decimalMark: DecimalMark,
): RecordResult {
  if (PENDING_TYPE.test(content)) return null;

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
