import { readAmounts, readText } from '../../../test/support/read-statement-text';

const CREDIT =
  '<Amt Ccy="EUR">900.00</Amt><CdtDbtInd>CRDT</CdtDbtInd><BookgDt><Dt>2025-03-01</Dt></BookgDt>';

function renderFile(...entries) {
  const list = entries.map((entry) => `\n<Ntry>${entry}</Ntry>`).join('');
  return `<Document><BkToCstmrStmt><Stmt>${list}</Stmt></BkToCstmrStmt></Document>`;
}

function renderDetails(...details) {
  return `<NtryDtls>${details.map((detail) => `<TxDtls>${detail}</TxDtls>`).join('')}</NtryDtls>`;
}

function renderPayment(name, amount) {
  return `<Amt Ccy="EUR">${amount}</Amt><RltdPties><Dbtr><Pty><Nm>${name}</Nm></Pty></Dbtr></RltdPties>`;
}

test('splits a batch of receipts by payer', async () => {
  const batch = CREDIT + renderDetails(renderPayment('Ann', 400), renderPayment('Bo', 500));
  expect((await readText(renderFile(batch))).transactions).toMatchObject([
    { counterparty: 'Ann', amountMinor: 40000 },
    { counterparty: 'Bo', amountMinor: 50000 },
  ]);
});

test('keeps a batch whole when its parts do not add up', async () => {
  const batch = CREDIT + renderDetails(renderPayment('Ann', 400), renderPayment('Bo', 499));
  expect(await readAmounts(renderFile(batch))).toEqual([90000]);
});

test("reads a reversal by its indicator, from the original payment's creditor", async () => {
  const parties = '<RltdPties><Dbtr><Nm>Owner</Nm></Dbtr><Cdtr><Nm>Roofer</Nm></Cdtr></RltdPties>';
  const file = renderFile(`${CREDIT}<RvslInd>true</RvslInd>${renderDetails(parties)}`);
  expect((await readText(file)).transactions).toMatchObject([
    { amountMinor: 90000, counterparty: 'Roofer' },
  ]);
});

test.each(['PDNG', '<Cd>PDNG</Cd>', 'INFO'])(
  'skips an entry with the status %s',
  async (status) => {
    expect(await readAmounts(renderFile(CREDIT, `${CREDIT}<Sts>${status}</Sts>`))).toHaveLength(1);
  },
);

test('keeps the leading zeros of a reference', async () => {
  const file = renderFile(CREDIT + renderDetails('<RmtInf><Ustrd>00123</Ustrd></RmtInf>'));
  expect((await readText(file)).transactions[0].description).toBe('00123');
});

test('decodes character references', async () => {
  const file = renderFile(`${CREDIT}<AddtlNtryInf>Zo&#235; &amp; Ren&#xE9;</AddtlNtryInf>`);
  expect((await readText(file)).transactions[0].description).toBe('Zoë & René');
});

test('reads elements with a namespace prefix', async () => {
  expect(await readAmounts(renderFile(CREDIT).replace(/<\/?/g, '$&ns2:'))).toEqual([90000]);
});

test('reports an entry without a direction', async () => {
  const { unreadableRows } = await readText(renderFile(CREDIT, CREDIT.replace('CRDT', '')));
  expect(unreadableRows).toEqual([
    { lineNumber: 3, cause: expect.stringContaining('money in or') },
  ]);
});

test('refuses deep nesting', async () => {
  await expect(readText(renderFile(CREDIT + '<A>'.repeat(50_000)))).rejects.toThrow('too large');
});
