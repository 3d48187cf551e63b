import { type } from 'arktype';

import { MAX_CHARGE_LABEL_LENGTH } from '../limits';
import type { Currency } from '../money/money';
import type { Charge } from '../records';
import type { Region } from '../settings/region';
import {
  createAmountParser,
  createField,
  createTextParser,
  type FormSchema,
  parseDate,
} from './input-fields';

export type AmountDueInput = Pick<Charge, 'amountDueMinor'>;

export interface OneOffChargeInput extends Pick<Charge, 'amountDueMinor' | 'dueDate'> {
  label: string;
}

/** Zero is allowed, for a rent-free period. */
export function createAmountDueSchema(
  currency: Currency,
  region: Region,
): FormSchema<AmountDueInput> {
  return type({
    amountDueMinor: createField(createAmountParser(currency, region, { allowZero: true })),
  });
}

export function createOneOffChargeSchema(
  currency: Currency,
  region: Region,
): FormSchema<OneOffChargeInput> {
  return type({
    label: createField(createTextParser(MAX_CHARGE_LABEL_LENGTH, 'Say what the charge is for.')),
    amountDueMinor: createField(createAmountParser(currency, region)),
    dueDate: createField(parseDate),
  });
}
