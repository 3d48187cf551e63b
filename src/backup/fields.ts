import { type } from 'arktype';
import { DateTime } from 'luxon';

import { isIsoDate, ISO_DATE_LENGTH, type IsoDate } from '../ledger/dates/dates';
import { isPhotoFileName } from '../ledger/expenses/photo-files';
import { MAX_NOTE_LENGTH } from '../ledger/limits';
import { MAX_AMOUNT, type MinorUnits } from '../ledger/money/money';
import type { ListName } from '../ledger/storage/snapshot';
import type { JsonObject } from './parse-json';

/** One field of a record. `label` and `expectation` appear in messages to the user. */
export interface Field<Value> {
  label: string;
  expectation: string;
  schema: { allows: (value: unknown) => value is Value };
  /** Converts another spelling of a value to the stored one, before validation. */
  normalize?: (value: unknown) => unknown;
  /** Makes the field optional. */
  getDefault?: (record: JsonObject) => unknown;
  /** The value is the id of a record in this list. */
  referencedList?: ListName;
}

export type Fields<Shape> = { [Key in keyof Shape]-?: Field<Shape[Key]> };

const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

const idSchema = type(/^[\w-]{1,64}$/);
const dateSchema = type('string').narrow((text): text is IsoDate => isIsoDate(text));
const timestampSchema = type(UTC_TIMESTAMP_PATTERN).narrow((text) =>
  isIsoDate(text.slice(0, ISO_DATE_LENGTH)),
);

export function defineId(label = 'id'): Field<string> {
  return { label, expectation: 'an id of letters, digits and hyphens', schema: idSchema };
}

export function defineReference(label: string, referencedList: ListName): Field<string> {
  return { ...defineId(label), referencedList };
}

export function defineText(label: string, maxLength = MAX_NOTE_LENGTH): Field<string> {
  // SQLite's length() counts code points, and stops at the first NUL.
  const schema = type(new RegExp(`^[^\\0].{0,${maxLength - 1}}$`, 'su'));
  return { label, expectation: `text of 1 to ${maxLength} characters`, schema };
}

/** Text that the app takes from a bank statement, where no form limits its length. */
export function defineUnlimitedText(label: string): Field<string> {
  return { label, expectation: 'text', schema: type('string') };
}

export function defineInteger(label: string, min: number, max: number): Field<number> {
  const schema = type('number.integer').atLeast(min).atMost(max);
  return { label, expectation: `a whole number from ${min} to ${max}`, schema };
}

export function defineAmount(label: string, min = 1): Field<MinorUnits> {
  const field = defineInteger(label, min, MAX_AMOUNT) as Field<MinorUnits>;
  return { ...field, expectation: `${field.expectation}, in cents or pence` };
}

export function defineBoolean(label: string): Field<boolean> {
  return { label: `"${label}" mark`, expectation: 'true or false', schema: type('boolean') };
}

export function defineEnum<Value extends string>(
  label: string,
  values: readonly Value[],
): Field<Value> {
  const schema: Field<unknown>['schema'] = type.enumerated(...values);
  return { label, expectation: `one of ${values.join(', ')}`, schema } as Field<Value>;
}

export function defineDate(label: string): Field<IsoDate> {
  return { label, expectation: 'a real date from 1900-01-01 to 2199-12-31', schema: dateSchema };
}

export function defineTimestamp(label: string): Field<string> {
  const expectation = 'a real date and time such as 2025-03-15T09:00:00Z';
  return { label, expectation, schema: timestampSchema, normalize: normalizeTimestamp };
}

export function definePhotoFileName(label: string): Field<string> {
  const schema = type('string').narrow((text) => isPhotoFileName(text));
  return { label, expectation: 'a plain name that ends in .jpg', schema };
}

export function withDefault<Value>(field: Field<Value>, value: NoInfer<Value>): Field<Value> {
  return { ...field, getDefault: () => value };
}

/** An id that the parts of a group share. Without it, a record is a group of its own. */
export function defineGroupId(label: string): Field<string> {
  return { ...defineId(label), getDefault: (record) => record.id };
}

export function allowNull<Value>(field: Field<Value>): Field<Value | null> {
  const allows = (value: unknown): value is Value | null =>
    value === null || field.schema.allows(value);
  return withDefault<Value | null>({ ...field, schema: { allows } }, null);
}

/** Records are ordered by comparing timestamps as strings, so all of them must have one form. */
function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string' || UTC_TIMESTAMP_PATTERN.test(value)) return value;
  return DateTime.fromISO(value.replace(' ', 'T'), { zone: 'utc', locale: 'en' }).toISO() ?? value;
}
