import type { Region } from '../settings/region';
import { type Currency, MAX_AMOUNT, type MinorUnits, toMinorUnits } from './money';

export type AmountError = 'empty' | 'malformed' | 'negative' | 'too_many_decimals' | 'too_large';

export type ParsedAmount =
  { ok: true; amountMinor: MinorUnits } | { ok: false; error: AmountError };

/** A currency's own code or symbol, at either end of the text. */
const CURRENCY_AFFIXES: Record<Currency, RegExp> = {
  USD: createAffixPattern('USD|US\\$|\\$'),
  GBP: createAffixPattern('GBP|£'),
  EUR: createAffixPattern('EUR|€'),
  CAD: createAffixPattern('CAD|CA?\\$|\\$'),
  AUD: createAffixPattern('AUD|AU?\\$|\\$'),
};

const LAST_SEPARATOR = /^(?<whole>.*)(?<separator>[.,])(?<fraction>\d*)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
const PLAIN_INTEGER = /^\d*$/;

/**
 * Reads a typed amount, zero included, without floating point. Both separators are accepted as
 * the decimal one, because some keypads offer only one of them.
 */
export function parseAmount(text: string, currency: Currency, region: Region): ParsedAmount {
  const number = text.replace(/\s/g, '').replace(CURRENCY_AFFIXES[currency], '');
  if (number === '') return { ok: false, error: 'empty' };
  if (/^[-−]/.test(number)) return { ok: false, error: 'negative' };
  if (!/^[\d.,]+$/.test(number) || !/\d/.test(number)) return { ok: false, error: 'malformed' };

  const { whole = number, separator, fraction = '' } = LAST_SEPARATOR.exec(number)?.groups ?? {};
  if (separator === undefined) return joinDigits(whole, '');

  const isOnlySeparator = PLAIN_INTEGER.test(whole);
  const isRegionalDecimal = isOnlySeparator && separator === region.decimalSeparator;
  if (GROUPED_INTEGER.test(number) && !isRegionalDecimal) return joinDigits(number, '');

  const isGroupedByOtherSeparator = GROUPED_INTEGER.test(whole) && !whole.includes(separator);
  if (!isOnlySeparator && !isGroupedByOtherSeparator) return { ok: false, error: 'malformed' };
  if (fraction.length > 2) return { ok: false, error: 'too_many_decimals' };
  return joinDigits(whole, fraction);
}

function joinDigits(whole: string, fraction: string): ParsedAmount {
  const value = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));
  if (value > MAX_AMOUNT) return { ok: false, error: 'too_large' };
  return { ok: true, amountMinor: toMinorUnits(value) };
}

function createAffixPattern(alternatives: string): RegExp {
  return new RegExp(`^(?:${alternatives}){1,2}|(?:${alternatives}){1,2}$`, 'gi');
}
