import type { StandardSchemaV1 } from '@standard-schema/spec';
import { type, type Out, type Type } from 'arktype';

import { formatDate } from '../dates/date-format';
import { type IsoDate, isIsoDate } from '../dates/dates';
import { MAX_NOTE_LENGTH } from '../limits';
import { type Currency, MAX_AMOUNT, type MinorUnits, toMinorUnits } from '../money/money';
import { formatAmount, formatMoney } from '../money/money-format';
import { type AmountError, parseAmount } from '../money/parse-amount';
import type { Region } from '../settings/region';

/** Validates the text of one form field and converts it to a ledger value. */
export type InputField<Value> = Type<(In: string) => Out<Value>>;

/** Validates a whole form and converts it to `Output`. */
export type FormSchema<Output> = StandardSchemaV1<unknown, Output>;

/** Returns the parsed value, or a message for the user. */
export type FieldParser<Value> = (text: string) => { value: Value } | { message: string };

const EXAMPLE_AMOUNT = toMinorUnits(120_050);

export function createField<Value>(parse: FieldParser<Value>): InputField<Value> {
  return type('string').pipe((text, context) => {
    const result = parse(text.trim());
    return 'value' in result ? result.value : context.error({ message: result.message });
  }) as InputField<Value>;
}

/** An empty field becomes null. */
export function createOptionalField<Value>(parse: FieldParser<Value>): InputField<Value | null> {
  return createField<Value | null>((text) => (text === '' ? { value: null } : parse(text)));
}

/** For a field that is hidden: whatever it holds becomes null. */
export const IGNORED_FIELD = type('unknown').pipe(() => null);

export function createTextParser(
  maxLength: number,
  emptyMessage = 'Fill this in.',
): FieldParser<string> {
  return (text) => {
    if (text === '') return { message: emptyMessage };
    if (text.length > maxLength) return { message: `Use at most ${maxLength} characters.` };
    return { value: text };
  };
}

export function createIntegerParser(min: number, max: number): FieldParser<number> {
  return (text) => {
    const value = Number(text);
    const isValid = /^\d+$/.test(text) && value >= min && value <= max;
    return isValid ? { value } : { message: `Enter a number from ${min} to ${max}.` };
  };
}

export function createAmountParser(
  currency: Currency,
  region: Region,
  { allowZero = false } = {},
): FieldParser<MinorUnits> {
  return (text) => {
    const parsed = parseAmount(text, currency, region);
    if (!parsed.ok) return { message: describeAmountError(parsed.error, currency, region) };
    if (parsed.amountMinor === 0 && !allowZero) return { message: 'Enter an amount above zero.' };
    return { value: parsed.amountMinor };
  };
}

/** Accepts a part of `paidMinor`, or all of it. */
export function createPaidAmountParser(
  paidMinor: MinorUnits,
  currency: Currency,
  region: Region,
): FieldParser<MinorUnits> {
  const parsePositiveAmount = createAmountParser(currency, region);
  return (text) => {
    const parsed = parsePositiveAmount(text);
    return 'value' in parsed && parsed.value > paidMinor
      ? { message: `Enter at most the ${formatMoney(paidMinor, currency, region)} that was paid.` }
      : parsed;
  };
}

export const parseDate: FieldParser<IsoDate> = (text) => {
  if (isIsoDate(text)) return { value: text };
  return { message: text === '' ? 'Choose a date.' : 'Choose a date between 1900 and 2199.' };
};

/** Both bounds are inclusive; a null bound does not apply. */
export function createBoundedDateParser({
  min = null,
  max = null,
}: Partial<Record<'min' | 'max', IsoDate | null>>): FieldParser<IsoDate> {
  return (text) => {
    if (!isIsoDate(text)) return parseDate(text);
    if (min !== null && text < min) return { message: `Choose ${formatDate(min)} or later.` };
    if (max !== null && text > max) return { message: `Choose ${formatDate(max)} or earlier.` };
    return { value: text };
  };
}

export const parseNote = createTextParser(MAX_NOTE_LENGTH);

function describeAmountError(error: AmountError, currency: Currency, region: Region): string {
  switch (error) {
    case 'empty':
      return 'Enter an amount.';
    case 'negative':
      return 'Enter the amount without a minus sign.';
    case 'malformed':
      return `Enter an amount in ${currency}, such as ${formatAmount(EXAMPLE_AMOUNT, region)}.`;
    case 'too_many_decimals':
      return 'At most two decimals are allowed.';
    case 'too_large':
      return `Enter at most ${formatAmount(MAX_AMOUNT, region)}.`;
  }
}
