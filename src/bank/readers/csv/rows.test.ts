import { joinLines, readAmounts, readText } from '../../../../test/support/read-statement-text';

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

test('reports a row that is both a debit and a credit', async () => {
  const file = joinLines('Date,Memo,Debit,Credit', '2025-03-01,Shop,5,', '2025-03-31,Total,5,9');
  expect((await readText(file)).unreadableRows).toMatchObject([{ lineNumber: 3 }]);
});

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

test.each([
  ["the holder's own name", 'Name,Counterparty name', 'Owner,Ann'],
  ['an account number', 'Counterparty,Name', 'NL02ABNA0123456789,Ann'],
  ['the other account', 'Tegenrekening,Tegenrekeninghouder', '123,Ann'],
])('finds the payer beside %s', async (_name, headers, cells) => {
  const file = joinLines(`Date,${headers},Amount`, `2025-03-01,${cells},850`);
  expect((await readText(file)).transactions[0].counterparty).toBe('Ann');
});

test('describes a row that names no party by its unknown columns too', async () => {
  const file = joinLines('Date,Action,Memo,Amount', '2025-03-01,From Ann,Rent,850');
  expect((await readText(file)).transactions[0].description).toBe('Rent From Ann');
});

test('keeps cells of several lines whole, and counts their lines, across chunks', async () => {
  const lines = Array(5000).fill('2025-03-01,"Shop\nHigh St\nLeeds\nEngland",-1.00');
  const statement = await readText(joinLines('Date,Memo,Amount', ...lines, '2025-03-02,Fuel,'));
  expect(statement.transactions).toHaveLength(5000);
  expect(statement.unreadableRows).toMatchObject([{ lineNumber: 20_002 }]);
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
