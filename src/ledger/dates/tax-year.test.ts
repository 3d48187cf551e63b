import * as fc from 'fast-check';

import { arbitraryDate } from '../../../test/support/arbitraries';
import { createTaxYearStartSchema } from '../forms/tax-year-start-form';
import { addDays, isInRange } from './dates';
import {
  CALENDAR_YEAR_START,
  getMaxStartDay,
  getTaxYear,
  getTaxYearContaining,
  listQuarters,
  listTaxMonths,
  suggestTaxYearStart,
} from './tax-year';

const UK_START = { taxYearStartMonth: 4, taxYearStartDay: 6 };

const arbitraryStart = fc.integer({ min: 1, max: 12 }).chain((month) =>
  fc.record({
    taxYearStartMonth: fc.constant(month),
    taxYearStartDay: fc.integer({ min: 1, max: getMaxStartDay(month) }),
  }),
);

test('a year from 1 January is labelled by its calendar year', () => {
  expect(getTaxYear(2025, { taxYearStartMonth: 1, taxYearStartDay: 1 })).toMatchObject({
    label: '2025',
    start: '2025-01-01',
    end: '2025-12-31',
  });
});

test('any other year is labelled by both calendar years', () => {
  expect(getTaxYear(2025, UK_START)).toMatchObject({
    label: '2025-26',
    start: '2025-04-06',
    end: '2026-04-05',
  });
});

test('quarters from 6 April end on the 5th', () => {
  const ends = listQuarters(getTaxYear(2025, UK_START)).map((quarter) => quarter.end);

  expect(ends).toEqual(['2025-07-05', '2025-10-05', '2026-01-05', '2026-04-05']);
});

test.each([
  [2, 29],
  [4, 31],
])('month %i, day %i cannot start a tax year', (month, day) => {
  const values = { taxYearStartMonth: String(month), taxYearStartDay: String(day) };

  const { issues } = createTaxYearStartSchema(month)['~standard'].validate(values);

  expect(issues[0].message).toBe(`Enter a day that every year has: 1 to ${day - 1}.`);
});

test('every date lies in the tax year found for it', async () => {
  await fc.assert(
    fc.property(arbitraryDate, arbitraryStart, (date, start) => {
      expect(isInRange(date, getTaxYearContaining(date, start))).toBe(true);
    }),
  );
});

test('months cover consecutive tax years without a gap or an overlap', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 2015, max: 2035 }), arbitraryStart, (year, start) => {
      const taxYear = getTaxYear(year, start);
      const months = listTaxMonths(taxYear);

      expect([taxYear.start, ...months.map((month) => addDays(month.end, 1))]).toEqual([
        ...months.map((month) => month.start),
        getTaxYear(year + 1, start).start,
      ]);
    }),
  );
});

describe('the suggested tax year start', () => {
  test.each([
    ['GB', UK_START],
    ['AU', { taxYearStartMonth: 7, taxYearStartDay: 1 }],
    ['US', undefined],
    [null, undefined],
  ])('for country code %s is %j', (countryCode, expected) => {
    expect(suggestTaxYearStart(CALENDAR_YEAR_START, { countryCode })).toEqual(expected);
  });

  test('is absent once the setting has left its default', () => {
    const currentStart = { taxYearStartMonth: 4, taxYearStartDay: 1 };

    expect(suggestTaxYearStart(currentStart, { countryCode: 'GB' })).toBeUndefined();
  });
});
