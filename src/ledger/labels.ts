import type { ExpenseCategory, PaymentMethod, RentFrequency, RepeatInterval } from './records';

export const DISCLAIMER =
  'Rent Ledger keeps records only. It does not process payments, hold money or give financial ' +
  'or tax advice. Check tax figures with your accountant.';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  cheque: 'Cheque',
  card: 'Card',
  other: 'Other',
};

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  repairs: 'Repairs',
  insurance: 'Insurance',
  mortgage_interest: 'Mortgage interest',
  utilities: 'Utilities',
  management_fees: 'Management fees',
  legal_professional: 'Legal/professional',
  property_tax: 'Property tax',
  other: 'Other',
};

export const REPEAT_INTERVAL_LABELS: Record<RepeatInterval, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export const RENT_FREQUENCY_LABELS: Record<RentFrequency, string> = {
  monthly: 'Monthly',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  four_weekly: 'Four-weekly',
};

/** Follows an amount: "£1,200.00 a month". */
export const RENT_PERIOD_SUFFIXES: Record<RentFrequency, string> = {
  monthly: 'a month',
  weekly: 'a week',
  fortnightly: 'a fortnight',
  four_weekly: 'every four weeks',
};

/** "1 charge", "3 charges". The noun must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
