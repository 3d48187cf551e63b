import * as fc from 'fast-check';

import { arbitraryDate } from '../../../test/support/arbitraries';
import { MAX_AMOUNT, sumAmounts } from '../money/money';
import { REPEAT_INTERVALS } from '../records';
import {
  countDueOccurrences,
  getEqualShare,
  getOccurrenceDate,
  sumByCategory,
} from './expense-rules';

test('equal shares add up to the amount', async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), fc.integer({ min: 1, max: 20 }), (amountMinor, shareCount) => {
      const indexes = [...Array(shareCount).keys()];

      const total = sumAmounts(indexes, (index) => getEqualShare(amountMinor, shareCount, index));

      expect(total).toBe(amountMinor);
    }),
  );
});

test('the first share takes all the odd minor units', () => {
  expect([0, 1, 2].map((index) => getEqualShare(1_01, 3, index))).toEqual([35, 33, 33]);
});

test('the count of due occurrences equals a count made one occurrence at a time', async () => {
  const arbitrarySchedule = fc.record({
    firstDate: arbitraryDate,
    interval: fc.constantFrom(...REPEAT_INTERVALS),
  });
  await fc.assert(
    fc.property(arbitrarySchedule, arbitraryDate, (schedule, today) => {
      let expectedCount = 0;
      while (getOccurrenceDate(schedule, expectedCount) <= today) expectedCount += 1;

      expect(countDueOccurrences(schedule, today)).toBe(expectedCount);
    }),
  );
});

test('category totals omit the categories without expenses', () => {
  const totals = sumByCategory([
    { category: 'other', amountMinor: 5_00 },
    { category: 'repairs', amountMinor: 250_00 },
    { category: 'repairs', amountMinor: 50_00 },
  ]);

  expect(totals).toEqual([
    { category: 'repairs', amountMinor: 300_00 },
    { category: 'other', amountMinor: 5_00 },
  ]);
});
