import { listDecimalMarks, parseBankAmount } from './amount';

test.each([
  ['850', 85000],
  ['-9.5', -950],
  ['.50', 50],
  ['-0.00', 0],
  ['+1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234,56 €', 123456],
  ["1'234.56", 123456],
  ['1,234,567', 123456700],
  ['-£12.50', -1250],
  ['$-12.50', -1250],
  ['($12.50)', -1250],
  ['--12.50', 1250],
  ['12.50-', -1250],
  ['−12,50', -1250],
  ['12.50 DR', -1250],
  ['12.50CR', 1250],
  ['12,50 S', -1250],
  ['-0000000012.5000', -1250],
  ['12.299999999999', 1230],
  ['8.5000E+02', 85000],
])('parses %s as %i minor units', (text, expected) => {
  expect(parseBankAmount(text, '.').amountMinor).toBe(expected);
});

test.each(['', '-', 'NaN', '1,2,3', '12.345', '1.2E+11', '12-34-56', 'Flat 2', '1'.repeat(16)])(
  'rejects %j',
  (text) => {
    expect(parseBankAmount(text, '.')).toBeNull();
  },
);

test.each([
  ['£5', 'GBP'],
  ['5 EUR', 'EUR'],
  ['C$5', 'CAD'],
  ['$5', null],
])('reads the currency of %s as %s', (text, expected) => {
  expect(parseBankAmount(text, '.').currency).toBe(expected);
});

test.each([
  [['1,200', '9.99'], ['.']],
  [['1.200', '9,99'], [',']],
  [['1.200', '950'], [',']],
  [
    ['1,200', '1,150'],
    ['.', ','],
  ],
])('the amounts %j leave the decimal marks %j', (texts, expected) => {
  expect(listDecimalMarks(texts).map((choice) => choice.value)).toEqual(expected);
});
