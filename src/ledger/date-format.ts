import { type DateRange, getDateParts, type IsoDate } from './dates';

const MONTH_NAMES = [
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

/** "March" */
function formatMonthName(date: IsoDate): string {
  const name = MONTH_NAMES[getDateParts(date).month - 1];
  if (name === undefined) throw new RangeError(`Month out of range in date "${date}"`);
  return name;
}

/** "Mar" */
export function formatShortMonth(date: IsoDate): string {
  return formatMonthName(date).slice(0, 3);
}

/** "March 2025" */
export function formatMonthAndYear(date: IsoDate): string {
  return `${formatMonthName(date)} ${getDateParts(date).year}`;
}

/** "15 Mar" */
export function formatDayAndMonth(date: IsoDate): string {
  return `${getDateParts(date).day} ${formatShortMonth(date)}`;
}

/** "15 Mar 2025" */
export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${getDateParts(date).year}`;
}

/** "6 Apr 2026 to 5 Apr 2027" */
export function formatDateRange({ start, end }: DateRange): string {
  return `${formatDate(start)} to ${formatDate(end)}`;
}
