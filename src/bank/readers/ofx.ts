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

const USED_FIELD = /<(?:TRNTYPE|DTPOSTED|TRNAMT|NAME|EXTDNAME|MEMO)> ?[^< ][^<]{0,2000}/g;
const CDATA_SECTION = /<!\[CDATA\[(.{0,500}?)]]>/g;
const STRAY_ANGLE_BRACKET = /<(?!\/?[A-Z][A-Z\d._]{0,40} ?\/?>|!--)/g;
const DEFAULT_CURRENCY = /<CURDEF>\s*([A-Z]{3})/;
/** Unlike ORIGCURRENCY, CURRENCY means that the amount has not been converted. */
const RECORD_CURRENCY = /<CURRENCY>[^]{0,100}?<CURSYM>\s*([A-Z]{3})/;
const CHARACTER_REFERENCE = /&(?:apos|quot|#\d{1,5}|#x[\da-f]{1,4});/gi;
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
 * Keeps only the non-empty fields that are used. ofx-js throws on an empty SGML element and on
 * CDATA, recurses without a limit, and takes exponential time in the length of a tag name.
 */
function sanitizeRecord({ content }: OfxRecord): string {
  const fields = collapseWhitespace(content)
    .replace(CDATA_SECTION, (_section, data: string) => data.replaceAll('<', '&lt;'))
    .replace(STRAY_ANGLE_BRACKET, '&lt;')
    .match(USED_FIELD);
  return `<STMTTRN>${fields?.join('') ?? ''}</STMTTRN>`;
}

function readRecord(
  { lineNumber, currency }: OfxRecord,
  node: unknown,
  parseDate: (text: string) => IsoDate | null,
  decimalMark: DecimalMark,
): RecordResult {
  if (selectText(node, 'TRNTYPE') === 'HOLD') return null;

  const dateText = selectText(node, 'DTPOSTED');
  const date = parseDate(/^\d{8}/.exec(dateText)?.[0] ?? dateText);
  if (!date) return { lineNumber, cause: describeInvalidField('date', dateText) };
  const amountText = selectText(node, 'TRNAMT');
  const amount = parseBankAmount(amountText, decimalMark);
  if (!amount) return { lineNumber, cause: describeInvalidField('amount', amountText) };

  const name = decodeReferences(selectText(node, 'EXTDNAME') || selectText(node, 'NAME'));
  const description = joinDescription([name, decodeReferences(selectText(node, 'MEMO'))]);
  return {
    date,
    amountMinor: amount.amountMinor,
    description,
    counterparty: name || null,
    currency,
  };
}

/** ofx-js decodes only `&lt;`, `&gt;` and `&amp;`. */
function decodeReferences(text: string): string {
  return text.replace(CHARACTER_REFERENCE, (reference) => {
    if (reference[1] === '#') return String.fromCharCode(Number(`0${reference.slice(2, -1)}`));
    return reference.toLowerCase() === '&apos;' ? "'" : '"';
  });
}
