import { GERMAN_REGION, UK_REGION } from '../../../test/support/regions';
import { getRegionCurrency } from '../settings/region';
import { CURRENCIES, sumByCurrency } from './money';
import { formatMoney, getCurrencySymbol } from './money-format';

test('totals are kept apart by currency', () => {
  const totals = sumByCurrency([
    { currency: 'EUR', amountMinor: 100 },
    { currency: 'USD', amountMinor: 20 },
    { currency: 'EUR', amountMinor: 3 },
  ]);

  expect(totals).toEqual([
    { currency: 'USD', amountMinor: 20 },
    { currency: 'EUR', amountMinor: 103 },
  ]);
});

test.each([...CURRENCIES, 'JPY'])(
  'no two currencies share a symbol in a %s region',
  (currencyCode) => {
    const symbols = CURRENCIES.map((currency) =>
      getCurrencySymbol(currency, { ...UK_REGION, currencyCode }),
    );

    expect(new Set(symbols).size).toBe(CURRENCIES.length);
  },
);

test.each([
  [1234567_89, UK_REGION, '€1,234,567.89'],
  [1234567_89, GERMAN_REGION, '€1.234.567,89'],
  [-5, UK_REGION, '−€0.05'],
])('formats %i minor units', (amount, region, expected) => {
  expect(formatMoney(amount, 'EUR', region)).toBe(expected);
});

test.each([
  ['AUD', 'AUD'],
  ['JPY', 'USD'],
  [null, 'USD'],
])('a region that uses %s defaults to %s', (currencyCode, expected) => {
  expect(getRegionCurrency({ ...UK_REGION, currencyCode })).toBe(expected);
});
