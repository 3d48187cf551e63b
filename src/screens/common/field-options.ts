import { EXPENSE_CATEGORY_LABELS, PAYMENT_METHOD_LABELS } from '../../ledger/labels';
import { CURRENCIES } from '../../ledger/money/money';
import { listOptions } from '../../ui/options';

export const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));

export const METHOD_OPTIONS = listOptions(PAYMENT_METHOD_LABELS);

export const CATEGORY_OPTIONS = listOptions(EXPENSE_CATEGORY_LABELS);
