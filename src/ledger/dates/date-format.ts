import { type DateRange, getDateParts, getLocalDate, type IsoDate } from './dates';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "March" for 3. */
export function formatMonthName(month: number): string {
  const name = MONTH_NAMES[month - 1];
  if (name === undefined) throw new RangeError(`month must be 1 to 12, received ${month}`);
  return name;
}

/** "Mar" */
export function formatShortMonth(date: IsoDate): string {
  return formatMonthName(getDateParts(date).month).slice(0, 3);
}

/** "March 2025" */
export function formatMonthAndYear(date: IsoDate): string {
  return `${formatMonthName(getDateParts(date).month)} ${getDateParts(date).year}`;
}

/** "15 Mar" */
export function formatDayAndMonth(date: IsoDate): string {
  return `${getDateParts(date).day} ${formatShortMonth(date)}`;
}

/** "15 Mar 2025" */
export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${getDateParts(date).year}`;
}

/** The local date of an ISO `timestamp`, as `formatDate` writes it. */
export function formatTimestampDate(timestamp: string): string {
  return formatDate(getLocalDate(new Date(timestamp)));
}

/** "15 Mar 2025, 09:05", in local time. */
export function formatDateAndTime(instant: Date): string {
  return `${formatDate(getLocalDate(instant))}, ${instant.toTimeString().slice(0, 'HH:mm'.length)}`;
}

/** "6 Apr 2026 to 5 Apr 2027" */
export function formatDateRange({ start, end }: DateRange): string {
  return `${formatDate(start)} to ${formatDate(end)}`;
}

/** "15 Mar to 14 Apr 2025": only the end has a year, so `range` must be shorter than a year. */
export function formatShortDateRange({ start, end }: DateRange): string {
  return `${formatDayAndMonth(start)} to ${formatDate(end)}`;
}

/** "20250315", for file names. */
export function formatCompactDate(date: IsoDate): string {
  return date.replaceAll('-', '');
}
