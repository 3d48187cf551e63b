import { ensureString } from 'ensure-string';

import { openCamt } from './camt';
import { openCsv } from './csv/open-csv';
import { openOfx } from './ofx';
import { openQif } from './qif';
import { createTooLargeError, createWrongFormatError } from './refusals';
import type { StatementSource } from './statement-source';

const MAX_STATEMENT_BYTES = 10 * 1024 * 1024;
const PREFIX_LENGTH = 4096;

/** Matched against the decoded prefix, where `.` stands for a non-ASCII signature byte. */
const UNSUPPORTED_FORMATS: readonly [signature: RegExp, cause: string][] = [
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

/** Exported so that a caller can refuse a file before loading it into memory. */
export function assertStatementSize(byteCount: number): void {
  if (byteCount > MAX_STATEMENT_BYTES) throw createTooLargeError('is over 10 MB');
}

/** Detects the format from the content, since banks name their files freely. */
export function openSource(bytes: Uint8Array): StatementSource {
  assertStatementSize(bytes.length);
  const text = ensureString(bytes);

  const prefix = text.trimStart().slice(0, PREFIX_LENGTH);
  if (prefix === '') throw createWrongFormatError('This file is empty.');
  for (const [signature, cause] of UNSUPPORTED_FORMATS) {
    if (signature.test(prefix)) throw createWrongFormatError(cause);
  }
  return selectFormat(prefix)(text.replace(/\r\n?/g, '\n'));
}

function selectFormat(prefix: string): (text: string) => StatementSource {
  if (/OFXHEADER|<OFX[\s>]/i.test(prefix)) return openOfx;
  if (/[<:]BkToCstmr|xsd:camt\.05[234]/.test(prefix)) return openCamt;
  if (/^!(?:type|account|option)/im.test(prefix) || /^D\d[^]*[\r\n]\^/.test(prefix)) return openQif;
  if (/^<(?:\?xml|!|\w+[^<>]*>\s*<)/.test(prefix)) {
    throw createWrongFormatError('This XML file is not a bank statement.');
  }
  return openCsv;
}
