import { type } from 'arktype';

import { type DateRange, getEarlierDate, type IsoDate } from '../dates/dates';
import type { Lease } from '../tenancies/lease';
import { createField, type FieldParser, type FormSchema, parseDate } from './input-fields';

export interface StatementValues {
  start: string;
  end: string;
}

/** From the tenancy's first record to today. */
export function getDefaultStatementValues(
  { charges, payments }: Lease,
  today: IsoDate,
): StatementValues {
  const firstDates = [charges[0]?.dueDate ?? today, payments[0]?.paidOn ?? today, today];
  return { start: firstDates.reduce(getEarlierDate), end: today };
}

export function createStatementSchema({ start }: StatementValues): FormSchema<DateRange> {
  const parseEnd: FieldParser<IsoDate> = (text) =>
    text !== '' && text < start
      ? { message: 'Choose a date on or after the first one.' }
      : parseDate(text);
  return type({ start: createField(parseDate), end: createField(parseEnd) });
}
