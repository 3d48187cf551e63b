import { readAmounts, readText } from '../../../test/support/read-statement-text';

const DEBIT = '<DTPOSTED>20250301<TRNAMT>-12.50';

function renderAccount(currency, records) {
  const list = records.map((record) => `\n<STMTTRN>${record}</STMTTRN>`).join('');
  return `<STMTRS><CURDEF>${currency}<BANKTRANLIST>${list}</BANKTRANLIST></STMTRS>`;
}

function renderFile(...records) {
  return `<OFX>${renderAccount('USD', records)}</OFX>`;
}

test.each([
  ['a late time in a zone', '<DTPOSTED>20250301235900[-5:EST]<TRNAMT>1', { date: '2025-03-01' }],
  ['a type that contradicts the sign', `<TRNTYPE>CREDIT${DEBIT}`, { amountMinor: -1250 }],
  ['a decimal comma', '<DTPOSTED>20250301<TRNAMT>-12,5', { amountMinor: -1250 }],
  ['three decimals', '<DTPOSTED>20250301<TRNAMT>-12.500', { amountMinor: -1250 }],
  ['an empty memo', `${DEBIT}<MEMO><NAME>Ann`, { description: 'Ann', counterparty: 'Ann' }],
  ['a truncated name', `${DEBIT}<NAME>ANN L<MEMO>ANN LEE RENT`, { description: 'ANN LEE RENT' }],
  ['CDATA', `${DEBIT}<NAME><![CDATA[B&Q <UK>]]></NAME>`, { description: 'B&Q <UK>' }],
  ['entities', `${DEBIT}<NAME>O&apos;Neil &amp; Zo&#235;`, { description: "O'Neil & Zoë" }],
  ['a bare angle bracket', `${DEBIT}<MEMO>Fee < 5`, { description: 'Fee < 5' }],
  ['a very long tag name', `${DEBIT}<${'A'.repeat(40)}>1`, { amountMinor: -1250 }],
  ['deep nesting', `${'<A>'.repeat(50_000)}${DEBIT}`, { amountMinor: -1250 }],
  ['its own currency', `${DEBIT}<CURRENCY><CURSYM>EUR</CURRENCY>`, { currency: 'EUR' }],
  ['a converted amount', `${DEBIT}<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY>`, { currency: 'USD' }],
])('reads a record with %s', async (_name, record, expected) => {
  expect((await readText(renderFile(record))).transactions).toMatchObject([expected]);
});

test('keeps records that share an id', async () => {
  expect(await readAmounts(renderFile(`${DEBIT}<FITID>1`, `${DEBIT}<FITID>1`))).toHaveLength(2);
});

test('skips a hold', async () => {
  expect(await readAmounts(renderFile(DEBIT, `<TRNTYPE>HOLD${DEBIT}`))).toHaveLength(1);
});

test('gives each account its own currency', async () => {
  const file = `<OFX>${renderAccount('CAD', [DEBIT])}${renderAccount('USD', [DEBIT])}</OFX>`;
  expect((await readText(file)).transactions).toMatchObject([
    { currency: 'CAD' },
    { currency: 'USD' },
  ]);
});

test('reports an empty record and reads the next', async () => {
  expect(await readText(renderFile('', DEBIT))).toMatchObject({
    transactions: [{ amountMinor: -1250 }],
    unreadableRows: [{ lineNumber: 2, cause: 'The date is missing.' }],
  });
});
