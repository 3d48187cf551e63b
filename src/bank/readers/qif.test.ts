import { joinLines, readAmounts, readText } from '../../../test/support/read-statement-text';

const RECORD = "D3/14'25\nT-1,000.00\nPRoofer\nMTiles";

test('reads the date, amount, payee and memo', async () => {
  expect((await readText(joinLines('!Type:Bank', RECORD, '^'))).transactions).toEqual([
    {
      date: '2025-03-14',
      amountMinor: -100000,
      description: 'Roofer Tiles',
      counterparty: 'Roofer',
      currency: null,
    },
  ]);
});

test.each([
  ['no header', [RECORD, '^']],
  ['no final caret', ['!Type:Bank', RECORD]],
  ['splits', ['!Type:Bank', RECORD, 'SRepairs', '$-600.00', 'SOther', '$-400.00', '^']],
  ['an account list', ['!Account', 'NCurrent', 'TBank', '^', '!Type:Bank', RECORD, '^']],
  ['memorised payees', ['!Type:CCard', RECORD, '^', '!Type:Memorized', 'T-5.00', 'PShop', '^']],
  ['an opening balance', ['!Type:Bank', "D3/1'25", 'T50.00', 'POpening Balance', '^', RECORD, '^']],
])('finds the one transaction of a file with %s', async (_name, lines) => {
  expect(await readText(joinLines(...lines))).toMatchObject({
    transactions: [{ amountMinor: -100000 }],
    unreadableRows: [],
  });
});

test('separates records that lack a caret between them', async () => {
  expect(await readAmounts(joinLines('!Type:Bank', RECORD, RECORD, '^'))).toHaveLength(2);
});

test('reports a record without an amount', async () => {
  const { unreadableRows } = await readText(joinLines('!Type:Bank', "D3/1'25", '^', RECORD, '^'));
  expect(unreadableRows).toEqual([{ lineNumber: 2, cause: 'The amount is missing.' }]);
});

test('refuses a file that stops inside an amount', async () => {
  await expect(readText("!Type:Bank\nD3/14'25\nT-1,0")).rejects.toThrow('cut off');
});

test('refuses an investment account', async () => {
  await expect(readText(joinLines('!Type:Invst', RECORD, '^'))).rejects.toThrow('investments');
});
