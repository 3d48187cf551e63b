import { compareDates, countDaysBetween, type IsoDate } from '../../../ledger/dates/dates';
import type { Choice } from '../statement-source';
import { parseBankDate, type DateOrder } from './date';

/** Fewer distinct dates than this can be in chronological order by chance. */
const MIN_DATES_TO_PROVE_SEQUENCE = 5;
/** How many times stronger one order's evidence must be to outweigh contrary evidence. */
const DECISIVE_RATIO = 10;
const DOTTED_DATE = /^\d\d?\. ?\d\d?\./;

const LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

/**
 * The orders that remain possible given the booking dates in file order, and `otherTexts`: any
 * further values of the file that may be dates.
 */
export function listDateOrders(
  bookingTexts: readonly string[],
  otherTexts: readonly string[] = [],
): Choice<DateOrder>[] {
  const texts = [...new Set(bookingTexts)];
  const orders = listYearLastOrders(texts, otherTexts);
  if (orders.every((order) => isYearFirstPlausible(texts, order))) orders.push('year-first');
  return orders.map((order) => ({ answer: order, label: LABELS[order], value: order }));
}

function listYearLastOrders(texts: string[], otherTexts: readonly string[]): DateOrder[] {
  const isOrderIrrelevant = texts.every(
    (text) => parseBankDate(text, 'day-first') === parseBankDate(text, 'month-first'),
  );
  if (isOrderIrrelevant) return ['day-first'];

  const provenOrders = findProvenOrders(texts) ?? findProvenOrders([...new Set(otherTexts)]);
  if (provenOrders) return provenOrders;
  // No locale writes the month first with dots.
  if (texts.some((text) => DOTTED_DATE.test(text))) return ['day-first'];

  const orders: DateOrder[] = ['day-first', 'month-first'];
  const chronologicalOrders = orders.filter((order) => isChronological(parseDates(texts, order)));
  return chronologicalOrders.length === 1 ? chronologicalOrders : orders;
}

/** The orders under which alone some of `texts` are real dates, or `null` if there is none. */
function findProvenOrders(texts: readonly string[]): DateOrder[] | null {
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  for (const text of texts) {
    const isDayFirstValid = parseBankDate(text, 'day-first') !== null;
    const isMonthFirstValid = parseBankDate(text, 'month-first') !== null;
    if (isDayFirstValid && !isMonthFirstValid) dayFirstCount++;
    if (isMonthFirstValid && !isDayFirstValid) monthFirstCount++;
  }
  if (dayFirstCount > monthFirstCount * DECISIVE_RATIO) return ['day-first'];
  if (monthFirstCount > dayFirstCount * DECISIVE_RATIO) return ['month-first'];
  return dayFirstCount > 0 ? ['day-first', 'month-first'] : null;
}

/** `25/03/01` to `25/03/28` is four weeks with the year first, and 27 years with the year last. */
function isYearFirstPlausible(texts: readonly string[], yearLastOrder: DateOrder): boolean {
  if (texts.some((text) => /\d{4}/.test(text))) return false;
  const yearFirstDates = parseDates(texts, 'year-first');
  const yearLastDates = parseDates(texts, yearLastOrder);
  return (
    yearFirstDates.length >= yearLastDates.length &&
    countDaysSpanned(yearFirstDates) * DECISIVE_RATIO < countDaysSpanned(yearLastDates)
  );
}

function parseDates(texts: readonly string[], order: DateOrder): IsoDate[] {
  return texts.flatMap((text) => parseBankDate(text, order) ?? []);
}

function isChronological(dates: readonly IsoDate[]): boolean {
  if (new Set(dates).size < MIN_DATES_TO_PROVE_SEQUENCE) return false;
  const steps = dates.map((date, index) => compareDates(date, dates[index - 1] ?? date));
  return !(steps.includes(1) && steps.includes(-1));
}

function countDaysSpanned(dates: readonly IsoDate[]): number {
  const [earliest, ...laterDates] = [...dates].sort(compareDates);
  return earliest ? countDaysBetween(earliest, laterDates.at(-1) ?? earliest) : 0;
}
