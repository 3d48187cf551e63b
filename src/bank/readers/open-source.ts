import { ensureString } from 'ensure-string';

import type { ProgressListener } from '../statement';
import { countOccurrences } from '../text';
import { openCamt } from './camt';
import { openCsv } from './csv/open-csv';
import { assertStatementSize, assertWithinLimit } from './limits';
import { openOfx } from './ofx';
import { openQif } from './qif';
import { createWrongFormatError } from './refusals';
import type { StatementSource } from './statement-source';

const PREFIX_LENGTH = 4096;

/** Matched against the decoded prefix, where `.` stands for a non-ASCII signature byte. */
const UNSUPPORTED_FORMATS: readonly [signature: RegExp, cause: string][] = [
  [/^$/, 'This file is empty.'],
  [/^%PDF-/, 'This file is a PDF, which the app cannot read.'],
  [
    /^PK\x03\x04.*(?:\[Content_Types]|xl\/|spreadsheet|\.iwa)/s,
    'This file is a spreadsheet workbook.',
  ],
  [/^ÐÏ\x11à|<Workbook\b/, 'This file is an Excel workbook.'],
  [/^PK\x03\x04|^\x1f.\x08/, 'This file is a workbook or a zip archive.'],
  [
    /^.PNG\r|^ÿØÿ|^GIF8[79]a|^RIFF.{1,4}WEBP|^\0.{3}ftyp|^II\*\0|^MM\0\*/s,
    'This file is a picture.',
  ],
  [/(?:[\x01-\x08][^\x01-\x08]*){3}|(?:[^\0]\0){8}/, 'This file does not hold readable text.'],
  [/^<(?:!doctype html|html|head|meta|table)\b/i, 'This file is a web page.'],
  [/^:60[FM]:[CD]\d{6}/m, 'This file is an MT940 statement, which the app cannot read.'],
];

const OFX_SIGNATURE = /OFXHEADER|<OFX[\s>]/i;
const CAMT_SIGNATURE = /[<:]BkToCstmr|xsd:camt\.05[234]/;
const QIF_SIGNATURE = /(?:^|\n)!(?:type|account|option)|^D\d[^]*\n\^/i;
const XML_SIGNATURE = /^<(?:\?xml|!|\w+[^<>]*>\s*<)/;

/** Detects the format from the content, since banks name their files freely. */
export async function openSource(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  assertStatementSize(bytes.length);
  const sourceText = ensureString(bytes);
  assertSupportedText(sourceText);

  const text = sourceText.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const prefix = getPrefix(text);
  if (OFX_SIGNATURE.test(prefix)) return openOfx(text);
  if (CAMT_SIGNATURE.test(prefix)) return openCamt(text);
  if (QIF_SIGNATURE.test(prefix)) return openQif(text);
  if (XML_SIGNATURE.test(prefix)) {
    throw createWrongFormatError('This XML file is not a bank statement.');
  }
  return openCsv(text, onProgress);
}

function assertSupportedText(text: string): void {
  const prefix = getPrefix(text);
  for (const [signature, cause] of UNSUPPORTED_FORMATS) {
    if (signature.test(prefix)) throw createWrongFormatError(cause);
  }
  assertWithinLimit('lines', Math.max(countOccurrences(text, '\n'), countOccurrences(text, '\r')));
  assertWithinLimit('tags', countOccurrences(text, '<'));
}

function getPrefix(text: string): string {
  return text.trimStart().slice(0, PREFIX_LENGTH);
}
