import * as fc from 'fast-check';

import { arbitraryDate } from '../../../test/support/arbitraries';
import { addDays, countDaysBetween, getMonthRange, isIsoDate } from './dates';

test.each(['2024-02-29', '1900-01-01', '2199-12-31'])('%s is a date', (text) => {
  expect(isIsoDate(text)).toBe(true);
});

test.each(['2025-02-29', '2025-04-31', '2025-13-01', '2025-1-1', '0025-01-01', '2025-01-01T00:00'])(
  '%s is not a date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('a month range ends on the leap day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
});

test('countDaysBetween is the inverse of addDays', async () => {
  await fc.assert(
    fc.property(arbitraryDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
      expect(countDaysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});
