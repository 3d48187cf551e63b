import { XMLParser } from 'fast-xml-parser';

import { ISO_DATE_LENGTH, type IsoDate } from '../../ledger/dates/dates';
import { sumAmounts } from '../../ledger/money/money';
import type { BankTransaction } from '../statement';
import { collapseWhitespace, joinDescription } from '../text';
import { type MarkupFragment, selectNodes, selectText, splitRecords } from './markup';
import {
  createTruncatedFileError,
  describeInvalidField,
  UNKNOWN_DIRECTION_CAUSE,
} from './refusals';
import type { RecordResult, StatementSource } from './statement-source';
import { applySign, parseBankAmount } from './values/amount';
import { createDateParser } from './values/date';

const MAX_NESTING_DEPTH = 32;
/** In characters. The parser needs about 100 times the length in memory. */
const MAX_ENTRY_LENGTH = 500_000;
const UNBOOKED_STATUS = /^(?:PDNG|INFO|FUTR)$/;
const ENTRY_START_TAG = /<(?:\w{1,20}:)?Ntry(?:\s[^<>]{0,500})?>/;
const ENTRY_END_TAG = /<\/(?:\w{1,20}:)?Ntry\s*>/;
const MESSAGE_END_TAG = /<\/(?:\w{1,20}:)?BkToCstmr\w{1,30}\s*>/;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  // Otherwise references lose their leading zeros and amounts pass through floats.
  parseTagValue: false,
  maxNestedTags: MAX_NESTING_DEPTH,
});

export function openCamt(text: string): StatementSource {
  if (!MESSAGE_END_TAG.test(text.slice(text.lastIndexOf('Ntry>') + 1))) {
    throw createTruncatedFileError();
  }
  const entries = splitRecords(text, ENTRY_START_TAG);
  return {
    layoutSignature: 'camt',
    createReader: () => ({
      recordCount: entries.length,
      warnings: [],
      records: readEntries(entries),
    }),
  };
}

function* readEntries(entries: readonly MarkupFragment[]): Generator<RecordResult> {
  const parseDate = createDateParser('year-first');
  for (const entry of entries) yield* readEntry(entry, parseDate);
}

function readEntry(
  { lineNumber, content }: MarkupFragment,
  parseDate: (text: string) => IsoDate | null,
): RecordResult[] {
  const entry = parseEntry(content);
  if (entry === null) return [{ lineNumber, cause: 'The entry is damaged or too large.' }];
  if (UNBOOKED_STATUS.test(selectText(entry, 'Sts') || selectText(entry, 'Sts', 'Cd'))) return [];

  const dateText = selectDateText(entry, 'BookgDt') || selectDateText(entry, 'ValDt');
  const date = parseDate(dateText);
  if (!date) return [{ lineNumber, cause: describeInvalidField('date', dateText) }];
  const amountText = selectText(entry, 'Amt');
  const amount = parseBankAmount(amountText, '.');
  if (!amount) return [{ lineNumber, cause: describeInvalidField('amount', amountText) }];
  const indicator = selectText(entry, 'CdtDbtInd');
  if (indicator !== 'CRDT' && indicator !== 'DBIT') {
    return [{ lineNumber, cause: UNKNOWN_DIRECTION_CAUSE }];
  }

  // A reversal's indicator gives the actual direction, but its parties keep their original roles.
  const isReversal = /^(?:true|1)$/.test(selectText(entry, 'RvslInd'));
  const isCredit = indicator === 'CRDT';
  const partyRole = isCredit === isReversal ? 'Cdtr' : 'Dbtr';
  const details = selectNodes(entry, 'NtryDtls', 'TxDtls');
  const transaction: BankTransaction = {
    date,
    amountMinor: applySign(Math.abs(amount.amountMinor), isCredit ? 1 : -1),
    currency: selectText(entry, 'Amt', '@_Ccy') || null,
    ...describeDetails(details, partyRole, selectText(entry, 'AddtlNtryInf')),
  };
  return (isCredit && splitCollection(transaction, details)) || [transaction];
}

function parseEntry(content: string): unknown {
  const [entryText = ''] = content.split(ENTRY_END_TAG, 1);
  if (entryText.length > MAX_ENTRY_LENGTH) return null;
  try {
    return parser.parse(entryText);
  } catch {
    return null;
  }
}

/** One transaction for each payer of a batch, provided that the itemised amounts add up to it. */
function splitCollection(batch: BankTransaction, details: unknown[]): BankTransaction[] | null {
  if (details.length < 2) return null;
  const parts = details.flatMap((detail) => {
    const amountText = selectText(detail, 'Amt') || selectText(detail, 'AmtDtls', 'TxAmt', 'Amt');
    const amount = parseBankAmount(amountText, '.');
    if (!amount) return [];
    return { ...batch, amountMinor: amount.amountMinor, ...describeDetails([detail], 'Dbtr', '') };
  });
  const hasSeveralPayers = new Set(parts.map((part) => part.counterparty)).size > 1;
  const isComplete = sumAmounts(parts, (part) => part.amountMinor) === batch.amountMinor;
  return hasSeveralPayers && isComplete ? parts : null;
}

function describeDetails(
  details: readonly unknown[],
  partyRole: 'Dbtr' | 'Cdtr',
  entryText: string,
): Pick<BankTransaction, 'description' | 'counterparty'> {
  const names = [...new Set(details.map((detail) => selectPartyName(detail, partyRole)))];
  const texts = details.flatMap((detail) => [
    selectPartyName(detail, `Ultmt${partyRole}`),
    ...selectNodes(detail, 'RmtInf', 'Ustrd').map((node) => selectText(node)),
    selectText(detail, 'RmtInf', 'Strd', 'CdtrRefInf', 'Ref'),
    selectText(detail, 'AddtlTxInf'),
  ]);
  return {
    description: joinDescription([...new Set([...names, ...texts, entryText])]),
    counterparty: names.length === 1 && names[0] ? collapseWhitespace(names[0]) : null,
  };
}

/** From version 8 the name is inside `Pty`. */
function selectPartyName(detail: unknown, role: string): string {
  return (
    selectText(detail, 'RltdPties', role, 'Nm') ||
    selectText(detail, 'RltdPties', role, 'Pty', 'Nm')
  );
}

function selectDateText(entry: unknown, name: string): string {
  const text = selectText(entry, name, 'Dt') || selectText(entry, name, 'DtTm');
  return text.slice(0, ISO_DATE_LENGTH);
}
