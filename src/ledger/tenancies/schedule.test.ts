import * as fc from 'fast-check';

import { arbitraryDate } from '../../../test/support/arbitraries';
import { addMonths } from '../dates/dates';
import { RENT_FREQUENCIES } from '../records';
import { prorateRent } from './part-period';
import { findFirstIndexDueFrom, getPeriod, getPeriodIndex, listTwelveMonths } from './schedule';

const arbitraryTerms = fc.record({
  leaseStart: arbitraryDate,
  leaseEnd: fc.constant(null),
  frequency: fc.constantFrom(...RENT_FREQUENCIES),
  dueDay: fc.integer({ min: 1, max: 28 }),
});
const arbitraryIndex = fc.integer({ min: 0, max: 300 });

function createTerms(fields) {
  return { leaseEnd: null, frequency: 'monthly', dueDay: 1, ...fields };
}

test('the first charge is not due before the lease starts', () => {
  const dueDates = listTwelveMonths(createTerms({ leaseStart: '2025-03-15' }), 0).map(
    (period) => period.dueDate,
  );

  expect([dueDates[0], dueDates[1], dueDates[11]]).toEqual([
    '2025-03-15',
    '2025-04-01',
    '2026-02-01',
  ]);
});

test.each([
  [0, ['2025-01-31', '2025-02-28', '2025-03-31']],
  [12, ['2026-01-31', '2026-02-28', '2026-03-31']],
])(
  "periods from index %i are clamped to the month's end without drifting",
  (firstIndex, expected) => {
    const periods = listTwelveMonths(createTerms({ leaseStart: '2025-01-31' }), firstIndex);

    expect(periods.slice(0, 3).map((period) => period.periodStart)).toEqual(expected);
  },
);

test.each([
  ['weekly', 53],
  ['fortnightly', 27],
  ['four_weekly', 14],
])(
  'a %s lease year from 1 July 2026 has %i periods, the last on 30 June 2027',
  (frequency, count) => {
    const periods = listTwelveMonths(createTerms({ leaseStart: '2026-07-01', frequency }), 0);

    expect(periods.at(-1)).toMatchObject({ index: count - 1, dueDate: '2027-06-30' });
  },
);

test('due dates strictly increase', async () => {
  await fc.assert(
    fc.property(arbitraryTerms, arbitraryIndex, (terms, index) => {
      expect(getPeriod(terms, index).dueDate < getPeriod(terms, index + 1).dueDate).toBe(true);
    }),
  );
});

test('getPeriodIndex is the inverse of getPeriod', async () => {
  await fc.assert(
    fc.property(arbitraryTerms, arbitraryIndex, (terms, index) => {
      expect(getPeriodIndex(terms, getPeriod(terms, index).periodStart)).toBe(index);
    }),
  );
});

test('each extension stops at the next anniversary', async () => {
  await fc.assert(
    fc.property(arbitraryTerms, (terms) => {
      let nextIndex = 0;
      for (const yearCount of [1, 2, 3]) {
        const anniversary = addMonths(terms.leaseStart, 12 * yearCount);
        nextIndex += listTwelveMonths(terms, nextIndex).length;

        expect(getPeriod(terms, nextIndex - 1).periodStart < anniversary).toBe(true);
        expect(getPeriod(terms, nextIndex).periodStart >= anniversary).toBe(true);
      }
    }),
  );
});

test('findFirstIndexDueFrom skips exactly the periods due earlier', async () => {
  await fc.assert(
    fc.property(arbitraryTerms, arbitraryDate, (terms, date) => {
      const index = findFirstIndexDueFrom(terms, date);

      expect(getPeriod(terms, index).dueDate >= date).toBe(true);
      expect(index === 0 || getPeriod(terms, index - 1).dueDate < date).toBe(true);
    }),
  );
});

test.each([
  [2590_00, 'monthly', '2025-03-14', '2025-03-31', 1503_87],
  [500_00, 'weekly', '2025-03-01', '2025-03-03', 214_29],
  [100_01, 'fortnightly', '2025-03-01', '2025-03-07', 50_01],
])('prorates %i %s from %s to %s as %i', (rentMinor, frequency, start, end, expected) => {
  expect(prorateRent(rentMinor, frequency, { start, end })).toBe(expected);
});
