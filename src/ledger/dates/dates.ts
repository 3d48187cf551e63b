import { DateTime } from 'luxon';

/** A calendar day as `YYYY-MM-DD`, with no time or zone. Values order correctly as strings. */
export type IsoDate = string & { readonly brand: 'IsoDate' };

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** The supported dates. The bounds reject a mistyped year and cap the length of a schedule. */
export const ALL_DATES: DateRange = {
  start: '1900-01-01' as IsoDate,
  end: '2199-12-31' as IsoDate,
};

export const MONTHS_PER_YEAR = 12;
export const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

export function isIsoDate(text: string): text is IsoDate {
  if (!ISO_DATE_PATTERN.test(text) || !isInRange(text as IsoDate, ALL_DATES)) return false;
  const { year, month, day } = getDateParts(text as IsoDate);
  return month >= 1 && month <= MONTHS_PER_YEAR && day >= 1 && day <= countDaysInMonth(year, month);
}

export function createDate({ year, month, day }: DateParts): IsoDate {
  const text = `${String(year).padStart(4, '0')}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
  return text as IsoDate;
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** The calendar day of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return createDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** The start of `hour` on `date` in the device's time zone. */
export function getLocalInstant(date: IsoDate, hour: number): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour);
}

/** UTC days are all equally long, so this avoids luxon, which is slow without a JIT compiler. */
export function addDays(date: IsoDate, days: number): IsoDate {
  const midnight = new Date((getEpochDay(date) + days) * MILLISECONDS_PER_DAY);
  return midnight.toISOString().slice(0, ISO_DATE_LENGTH) as IsoDate;
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  const dateTime = toDateTime(date);
  const monthIndex = dateTime.year * MONTHS_PER_YEAR + dateTime.month - 1 + months;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  // `set` clamps as `plus` does, without the cost of building a Duration.
  return createDate(dateTime.set({ year, month: (monthIndex % MONTHS_PER_YEAR) + 1 }));
}

/** The number of days since 1970-01-01. Runs per row, so it avoids luxon. */
export function getEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return getEpochDay(to) - getEpochDay(from);
}

/** The distance between the two dates' calendar months; days are ignored. */
export function countMonthsBetween(from: IsoDate, to: IsoDate): number {
  const fromParts = getDateParts(from);
  const toParts = getDateParts(to);
  return (toParts.year - fromParts.year) * MONTHS_PER_YEAR + toParts.month - fromParts.month;
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MILLISECONDS_PER_DAY;
}

export function getMonthRange(date: IsoDate): DateRange {
  const { year, month } = getDateParts(date);
  return {
    start: createDate({ year, month, day: 1 }),
    end: createDate({ year, month, day: countDaysInMonth(year, month) }),
  };
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

function toDateTime(date: IsoDate): DateTime {
  const { year, month, day } = getDateParts(date);
  // An explicit locale stops luxon from building an Intl formatter to detect one.
  return DateTime.utc(year, month, day, { locale: 'en' });
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
