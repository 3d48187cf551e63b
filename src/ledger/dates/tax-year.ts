import type { Settings } from '../records';
import type { Region } from '../settings/region';
import { formatMonthName } from './date-format';
import {
  addDays,
  addMonths,
  countDaysInMonth,
  createDate,
  type DateRange,
  getDateParts,
  type IsoDate,
  MONTHS_PER_YEAR,
} from './dates';

export type TaxYearStart = Pick<Settings, 'taxYearStartMonth' | 'taxYearStartDay'>;

export interface TaxYear extends DateRange {
  /** The calendar year of `start`. It identifies the tax year. */
  startYear: number;
  /** "2025" or "2025-26" */
  label: string;
}

interface NationalTaxYear {
  countryCode: string;
  countryName: string;
  start: TaxYearStart;
}

export const CALENDAR_YEAR_START: TaxYearStart = { taxYearStartMonth: 1, taxYearStartDay: 1 };

export const NATIONAL_TAX_YEARS: readonly NationalTaxYear[] = [
  { countryCode: 'GB', countryName: 'UK', start: { taxYearStartMonth: 4, taxYearStartDay: 6 } },
  {
    countryCode: 'AU',
    countryName: 'Australia',
    start: { taxYearStartMonth: 7, taxYearStartDay: 1 },
  },
];

const COMMON_YEAR = 2001;
const MONTHS_PER_QUARTER = 3;

export function getTaxYear(startYear: number, taxYearStart: TaxYearStart): TaxYear {
  return {
    startYear,
    label: isCalendarYear(taxYearStart)
      ? String(startYear)
      : `${startYear}-${String(startYear + 1).slice(2)}`,
    start: getStartDate(startYear, taxYearStart),
    end: addDays(getStartDate(startYear + 1, taxYearStart), -1),
  };
}

/** The `startYear` of the tax year that contains `date`. */
export function getTaxStartYear(date: IsoDate, taxYearStart: TaxYearStart): number {
  const { year } = getDateParts(date);
  return date >= getStartDate(year, taxYearStart) ? year : year - 1;
}

export function getTaxYearContaining(date: IsoDate, taxYearStart: TaxYearStart): TaxYear {
  return getTaxYear(getTaxStartYear(date, taxYearStart), taxYearStart);
}

/** "6 April" */
export function formatTaxYearStart({ taxYearStartMonth, taxYearStartDay }: TaxYearStart): string {
  return `${taxYearStartDay} ${formatMonthName(taxYearStartMonth)}`;
}

/** The usual start in `region`, for as long as `currentStart` is the default. */
export function suggestTaxYearStart(
  currentStart: TaxYearStart,
  region: Region,
): TaxYearStart | undefined {
  if (!isCalendarYear(currentStart)) return undefined;
  return NATIONAL_TAX_YEARS.find(({ countryCode }) => countryCode === region.countryCode)?.start;
}

/** The last day of `month` that every year has, and so the last that can start a tax year. */
export function getMaxStartDay(month: number): number {
  return countDaysInMonth(COMMON_YEAR, month);
}

export function listQuarters(taxYear: TaxYear): DateRange[] {
  return splitTaxYear(taxYear, MONTHS_PER_QUARTER);
}

/** The twelve one-month spans from the tax year's start, such as 6 April to 5 May. */
export function listTaxMonths(taxYear: TaxYear): DateRange[] {
  return splitTaxYear(taxYear, 1);
}

function isCalendarYear({ taxYearStartMonth, taxYearStartDay }: TaxYearStart): boolean {
  return taxYearStartMonth === 1 && taxYearStartDay === 1;
}

function splitTaxYear({ start }: TaxYear, monthsPerSpan: number): DateRange[] {
  const spans: DateRange[] = [];
  let spanStart = start;
  for (let monthCount = monthsPerSpan; monthCount <= MONTHS_PER_YEAR; monthCount += monthsPerSpan) {
    const nextStart = addMonths(start, monthCount);
    spans.push({ start: spanStart, end: addDays(nextStart, -1) });
    spanStart = nextStart;
  }
  return spans;
}

function getStartDate(year: number, { taxYearStartMonth, taxYearStartDay }: TaxYearStart): IsoDate {
  return createDate({ year, month: taxYearStartMonth, day: taxYearStartDay });
}
