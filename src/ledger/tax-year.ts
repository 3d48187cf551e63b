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
import type { Settings } from './records';

export type TaxYearStart = Pick<Settings, 'taxYearStartMonth' | 'taxYearStartDay'>;

export interface TaxYear extends DateRange {
  /** The calendar year of `start`. It identifies the tax year. */
  startYear: number;
  /** "2025" or "2025-26" */
  label: string;
}

const COMMON_YEAR = 2001;
const MONTHS_PER_QUARTER = 3;

export function getTaxYear(startYear: number, taxYearStart: TaxYearStart): TaxYear {
  const isCalendarYear = taxYearStart.taxYearStartMonth === 1 && taxYearStart.taxYearStartDay === 1;
  return {
    startYear,
    label: isCalendarYear ? String(startYear) : `${startYear}-${String(startYear + 1).slice(2)}`,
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
