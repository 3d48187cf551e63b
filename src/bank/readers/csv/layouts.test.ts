import {
  joinLines,
  readAmounts,
  readQuestion,
  readText,
} from '../../../../test/support/read-statement-text';

/** Each holds 1,850.00 in on 1 March 2025, then 12.50 out on 14 March. */
const LAYOUTS = {
  'signed amounts without a header': ['01/03/2025,Ann,"1,850.00"', '14/03/2025,Fuel,-12.50'],
  'credits before debits': [
    'Date,Details,Paid in,Paid out',
    '1 Mar 25,Ann,1850,',
    '14 Mar 25,Fuel,,12.5',
  ],
  'negative debits': [
    'Date;Libellé;Débit;Crédit',
    '1/3/2025;Ann;;1 850,00',
    '14/3/2025;Fuel;-12,50;',
  ],
  'negative credits': ['Date,Payee,Debit,Credit', '3/1/25,Ann,,-1850.00', '3/14/25,Fuel,12.50,'],
  'one labelled column of a pair': [
    'Date,Payee,Payment,Deposit',
    '3/1/25,Ann,,1850',
    '3/14/25,Fuel,12.5,',
  ],
  'a marker column': [
    'Datum,Naam,Af Bij,Bedrag',
    '20250301,Ann,Bij,"1850,00"',
    '20250314,Fuel,Af,"12,50"',
  ],
  'an unnamed marker column': [
    'Buchungstag;Text;Umsatz;',
    '01.03.25;Ann;1.850;H',
    '14.03.25;Fuel;12,50;S',
  ],
  'transaction types': [
    'Date,Type,Amount',
    '1/3/25,Direct Credit,1850',
    '14/3/25,Direct Debit,12.5',
  ],
  'only credits marked': ['Date,Details,Amount', '1/3/25,Ann,1850.00 CR', '14/3/25,Fuel,12.50'],
  'only credits marked in a column': [
    'Date,Details,Amount,',
    '1/3/25,Ann,1850,CR',
    '14/3/25,Fuel,12.5,',
  ],
  'an unlabelled pair and a balance': [
    '3/1/25,0,Ann,0,1850,1950',
    '3/14/25,101,Fuel,12.5,0,1937.5',
  ],
  'balances before and after': [
    '20250301\t100,00\t1950,00\t1850,00\tAnn',
    '20250314\t1950,00\t1937,50\t-12,50\tFuel',
  ],
  'a balance before the amount': ['1-3-2025,Ann,100.00,1850.00', '14-3-2025,Fuel,1950.00,-12.50'],
  'a sort code and card digits': [
    '20-11-22,01/03/2025,4321,Ann,1850.00',
    '20-11-22,14/03/2025,8765,Fuel,-12.50',
  ],
  'headers in an unknown language': [
    'Kuupäev|Sisu|Raha',
    '01.03.2025|Ann|1850',
    '14.03.2025|Fuel|-12,5',
  ],
  'a value date first': [
    'Value date,Posted date,Memo,Amount',
    '2/28/25,3/1/25,Ann,1850',
    '3/12/25,3/14/25,Fuel,-12.5',
  ],
  'a foreign amount': [
    'Date,Name,Local amount,Amount',
    '1/3/25,Ann,1850,1850',
    '14/3/25,Fuel,-14,-12.5',
  ],
  'gross, fee and net': [
    'Date,Name,Gross,Fee,Net',
    '1/3/25,Ann,1900,-50,1850',
    '14/3/25,Fuel,-12.5,0,-12.5',
  ],
  'fees charged on top': [
    'Date,Name,Amount,Fee,Balance',
    '1/3/25,Ann,1850,0,1850',
    '14/3/25,Fuel,-12,0.5,1837.5',
  ],
  'fees already included': [
    'Date,Name,Amount,Fee,Balance',
    '1/3/25,Ann,1850,0,1850',
    '14/3/25,Fuel,-12.5,0.5,1837.5',
  ],
  'a separator line': [
    'sep=;',
    'Fecha;Concepto;Importe',
    '1/3/25;Ann;1850,00',
    '14/3/25;Fuel;-12,50',
  ],
  'a summary block': [
    'Balance on,31/03/2025,9.00',
    'Date,Memo,Amount',
    '1/3/25,Ann,1850',
    '14/3/25,Fuel,-12.5',
    'Total,,1837.5',
  ],
  'balance rows': [
    'Date,Memo,Amount',
    '1/3/25,Opening balance,100',
    '1/3/25,Ann,1850',
    '14/3/25,Fuel,-12.5',
    '31/3/25,Balance,1937.5',
  ],
  'payees that resemble totals': [
    'Date,Memo,Amount',
    '1/3/25,Balance of rent,1850',
    '14/3/25,TOTAL,-12.5',
  ],
  'pending and declined rows': [
    'Date,Amount,State',
    '1/3/25,1850,Done',
    '2/3/25,-1,DECLINED',
    '14/3/25,-12.5,Done',
    ',-2,Pending',
  ],
  'a pending note': [
    'Datum;Betrag;Info',
    '1.3.25;1850;',
    '14.3.25;-12,5;',
    '15.3.25;-1;Umsatz vorgemerkt',
  ],
  'a pending section': [
    'Date,Amount',
    'Pending Transactions',
    '15/3/25,-1',
    'Posted Transactions',
    '1/3/25,1850',
    '14/3/25,-12.5',
  ],
  'a repeated header': [
    'Date,Memo,Amount',
    '1/3/25,Ann,1850',
    'Date,Memo,Amount',
    '14/3/25,Fuel,-12.5',
  ],
  'two accounts with different columns': [
    'Date,Memo,Amount',
    '1/3/25,Rent,1850',
    'Amount,Date',
    '-12.5,14/3/25',
  ],
  'an unquoted comma': ['Date,Memo,Debit,Credit', '1/3/25,Lee, Ann,,1850', '14/3/25,Fuel,12.5,'],
  'unescaped quotes': [
    'Date,Memo,Amount,Balance',
    '1/3/25,"For "rent"","1850","1950"',
    '14/3/25,"Fuel","-12.5","1937.5"',
  ],
  'an unclosed quote': ['Date,Memo,Amount', '1/3/25,"Ann,1850', '14/3/25,"Fuel",-12.5'],
  'spreadsheet serial dates': ['Date,Memo,Amount', '45717,Ann,1850.00', '45730.5,Fuel,-12.50'],
  'headers that lost their accents': [
    'Date;Cr\ufffddit;D\ufffdbit',
    '1/3/25;1850,00;',
    '14/3/25;;12,50',
  ],
  'an overdraft limit': [
    'Date;Memo;Amount',
    '1/3/25;Ann;1850',
    '14/3/25;Fuel;-12.5',
    'Arranged overdraft limit;31/3/25;500',
  ],
  'no header and a balance with gaps': ['1/3/25,Ann,1850.00,4000.00', '14/3/25,Fuel,-12.50,90.00'],
  'two amount columns in an unknown language': [
    'Data,Suma wydatki,Suma wplywy,Saldo',
    '1/3/25,,1850.00,1950.00',
    '14/3/25,12.50,,1937.50',
  ],
  'spaces before quotes': [
    'Date, Memo, Amount',
    '1/3/25, "Lee, Ann", "1,850.00"',
    '14/3/25, "Fuel", "-12.50"',
  ],
};

test.each(Object.entries(LAYOUTS))('reads a file with %s', async (_name, lines) => {
  expect(await readText(joinLines(...lines))).toMatchObject({
    transactions: [
      { date: '2025-03-01', amountMinor: 185000 },
      { date: '2025-03-14', amountMinor: -1250 },
    ],
    unreadableRows: [],
    warnings: [],
  });
});

test.each([
  ['direction', 'an unlabelled pair', ['2025-03-01,Shop,,14.94', '2025-03-02,Fuel,39.06,']],
  ['direction', 'small positive amounts', ['Date,Memo,Amount', '2025-03-01,Fuel,39.06']],
  [
    'direction',
    'a balance that contradicts the signs',
    ['Date,Amount,Balance', '2025-03-01,-5,95', '2025-03-02,10,85'],
  ],
  [
    'amountColumns',
    'two unrelated numbers',
    ['2025-03-01,Shop,-1.50,-7.20', '2025-03-02,Fuel,-2.50,3.10'],
  ],
  [
    'direction',
    'many small positive amounts and one refund',
    [...Array(5).fill('2025-03-01,Shop,9.50'), '2025-03-02,Shop,-9.50'],
  ],
  ['amountUnit', 'large bare integers', ['Date,Amount', '2025-03-01,85000', '2025-03-02,-1250']],
  ['decimalMark', 'only three-digit groups', ['Date;Amount', '2025-03-01;-1.200']],
])('asks for the %s given %s', async (expectedTopic, _name, lines) => {
  expect((await readQuestion(joinLines(...lines))).topic).toBe(expectedTopic);
});

test('passes over a settlement date that most rows lack', async () => {
  const file = joinLines(
    'Date,Amount,Settlement date',
    '2025-03-01,-1,2025-03-03',
    '2025-03-02,-2,',
    '2025-03-02,-3,',
  );
  expect(await readAmounts(file)).toEqual([-100, -200, -300]);
});

test('takes the date order from the period in a title row', async () => {
  const file = joinLines('Period: 06/01/2025 to 06/30/2025', 'Date,Amount', '06/02/2025,-5.00');
  expect((await readText(file)).transactions[0].date).toBe('2025-06-02');
});

describe('direction', () => {
  test('reverses a card file whose repayment is negative', async () => {
    const file = joinLines(
      '2025-03-01,Fuel,12.50',
      '2025-03-02,PAYMENT RECEIVED - THANK YOU,-300.00',
    );
    expect(await readAmounts(file)).toEqual([-1250, 30000]);
  });

  test('keeps the signs of a rent account that repays a card', async () => {
    const file = joinLines(
      '2025-03-01,Ann,850.00',
      '2025-03-01,Bo,900.00',
      '2025-03-02,CARD AUTOPAY,-300.00',
    );
    expect(await readAmounts(file)).toEqual([85000, 90000, -30000]);
  });

  test('reads a file of rents alone as money in', async () => {
    const file = joinLines(
      'Date,Description,Amount',
      '2025-03-01,Ann,850.00',
      '2025-03-01,Bo,900.00',
    );
    expect(await readAmounts(file)).toEqual([85000, 90000]);
  });

  test('reads a negative value among debits as a reversal', async () => {
    const file = joinLines('Date,Debit,Credit', '2025-03-01,5,', '2025-03-02,7,', '2025-03-03,-7,');
    expect(await readAmounts(file)).toEqual([-500, -700, 700]);
  });

  test('derives unsigned amounts from a newest-first balance, except for the oldest row', async () => {
    const file = joinLines(
      'Date,Amount,Balance',
      '2025-03-03,20,115',
      '2025-03-02,5,95',
      '2025-03-01,9,100',
    );
    expect(await readText(file)).toMatchObject({
      transactions: [{ amountMinor: 2000 }, { amountMinor: -500 }],
      unreadableRows: [{ lineNumber: 4 }],
    });
  });

  test("applies a pair's answer to a month in which one column is empty", async () => {
    const options = { answers: { direction: 'out-first' } };
    expect(await readAmounts('2025-03-02,Fuel,39.06,,VISA\n', options)).toEqual([-3906]);
  });
});
