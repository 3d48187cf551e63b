import Papa from 'papaparse';

import type { BankTransaction } from '../../src/bank/statement';
import { MINOR_UNITS_PER_MAJOR } from '../../src/ledger/money/money';

const DEFAULT_CURRENCY = 'GBP';
const OPENING_BALANCE_MINOR = 500_000;

/** A current account's export, with ISO dates and a running balance. */
export function renderCsv(transactions: readonly BankTransaction[]): string {
  let balanceMinor = OPENING_BALANCE_MINOR;
  const data = transactions.map((transaction) => {
    const { date, amountMinor, counterparty, currency } = transaction;
    balanceMinor += amountMinor;
    const magnitude = formatDecimal(Math.abs(amountMinor));
    const outAndIn = amountMinor < 0 ? [magnitude, ''] : ['', magnitude];
    return [
      date,
      counterparty,
      getMemo(transaction),
      ...outAndIn,
      currency,
      formatDecimal(balanceMinor),
    ];
  });
  const fields = ['Date', 'Name', 'Reference', 'Money out', 'Money in', 'Currency', 'Balance'];
  return `${Papa.unparse({ fields, data })}\r\n`;
}

/** OFX 1.02, in SGML. The first transaction's currency applies to all. */
export function renderOfx(transactions: readonly BankTransaction[]): string {
  return [
    'OFXHEADER:100\nDATA:OFXSGML\nVERSION:102\nENCODING:UTF-8\n',
    '<OFX>\n<BANKMSGSRSV1>\n<STMTTRNRS>\n<TRNUID>1\n<STMTRS>',
    `<CURDEF>${transactions[0]?.currency ?? DEFAULT_CURRENCY}`,
    '<BANKTRANLIST>',
    ...transactions.map(renderOfxRecord),
    '</BANKTRANLIST>\n</STMTRS>\n</STMTTRNRS>\n</BANKMSGSRSV1>\n</OFX>\n',
  ].join('\n');
}

/** camt.053.001.02. */
export function renderCamt(transactions: readonly BankTransaction[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>',
    ...transactions.map(renderCamtEntry),
    '</Stmt></BkToCstmrStmt></Document>\n',
  ].join('\n');
}

function renderOfxRecord(transaction: BankTransaction, index: number): string {
  const fields = {
    TRNTYPE: transaction.amountMinor < 0 ? 'DEBIT' : 'CREDIT',
    DTPOSTED: `${transaction.date.replaceAll('-', '')}120000`,
    TRNAMT: formatDecimal(transaction.amountMinor),
    FITID: String(index + 1),
    NAME: transaction.counterparty ?? '',
    MEMO: getMemo(transaction),
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value !== '')
    .map(([tagName, value]) => `<${tagName}>${escapeMarkup(value)}`);
  return ['<STMTTRN>', ...lines, '</STMTTRN>'].join('\n');
}

function renderCamtEntry(transaction: BankTransaction): string {
  const { date, amountMinor, counterparty, currency } = transaction;
  const [indicator, partyRole] = amountMinor < 0 ? ['DBIT', 'Cdtr'] : ['CRDT', 'Dbtr'];
  return `<Ntry>
  <Amt Ccy="${currency ?? DEFAULT_CURRENCY}">${formatDecimal(Math.abs(amountMinor))}</Amt>
  <CdtDbtInd>${indicator}</CdtDbtInd>
  <Sts>BOOK</Sts>
  <BookgDt><Dt>${date}</Dt></BookgDt>
  <NtryDtls><TxDtls>
    <RltdPties><${partyRole}><Nm>${escapeMarkup(counterparty ?? '')}</Nm></${partyRole}></RltdPties>
    <RmtInf><Ustrd>${escapeMarkup(getMemo(transaction))}</Ustrd></RmtInf>
  </TxDtls></NtryDtls>
</Ntry>`;
}

/** The description without the counterparty's name, which the readers put back in front. */
function getMemo({ description, counterparty }: BankTransaction): string {
  if (counterparty === null || !description.startsWith(counterparty)) return description;
  return description.slice(counterparty.length).trim();
}

function formatDecimal(amountMinor: number): string {
  return (amountMinor / MINOR_UNITS_PER_MAJOR).toFixed(2);
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
