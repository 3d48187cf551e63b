import { joinLines, readAmounts, readText } from '../../../../test/read-statement-text';

const VALID_LINES = [
  'Date,Memo,Amount',
  '2025-03-01,"Shop\nHigh St",-1.00',
  '',
  '2025-03-02,Fuel,-2.00',
];

test.each([
  ['2025-02-30,Roofer,-3.00', 'The date “2025-02-30” could not be read.'],
  ['3rd,Roofer,about 3', 'The date “3rd” could not be read.'],
  [',Roofer,-3.00', 'The date is missing.'],
  ['2025-03-03,Roofer,#VALUE!', 'The amount “#VALUE!” could not be read.'],
  ['2025-03-03,Roofer,', 'The amount is missing.'],
  ['2025-03-03,Roofer,-1,300.00', 'The row does not line up with the columns.'],
  ['2025-03-03,-3.00', 'The row does not line up with the columns.'],
])('reports the row %j with its line in the file', async (line, cause) => {
  const { unreadableRows } = await readText(joinLines(...VALID_LINES, line));
  expect(unreadableRows).toEqual([{ lineNumber: 6, cause }]);
});

test.each(['2025-03', '2025-03-03,Roo', '2025-03-03,"Roo', '2025-03-03,Roofer,-30'])(
  'refuses a file that stops at %j',
  async (partialLine) => {
    await expect(readText(joinLines(...VALID_LINES) + partialLine)).rejects.toThrow('cut off');
  },
);

test('accepts a complete last row without a line break', async () => {
  expect(await readAmounts(VALID_LINES.join('\n'))).toEqual([-100, -200]);
});

test('warns of a gap in the running balance', async () => {
  const lines = [99, 98, 97, 50].map((balance) => `2025-03-01,-1,${balance}`);
  const { warnings } = await readText(joinLines('Date,Amount,Balance', ...lines));
  expect(warnings).toEqual([expect.stringContaining('line 5')]);
});

test('names the payer of money in and the payee of money out', async () => {
  const file = joinLines(
    'Date,Payer,Payee,Reference,Amount',
    '2025-03-01,Ann,Owner,Rent,850',
    '2025-03-02,Owner,Roofer,Tiles,-90',
  );
  expect((await readText(file)).transactions).toMatchObject([
    { counterparty: 'Ann', description: 'Ann Rent' },
    { counterparty: 'Roofer', description: 'Roofer Tiles' },
  ]);
});

test('describes a row without a memo by its type', async () => {
  const file = joinLines('Date,Type,Memo,Amount', '2025-03-01,Account charge,,-5');
  expect((await readText(file)).transactions[0].description).toBe('Account charge');
});

test.each([
  ['a currency column', ['Date,Amount,Currency', '2025-03-01,-1,CAD', '2025-03-02,-2,USD']],
  ['a column for each currency', ['Date,CAD$,USD$', '2025-03-01,-1,', '2025-03-02,,-2']],
  ['the amounts', ['Date,Amount', '2025-03-01,-C$1', '2025-03-02,-2 USD']],
])('reads the currency of each row from %s', async (_source, lines) => {
  const { transactions } = await readText(joinLines(...lines));
  expect(transactions.map((transaction) => transaction.currency)).toEqual(['CAD', 'USD']);
});
