import { type } from 'arktype';

import type { Currency, MinorUnits } from '../money/money';
import { type Payment, PAYMENT_METHODS, type PaymentMethod } from '../records';
import type { Region } from '../settings/region';
import {
  createAmountParser,
  createField,
  createOptionalField,
  createPaidAmountParser,
  type FormSchema,
  parseDate,
  parseNote,
} from './input-fields';

export interface PaymentFormValues {
  amountMinor: string;
  paidOn: string;
  method: PaymentMethod;
  note: string;
}

export type PaymentInput = Pick<Payment, keyof PaymentFormValues>;

export interface RefundOptions {
  /** Lowers the amount due by what the refund would reopen, so that the balance stays the same. */
  lowerAmountDue: boolean;
}

const SHARED_FIELDS = {
  paidOn: createField(parseDate),
  method: type.enumerated(...PAYMENT_METHODS),
  note: createOptionalField(parseNote),
};

export function createPaymentSchema(currency: Currency, region: Region): FormSchema<PaymentInput> {
  return type({ ...SHARED_FIELDS, amountMinor: createField(createAmountParser(currency, region)) });
}

/** `paidMinor` is the paid sum of the charge, which a refund may not exceed. */
export function createRefundSchema(
  paidMinor: MinorUnits,
  currency: Currency,
  region: Region,
): FormSchema<PaymentInput & RefundOptions> {
  const amountMinor = createField(createPaidAmountParser(paidMinor, currency, region));
  return type({ ...SHARED_FIELDS, amountMinor, lowerAmountDue: 'boolean' });
}
