import { type } from 'arktype';

import { MAX_DUE_DAY, MAX_UNIT_NAME_LENGTH } from '../limits';
import { CURRENCIES, type Currency } from '../money/money';
import type { Unit } from '../records';
import type { Region } from '../settings/region';
import {
  createAmountParser,
  createField,
  createIntegerParser,
  createOptionalField,
  createTextParser,
  type FormSchema,
  parseNote,
} from './input-fields';

export type UnitFields = Pick<
  Unit,
  'name' | 'addressLabel' | 'currency' | 'monthlyRentMinor' | 'dueDay'
>;

export function createUnitSchema(currency: Currency, region: Region): FormSchema<UnitFields> {
  return type({
    name: createField(createTextParser(MAX_UNIT_NAME_LENGTH, 'Give the unit a name.')),
    addressLabel: createOptionalField(parseNote),
    currency: type.enumerated(...CURRENCIES),
    monthlyRentMinor: createField(createAmountParser(currency, region)),
    dueDay: createField(createIntegerParser(1, MAX_DUE_DAY)),
  });
}
