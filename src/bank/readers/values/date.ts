import { addDays, createDate, isIsoDate, type IsoDate } from '../../../ledger/dates/dates';
import { foldText } from '../../text';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

const MAX_TEXT_LENGTH = 48;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;

/** English, German, French, Dutch, Spanish, Italian, Portuguese and Finnish name prefixes. */
const MONTH_NAMES = [
  /^(?:jan|ene|gen|tammi)/,
  /^(?:fe[bv]|helmi)/,
  /^(?:maa?r(?!ras)|mr[tz]|maerz|maalis)/,
  /^(?:a[pvb]r|huhti)/,
  /^(?:ma[yig]|mei|touko)/,
  /^(?:jun|juin|giu|kesa)/,
  /^(?:jul|juil|lug|heina)/,
  /^(?:aug|aou|ago|elo)/,
  /^(?:se[pt]|syys)/,
  /^(?:o[cktu]t|loka)/,
  /^(?:nov|marras)/,
  /^(?:de[cz]|dic|joulu)/,
];

const TIME_SUFFIX =
  /(?:(?:t|,? +(?:at |- )?|[-:])\d\d?[:h]\d\d| \d\d?\.\d\d\b)[\d:.,]*\s?(?:[ap]\.?m\.?)? ?[a-z]{0,4} ?(?:[+-][\d:]{2,5})?$/i;
/** A zone without a time, or the flag that German banks put on a recent booking. */
const OTHER_SUFFIX = /(?:z|\+\d\d:\d\d|(?:\.\d{3})?\[.*]| neu)$/;
/** A spreadsheet's text marker, a time or a weekday. */
const PREFIX = /^'|^\d\d?:[\d:]+ (?:[ap]m )?|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* +/;
const COMPACT_YEAR_FIRST = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)(?:[0-2]\d[0-5]\d[0-5]\d)?(?:\.0+)?$/;
const COMPACT_YEAR_LAST = /^(\d\d)(\d\d)(20\d\d)$/;
/** Quicken pads with spaces and writes an apostrophe before a year from 2000: `6/ 1' 4`. */
const NUMERIC = /^(\d{4}|\d\d?)[-/. ] ?(\d\d?)(?:[-/. ] ?(\d{4}|\d\d?)|' ?(\d{4}|\d\d?))\.?$/;
const NAME_SECOND =
  /^(\d{4}|\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de )?([a-z]{3,11})[-/., ']*(?:de )?(\d{4}|\d\d?)$/;
const NAME_FIRST = /^([a-z]{3,11})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ']+(\d{4}|\d\d)$/;

/** A spreadsheet's day number from 1982 to 2064, with the time as an optional fraction. */
const SERIAL_DATE = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const UNIX_EPOCH = createDate({ year: 1970, month: 1, day: 1 });
const UNIX_EPOCH_SERIAL = 25_569;

/** Ignores any time and zone. `order` only decides dates whose own form leaves it open. */
export function parseBankDate(text: string, order: DateOrder): IsoDate | null {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return null;
  const dateText = foldText(text)
    .replace(PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(OTHER_SUFFIX, '');

  const numeric =
    NUMERIC.exec(dateText) ?? COMPACT_YEAR_FIRST.exec(dateText) ?? COMPACT_YEAR_LAST.exec(dateText);
  if (!numeric) return parseNamedMonthDate(dateText);

  const [, first = '', second = '', plainThird, quickenYear = ''] = numeric;
  const third = plainThird ?? quickenYear.padStart(2, '0');
  if (first.length === 4 || order === 'year-first') return buildDate(first, Number(second), third);
  if (order === 'day-first') return buildDate(third, Number(second), first);
  return buildDate(third, Number(first), second);
}

/** Removing the times first leaves a column with few distinct values to parse. */
export function removeTime(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? text : text.replace(TIME_SUFFIX, '');
}

/** Only for a column whose header names a date: anywhere else such a number is an amount. */
export function expandSerialDate(text: string): string {
  if (!SERIAL_DATE.test(text)) return text;
  return addDays(UNIX_EPOCH, parseInt(text, 10) - UNIX_EPOCH_SERIAL);
}

export function isDateText(text: string): boolean {
  return (parseBankDate(text, 'day-first') ?? parseBankDate(text, 'month-first')) !== null;
}

/** A memoised `parseBankDate`: the rows of a statement share few distinct dates. */
export function createDateParser(order: DateOrder): (text: string) => IsoDate | null {
  const cache = new Map<string, IsoDate | null>();
  return (text) => {
    if (!cache.has(text)) cache.set(text, parseBankDate(text, order));
    return cache.get(text) ?? null;
  };
}

function parseNamedMonthDate(text: string): IsoDate | null {
  const match = NAME_SECOND.exec(text.replace(NAME_FIRST, '$2 $1 $3'));
  if (!match) return null;
  const [, first = '', monthName = '', third = ''] = match;
  const month = MONTH_NAMES.findIndex((pattern) => pattern.test(monthName)) + 1;
  if (first.length === 4) return buildDate(first, month, third);
  return buildDate(third.padStart(2, '0'), month, first);
}

function buildDate(yearDigits: string, month: number, dayDigits: string): IsoDate | null {
  let year = Number(yearDigits);
  if (yearDigits.length === 2) year += year < FIRST_TWO_DIGIT_YEAR_OF_1900S ? 2000 : 1900;
  const date = createDate({ year, month, day: Number(dayDigits) });
  return isIsoDate(date) ? date : null;
}
