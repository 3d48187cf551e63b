import { formatDate } from '../ledger/dates/date-format';
import type { DateRange } from '../ledger/dates/dates';
import { PAYMENT_METHOD_LABELS } from '../ledger/labels';
import type { Currency } from '../ledger/money/money';
import type { Payment, Tenancy } from '../ledger/records';

export const NEGATIVE_BALANCE_NOTE = 'A negative balance is rent paid ahead';
export const NOT_YET_DUE_LABEL = 'of which not yet due';

export function describeCurrency(currency: Currency): string {
  return `Amounts in ${currency}`;
}

export function describePaymentMethod({ kind, method }: Pick<Payment, 'kind' | 'method'>): string {
  return kind === 'deposit' ? 'From deposit' : PAYMENT_METHOD_LABELS[method];
}

/** Null unless `range` reaches back to a part of the lease that the records do not cover. */
export function describeMissingHistory(
  { leaseStart, recordsFrom }: Tenancy,
  range: DateRange,
): string | null {
  if (recordsFrom === null || recordsFrom <= leaseStart || recordsFrom <= range.start) return null;
  return `Records begin on ${formatDate(recordsFrom)}; earlier rent is not included.`;
}
