import * as fc from 'fast-check';

import { GERMAN_REGION, UK_REGION, US_REGION } from '../../../test/support/regions';
import { createAmountParser } from '../forms/input-fields';
import { CURRENCIES, MAX_AMOUNT } from './money';
import { formatMoney, formatPlainAmount } from './money-format';

describe.each([
  ['UK', UK_REGION],
  ['German', GERMAN_REGION],
])('on a %s phone', (_, region) => {
  const parseText = createAmountParser('GBP', region);

  test.each([
    ['1200', 1200_00],
    ['1 200', 1200_00],
    ['1\u202f200', 1200_00],
    ['01200', 1200_00],
    ['1200.', 1200_00],
    ['1,150.10', 1150_10],
    ['1.150,10', 1150_10],
    ['12,5', 12_50],
    ['12.5', 12_50],
    ['.5', 50],
    ['1,234,567', 1234567_00],
    ['1.234.567', 1234567_00],
    ['£1200', 1200_00],
    ['1200 gbp', 1200_00],
    ['9,999,999.99', MAX_AMOUNT],
  ])('reads "%s" as %i minor units', (text, value) => {
    expect(parseText(text)).toEqual({ value });
  });

  test.each([
    ['', 'Enter an amount.'],
    ['0', 'above zero'],
    ['-5', 'without a minus sign'],
    ['1e3', 'such as'],
    ['1,2,3', 'such as'],
    ['1.200.50', 'such as'],
    ['.', 'such as'],
    ['€5', 'in GBP'],
    ['0.125', 'two decimals'],
    ['1,200.505', 'two decimals'],
    ['10000000', 'at most'],
  ])('refuses "%s" with a message containing "%s"', (text, message) => {
    expect(parseText(text)).toEqual({ message: expect.stringContaining(message) });
  });
});

test.each([
  ['1,200', UK_REGION],
  ['1.200', GERMAN_REGION],
])('a lone separator before three digits groups thousands: %s', (text, region) => {
  expect(createAmountParser('EUR', region)(text)).toEqual({ value: 1200_00 });
});

test.each([
  ['1.200', UK_REGION],
  ['1,200', GERMAN_REGION],
])("the region's decimal separator before three digits is refused: %s", (text, region) => {
  expect(createAmountParser('EUR', region)(text)).toEqual({
    message: 'At most two decimals are allowed.',
  });
});

test('every formatted amount parses back to itself', async () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
  const regions = fc.constantFrom(UK_REGION, US_REGION, GERMAN_REGION);
  await fc.assert(
    fc.property(amounts, fc.constantFrom(...CURRENCIES), regions, (value, currency, region) => {
      const parseText = createAmountParser(currency, region);
      expect(parseText(formatMoney(value, currency, region))).toEqual({ value });
      expect(parseText(formatPlainAmount(value, region))).toEqual({ value });
    }),
  );
});
