import { CURRENCIES } from '../../ledger/money';

export const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));
